// Which project the song player holds, and in which version.
import { type BeatRange, convertBarsToBeats } from '@/domain/beatRange'
import { getRecordingClickGain } from '@/domain/metronome'
import type { Project } from '@/domain/project'

import type { App } from '../app'
import { getProject } from '../projects/projects'

export function getLoadedProject(app: App): Project | undefined {
  const { projectId } = app.stores.playback.getState()
  return projectId === null ? undefined : getProject(app, projectId)
}

export function getActiveLoop(app: App, { loopRegion, loopEnabled, beatsPerBar }: Project): BeatRange | null {
  const { focus } = app.stores.playback.getState()
  if (focus !== null) return focus.loop
  if (loopRegion === null || !loopEnabled) return null
  return convertBarsToBeats(loopRegion, beatsPerBar)
}

function loadVersion(app: App, project: Project): void {
  app.audio.songPlayer.loadSong({
    project,
    samples: app.stores.library.getState().samples,
    soloTrackId: app.stores.playback.getState().focus?.loop.soloTrackId ?? null,
    loop: getActiveLoop(app, project),
  })
  app.audio.recorder.setClickGain(getRecordingClickGain(project.metronome))
}

/** Gives the player the stored version of the loaded project. */
export function reloadProject(app: App): void {
  const project = getLoadedProject(app)
  if (project === undefined) loadProject(app, null)
  else loadVersion(app, project)
}

/** Replaces the project in the player, which stops it. Loading the same project again changes nothing. */
export function loadProject(app: App, projectId: string | null): void {
  if (projectId === app.stores.playback.getState().projectId) return
  app.audio.songPlayer.unloadSong()
  app.stores.playback.setState({ projectId, focus: null })
  reloadProject(app)
}

/** Makes `edit` audible without storing it. The next stored edit, or `cancelPreviewEdit`, replaces it. */
export function previewEdit(app: App, edit: (project: Project) => Project): void {
  const project = getLoadedProject(app)
  if (project !== undefined) loadVersion(app, edit(project))
}

export function cancelPreviewEdit(app: App): void {
  reloadProject(app)
}
