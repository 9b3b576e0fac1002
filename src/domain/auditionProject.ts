// An audition is a project with one clip, so that it sounds exactly as it will in the song.
import { type Clip, createAudioClip, createPatternClip, type PatternClip } from './clip'
import type { Note } from './pattern/pattern'
import { createBlankProject, type Project } from './project'
import type { Sample } from './sample'
import { createTrack, type Track } from './track'

const AUDITION_NAME = 'Audition'

function createOneClipProject(project: Project, track: Track, clip: Clip): Project {
  return { ...project, swing: 0, tracks: [{ ...track, muted: false, ducking: null, clips: [clip] }] }
}

/** Plays `sample` at the tempo and in the key of `openProject`, or unchanged if there is none. */
export function createSampleAudition(sample: Sample, openProject: Project | undefined): Project {
  const blankProject = createBlankProject(AUDITION_NAME, new Date(0).toISOString())
  const project = openProject ?? {
    ...blankProject,
    bpm: sample.originalBpm ?? blankProject.bpm,
    key: sample.key ?? blankProject.key,
  }
  return createOneClipProject(project, { ...createTrack(sample), id: AUDITION_NAME }, createAudioClip(sample, 0))
}

/** Plays `note` with the sound of `clip`, and the pitch, effects and volume of `track`. */
export function createNoteAudition(project: Project, track: Track, clip: PatternClip, note: Note): Project {
  const { sampleId, sampleRegion, gainDb, reversed } = clip
  const pattern = { ...clip.pattern, lengthBeats: note.lengthBeats, notes: [{ ...note, startBeat: 0 }] }
  const noteClip = { ...createPatternClip(sampleId, 0, pattern), sampleRegion, gainDb, reversed }
  return createOneClipProject(project, track, noteClip)
}
