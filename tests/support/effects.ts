import { DEFAULT_BPM } from '@/config/limits'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { getEffectSettings } from '@/domain/effects/effectSettings'

import { startLiveTrack } from './engine'

/** Starts a live track that plays `signal` through `slots`. `setSlots` replaces the chain. */
export async function startEffectTrack(slots, signal, { bpm = DEFAULT_BPM, ...trackOptions } = {}) {
  const liveTrack = await startLiveTrack({ signal, ...trackOptions })
  const setSlots = (nextSlots, nextBpm = bpm) =>
    liveTrack.track.setEffects(nextSlots.map((slot) => getEffectSettings(slot, nextBpm)))
  setSlots(slots)
  return { ...liveTrack, setSlots }
}

/** Returns `[left, right]` of `signal` through one effect. */
export async function renderEffect(type, values, signal, { frameCount = signal.length, ...options } = {}) {
  const { backend } = await startEffectTrack([createEffectSlot(type, values)], signal, options)
  return backend.renderLiveFrames(frameCount).map((channel) => channel.subarray(0, frameCount))
}
