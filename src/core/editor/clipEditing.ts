import { type ClipPosition, duplicateClip, moveClip, setClipLoopCount } from '@/domain/edits/clipEdits'
import { splitClip } from '@/domain/edits/splitClip'
import { type ClipEdge, trimClip } from '@/domain/edits/trimClip'
import { type ClipAddress, findClip, findTrack } from '@/domain/projectTree'
import { clipText } from '@/lang/clips'

import type { App } from '../app'
import { getPlayheadBeat } from '../playback/transport'
import { showToast } from '../toast'
import { editProject, getOpenProject, setSelection } from './editor'
import { editWithSamples } from './editWithSamples'
import { getCurrentGridBeats } from './snapping'

/** The selection follows the clip to its new track. */
export function moveSelectedClip(app: App, address: ClipAddress, position: ClipPosition): void {
  editProject(app, (project) => moveClip(project, address, position))
  setSelection(app, { trackId: position.trackId, clipId: address.clipId })
}

export function moveClipToAdjacentTrack(app: App, address: ClipAddress, direction: 1 | -1): void {
  const project = getOpenProject(app)
  if (project === undefined) return
  const clip = findClip(project, address)
  const track = project.tracks[project.tracks.findIndex(({ id }) => id === address.trackId) + direction]
  if (clip && track) moveSelectedClip(app, address, { trackId: track.id, startBeat: clip.startBeat })
}

export function moveClipEdge(app: App, address: ClipAddress, edge: ClipEdge, deltaBeats: number): void {
  editWithSamples(app, (project, samples) => trimClip(project, address, edge, deltaBeats, samples))
}

export function changeLoopCount(app: App, address: ClipAddress, loopCount: number): void {
  editProject(app, (project) => setClipLoopCount(project, address, loopCount))
}

export function splitClipAtPlayhead(app: App, address: ClipAddress): void {
  const originalProject = getOpenProject(app)
  editWithSamples(app, (project, samples) => splitClip(project, address, getPlayheadBeat(app), samples))
  if (getOpenProject(app) === originalProject) showToast(app, clipText.splitMissed)
}

/** Selects the copy, so that the next call duplicates the copy. */
export function duplicateSelectedClip(app: App, address: ClipAddress): void {
  editWithSamples(app, (project, samples) =>
    duplicateClip(project, address, getCurrentGridBeats(app, project), samples),
  )
  const project = getOpenProject(app)
  const copy = project && findTrack(project, address.trackId)?.clips.at(-1)
  if (copy !== undefined) setSelection(app, { trackId: address.trackId, clipId: copy.id })
}
