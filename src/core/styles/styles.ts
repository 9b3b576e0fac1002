import { generateArrangement } from '@/domain/arrangement/generateArrangement'
import { findSourceLoop, hasClipsOutside } from '@/domain/arrangement/sourceLoop'
import { createBlankProject, type Project, type StyleId } from '@/domain/project'
import { createRandom } from '@/domain/random'
import { generateProject } from '@/domain/styles/generateProject'
import { regenerateTrack } from '@/domain/styles/regenerateTrack'
import { getProjectDurationMs } from '@/domain/timeline'
import { partNames, styleNames, stylesText } from '@/lang/styles'

import type { App } from '../app'
import { editProject, getOpenProject } from '../editor/editor'
import { showUndoToast } from '../editor/undoToast'
import { seekToBeat } from '../playback/transport'
import { showToast } from '../toast'

/** Returns a new, unsaved beat. The library must be loaded. */
export function createStyleDraft(app: App, styleId: StyleId): Project {
  const { samples } = app.stores.library.getState()
  const blankProject = createBlankProject(styleNames[styleId], new Date().toISOString())
  return generateProject(blankProject, { styleId, samples, patternNames: partNames }, createRandom())
}

export function regenerateProjectTrack(app: App, trackId: string): void {
  const { samples } = app.stores.library.getState()
  editProject(app, (project) => regenerateTrack(project, trackId, samples, createRandom()))
  showUndoToast(app, stylesText.trackRegenerated)
}

/** Whether arranging `project` would discard clips, which the user must confirm first. */
export function wouldDiscardClips(app: App, project: Project): boolean {
  const { samples } = app.stores.library.getState()
  const loop = findSourceLoop(project, samples)
  return loop !== null && hasClipsOutside(project, loop, samples)
}

/** Arranges the open project as one undo entry and moves the playhead to its intro. */
export function arrangeSong(app: App): void {
  const project = getOpenProject(app)
  if (project === undefined) return
  const { samples } = app.stores.library.getState()
  const song = generateArrangement(project, samples, createRandom())
  if (song === project) {
    showToast(app, stylesText.nothingToArrange)
    return
  }
  editProject(app, () => song)
  seekToBeat(app, 0)
  showUndoToast(app, stylesText.getArrangedText(getProjectDurationMs(song, samples)))
}
