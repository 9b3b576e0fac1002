import type { NumberRange } from '@/config/limits'

import { applyChanges } from '../edits/applyChanges'
import type { Project } from '../project'
import { findTrack, updateTrack } from '../projectTree'
import { clampToRange, UNIT_RANGE } from '../range'
import type { Ducking } from '../track'

export const DUCKING_RELEASE_MS_RANGE: NumberRange = { min: 30, max: 800 }
export const DEFAULT_DUCKING_SHAPE = { depth: 0.7, releaseMs: 150 }

/** Null turns ducking off. A source that is missing, or is the track itself, changes nothing. */
export function setDucking(project: Project, trackId: string, ducking: Ducking | null): Project {
  return updateTrack(project, trackId, (track) => {
    if (ducking === null) return applyChanges(track, { ducking })
    if (ducking.sourceTrackId === trackId || findTrack(project, ducking.sourceTrackId) === undefined) return track
    const validDucking = {
      sourceTrackId: ducking.sourceTrackId,
      depth: clampToRange(ducking.depth, UNIT_RANGE),
      releaseMs: clampToRange(ducking.releaseMs, DUCKING_RELEASE_MS_RANGE),
    }
    return applyChanges(track, { ducking: applyChanges(track.ducking ?? validDucking, validDucking) })
  })
}
