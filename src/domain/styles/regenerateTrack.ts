import type { Clip, PatternClip } from '../clip'
import { replaceTrackSample } from '../edits/replaceTrackSample'
import type { Note } from '../pattern/pattern'
import type { Project } from '../project'
import { findTrack, updateTrack } from '../projectTree'
import type { Random } from '../random'
import type { Sample, SampleRole, SamplesById } from '../sample'
import { SIXTEENTHS_PER_BEAT } from '../time'
import { getMainSampleId, type Track } from '../track'
import { readAccompaniment } from './accompaniment'
import { generatePart } from './generatePart'
import { listPartSamples } from './style'
import { STYLES } from './styles'

const LOOP_ROLES: readonly SampleRole[] = ['drumLoop', 'hatLoop', 'bassLoop', 'melodyLoop']
/** A part with few variants, such as a chant, often comes out unchanged at the first attempt. */
const MAX_ATTEMPT_COUNT = 8

/** Tonal loops are replaced within their pack, whose loops are written to fit each other. */
function listOtherLoops(track: Track, samples: SamplesById): Sample[] {
  const loop = samples[getMainSampleId(track)]
  if (loop?.source !== 'bundled' || !LOOP_ROLES.includes(loop.role)) return []
  return Object.values(samples).filter(
    ({ id, role, packId, downloaded }) =>
      downloaded && id !== loop.id && role === loop.role && (loop.key === null || packId === loop.packId),
  )
}

/** A sound that the style does not offer is the user's choice, and has no alternatives. */
function listOtherStyleSounds({ styleId }: Project, track: Track, samples: SamplesById): Sample[] {
  if (styleId === null) return []
  const style = STYLES[styleId]
  const sampleId = getMainSampleId(track)
  const partSamples = Object.values(style.parts)
    .map((part) => listPartSamples(style, part, samples))
    .find((candidates) => candidates.some(({ id }) => id === sampleId))
  return partSamples?.filter(({ id }) => id !== sampleId) ?? []
}

export function canRegenerateTrack(track: Track, samples: SamplesById): boolean {
  const hasPattern = track.clips.some((clip) => clip.kind === 'pattern' && clip.sampleId in samples)
  return hasPattern || (track.clips.length > 0 && listOtherLoops(track, samples).length > 0)
}

function replaceSound(project: Project, track: Track, samples: SamplesById, random: Random): Project {
  const alternatives = [...listOtherLoops(track, samples), ...listOtherStyleSounds(project, track, samples)]
  return alternatives.length > 0
    ? replaceTrackSample(project, track.id, random.pickItem(alternatives), samples)
    : project
}

/** Ignores velocities, which vary too little to be heard as a new part. */
function haveSameOnsets(notes: readonly Note[], otherNotes: readonly Note[]): boolean {
  return (
    notes.length === otherNotes.length &&
    notes.every(
      ({ startBeat, pitch }, index) => startBeat === otherNotes[index]?.startBeat && pitch === otherNotes[index].pitch,
    )
  )
}

function generateOtherNotes(currentNotes: readonly Note[], generateNotes: () => Note[]): Note[] {
  for (let attemptCount = 1; ; attemptCount++) {
    const notes = generateNotes()
    if (attemptCount === MAX_ATTEMPT_COUNT || !haveSameOnsets(notes, currentNotes)) return notes
  }
}

/** Clips with the same sound and pattern length are copies of one part, and get the same new notes. */
function getPartKey({ sampleId, pattern }: PatternClip): string {
  return `${sampleId}:${pattern.lengthBeats}`
}

function regenerateClips(project: Project, track: Track, samples: SamplesById, random: Random): Clip[] {
  const { key, beatsPerBar, styleId } = project
  const style = STYLES[styleId ?? 'darkTrap']
  const patternClips = track.clips.filter((clip) => clip.kind === 'pattern')
  const notesByPart = new Map<string, Note[]>()
  for (const clip of patternClips) {
    const partKey = getPartKey(clip)
    const sample = samples[clip.sampleId]
    if (sample === undefined || notesByPart.has(partKey)) continue
    const copies = patternClips.filter((other) => getPartKey(other) === partKey)
    const context = { style, styleId, key, beatsPerBar, ...readAccompaniment(project, copies, samples) }
    notesByPart.set(
      partKey,
      generateOtherNotes(clip.pattern.notes, () => generatePart(sample, context, random)),
    )
  }
  return track.clips.map((clip) => {
    if (clip.kind !== 'pattern') return clip
    const notes = notesByPart.get(getPartKey(clip))?.filter((note) => note.startBeat < clip.pattern.lengthBeats)
    return notes ? { ...clip, pattern: { ...clip.pattern, stepsPerBeat: SIXTEENTHS_PER_BEAT, notes } } : clip
  })
}

/**
 * Writes new notes into the track's patterns, fitted to the other tracks, or replaces its library loop. Clip positions
 * and the mix are kept.
 */
export function regenerateTrack(project: Project, trackId: string, samples: SamplesById, random: Random): Project {
  const track = findTrack(project, trackId)
  if (track === undefined || !canRegenerateTrack(track, samples)) return project
  return updateTrack(replaceSound(project, track, samples, random), trackId, (newTrack) => ({
    ...newTrack,
    clips: regenerateClips(project, newTrack, samples, random),
  }))
}
