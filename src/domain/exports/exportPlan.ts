// What an export of a project would contain, before anything is rendered.
import { MAX_RENDER_DURATION_MS } from '@/config/limits'

import type { Clip } from '../clip'
import type { Project } from '../project'
import type { Sample, SamplesById } from '../sample'
import { getProjectDurationMs } from '../timeline'
import { hasSoloedTrack, isTrackAudible, type Track } from '../track'
import { type AudioFormat, estimateFileSizeBytes } from './audioFormat'

const FREE_SPACE_FACTOR = 2

export interface ExportOptions {
  /** `stems` is the mix plus one file per audible track. */
  kind: 'mix' | 'stems'
  format: AudioFormat
  /** Whether the file ends at the last bar instead of after the effect tails. */
  exactLength: boolean
}

export type ExportBlocker = 'empty' | 'silent' | 'tooLong'

export interface ExportPlan {
  /** Why the project cannot be exported, or null if it can. */
  blocker: ExportBlocker | null
  format: AudioFormat
  /** Without effect tails. */
  durationMs: number
  stemTracks: Track[]
  /** The samples whose files the render reads. */
  requiredSamples: Sample[]
  /** The clips of audible tracks that would be silent because their sample is missing. */
  missingClipCount: number
  estimatedSizeBytes: number
  /** With less free space, the user is warned before rendering. */
  recommendedFreeBytes: number
}

function listAudibleTracks({ tracks }: Project): Track[] {
  const isAnyTrackSoloed = hasSoloedTrack(tracks)
  return tracks.filter((track) => isTrackAudible(track, isAnyTrackSoloed) && track.volume > 0)
}

function findBlocker(durationMs: number, soundingTracks: Track[]): ExportBlocker | null {
  if (durationMs === 0) return 'empty'
  if (durationMs > MAX_RENDER_DURATION_MS) return 'tooLong'
  return soundingTracks.length === 0 ? 'silent' : null
}

export function createExportPlan(project: Project, samples: SamplesById, options: ExportOptions): ExportPlan {
  const hasSample = (clip: Clip): boolean => samples[clip.sampleId]?.downloaded === true
  const audibleTracks = listAudibleTracks(project)
  const soundingTracks = audibleTracks.filter((track) => track.clips.some(hasSample))
  const audibleClips = audibleTracks.flatMap((track) => track.clips)
  const stemTracks = options.kind === 'stems' ? soundingTracks : []
  // An AAC encoder adds leading silence that not every program removes, so M4A stems would not line up with the grid.
  const format = options.kind === 'stems' ? 'wav' : options.format
  const durationMs = getProjectDurationMs(project, samples)
  const estimatedSizeBytes = estimateFileSizeBytes(format, durationMs) * (1 + stemTracks.length)
  const intermediateSizeBytes = format === 'm4a' ? estimateFileSizeBytes('wav', durationMs) : 0
  return {
    blocker: findBlocker(durationMs, soundingTracks),
    format,
    durationMs,
    stemTracks,
    requiredSamples: [...new Set(audibleClips.filter(hasSample).flatMap((clip) => samples[clip.sampleId] ?? []))],
    missingClipCount: audibleClips.filter((clip) => !hasSample(clip)).length,
    estimatedSizeBytes,
    recommendedFreeBytes: FREE_SPACE_FACTOR * estimatedSizeBytes + intermediateSizeBytes,
  }
}
