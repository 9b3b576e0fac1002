import { deleteTemporaryFiles } from '@/services/temporaryFiles'

import type { App } from './app'
import { initializeConnections } from './connections/initializeConnections'
import { initializeExports } from './exports/initializeExports'
import { initializeLibrary } from './library/initializeLibrary'
import { initializePlayback } from './playback/initializePlayback'
import { restoreProjects } from './projects/projects'
import { restoreSettings } from './settings/settings'
import { initializeSynth } from './synth/initializeSynth'

type StartupStep = (app: App) => Promise<void> | void

/** Runs `steps` concurrently. A step that fails is logged and does not stop the others. */
async function runSteps(app: App, steps: StartupStep[]): Promise<void> {
  const results = await Promise.allSettled(steps.map(async (step) => step(app)))
  for (const result of results) {
    if (result.status === 'rejected') app.services.logError(result.reason)
  }
}

function watchNetwork({ services, stores }: App): void {
  services.network.subscribeToConnection((isOnline) => stores.network.setState({ isOnline }))
}

/** Loads the stored data into the stores. Decodes no audio. */
export async function initializeApp(app: App): Promise<void> {
  await runSteps(app, [restoreSettings, watchNetwork, ({ services }) => deleteTemporaryFiles(services.fileSystem)])
  await runSteps(app, [initializeLibrary, initializePlayback])
  // Projects follow the library, whose samples determine their lengths.
  await runSteps(app, [restoreProjects, initializeExports, initializeConnections, initializeSynth])
}
