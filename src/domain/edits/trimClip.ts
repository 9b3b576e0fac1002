// Trimming in timeline terms. An edge is the start or end of a repeat as it is heard, so on a reversed audio
// clip the start edge changes `trimEndMs`.
import { MIN_TRIMMED_DURATION_MS, type NumberRange } from '@/config/limits'

import type { Clip } from '../clip'
import type { Project } from '../project'
import { type ClipAddress, updateClip } from '../projectTree'
import { clampToRange } from '../range'
import type { Sample, SamplesById } from '../sample'
import { convertBeatsToMs, convertMsToBeats } from '../time'
import { getRepeatLengthBeats } from '../timeline'

export type ClipEdge = 'start' | 'end'

/** Smaller differences are floating-point error. */
const BEAT_EPSILON = 1e-9

function getSourceBpm(clip: Clip, sample: Sample | undefined, projectBpm: number): number {
  return clip.kind === 'audio' ? (sample?.originalBpm ?? projectBpm) : projectBpm
}

export function getMinRepeatLengthBeats(clip: Clip, sample: Sample | undefined, projectBpm: number): number {
  return convertMsToBeats(MIN_TRIMMED_DURATION_MS, getSourceBpm(clip, sample, projectBpm))
}

/** Returns the length of the material that is trimmed off at each edge. */
function getTrimmedOffBeats(clip: Clip, sample: Sample | undefined, projectBpm: number): Record<ClipEdge, number> {
  if (clip.kind === 'pattern') return { start: clip.trimStartBeat, end: clip.pattern.lengthBeats - clip.trimEndBeat }
  const sourceBpm = getSourceBpm(clip, sample, projectBpm)
  const headBeats = convertMsToBeats(clip.trimStartMs, sourceBpm)
  const tailBeats = convertMsToBeats((sample?.durationMs ?? clip.trimEndMs) - clip.trimEndMs, sourceBpm)
  return clip.reversed ? { start: tailBeats, end: headBeats } : { start: headBeats, end: tailBeats }
}

/** Returns how far `edge` can move, in beats. Negative is earlier. The range always contains 0. */
export function getEdgeDeltaRange(
  clip: Clip,
  edge: ClipEdge,
  sample: Sample | undefined,
  projectBpm: number,
): NumberRange {
  const extensionBeats = Math.max(0, getTrimmedOffBeats(clip, sample, projectBpm)[edge])
  const reductionBeats = Math.max(
    0,
    getRepeatLengthBeats(clip, sample, projectBpm) - getMinRepeatLengthBeats(clip, sample, projectBpm),
  )
  return edge === 'start'
    ? { min: -Math.min(extensionBeats, clip.startBeat), max: reductionBeats }
    : { min: -reductionBeats, max: extensionBeats }
}

/** Moves `edge` by `deltaBeats` without checking `getEdgeDeltaRange`. The first repeat's content keeps its position. */
export function shiftClipEdge(
  clip: Clip,
  edge: ClipEdge,
  deltaBeats: number,
  sample: Sample | undefined,
  projectBpm: number,
): Clip {
  const startBeat = edge === 'start' ? clip.startBeat + deltaBeats : clip.startBeat
  if (clip.kind === 'pattern') {
    return edge === 'start'
      ? { ...clip, startBeat, trimStartBeat: clip.trimStartBeat + deltaBeats }
      : { ...clip, trimEndBeat: Math.min(clip.pattern.lengthBeats, clip.trimEndBeat + deltaBeats) }
  }
  const deltaMs = convertBeatsToMs(clip.reversed ? -deltaBeats : deltaBeats, getSourceBpm(clip, sample, projectBpm))
  const isSampleStart = edge === (clip.reversed ? 'end' : 'start')
  return isSampleStart
    ? { ...clip, startBeat, trimStartMs: Math.max(0, clip.trimStartMs + deltaMs) }
    : { ...clip, startBeat, trimEndMs: Math.min(sample?.durationMs ?? Infinity, clip.trimEndMs + deltaMs) }
}

/** Moves `edge` of every repeat by `deltaBeats`, limited to the clip's material and the minimum length. */
export function trimClip(
  project: Project,
  address: ClipAddress,
  edge: ClipEdge,
  deltaBeats: number,
  samples: SamplesById,
): Project {
  return updateClip(project, address, (clip) => {
    const sample = samples[clip.sampleId]
    const limitedBeats = clampToRange(deltaBeats, getEdgeDeltaRange(clip, edge, sample, project.bpm))
    return Math.abs(limitedBeats) < BEAT_EPSILON ? clip : shiftClipEdge(clip, edge, limitedBeats, sample, project.bpm)
  })
}
