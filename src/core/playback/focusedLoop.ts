import type { FocusedLoop } from '@/store/playbackStore'

import type { App } from '../app'
import { reloadProject } from './loadedProject'
import { getPlayheadBeat, pausePlayback, resumePlayback, seekToBeat } from './transport'

/** Plays `loop`, or changes the one in progress. A take is never disturbed, so that it can capture effect moves. */
export async function startFocusedLoop(app: App, loop: FocusedLoop): Promise<void> {
  const { focus, isPlaying, recordingStatus } = app.stores.playback.getState()
  if (recordingStatus !== 'idle') return
  const beat = getPlayheadBeat(app)
  app.stores.playback.setState({ focus: { previousBeat: beat, wasPlaying: isPlaying, ...focus, loop } })
  reloadProject(app)
  const isStarting = focus === null && !isPlaying
  if (isStarting || beat < loop.startBeat || beat >= loop.endBeat) seekToBeat(app, loop.startBeat)
  if (isStarting) await resumePlayback(app)
}

/** Restores the position, loop region and solos. The song plays on only if it played before and was not paused. */
export function stopFocusedLoop(app: App): void {
  const { focus } = app.stores.playback.getState()
  if (focus === null) return
  if (!focus.wasPlaying) pausePlayback(app)
  app.stores.playback.setState({ focus: null })
  reloadProject(app)
  seekToBeat(app, focus.previousBeat)
}
