import type { Clip, PatternClip } from '../clip'
import { getMainSampleId, replaceTrackSample } from '../edits/replaceTrackSample'
import type { Note } from '../pattern/pattern'
import type { Project } from '../project'
import { findTrack, updateTrack } from '../projectTree'
import type { Random } from '../random'
import type { SamplesById } from '../sample'
import type { Track } from '../track'
import { readAccompaniment } from './accompaniment'
import { generatePart } from './generatePart'
import { STEPS_PER_BEAT } from './motif'
import { listPartSamples } from './style'
import { STYLES } from './styles'

export function canRegenerateTrack(track: Track, samples: SamplesById): boolean {
  return track.clips.some((clip) => clip.kind === 'pattern' && clip.sampleId in samples)
}

/** A sound that the style offers is replaced by another of the same part. Any other is the user's choice and stays. */
function replaceSound(project: Project, track: Track, samples: SamplesById, random: Random): Project {
  if (project.styleId === null) return project
  const style = STYLES[project.styleId]
  const sampleId = getMainSampleId(track)
  const alternatives = Object.values(style.parts)
    .map((part) => listPartSamples(style, part, samples))
    .find((partSamples) => partSamples.some(({ id }) => id === sampleId))
    ?.filter(({ id }) => id !== sampleId)
  return alternatives?.length ? replaceTrackSample(project, track.id, random.pickItem(alternatives), samples) : project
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
    notesByPart.set(partKey, generatePart(sample, context, random))
  }
  return track.clips.map((clip) => {
    if (clip.kind !== 'pattern') return clip
    const notes = notesByPart.get(getPartKey(clip))?.filter((note) => note.startBeat < clip.pattern.lengthBeats)
    return notes ? { ...clip, pattern: { ...clip.pattern, stepsPerBeat: STEPS_PER_BEAT, notes } } : clip
  })
}

/** Writes new notes into the track's patterns, fitted to the other tracks. Clip positions and the mix are kept. */
export function regenerateTrack(project: Project, trackId: string, samples: SamplesById, random: Random): Project {
  const track = findTrack(project, trackId)
  if (track === undefined || !canRegenerateTrack(track, samples)) return project
  return updateTrack(replaceSound(project, track, samples, random), trackId, (newTrack) => ({
    ...newTrack,
    clips: regenerateClips(project, newTrack, samples, random),
  }))
}
