import { CLIP_GAIN_DB_RANGE, LOOP_COUNT_RANGE } from '@/config/limits'

import type { Clip } from '../clip'
import { createId } from '../id'
import type { Project } from '../project'
import { type ClipAddress, findClip, findTrack, updateClip, updateTrack } from '../projectTree'
import { clampToRange } from '../range'
import type { SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'
import { applyChanges } from './applyChanges'
import { snapBeatUp } from './snap'

export interface ClipPosition {
  trackId: string
  startBeat: number
}

export type ClipSound = Pick<Clip, 'gainDb' | 'fadeInBeats' | 'fadeOutBeats' | 'reversed'>

/** Appends `clip` to the clips of the track. */
export function addClip(project: Project, trackId: string, clip: Clip): Project {
  return updateTrack(project, trackId, (track) => ({ ...track, clips: [...track.clips, clip] }))
}

export function deleteClip(project: Project, address: ClipAddress): Project {
  return updateTrack(project, address.trackId, (track) => {
    const clips = track.clips.filter((clip) => clip.id !== address.clipId)
    return clips.length === track.clips.length ? track : { ...track, clips }
  })
}

export function moveClip(project: Project, address: ClipAddress, position: ClipPosition): Project {
  const startBeat = Math.max(0, position.startBeat)
  if (position.trackId === address.trackId) {
    return updateClip(project, address, (clip) => applyChanges(clip, { startBeat }))
  }
  const clip = findClip(project, address)
  if (clip === undefined || findTrack(project, position.trackId) === undefined) return project
  return addClip(deleteClip(project, address), position.trackId, { ...clip, startBeat })
}

/** Appends a copy that starts at the first multiple of `gridBeats` after the clip's end. */
export function duplicateClip(
  project: Project,
  address: ClipAddress,
  gridBeats: number,
  samples: SamplesById,
): Project {
  const clip = findClip(project, address)
  if (clip === undefined) return project
  const startBeat = snapBeatUp(getClipEndBeat(clip, samples[clip.sampleId], project.bpm), gridBeats)
  return addClip(project, address.trackId, { ...clip, id: createId(), startBeat })
}

export function setClipLoopCount(project: Project, address: ClipAddress, loopCount: number): Project {
  return updateClip(project, address, (clip) =>
    applyChanges(clip, { loopCount: clampToRange(Math.round(loopCount), LOOP_COUNT_RANGE) }),
  )
}

export function setClipSound(project: Project, address: ClipAddress, changes: Partial<ClipSound>): Project {
  return updateClip(project, address, (clip) => {
    const { gainDb, fadeInBeats, fadeOutBeats, reversed } = { ...clip, ...changes }
    return applyChanges(clip, {
      gainDb: clampToRange(gainDb, CLIP_GAIN_DB_RANGE),
      fadeInBeats: Math.max(0, fadeInBeats),
      fadeOutBeats: Math.max(0, fadeOutBeats),
      reversed,
    })
  })
}
