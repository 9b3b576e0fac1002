import { retunePattern } from '../edits/replaceTrackSample'
import type { Project } from '../project'
import { updateAllTracks } from '../projectTree'
import type { Sample } from '../sample'
import { getMainSampleId, type Track } from '../track'

function applyToTrack(track: Track, oldSample: Sample, newSample: Sample): Track {
  const takesCategory = newSample.category !== oldSample.category && getMainSampleId(track) === newSample.id
  const category = takesCategory ? newSample.category : track.category
  const clips = track.clips.map((clip) =>
    clip.kind === 'pattern' && clip.sampleId === newSample.id ? retunePattern(clip, oldSample, newSample) : clip,
  )
  const isUnchanged = category === track.category && clips.every((clip, index) => clip === track.clips[index])
  return isUnchanged ? track : { ...track, category, clips }
}

/**
 * Updates the users of an edited sample: notes stay near its root note, and tracks take its category, which decides
 * whether they are monophonic. Returns `project` itself if nothing changes.
 */
export function applySampleDetails(project: Project, oldSample: Sample, newSample: Sample): Project {
  return updateAllTracks(project, (track) => applyToTrack(track, oldSample, newSample))
}
