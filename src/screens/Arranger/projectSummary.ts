import { useMemo } from 'react'

import type { Project } from '@/domain/project'
import type { Sample, SamplesById } from '@/domain/sample'
import { getTrackEndBeat, roundUpToBars } from '@/domain/timeline'
import type { Track } from '@/domain/track'

interface TrackSummary {
  endBeat: number
  /** The first sample whose pack was removed. */
  undownloadedSample: Sample | undefined
}

interface ProjectSummary extends Pick<TrackSummary, 'undownloadedSample'> {
  lengthBars: number
}

function summarizeTrack(track: Track, samples: SamplesById, bpm: number): TrackSummary {
  return {
    endBeat: getTrackEndBeat(track, samples, bpm),
    undownloadedSample: track.clips
      .map((clip) => samples[clip.sampleId])
      .find((sample) => sample?.downloaded === false),
  }
}

/** The returned function caches by track identity, so after an edit it reads only the clips of the edited track. */
export function createProjectSummarizer(samples: SamplesById, bpm: number): (project: Project) => ProjectSummary {
  const summariesByTrack = new WeakMap<Track, TrackSummary>()
  return function summarizeProject(project) {
    let endBeat = 0
    let undownloadedSample: Sample | undefined
    for (const track of project.tracks) {
      let summary = summariesByTrack.get(track)
      if (summary === undefined) {
        summary = summarizeTrack(track, samples, bpm)
        summariesByTrack.set(track, summary)
      }
      endBeat = Math.max(endBeat, summary.endBeat)
      undownloadedSample ??= summary.undownloadedSample
    }
    return { lengthBars: roundUpToBars(endBeat, project), undownloadedSample }
  }
}

export function useProjectSummary(project: Project, samples: SamplesById): ProjectSummary {
  const summarizeProject = useMemo(() => createProjectSummarizer(samples, project.bpm), [samples, project.bpm])
  return summarizeProject(project)
}
