import { z } from 'zod'

import type { NumberRange } from '@/config/limits'

import { createRangeSchema } from './range'

export const SCALES = ['minor', 'harmonicMinor', 'phrygian', 'major'] as const
export type Scale = (typeof SCALES)[number]

export const keySchema = z.object({
  /** Pitch class of the tonic: 0 is C, 11 is B. */
  tonic: z.number().int().min(0).max(11),
  scale: z.enum(SCALES),
})
export type Key = z.infer<typeof keySchema>

/** 60 is C4 and 69 is 440 Hz. */
export const MIDI_NOTE_RANGE: NumberRange = { min: 0, max: 127 }
export const midiNoteSchema = createRangeSchema(MIDI_NOTE_RANGE).int()

export const SEMITONES_PER_OCTAVE = 12
const DEGREES_PER_OCTAVE = 7
const RELATIVE_MINOR_SEMITONES = -3

/** Semitones above the tonic, by degree. */
const SCALE_INTERVALS: Record<Scale, readonly number[]> = {
  minor: [0, 2, 3, 5, 7, 8, 10],
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  major: [0, 2, 4, 5, 7, 9, 11],
}

/** Returns the remainder in [0, divisor), also for a negative `value`. */
function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor
}

/** Returns the interval in [-6, 5] that moves `sourcePitch` to the pitch class of `targetPitch`. */
function getShortestInterval(sourcePitch: number, targetPitch: number): number {
  const tritone = SEMITONES_PER_OCTAVE / 2
  return getModulo(targetPitch - sourcePitch + tritone, SEMITONES_PER_OCTAVE) - tritone
}

export function convertSemitonesToRate(semitones: number): number {
  return 2 ** (semitones / SEMITONES_PER_OCTAVE)
}

export function isInKey(pitch: number, key: Key): boolean {
  return SCALE_INTERVALS[key.scale].includes(getModulo(pitch - key.tonic, SEMITONES_PER_OCTAVE))
}

export function getNearestTonic(key: Key, pitch: number): number {
  return pitch + getShortestInterval(pitch, key.tonic)
}

/** Degree 0 is `tonicPitch`, 7 is the octave above it and -1 is the scale note below it. */
export function getScalePitch(key: Key, tonicPitch: number, degree: number): number {
  const interval = SCALE_INTERVALS[key.scale][getModulo(degree, DEGREES_PER_OCTAVE)] ?? 0
  return tonicPitch + Math.floor(degree / DEGREES_PER_OCTAVE) * SEMITONES_PER_OCTAVE + interval
}

/** Returns the pitch with the same degree in `targetScale` on the same tonic. A pitch outside `sourceKey` is kept. */
export function mapPitchToScale(pitch: number, sourceKey: Key, targetScale: Scale): number {
  const interval = getModulo(pitch - sourceKey.tonic, SEMITONES_PER_OCTAVE)
  const degree = SCALE_INTERVALS[sourceKey.scale].indexOf(interval)
  return pitch - interval + (SCALE_INTERVALS[targetScale][degree] ?? interval)
}

function getMinorTonic(key: Key): number {
  return key.scale === 'major' ? key.tonic + RELATIVE_MINOR_SEMITONES : key.tonic
}

/** Returns the smallest transposition that fits audio to `targetKey`. A major key counts as its relative minor. */
export function getKeyShiftSemitones(sourceKey: Key, targetKey: Key): number {
  return getShortestInterval(getMinorTonic(sourceKey), getMinorTonic(targetKey))
}
