import { CLOCK_POLL_INTERVAL_MS, SCHEDULING_LEAD_FRAMES } from '@/audio/liveOutput'
import { MIN_TRIMMED_DURATION_MS } from '@/config/limits'
import { getRecordingClickGain } from '@/domain/metronome'
import type { Project } from '@/domain/project'
import { hasAnyClip } from '@/domain/projectTree'
import type { BeatGrid } from '@/domain/synth/beatGrid'
import { NO_HELD_KEYS } from '@/domain/synth/heldKeys'
import { convertBeatToFrame, convertFrameToBeat, convertMsToFrames } from '@/domain/time'
import { takeText } from '@/lang/synth'
import type { FileLocation } from '@/services/fileSystem'
import { analyzeWav } from '@/services/library/sampleFiles'
import { createTemporaryLocation } from '@/services/temporaryFiles'
import type { RecordedTake, TakeOptions } from '@/store/synthStore'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { auditionFile } from '../playback/audition'
import { stopFocusedLoop } from '../playback/focusedLoop'
import { startMetronome, stopMetronome } from '../playback/metronome'
import { getContextFrame, pausePlayback, seekToBeat } from '../playback/transport'
import { reportFailure } from '../toast'
import { getTakeStartBeat, startBackingLoop } from './backingLoop'
import { restartClick, startSynth } from './playing'

interface TakeJob {
  project: Project
  options: TakeOptions
  startBeat: number
  file: FileLocation
  controller: AbortController
}

/** False once the take has been canceled. An interrupted take stays current, and goes on to its review. */
function isCurrentTake(app: App, { controller }: TakeJob): boolean {
  const { take } = app.stores.synth.getState()
  return take.status === 'recording' && take.controller === controller
}

/** Returns the context frame that follows a one-bar count-in. The song starts there if `options.playsSong` is set. */
async function scheduleDownbeat(app: App, { project, options, startBeat }: TakeJob): Promise<number> {
  const delayFrames = convertBeatToFrame(project.beatsPerBar, project.bpm) + 2 * SCHEDULING_LEAD_FRAMES
  if (options.playsSong && hasAnyClip(project)) {
    await app.audio.songPlayer.startPlayback({ delayFrames, getStartBeat: () => startBeat })
  }
  const { transport } = app.audio.songPlayer.store.getState()
  return transport?.contextFrame ?? getContextFrame(app) + delayFrames
}

async function startCountIn(app: App, { bpm, beatsPerBar, metronome }: Project, downbeatFrame: number): Promise<void> {
  const originFrame = downbeatFrame - convertBeatToFrame(beatsPerBar, bpm)
  await startMetronome(app, { bpm, beatsPerBar, originFrame, gain: getRecordingClickGain(metronome) })
}

function reportProgress(app: App, job: TakeJob, grid: BeatGrid): void {
  if (!isCurrentTake(app, job)) return
  const elapsedBeats = convertFrameToBeat(getContextFrame(app) - grid.originFrame, grid.bpm)
  app.stores.synth.setState({ take: { status: 'recording', controller: job.controller, elapsedBeats } })
}

/** Resolves with the number of frames written. */
async function captureTake(app: App, job: TakeJob): Promise<number> {
  const { bpm, beatsPerBar } = job.project
  const { signal } = job.controller
  const output = await app.audio.synth.startOutput()
  if (output === null || !isCurrentTake(app, job)) return 0
  const grid = { originFrame: await scheduleDownbeat(app, job), bpm }
  if (!signal.aborted) await startCountIn(app, job.project, grid.originFrame)
  if (signal.aborted) return 0

  const progressTimer = setInterval(() => reportProgress(app, job, grid), CLOCK_POLL_INTERVAL_MS)
  try {
    app.audio.synth.setGrid(grid)
    const settings = { grid, lengthBeats: job.options.barCount * beatsPerBar, snapsToGrid: job.options.snapsToGrid }
    return await app.audio.synth.recordTake(settings, job.file, signal)
  } finally {
    clearInterval(progressTimer)
  }
}

export function auditionTake(app: App, { file, durationMs }: RecordedTake): void {
  void auditionFile(app, { id: file.path, file, durationMs })
}

/** Returns whether the take went to its review. */
async function recordForReview(app: App, job: TakeJob): Promise<boolean> {
  const { file, project, startBeat } = job
  const frameCount = await captureTake(app, job).finally(() => job.controller.abort())
  if (frameCount < convertMsToFrames(MIN_TRIMMED_DURATION_MS)) return false
  const { durationMs, peaks } = await analyzeWav(app.audio.backend, file)
  if (!isCurrentTake(app, job)) return false
  const recording = { file, durationMs, peaks, bpm: project.bpm, key: project.key, startBeat }
  app.stores.synth.setState({ take: { status: 'review', recording }, keys: NO_HELD_KEYS })
  if (app.stores.synth.getState().isRunning) auditionTake(app, recording)
  return true
}

export function setTakeOptions(app: App, changes: Partial<TakeOptions>): void {
  app.stores.synth.setState(({ takeOptions }) => ({ takeOptions: { ...takeOptions, ...changes } }))
  if (changes.barCount !== undefined && app.stores.playback.getState().focus !== null) void startBackingLoop(app)
}

/** Discards a take in progress. */
export function cancelTake(app: App): void {
  const { take } = app.stores.synth.getState()
  if (take.status !== 'recording') return
  take.controller.abort()
  app.stores.synth.setState({ take: { status: 'idle' } })
  void restartClick(app)
}

/** Records from the start of the playhead's bar. Resolves when the take is in review, canceled or failed. */
export async function recordTake(app: App): Promise<void> {
  const project = getOpenProject(app)
  const { take, takeOptions: options } = app.stores.synth.getState()
  if (project === undefined || take.status !== 'idle') return
  stopFocusedLoop(app)
  const startBeat = getTakeStartBeat(app, project)
  const controller = new AbortController()
  const job: TakeJob = { project, options, startBeat, controller, file: createTemporaryLocation('.wav') }

  app.stores.synth.setState({ take: { status: 'recording', controller, elapsedBeats: -project.beatsPerBar } })
  // The controller aborts however the take ends.
  controller.signal.addEventListener('abort', () => {
    stopMetronome(app)
    pausePlayback(app)
    seekToBeat(app, startBeat)
  })
  stopMetronome(app)
  void startSynth(app)
  try {
    if (await recordForReview(app, job)) return
  } catch (error) {
    reportFailure(app, error, takeText.recordingFailed)
  }
  if (isCurrentTake(app, job)) cancelTake(app)
  await app.services.fileSystem.deleteEntry(job.file).catch(app.services.logError)
}
