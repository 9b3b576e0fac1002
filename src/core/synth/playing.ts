// Starts and stops the synthesizer, and passes it the keys and the click.
import { getMetronomeMeter } from '@/domain/metronome'
import { applyTouches, NO_HELD_KEYS } from '@/domain/synth/heldKeys'
import { playbackText } from '@/lang/playback'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { stopAudition } from '../playback/audition'
import { stopFocusedLoop } from '../playback/focusedLoop'
import { setMetronomeGain, startMetronome, stopMetronome } from '../playback/metronome'
import { pausePlayback } from '../playback/transport'
import { reportFailure } from '../toast'

/** How long a short note is held after its attack. */
const SHORT_NOTE_HOLD_MS = 700

function getClickGain(app: App): number {
  const metronome = getOpenProject(app)?.metronome
  return metronome?.onSynth ? metronome.volume : 0
}

export function updateClickGain(app: App): void {
  setMetronomeGain(app, getClickGain(app))
}

/** The click also runs while it is switched off, muted, because the arpeggiator and the beat display follow it. */
export async function restartClick(app: App): Promise<void> {
  const project = getOpenProject(app)
  const { isRunning, take } = app.stores.synth.getState()
  if (project === undefined || !isRunning || take.status !== 'idle') return
  // The backing loop starts on a bar line, so its first frame is an accent.
  const { transport } = app.stores.playback.getState()
  const { bpm, beatsPerBar } = transport === null ? getMetronomeMeter(project) : project
  const gain = getClickGain(app)
  const originFrame = await startMetronome(app, { bpm, beatsPerBar, gain, originFrame: transport?.contextFrame })
  if (originFrame !== null) app.audio.synth.setGrid({ originFrame, bpm })
}

/** Releases every key, and ends a take in progress, which keeps what it has recorded. */
export function stopSynth(app: App): void {
  const { isRunning, take } = app.stores.synth.getState()
  if (!isRunning) return
  if (take.status === 'recording') take.controller.abort()
  app.stores.synth.setState({ isRunning: false, keys: NO_HELD_KEYS })
  app.audio.synth.stopOutput()
  stopMetronome(app)
  stopFocusedLoop(app)
}

export async function startSynth(app: App): Promise<void> {
  if (app.stores.synth.getState().isRunning) return
  app.stores.synth.setState({ isRunning: true })
  pausePlayback(app)
  stopAudition(app)
  try {
    await app.audio.synth.startOutput()
    await restartClick(app)
  } catch (error) {
    stopSynth(app)
    reportFailure(app, error, playbackText.playFailed)
  }
}

/** `touchedPitches` lists every key under a finger. A key also restarts the synthesizer after an interruption. */
export function setTouchedKeys(app: App, touchedPitches: readonly number[]): void {
  const { keys, isLatched, workingPatch } = app.stores.synth.getState()
  const isLatchActive = isLatched && workingPatch.sound.arp.mode !== 'off'
  app.stores.synth.setState({ keys: applyTouches(keys, touchedPitches, isLatchActive) })
  if (touchedPitches.length > 0) void startSynth(app)
}

/** Plays a note that no finger holds, to audition a patch or for a screen reader. */
export function playShortNote(app: App, pitch: number): void {
  const pitches = [pitch]
  const attackMs = app.stores.synth.getState().workingPatch.sound.ampEnv.a * 1000
  setTouchedKeys(app, [])
  setTouchedKeys(app, pitches)
  setTimeout(() => {
    if (app.stores.synth.getState().keys.touchedPitches === pitches) setTouchedKeys(app, [])
  }, attackMs + SHORT_NOTE_HOLD_MS)
}

/** Releases the latched keys if the latch or the arpeggiator has been switched off. */
export function refreshLatch(app: App): void {
  setTouchedKeys(app, app.stores.synth.getState().keys.touchedPitches)
}

export function setLatched(app: App, isLatched: boolean): void {
  app.stores.synth.setState({ isLatched })
  refreshLatch(app)
}
