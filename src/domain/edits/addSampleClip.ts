import { createAudioClip } from '../clip'
import type { Project } from '../project'
import { updateTrack } from '../projectTree'
import type { Sample } from '../sample'
import { createTrack } from '../track'
import { addTrack } from './trackEdits'

export interface SampleTarget {
  /** Null creates a track. */
  trackId: string | null
  startBeat: number
}

/** Appends a clip of `sample`. A track without clips takes `sample` as its own. */
export function addSampleClip(project: Project, sample: Sample, { trackId, startBeat }: SampleTarget): Project {
  const clip = createAudioClip(sample, Math.max(0, startBeat))
  if (trackId === null) return addTrack(project, { ...createTrack(sample), clips: [clip] })
  return updateTrack(project, trackId, (track) =>
    track.clips.length === 0
      ? { ...track, sampleId: sample.id, category: sample.category, clips: [clip] }
      : { ...track, clips: [...track.clips, clip] },
  )
}
