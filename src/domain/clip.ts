import { z } from 'zod'

import { CLIP_GAIN_DB_RANGE, LOOP_COUNT_RANGE } from '@/config/limits'

import { createId, idSchema } from './id'
import { type Pattern, patternSchema } from './pattern/pattern'
import { createRangeSchema } from './range'
import type { Sample } from './sample'

const baseClipSchema = z.object({
  id: idSchema,
  sampleId: idSchema,
  startBeat: z.number().nonnegative(),
  /** How many times the trimmed range plays, back to back. */
  loopCount: createRangeSchema(LOOP_COUNT_RANGE).int(),
  gainDb: createRangeSchema(CLIP_GAIN_DB_RANGE),
  /** The fades apply to the whole clip, not to each repeat. */
  fadeInBeats: z.number().nonnegative(),
  fadeOutBeats: z.number().nonnegative(),
  reversed: z.boolean(),
})
type BaseClip = z.infer<typeof baseClipSchema>

export const audioClipSchema = baseClipSchema
  .extend({
    kind: z.literal('audio'),
    /** Both trims are positions in the unstretched, unreversed sample. */
    trimStartMs: z.number().nonnegative(),
    trimEndMs: z.number().positive(),
  })
  .refine((clip) => clip.trimStartMs < clip.trimEndMs)
export type AudioClip = z.infer<typeof audioClipSchema>

/** Positions and fade lengths in the unpitched, unreversed sample. */
const sampleRegionSchema = z
  .object({
    startMs: z.number().nonnegative(),
    endMs: z.number().positive(),
    startFadeMs: z.number().nonnegative(),
    endFadeMs: z.number().nonnegative(),
  })
  .refine((region) => region.startMs < region.endMs)
export type SampleRegion = z.infer<typeof sampleRegionSchema>

/** A pattern clip without its pattern. */
export const patternClipFieldsSchema = baseClipSchema
  .extend({
    kind: z.literal('pattern'),
    /** The part of the sample that each note plays, or null for all of it. */
    sampleRegion: sampleRegionSchema.nullable().default(null),
    /** Both trims are positions in the pattern. */
    trimStartBeat: z.number().nonnegative(),
    trimEndBeat: z.number().positive(),
  })
  .refine((clip) => clip.trimStartBeat < clip.trimEndBeat)
const patternClipSchema = patternClipFieldsSchema.safeExtend({ pattern: patternSchema })
export type PatternClip = z.infer<typeof patternClipSchema>

export const clipSchema = z.discriminatedUnion('kind', [audioClipSchema, patternClipSchema])
export type Clip = AudioClip | PatternClip

function createBaseClip(sampleId: string, startBeat: number): BaseClip {
  return {
    id: createId(),
    sampleId,
    startBeat,
    loopCount: 1,
    gainDb: 0,
    fadeInBeats: 0,
    fadeOutBeats: 0,
    reversed: false,
  }
}

export function createAudioClip(sample: Sample, startBeat: number): AudioClip {
  return { ...createBaseClip(sample.id, startBeat), kind: 'audio', trimStartMs: 0, trimEndMs: sample.durationMs }
}

export function createPatternClip(sampleId: string, startBeat: number, pattern: Pattern): PatternClip {
  return {
    ...createBaseClip(sampleId, startBeat),
    kind: 'pattern',
    pattern,
    sampleRegion: null,
    trimStartBeat: 0,
    trimEndBeat: pattern.lengthBeats,
  }
}
