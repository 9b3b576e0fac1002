import { convertMsToFrames } from '@/domain/time'

import { createCurve, type Signal } from './signal'

/** An exponential decay reaches −40 dB after this many time constants. */
export const DECAY_TIME_CONSTANTS = Math.log(100)
/** Decays are rendered to −54 dB, which is this multiple of the attenuation at `decayMs`. */
export const DECAY_TAIL_RATIO = 1.35

export interface DecayShape {
  attackMs?: number
  holdMs?: number
  /** Time to −40 dB, as every `decayMs` of a recipe. */
  decayMs: number
  /** 1 is exponential. Larger values stay loud for longer and then fall faster, as if compressed. */
  curvature?: number
}

export interface NoteShape {
  attackMs?: number
  decayMs?: number
  sustain?: number
  releaseMs: number
}

export function getDecayGain(timeMs: number, decayMs: number): number {
  return timeMs <= 0 ? 1 : Math.exp((-DECAY_TIME_CONSTANTS * timeMs) / decayMs)
}

export function createDecayEnvelope({ attackMs = 0, holdMs = 0, decayMs, curvature = 1 }: DecayShape): Signal {
  const durationMs = attackMs + holdMs + decayMs * DECAY_TAIL_RATIO ** (1 / curvature)
  return createCurve(convertMsToFrames(durationMs), (timeMs) => {
    if (timeMs < attackMs) return timeMs / attackMs
    const progress = Math.max(0, timeMs - attackMs - holdMs) / decayMs
    return Math.exp(-DECAY_TIME_CONSTANTS * progress ** curvature)
  })
}

/** An ADSR envelope whose release starts at `gateMs`. */
export function createNoteEnvelope(shape: NoteShape, gateMs: number): Signal {
  const { attackMs = 1, decayMs = 1, sustain = 1, releaseMs } = shape
  return createCurve(convertMsToFrames(gateMs + releaseMs * DECAY_TAIL_RATIO), (timeMs) => {
    const attackGain = timeMs < attackMs ? Math.sin((Math.PI / 2) * (timeMs / attackMs)) : 1
    const decayGain = sustain + (1 - sustain) * getDecayGain(timeMs - attackMs, decayMs)
    return attackGain * decayGain * getDecayGain(timeMs - gateMs, releaseMs)
  })
}

/** Applies raised-cosine fades. The outermost frame of each fade is zero. */
export function applyFades(signal: Signal, fadeInFrames: number, fadeOutFrames: number): Signal {
  const output = signal.slice()
  const fadeFrame = (frame: number, progress: number): void => {
    output[frame] = (output[frame] ?? 0) * (0.5 - 0.5 * Math.cos(Math.PI * progress))
  }
  for (let offset = 0; offset < fadeInFrames; offset++) fadeFrame(offset, offset / fadeInFrames)
  for (let offset = 0; offset < fadeOutFrames; offset++) fadeFrame(output.length - 1 - offset, offset / fadeOutFrames)
  return output
}
