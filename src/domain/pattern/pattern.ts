import { z } from 'zod'

import { midiNoteSchema } from '../key'
import { nameSchema } from '../name'
import { createRangeSchema, UNIT_RANGE } from '../range'

/** Triplet positions are inexact in floating point, so positions closer than this are equal. */
export const BEAT_TOLERANCE = 1e-6

export const ROLL_HIT_COUNTS = [2, 3, 4, 6, 8] as const
export const ROLL_RAMPS = ['none', 'volumeUp', 'volumeDown', 'pitchUp', 'pitchDown'] as const

const rollSchema = z.object({ hitCount: z.literal(ROLL_HIT_COUNTS), ramp: z.enum(ROLL_RAMPS) })
export type Roll = z.infer<typeof rollSchema>

/** The `pitch` at which a sample without `rootNote` plays unchanged. */
export const DEFAULT_ROOT_NOTE = 60

const noteSchema = z.object({
  /** Relative to the start of the pattern. */
  startBeat: z.number().nonnegative(),
  lengthBeats: z.number().positive(),
  pitch: midiNoteSchema,
  velocity: createRangeSchema(UNIT_RANGE),
  /** Whether the pitch slides from that of the previous note. */
  glide: z.boolean(),
  /** Divides `lengthBeats` into evenly spaced hits. */
  roll: rollSchema.nullable(),
})
export type Note = z.infer<typeof noteSchema>

export const patternSchema = z.object({
  name: nameSchema,
  lengthBeats: z.number().positive(),
  /** The step editor's grid: 4 for sixteenths, 3 for triplets. It does not affect the sound. */
  stepsPerBeat: z.literal([3, 4]),
  notes: z.array(noteSchema),
})
export type Pattern = z.infer<typeof patternSchema>

export function createNote(fields: Pick<Note, 'startBeat' | 'lengthBeats' | 'pitch'> & Partial<Note>): Note {
  return { velocity: 1, glide: false, roll: null, ...fields }
}

export function isOnGrid(beat: number, stepsPerBeat: number): boolean {
  return Math.abs(beat - Math.round(beat * stepsPerBeat) / stepsPerBeat) < BEAT_TOLERANCE
}
