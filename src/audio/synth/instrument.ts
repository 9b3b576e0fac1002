import type { BeatGrid } from '@/domain/synth/beatGrid'
import type { SynthSound } from '@/domain/synth/patch'
import { convertMsToFrames } from '@/domain/time'
import type { BusNode } from '@/services/audio/audioGraph'

import type { OutputLease } from '../liveOutput'
import { createArpeggiator, createMonoPlayer, createPolyPlayer, type KeyPlayer } from './keyPlayers'
import { createVoiceBus, type VoiceBus } from './voiceBus'
import { createVoicePool, type VoicePool } from './voicePool'

const SCHEDULING_INTERVAL_MS = 25
/** The arpeggiator survives a stall of the JavaScript thread of this long, less one interval. */
const LOOKAHEAD_FRAMES = convertMsToFrames(160)
/** Longer than the fade of a disposed bus. */
const DISPOSAL_DELAY_MS = 100

/** A playable synthesizer with its own bus. Every change takes the context frame at which it applies. */
export interface Instrument extends Pick<KeyPlayer, 'pressKey' | 'releaseKey'>, Pick<VoiceBus, 'setSound' | 'fadeOut'> {
  bus: BusNode
  setGrid: (grid: BeatGrid, frame: number) => void
  /** Runs on a timer. Call it after a batch of key changes too, so that the next arpeggiator step is not missed. */
  scheduleNotes: () => void
  dispose: () => void
}

function createKeyPlayer(pool: VoicePool, grid: BeatGrid): KeyPlayer {
  const { arp, isMono } = pool.getSound()
  if (arp.mode !== 'off') return createArpeggiator(pool, grid)
  return isMono ? createMonoPlayer(pool) : createPolyPlayer(pool)
}

/** The LFO's cycle starts at the origin of `initialGrid`. */
export function createInstrument(
  { graph, master }: OutputLease,
  initialSound: SynthSound,
  initialGrid: BeatGrid,
): Instrument {
  const bus = graph.createBusNode()
  bus.connectTo(master)
  const voiceBus = createVoiceBus(graph, bus, initialSound, initialGrid.originFrame)
  const pool = createVoicePool(voiceBus, initialSound)
  const pressFrames = new Map<number, number>()
  const timer = setInterval(scheduleNotes, SCHEDULING_INTERVAL_MS)
  let grid = initialGrid
  let player = createKeyPlayer(pool, grid)

  function scheduleNotes(): void {
    const frame = graph.getCurrentFrame()
    player.scheduleNotes?.(frame, frame + LOOKAHEAD_FRAMES)
    pool.disposeVoicesEndedBy(frame - 1)
  }

  function replacePlayer(frame: number): void {
    for (const pitch of pressFrames.keys()) player.releaseKey(pitch, frame)
    player = createKeyPlayer(pool, grid)
    for (const [pitch, pressFrame] of pressFrames) player.pressKey(pitch, Math.max(frame, pressFrame))
    scheduleNotes()
  }

  return {
    bus,
    scheduleNotes,
    fadeOut: voiceBus.fadeOut,
    pressKey: (pitch, frame) => {
      pressFrames.set(pitch, frame)
      player.pressKey(pitch, frame)
    },
    releaseKey: (pitch, frame) => {
      pressFrames.delete(pitch)
      player.releaseKey(pitch, frame)
    },
    setSound: (sound, frame) => {
      const previousSound = pool.getSound()
      voiceBus.setSound(sound, frame)
      pool.setSound(sound, frame)
      const hasArpeggio = sound.arp.mode !== 'off' || previousSound.arp.mode !== 'off'
      if (hasArpeggio ? sound.arp !== previousSound.arp : sound.isMono !== previousSound.isMono) replacePlayer(frame)
    },
    setGrid: (nextGrid, frame) => {
      grid = nextGrid
      if (pool.getSound().arp.mode !== 'off') replacePlayer(frame)
    },
    dispose: () => {
      clearInterval(timer)
      pool.cutAllVoices(graph.getCurrentFrame())
      bus.dispose()
      setTimeout(() => {
        pool.disposeVoicesEndedBy(Infinity)
        voiceBus.dispose()
      }, DISPOSAL_DELAY_MS)
    },
  }
}
