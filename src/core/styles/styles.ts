import { generateArrangement } from '@/domain/arrangement/generateArrangement'
import { findSourceLoop, hasClipsInside, hasClipsOutside } from '@/domain/arrangement/sourceLoop'
import { type BarRange, createBlankProject, type Project, type StyleId } from '@/domain/project'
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

/** Returns the bars from which `arrangeSong` would build, if it would discard clips outside them. */
export function findLoopToConfirm(app: App, project: Project, loopBars?: BarRange): BarRange | null {
  const { samples } = app.stores.library.getState()
  const loop = loopBars ?? findSourceLoop(project, samples)
  return loop !== null && hasClipsInside(project, loop, samples) && hasClipsOutside(project, loop, samples)
    ? loop
    : null
}

/** Arranges `loopBars`, or else the current loop, as one undo entry and moves the playhead to the intro. */
export function arrangeSong(app: App, loopBars?: BarRange): void {
  const project = getOpenProject(app)
  if (project === undefined) return
  const { samples } = app.stores.library.getState()
  const song = generateArrangement(project, samples, createRandom(), loopBars)
  if (song === project) {
    showToast(app, stylesText.nothingToArrange)
    return
  }
  editProject(app, () => song)
  seekToBeat(app, 0)
  showUndoToast(app, stylesText.getArrangedText(getProjectDurationMs(song, samples)))
}
