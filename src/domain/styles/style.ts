import type { EffectSlot } from '../effects/effectSlot'
import type { Scale } from '../key'
import type { Sample, SampleRole, SamplesById } from '../sample'
import type { Ducking } from '../track'

/** In track order. */
export const PART_IDS = ['melody', 'bass', 'hats', 'kick', 'snare', 'openHat', 'accents', 'chords'] as const
export type PartId = (typeof PART_IDS)[number]

interface Part {
  /** A role selects all of the pack's samples with that role. */
  sounds: { roles: readonly SampleRole[] } | { sampleIds: readonly string[] }
  volume: number
  pan?: number
  /** Ducks the part under the kick. */
  ducking?: Omit<Ducking, 'sourceTrackId'>
  createEffects?: () => EffectSlot[]
}

interface Progression {
  scale: Scale
  /** The root of each bar's triad, as a zero-based scale degree. */
  chordDegrees: readonly number[]
}

/** Motifs and fills are one bar each, in the notation of `parseMotif`. */
export interface Style {
  packId: string
  bpm: number
  swing: number
  progressions: readonly Progression[]
  /** Written over the tonic chord. Any first half can precede any second half. */
  motifs: readonly string[]
  /** Bars that end a four-bar phrase. */
  cadences: readonly string[]
  /** Whether a second voice follows below the melody. */
  isMelodyHarmonized: boolean
  /** Glides that end a bar of the bass line. Their degrees count from the chord's root. */
  bassFills: readonly string[]
  /** The chance of a fill in a bar that does not end a phrase. */
  bassFillProbability: number
  parts: Readonly<Record<PartId, Part>>
}

export function listPartSamples(style: Style, { sounds }: Part, samples: SamplesById): Sample[] {
  return 'sampleIds' in sounds
    ? sounds.sampleIds.flatMap((sampleId) => samples[sampleId] ?? [])
    : Object.values(samples).filter(({ packId, role }) => packId === style.packId && sounds.roles.includes(role))
}
