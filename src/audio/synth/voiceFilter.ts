import { SAMPLE_RATE } from '@/config/limits'
import type { SynthSound } from '@/domain/synth/patch'
import { getBaseCutoffHz, getFilterEnvelopeCents, getFilterNodeQ } from '@/domain/synth/voiceParameters'
import type { StockNode } from '@/services/audio/stockNodes'

import { createParamSetter, moveParam, startEnvelope } from './automation'
import type { VoiceBus } from './voiceBus'

/** The phone's filter reads its cutoff once a block. A shorter attack would be an audible step, so it is skipped. */
const RENDER_BLOCK_SECONDS = 128 / SAMPLE_RATE

/** A voice's filter, with its envelope. Its type is fixed. */
export interface VoiceFilter {
  input: StockNode
  setSound: (sound: SynthSound, frame: number) => void
  releaseAt: (frame: number, durationSeconds: number) => void
  dispose: () => void
}

export function startVoiceFilter(bus: VoiceBus, output: StockNode, sound: SynthSound, startFrame: number): VoiceFilter {
  const filter = bus.nodes.createFilter(sound.filter.type, getBaseCutoffHz(sound), getFilterNodeQ(sound))
  const setCutoff = createParamSetter(filter.frequency, getBaseCutoffHz(sound))
  const setQ = createParamSetter(filter.Q, getFilterNodeQ(sound))
  const peakCents = getFilterEnvelopeCents(sound)
  const startCents = sound.filterEnv.a < RENDER_BLOCK_SECONDS ? peakCents : 0
  filter.detune.setValueAtTime(startCents, 0)
  const setEnvelope = startEnvelope(filter.detune, sound.filterEnv, peakCents, startFrame, startCents)
  let isReleased = false
  bus.cutoffModulation.connect(filter.detune)
  filter.connect(output)

  return {
    input: filter,
    setSound: (nextSound, frame) => {
      setCutoff(getBaseCutoffHz(nextSound), frame)
      // The unit of Q depends on the type.
      if (nextSound.filter.type === sound.filter.type) setQ(getFilterNodeQ(nextSound), frame)
      if (!isReleased) setEnvelope(nextSound.filterEnv, getFilterEnvelopeCents(nextSound), frame)
    },
    releaseAt: (frame, durationSeconds) => {
      isReleased = true
      moveParam(filter.detune, 0, frame, durationSeconds)
    },
    dispose: () => bus.cutoffModulation.disconnect(filter.detune),
  }
}
