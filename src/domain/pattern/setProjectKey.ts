import type { Clip } from '../clip'
import { getNearestTonic, type Key, mapPitchToScale, MIDI_NOTE_RANGE } from '../key'
import type { Project } from '../project'
import { clampToRange } from '../range'
import type { SamplesById } from '../sample'
import type { Track } from '../track'

function transposeClip(clip: Clip, sourceKey: Key, targetKey: Key, samples: SamplesById): Clip {
  const rootNote = samples[clip.sampleId]?.rootNote ?? null
  if (clip.kind !== 'pattern' || rootNote === null) return clip
  // Both tonics are taken near the root note, so that repeated key changes do not drift into other octaves.
  const semitones = getNearestTonic(targetKey, rootNote) - getNearestTonic(sourceKey, rootNote)
  const notes = clip.pattern.notes.map((note) => ({
    ...note,
    pitch: clampToRange(mapPitchToScale(note.pitch, sourceKey, targetKey.scale) + semitones, MIDI_NOTE_RANGE),
  }))
  return { ...clip, pattern: { ...clip.pattern, notes } }
}

/** Sets the key. On tracks that follow it, the notes of pitched samples keep their scale degrees. */
export function setProjectKey(project: Project, key: Key, samples: SamplesById): Project {
  if (key === project.key) return project
  const transposeTrack = (track: Track): Track => ({
    ...track,
    clips: track.clips.map((clip) => transposeClip(clip, project.key, key, samples)),
  })
  return { ...project, key, tracks: project.tracks.map((track) => (track.followsKey ? transposeTrack(track) : track)) }
}
