import { z } from 'zod'

export const SCALES = ['minor', 'harmonicMinor', 'phrygian', 'major'] as const
export type Scale = (typeof SCALES)[number]

export const keySchema = z.object({
  /** Pitch class of the tonic: 0 is C, 11 is B. */
  tonic: z.number().int().min(0).max(11),
  scale: z.enum(SCALES),
})
export type Key = z.infer<typeof keySchema>

/** 60 is C4 and 69 is 440 Hz. */
export const midiNoteSchema = z.number().int().min(0).max(127)
