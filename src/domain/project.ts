import { z } from 'zod'

import { BEATS_PER_BAR_RANGE, BPM_RANGE, DEFAULT_BPM } from '@/config/limits'

import { createId, idSchema } from './id'
import { keySchema } from './key'
import { nameSchema } from './name'
import { createRangeSchema, UNIT_RANGE } from './range'
import { trackSchema } from './track'

const DEFAULT_BEATS_PER_BAR = 4

const bpmSchema = createRangeSchema(BPM_RANGE).int()
const beatsPerBarSchema = createRangeSchema(BEATS_PER_BAR_RANGE).int()

/** Zero-based bar indices; `endBar` is exclusive. */
const barRangeSchema = z.object({ startBar: z.number().int().nonnegative(), endBar: z.number().int().positive() })
export type BarRange = z.infer<typeof barRangeSchema>

function isNonEmptyRange(range: BarRange): boolean {
  return range.startBar < range.endBar
}

export const SECTION_KINDS = ['intro', 'hook', 'verse', 'bridge', 'outro'] as const
export type SectionKind = (typeof SECTION_KINDS)[number]

const sectionSchema = barRangeSchema.extend({ id: idSchema, kind: z.enum(SECTION_KINDS) }).refine(isNonEmptyRange)
export type Section = z.infer<typeof sectionSchema>

const metronomeSettingsSchema = z.object({
  onRecord: z.boolean(),
  onSynth: z.boolean(),
  bpmOverride: bpmSchema.nullable(),
  beatsPerBar: beatsPerBarSchema,
  volume: createRangeSchema(UNIT_RANGE),
})
export type MetronomeSettings = z.infer<typeof metronomeSettingsSchema>

export const STYLE_IDS = ['darkTrap', 'drill', 'melodic', 'rage', 'phonk'] as const
export type StyleId = (typeof STYLE_IDS)[number]

export const projectSchema = z.object({
  formatVersion: z.literal(1),
  id: idSchema,
  name: nameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  bpm: bpmSchema,
  beatsPerBar: beatsPerBarSchema,
  key: keySchema,
  /** 0 is straight; 1 delays every second sixteenth of a pattern to the triplet position. */
  swing: createRangeSchema(UNIT_RANGE),
  /** The style that generated the project, or null for a blank one. */
  styleId: z.enum(STYLE_IDS).nullable(),
  loopRegion: barRangeSchema.refine(isNonEmptyRange).nullable(),
  loopEnabled: z.boolean(),
  metronome: metronomeSettingsSchema,
  sections: z.array(sectionSchema),
  tracks: z.array(trackSchema),
})
export type Project = z.infer<typeof projectSchema>

export function createBlankProject(name: string, createdAt: string): Project {
  return {
    formatVersion: 1,
    id: createId(),
    name,
    createdAt,
    updatedAt: createdAt,
    bpm: DEFAULT_BPM,
    beatsPerBar: DEFAULT_BEATS_PER_BAR,
    // F minor is the key of the Essentials pack, whose loops therefore play untransposed.
    key: { tonic: 5, scale: 'minor' },
    swing: 0,
    styleId: null,
    loopRegion: null,
    loopEnabled: false,
    metronome: { onRecord: true, onSynth: false, bpmOverride: null, beatsPerBar: DEFAULT_BEATS_PER_BAR, volume: 0.7 },
    sections: [],
    tracks: [],
  }
}

/** Track and clip ids are scoped to their project, so the copy keeps them. */
export function copyProject(project: Project, name: string, createdAt: string): Project {
  return { ...project, id: createId(), name, createdAt, updatedAt: createdAt }
}

export function sortNewestFirst(projects: readonly Project[]): Project[] {
  return [...projects].sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
}
