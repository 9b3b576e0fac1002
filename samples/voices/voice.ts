import { getDecayGain } from '../dsp/envelope'
import { convertSemitonesToRatio, createCurve, type Random, type Signal, type Sound } from '../dsp/signal'
import type { Recordings } from './recordings'

interface Glide {
  /** Relative to the start of the note. */
  startMs: number
  semitones: number
}

export interface Note {
  midiNote: number
  gateMs: number
  glides: readonly Glide[]
}

interface VoiceContext {
  /** Unpitched voices ignore it. */
  note: Note
  bpm: number
  random: Random
  recordings: Recordings
}

/** Renders one hit or note, at any level. */
export type Voice = (context: VoiceContext) => Sound

export interface PitchMotion {
  /** The note starts this far from its pitch and settles within `bendMs`. */
  bendSemitones?: number
  bendMs?: number
  vibratoCents?: number
  glideMs?: number
}

const VIBRATO_RATE_HZ = 5.3
const VIBRATO_FADE_IN_MS = 450

export function convertNoteToHz(midiNote: number): number {
  return 440 * convertSemitonesToRatio(midiNote - 69)
}

/** Returns the frequency of `note` at each frame. */
export function createPitchCurve(note: Note, frameCount: number, motion: PitchMotion = {}): Signal {
  const { bendSemitones = 0, bendMs = 80, vibratoCents = 0, glideMs = 80 } = motion
  const frequencyHz = convertNoteToHz(note.midiNote)
  if (bendSemitones === 0 && vibratoCents === 0 && note.glides.length === 0) {
    return new Float32Array(frameCount).fill(frequencyHz)
  }
  return createCurve(frameCount, (timeMs) => {
    const vibratoDepth = (vibratoCents / 100) * Math.min(1, timeMs / VIBRATO_FADE_IN_MS)
    let semitones = bendSemitones * getDecayGain(timeMs, bendMs)
    semitones += vibratoDepth * Math.sin((2 * Math.PI * VIBRATO_RATE_HZ * timeMs) / 1000)
    for (const glide of note.glides) {
      semitones += glide.semitones * Math.min(1, Math.max(0, (timeMs - glide.startMs) / glideMs))
    }
    return frequencyHz * convertSemitonesToRatio(semitones)
  })
}

/** Returns a frequency that starts at `startHz` and settles on `endHz` within `sweepMs`. */
export function createPitchDrop(frameCount: number, startHz: number, endHz: number, sweepMs: number): Signal {
  return createCurve(frameCount, (timeMs) => endHz + (startHz - endHz) * getDecayGain(timeMs, sweepMs))
}
