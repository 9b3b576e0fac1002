import { z } from 'zod'

import { MAX_EFFECT_SLOT_COUNT, PAN_RANGE, PITCH_SEMITONES_RANGE } from '@/config/limits'

import { clipSchema } from './clip'
import { effectSlotSchema } from './effects/effectSlot'
import { createId, idSchema } from './id'
import { nameSchema } from './name'
import { createRangeSchema, UNIT_RANGE } from './range'
import { type Sample, SAMPLE_CATEGORIES } from './sample'

const DEFAULT_TRACK_VOLUME = 0.8

const duckingSchema = z.object({
  sourceTrackId: idSchema,
  /** The fraction of the gain removed at each hit of the source track. */
  depth: createRangeSchema(UNIT_RANGE),
  releaseMs: z.number().positive(),
})
export type Ducking = z.infer<typeof duckingSchema>

export const trackSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['sample', 'synth']),
  /** The sound that a new pattern on this track plays. Each clip has its own `sampleId`. */
  sampleId: idSchema,
  category: z.enum(SAMPLE_CATEGORIES),
  /** Linear gain. */
  volume: createRangeSchema(UNIT_RANGE),
  pan: createRangeSchema(PAN_RANGE),
  pitchSemitones: createRangeSchema(PITCH_SEMITONES_RANGE).int(),
  /** Whether tonal loops on this track are transposed to the project's key. */
  followsKey: z.boolean(),
  muted: z.boolean(),
  solo: z.boolean(),
  effects: z.array(effectSlotSchema).max(MAX_EFFECT_SLOT_COUNT),
  ducking: duckingSchema.nullable(),
  clips: z.array(clipSchema),
})
export type Track = z.infer<typeof trackSchema>

/** Returns a track without clips, named and colored after `sample`. */
export function createTrack(sample: Sample): Track {
  return {
    id: createId(),
    name: sample.name,
    kind: sample.source === 'synth' ? 'synth' : 'sample',
    sampleId: sample.id,
    category: sample.category,
    volume: DEFAULT_TRACK_VOLUME,
    pan: 0,
    pitchSemitones: 0,
    followsKey: true,
    muted: false,
    solo: false,
    effects: [],
    ducking: null,
    clips: [],
  }
}

export function hasSoloedTrack(tracks: readonly Track[]): boolean {
  return tracks.some((track) => track.solo)
}

/** Mute takes precedence over solo. */
export function isTrackAudible(track: Track, isAnyTrackSoloed: boolean): boolean {
  return !track.muted && (track.solo || !isAnyTrackSoloed)
}

/** Returns the track's own sample, or that of its first clip if no clip plays the track's own. */
export function getMainSampleId(track: Track): string {
  const mainClip = track.clips.find((clip) => clip.sampleId === track.sampleId) ?? track.clips[0]
  return mainClip?.sampleId ?? track.sampleId
}
