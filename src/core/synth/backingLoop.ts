// Loops the song under the synthesizer, so that a part can be tried out before it is recorded.
import { getBarStartBeat } from '@/domain/beatRange'
import type { Project } from '@/domain/project'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { startFocusedLoop, stopFocusedLoop } from '../playback/focusedLoop'
import { getActiveLoop } from '../playback/loadedProject'
import { getPlayheadBeat } from '../playback/transport'
import { restartClick, startSynth } from './playing'

/** Returns the start of the playhead's bar. Beyond the loop region it is the region's start, as for playback. */
export function getTakeStartBeat(app: App, project: Project): number {
  const barBeat = getBarStartBeat(getPlayheadBeat(app), project.beatsPerBar)
  const loop = getActiveLoop(app, project)
  return loop !== null && barBeat >= loop.endBeat ? loop.startBeat : barBeat
}

/** Loops the loop region if it is on, and otherwise the bars of the next take. Restarts a running loop. */
export async function startBackingLoop(app: App): Promise<void> {
  await startSynth(app)
  const project = getOpenProject(app)
  const { isRunning, take, takeOptions } = app.stores.synth.getState()
  if (project === undefined || !isRunning || take.status !== 'idle') return
  stopFocusedLoop(app)
  const startBeat = getTakeStartBeat(app, project)
  const takeRange = { startBeat, endBeat: startBeat + takeOptions.barCount * project.beatsPerBar }
  await startFocusedLoop(app, { ...(getActiveLoop(app, project) ?? takeRange), soloTrackId: null })
  await restartClick(app)
}

export function stopBackingLoop(app: App): Promise<void> {
  stopFocusedLoop(app)
  return restartClick(app)
}
