import type { Project } from '@/domain/project'
import { hasAnyClip } from '@/domain/projectTree'
import { playbackText } from '@/lang/playback'

import type { App } from '../app'
import { reportFailure, showToast } from '../toast'
import { getActiveLoop, getLoadedProject, loadProject } from './loadedProject'

/** Returns the loaded project if it has a clip. Otherwise tells the user what to do. */
export function requirePlayableProject(app: App): Project | undefined {
  const project = getLoadedProject(app)
  if (project !== undefined && hasAnyClip(project)) return project
  showToast(app, playbackText.nothingToPlay)
  return undefined
}

export async function resumePlayback(app: App): Promise<void> {
  if (requirePlayableProject(app) === undefined) return
  try {
    await app.audio.songPlayer.startPlayback()
  } catch (error) {
    reportFailure(app, error, playbackText.playFailed)
  }
}

/** Plays from the playhead. The project need not be open. */
export function playProject(app: App, projectId: string): Promise<void> {
  loadProject(app, projectId)
  return resumePlayback(app)
}

/** Keeps the position, and ends a take in progress. */
export function pausePlayback(app: App): void {
  app.audio.songPlayer.pausePlayback()
}

export function togglePlayback(app: App, projectId: string): void {
  const state = app.stores.playback.getState()
  if (state.isPlaying && state.projectId === projectId) pausePlayback(app)
  else void playProject(app, projectId)
}

export function seekToBeat(app: App, beat: number): void {
  app.audio.songPlayer.seekToBeat(Math.max(0, beat))
}

/** Pauses and returns to the start of the loop, or of the song. */
export function stopPlayback(app: App): void {
  const project = getLoadedProject(app)
  pausePlayback(app)
  if (project !== undefined) seekToBeat(app, getActiveLoop(app, project)?.startBeat ?? 0)
}

export function getPlayheadBeat(app: App): number {
  return app.audio.songPlayer.getBeat()
}

/** Returns the audio clock, to which every `SongTransport` is anchored. */
export function getContextFrame(app: App): number {
  return app.audio.output.getOutputGraph()?.graph.getCurrentFrame() ?? 0
}
