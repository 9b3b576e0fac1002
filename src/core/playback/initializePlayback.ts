import type { PlayerState } from '@/audio/projectPlayer'
import { playbackText } from '@/lang/playback'

import type { App } from '../app'
import { showErrorToast } from '../toast'
import { realignAudition, stopAudition } from './audition'
import { loadProject, reloadProject } from './loadedProject'
import { stopMetronome } from './metronome'
import { pausePlayback } from './transport'

function reportLoadFailure(app: App, state: PlayerState, previous: PlayerState): void {
  const reportedSamples = previous.failedLeases.map(({ source }) => source.sample)
  const lease = state.failedLeases.find(({ source }) => !reportedSamples.includes(source.sample))
  if (lease === undefined) return
  const { name } = lease.source.sample
  if (lease.getStatus() === 'stretchFailed') showErrorToast(app, playbackText.getStretchFailedText(name))
  else showErrorToast(app, playbackText.getSampleUnreadableText(name))
}

function subscribeToPlayers(app: App): void {
  app.audio.songPlayer.store.subscribe((state, previous) => {
    const { isPlaying, transport, pausedBeat, preparingClipIds } = state
    app.stores.playback.setState({ isPlaying, transport, pausedBeat, preparingClipIds })
    reportLoadFailure(app, state, previous)
    if (transport !== previous.transport) realignAudition(app)
  })
  app.audio.auditionPlayer.store.subscribe((state, previous) => {
    reportLoadFailure(app, state, previous)
    if (state.hasEnded && !previous.hasEnded) app.stores.playback.setState({ auditionId: null })
  })
}

function subscribeToStores(app: App): void {
  const { editor, projects, library, playback } = app.stores
  editor.subscribe((state, previous) => {
    if (state.projectId !== previous.projectId) loadProject(app, state.projectId)
  })
  projects.subscribe((state, previous) => {
    const { projectId } = playback.getState()
    if (projectId !== null && state.projects[projectId] !== previous.projects[projectId]) reloadProject(app)
  })
  library.subscribe((state, previous) => {
    if (state.samples !== previous.samples) reloadProject(app)
  })
}

function silenceOutput(app: App): void {
  pausePlayback(app)
  stopAudition(app)
  stopMetronome(app)
  app.audio.recorder.stopTake()
  app.audio.output.suspendOutput()
}

export function initializePlayback(app: App): void {
  subscribeToPlayers(app)
  subscribeToStores(app)
  app.services.audioSession.subscribeToInterruptions(() => silenceOutput(app))
  app.services.lifecycle.subscribeToBackground(() => silenceOutput(app))
}
