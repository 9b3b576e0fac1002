import { type Project, sortNewestFirst } from '../project'
import { updateAllTracks } from '../projectTree'
import type { Track } from '../track'

/** Returns the projects that have a clip of any sample in `sampleIds`, newest first. */
export function findProjectsUsingSamples(projects: readonly Project[], sampleIds: ReadonlySet<string>): Project[] {
  return sortNewestFirst(
    projects.filter((project) =>
      project.tracks.some((track) => track.clips.some((clip) => sampleIds.has(clip.sampleId))),
    ),
  )
}

function removeClipsFromTrack(track: Track, sampleId: string): Track {
  const clips = track.clips.filter((clip) => clip.sampleId !== sampleId)
  const trackSampleId = track.sampleId === sampleId ? (clips[0]?.sampleId ?? sampleId) : track.sampleId
  if (clips.length === track.clips.length && trackSampleId === track.sampleId) return track
  return { ...track, clips, sampleId: trackSampleId }
}

/** Tracks are kept. One whose sound was `sampleId` takes the sound of its first remaining clip, if it has any. */
export function removeSampleClips(project: Project, sampleId: string): Project {
  return updateAllTracks(project, (track) => removeClipsFromTrack(track, sampleId))
}
