// Which tracks play in which part of a song.
import type { SectionKind } from '../project'
import type { SampleCategory, SampleRole, SamplesById } from '../sample'
import { getMainSampleId, type Track } from '../track'

/** From the layer that can best carry a section alone to the one that can least. */
const LAYERS = ['lead', 'backing', 'hats', 'backbeat', 'bass', 'kick', 'accents'] as const
export type Layer = (typeof LAYERS)[number]

export type SectionLayers = readonly [firstHalf: readonly Layer[], secondHalf: readonly Layer[]]

/** Each kind of section has one or more variants. */
// prettier-ignore
export const SECTION_LAYERS: Readonly<Record<SectionKind, readonly SectionLayers[]>> = {
  intro: [[['lead'], ['lead', 'backing']]],
  hook: [[LAYERS, LAYERS]],
  verse: [
    [['backing', 'backbeat', 'bass', 'kick'], ['lead', 'hats', 'backbeat', 'bass', 'kick']],
    [['lead', 'hats', 'backbeat'], ['backing', 'hats', 'backbeat', 'bass', 'kick']],
    [['backing', 'hats', 'backbeat', 'bass'], ['lead', 'hats', 'backbeat', 'bass', 'kick']],
  ],
  bridge: [
    [['backing', 'bass'], ['lead', 'backing', 'hats']],
    [['lead', 'backing'], ['lead', 'backing', 'backbeat']],
  ],
  outro: [[['lead', 'backing', 'hats', 'backbeat'], ['lead', 'backing']]],
}

const ROLE_LAYERS: Partial<Record<SampleRole, Layer>> = {
  kick: 'kick',
  closedHat: 'hats',
  hatLoop: 'hats',
  openHat: 'accents',
  rim: 'accents',
  percussion: 'accents',
  crash: 'accents',
  pad: 'backing',
}

const CATEGORY_LAYERS: Record<SampleCategory, Layer> = {
  drums: 'backbeat',
  bass: 'bass',
  synth: 'lead',
  sfx: 'accents',
  other: 'lead',
}

export interface LayeredTrack {
  track: Track
  layer: Layer
}

function getLayer(track: Track, samples: SamplesById): Layer {
  return ROLE_LAYERS[samples[getMainSampleId(track)]?.role ?? 'other'] ?? CATEGORY_LAYERS[track.category]
}

/** The first audible melodic track is the lead, and the other melodic tracks are its backing. */
export function assignLayers(tracks: readonly Track[], samples: SamplesById): LayeredTrack[] {
  const leadTrack = tracks.find(
    (track) => !track.muted && track.clips.length > 0 && getLayer(track, samples) === 'lead',
  )
  return tracks.map((track) => {
    const layer = getLayer(track, samples)
    return { track, layer: layer === 'lead' && track !== leadTrack ? 'backing' : layer }
  })
}

/** Returns `layers` adapted to a loop that has only `availableLayers`, so that no part of the song is silent. */
export function substituteLayers(layers: readonly Layer[], availableLayers: readonly Layer[]): readonly Layer[] {
  const needsLead = layers.includes('backing') && !availableLayers.includes('backing')
  const adaptedLayers: readonly Layer[] = needsLead ? [...layers, 'lead'] : layers
  if (adaptedLayers.some((layer) => availableLayers.includes(layer))) return adaptedLayers
  return [...adaptedLayers, ...LAYERS.filter((layer) => availableLayers.includes(layer)).slice(0, 1)]
}
