// The three ways in which held keys become notes.
import { ARP_STEP_BEATS, getArpeggioPitch } from '@/domain/synth/arpeggio'
import { type BeatGrid, getNextStep, getStepFrame } from '@/domain/synth/beatGrid'
import { subtractPitches } from '@/domain/synth/heldKeys'

import type { Voice } from './voice'
import type { VoicePool } from './voicePool'

/** The part of an arpeggiator step for which its note is held. */
const GATE_FRACTION = 0.6

export interface KeyPlayer {
  pressKey: (pitch: number, frame: number) => void
  releaseKey: (pitch: number, frame: number) => void
  /** Starts the notes that are due before `endFrame`. Those due before `startFrame` are too late, and are skipped. */
  scheduleNotes?: (startFrame: number, endFrame: number) => void
}

export function createPolyPlayer(pool: VoicePool): KeyPlayer {
  const voicesByPitch = new Map<number, Voice>()
  return {
    pressKey: (pitch, frame) => void voicesByPitch.set(pitch, pool.startNote(pitch, frame)),
    releaseKey: (pitch, frame) => {
      voicesByPitch.get(pitch)?.releaseAt(frame)
      voicesByPitch.delete(pitch)
    },
  }
}

/** The latest held key sounds. With a glide time, overlapping keys bend one note instead of starting another. */
export function createMonoPlayer(pool: VoicePool): KeyPlayer {
  let heldPitches: number[] = []
  let voice: Voice | null = null

  function playPitch(pitch: number | undefined, frame: number): void {
    if (pitch === undefined) {
      voice?.releaseAt(frame)
      voice = null
    } else if (voice !== null && pool.getSound().glideSeconds > 0) {
      voice.glideTo(pitch, frame)
    } else {
      voice = pool.startNote(pitch, frame)
    }
  }

  return {
    pressKey: (pitch, frame) => {
      heldPitches.push(pitch)
      playPitch(pitch, frame)
    },
    releaseKey: (pitch, frame) => {
      const isSounding = heldPitches.at(-1) === pitch
      heldPitches = subtractPitches(heldPitches, [pitch])
      if (isSounding) playPitch(heldPitches.at(-1), frame)
    },
  }
}

/** Plays on the steps of `grid`, at the rate that the sound has when the player is created. */
export function createArpeggiator(pool: VoicePool, grid: BeatGrid): KeyPlayer {
  const stepBeats = ARP_STEP_BEATS[pool.getSound().arp.rate]
  const getFrame = (step: number): number => getStepFrame(grid, stepBeats, step)
  let heldPitches: number[] = []
  let pendingVoices: Voice[] = []
  let firstStep = 0
  let nextStep = 0

  function startNotesBefore(endFrame: number): void {
    for (; getFrame(nextStep) < endFrame; nextStep++) {
      const pitch = getArpeggioPitch(pool.getSound().arp, heldPitches, nextStep, firstStep)
      if (pitch === undefined) return
      const voice = pool.startNote(pitch, getFrame(nextStep))
      voice.releaseAt(getFrame(nextStep + GATE_FRACTION))
      pendingVoices.push(voice)
    }
  }

  /** The notes that were scheduled from `frame` on are withdrawn, so that a key takes effect at the next step. */
  function setHeldPitches(pitches: number[], frame: number): void {
    startNotesBefore(frame)
    for (const voice of pendingVoices) if (voice.startFrame >= frame) voice.cutAt(frame)
    const step = getNextStep(grid, stepBeats, frame)
    if (heldPitches.length === 0) firstStep = step
    nextStep = Math.max(step, firstStep)
    heldPitches = pitches
  }

  return {
    pressKey: (pitch, frame) => setHeldPitches([...heldPitches, pitch], frame),
    releaseKey: (pitch, frame) => setHeldPitches(subtractPitches(heldPitches, [pitch]), frame),
    scheduleNotes: (startFrame, endFrame) => {
      pendingVoices = pendingVoices.filter((voice) => voice.startFrame >= startFrame)
      nextStep = Math.max(nextStep, getNextStep(grid, stepBeats, startFrame))
      startNotesBefore(endFrame)
    },
  }
}
