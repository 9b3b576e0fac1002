import type { Clip } from '@/domain/clip'
import type { Project } from '@/domain/project'
import { type ClipAddress, findClip, findTrack } from '@/domain/projectTree'
import type { Sample, SamplesById } from '@/domain/sample'
import type { Track } from '@/domain/track'
import type { Selection } from '@/store/editorStore'

/** A clip with everything that its controls need. */
export interface ClipDetails {
  project: Project
  track: Track
  clip: Clip
  address: ClipAddress
  sample: Sample | undefined
}

export function findClipDetails(
  project: Project,
  selection: Selection | null,
  samples: SamplesById,
): ClipDetails | null {
  if (selection === null || selection.clipId === null) return null
  const address = { trackId: selection.trackId, clipId: selection.clipId }
  const track = findTrack(project, address.trackId)
  const clip = findClip(project, address)
  return track && clip ? { project, track, clip, address, sample: samples[clip.sampleId] } : null
}
