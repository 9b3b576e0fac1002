import { getNearestTonic } from '../key'
import type { Project } from '../project'
import type { Sample } from '../sample'
import { convertMsToBeats } from '../time'
import type { Track } from '../track'
import { DEFAULT_ROOT_NOTE } from './pattern'

/** How the editors write notes for one sound on one track. */
export interface Voicing {
  /** The pitch of a step: the tonic for a pitched sample, otherwise the sample's own. */
  pitch: number
  /** How long a step must be held for its sound to finish, up to a bar. 0 for a drum, which rings out by itself. */
  holdBeats: number
  isPitched: boolean
  isMonophonic: boolean
}

export function getVoicing(project: Project, track: Track, sample: Sample | undefined): Voicing {
  const rootNote = sample?.rootNote ?? null
  const sampleBeats = convertMsToBeats(sample?.durationMs ?? 0, project.bpm)
  return {
    pitch: rootNote === null ? DEFAULT_ROOT_NOTE : getNearestTonic(project.key, rootNote),
    holdBeats: track.category === 'drums' ? 0 : Math.min(sampleBeats, project.beatsPerBar),
    isPitched: rootNote !== null,
    isMonophonic: track.category === 'bass',
  }
}
