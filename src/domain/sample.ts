import { z } from 'zod'

import { BPM_RANGE, SAMPLE_RATE } from '@/config/limits'

import { idSchema } from './id'
import { keySchema, midiNoteSchema } from './key'
import { nameSchema } from './name'
import { createRangeSchema } from './range'

export const SAMPLE_CATEGORIES = ['drums', 'bass', 'synth', 'sfx', 'other'] as const
export type SampleCategory = (typeof SAMPLE_CATEGORIES)[number]

/** A sample's function in a beat. The pattern and style generators select by it. */
export const SAMPLE_ROLES = [
  'kick',
  'snare',
  'clap',
  'rim',
  'closedHat',
  'openHat',
  'percussion',
  'crash',
  'hatLoop',
  'drumLoop',
  'bass808',
  'synthBass',
  'bassLoop',
  'bell',
  'keys',
  'pluck',
  'pad',
  'lead',
  'cowbell',
  'melodyLoop',
  'riser',
  'downlifter',
  'impact',
  'chant',
  'texture',
  'other',
] as const
export type SampleRole = (typeof SAMPLE_ROLES)[number]

export const sampleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** `bundled` covers every pack, whether it ships in the app or is downloaded. */
  source: z.enum(['bundled', 'synth', 'imported']),
  packId: z.string().nullable(),
  category: z.enum(SAMPLE_CATEGORIES),
  role: z.enum(SAMPLE_ROLES),
  fileRoot: z.enum(['bundledSamples', 'documents']),
  /** Path of the WAV file, relative to `fileRoot`. */
  filePath: z.string().min(1),
  sampleRate: z.literal(SAMPLE_RATE),
  durationMs: z.number().positive(),
  /** Non-null for a loop, which is stretched to the project's tempo. */
  originalBpm: createRangeSchema(BPM_RANGE).nullable(),
  /** Non-null for a pitched one-shot. */
  rootNote: midiNoteSchema.nullable(),
  /** Non-null for a tonal loop. */
  key: keySchema.nullable(),
  /** False after the sample's pack was removed. Its clips remain and are silent. */
  downloaded: z.boolean(),
})
export type Sample = z.infer<typeof sampleSchema>

export type SamplesById = Readonly<Record<string, Sample>>

/** A peaks file holds one byte for each run of this many frames: the largest absolute value, scaled to [0, 255]. */
export const FRAMES_PER_PEAK = 128
export const MAX_PEAK_VALUE = 255

export function getPeaksPath(audioFilePath: string): string {
  return `${audioFilePath}.peaks`
}
