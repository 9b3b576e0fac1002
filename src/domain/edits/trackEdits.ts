import { PAN_RANGE, PITCH_SEMITONES_RANGE } from '@/config/limits'

import { createId } from '../id'
import { createUniqueName, isValidName } from '../name'
import type { Project } from '../project'
import { findTrack, updateTrack } from '../projectTree'
import { clampToRange, UNIT_RANGE } from '../range'
import type { Track } from '../track'
import { applyChanges } from './applyChanges'

type TrackMix = Pick<Track, 'volume' | 'pan' | 'pitchSemitones' | 'followsKey' | 'muted' | 'solo'>

/** Inserts `track` at `index`, by default last. A name that another track has is numbered. */
export function addTrack(project: Project, track: Track, index = project.tracks.length): Project {
  const existingNames = project.tracks.map(({ name }) => name)
  const tracks = project.tracks.slice()
  tracks.splice(index, 0, { ...track, name: createUniqueName(track.name, existingNames) })
  return { ...project, tracks }
}

export function renameTrack(project: Project, trackId: string, name: string): Project {
  return isValidName(name) ? updateTrack(project, trackId, (track) => applyChanges(track, { name })) : project
}

/** Inserts the copy directly after the original. */
export function duplicateTrack(project: Project, trackId: string): Project {
  const track = findTrack(project, trackId)
  if (track === undefined) return project
  const copy: Track = {
    ...track,
    id: createId(),
    effects: track.effects.map((slot) => ({ ...slot, id: createId() })),
    clips: track.clips.map((clip) => ({ ...clip, id: createId() })),
  }
  return addTrack(project, copy, project.tracks.indexOf(track) + 1)
}

export function moveTrack(project: Project, trackId: string, targetIndex: number): Project {
  const track = findTrack(project, trackId)
  const index = clampToRange(targetIndex, { min: 0, max: project.tracks.length - 1 })
  if (track === undefined || project.tracks[index] === track) return project
  const tracks = project.tracks.filter((other) => other !== track)
  tracks.splice(index, 0, track)
  return { ...project, tracks }
}

/** Also clears the ducking of every track whose source is the deleted one. */
export function deleteTrack(project: Project, trackId: string): Project {
  if (findTrack(project, trackId) === undefined) return project
  const tracks = project.tracks
    .filter((track) => track.id !== trackId)
    .map((track) => (track.ducking?.sourceTrackId === trackId ? { ...track, ducking: null } : track))
  return { ...project, tracks }
}

export function setTrackMix(project: Project, trackId: string, changes: Partial<TrackMix>): Project {
  return updateTrack(project, trackId, (track) => {
    const { volume, pan, pitchSemitones } = { ...track, ...changes }
    return applyChanges(track, {
      ...changes,
      volume: clampToRange(volume, UNIT_RANGE),
      pan: clampToRange(pan, PAN_RANGE),
      pitchSemitones: clampToRange(Math.round(pitchSemitones), PITCH_SEMITONES_RANGE),
    })
  })
}
