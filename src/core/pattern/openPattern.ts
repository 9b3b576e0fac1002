import { addClip } from '@/domain/edits/clipEdits'
import { convertToPattern } from '@/domain/pattern/convertToPattern'
import { canEditAsPattern, createEmptyPatternClip } from '@/domain/pattern/patternClips'
import { getVoicing } from '@/domain/pattern/voicing'
import { type ClipAddress, findClip, findTrack, updateTrack } from '@/domain/projectTree'
import { getMainSampleId, type Track } from '@/domain/track'
import { createPatternName } from '@/lang/pattern'

import type { App } from '../app'
import { editProject, getOpenProject, setSelection } from '../editor/editor'
import { getSample } from '../library/samples'

function getNextPatternName(track: Track): string {
  return createPatternName(track.clips.flatMap((clip) => (clip.kind === 'pattern' ? clip.pattern.name : [])))
}

/** Opens the pattern editor on a clip, after turning a one-shot's clip into a pattern. */
export function editClipAsPattern(app: App, address: ClipAddress): void {
  const project = getOpenProject(app)
  const track = project && findTrack(project, address.trackId)
  const clip = project && findClip(project, address)
  if (project === undefined || track === undefined || clip === undefined) return
  const sample = getSample(app, clip.sampleId)
  if (!canEditAsPattern(clip, sample)) return
  if (clip.kind === 'audio' && sample !== undefined) {
    const voicing = getVoicing(project, track, sample)
    const newClips = convertToPattern(clip, { project, sample, voicing, patternName: getNextPatternName(track) })
    const clips = track.clips.flatMap((other) => (other === clip ? newClips : other))
    editProject(app, () => updateTrack(project, track.id, () => ({ ...track, clips })))
  }
  app.services.navigator.pushScreen('pattern', address)
}

/** Adds an empty one-bar pattern of the track's sound in the bar containing `beat`, and opens it. */
export function createPatternOnLane(app: App, trackId: string, beat: number): void {
  const project = getOpenProject(app)
  const track = project && findTrack(project, trackId)
  if (project === undefined || track === undefined) return
  const clip = createEmptyPatternClip(project, getMainSampleId(track), beat, getNextPatternName(track))
  const address = { trackId, clipId: clip.id }
  editProject(app, () => addClip(project, trackId, clip))
  setSelection(app, address)
  app.services.navigator.pushScreen('pattern', address)
}
