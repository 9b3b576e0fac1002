import { createClickPlayer } from '@/audio/clickPlayer'
import { CLOCK_POLL_INTERVAL_MS, SCHEDULING_LEAD_FRAMES } from '@/audio/liveOutput'
import { MIN_TRIMMED_DURATION_MS } from '@/config/limits'
import type { Project } from '@/domain/project'
import type { BeatGrid } from '@/domain/synth/beatGrid'
import { NO_HELD_KEYS } from '@/domain/synth/heldKeys'
import { convertBeatToFrame, convertFrameToBeat, convertMsToFrames } from '@/domain/time'
import { createTransport, type SongTransport } from '@/domain/transport'
import { takeText } from '@/lang/synth'
import type { FileLocation } from '@/services/fileSystem'
import { analyzeWav } from '@/services/library/sampleFiles'
import { createTemporaryLocation } from '@/services/temporaryFiles'
import type { RecordedTake, TakeOptions } from '@/store/synthStore'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { auditionFile } from '../playback/audition'
import { stopMetronome } from '../playback/metronome'
import { getContextFrame, getPlayheadBeat, pausePlayback, seekToBeat } from '../playback/transport'
import { reportFailure } from '../toast'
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

/** Returns a transport that starts after a one-bar count-in, with the song if the options ask for it. */
async function scheduleDownbeat(app: App, { project, options, startBeat }: TakeJob): Promise<SongTransport> {
  const delayFrames = convertBeatToFrame(project.beatsPerBar, project.bpm) + 2 * SCHEDULING_LEAD_FRAMES
  if (options.playsSong && project.tracks.some((track) => track.clips.length > 0)) {
    await app.audio.songPlayer.startPlayback({ delayFrames, getStartBeat: () => startBeat })
  }
  const { transport } = app.audio.songPlayer.store.getState()
  return transport ?? createTransport(getContextFrame(app) + delayFrames, startBeat, project.bpm, null)
}

function reportProgress(app: App, job: TakeJob, grid: BeatGrid): void {
  if (!isCurrentTake(app, job)) return
  const elapsedBeats = convertFrameToBeat(getContextFrame(app) - grid.originFrame, grid.bpm)
  app.stores.synth.setState({ take: { status: 'recording', controller: job.controller, elapsedBeats } })
}

/** Resolves with the number of frames written. */
async function captureTake(app: App, job: TakeJob): Promise<number> {
  const { bpm, beatsPerBar, metronome } = job.project
  const { signal } = job.controller
  const output = await app.audio.synth.startOutput()
  if (output === null || !isCurrentTake(app, job)) return 0
  const transport = await scheduleDownbeat(app, job)
  if (signal.aborted) return 0

  const grid = { originFrame: transport.contextFrame, bpm }
  const click = createClickPlayer(output.graph, app.audio.backend, metronome.onRecord ? metronome.volume : 0)
  const progressTimer = setInterval(() => reportProgress(app, job, grid), CLOCK_POLL_INTERVAL_MS)
  try {
    click.followSong(transport, beatsPerBar, convertBeatToFrame(beatsPerBar, bpm))
    app.audio.synth.setGrid(grid)
    const settings = { grid, lengthBeats: job.options.barCount * beatsPerBar, snapsToGrid: job.options.snapsToGrid }
    return await app.audio.synth.recordTake(settings, job.file, signal)
  } finally {
    clearInterval(progressTimer)
    click.dispose()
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
  const recording = { file, durationMs, peaks, bpm: project.bpm, startBeat }
  app.stores.synth.setState({ take: { status: 'review', recording }, keys: NO_HELD_KEYS })
  if (app.stores.synth.getState().isRunning) auditionTake(app, recording)
  return true
}

export function setTakeOptions(app: App, changes: Partial<TakeOptions>): void {
  app.stores.synth.setState(({ takeOptions }) => ({ takeOptions: { ...takeOptions, ...changes } }))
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
  const startBeat = Math.floor(getPlayheadBeat(app) / project.beatsPerBar) * project.beatsPerBar
  const controller = new AbortController()
  const job: TakeJob = { project, options, startBeat, controller, file: createTemporaryLocation('.wav') }

  app.stores.synth.setState({ take: { status: 'recording', controller, elapsedBeats: -project.beatsPerBar } })
  // The controller aborts however the take ends.
  controller.signal.addEventListener('abort', () => {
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
