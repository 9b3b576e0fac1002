import type { Meter } from '@/domain/metronome'
import { convertBeatToFrame, convertMsToFrames } from '@/domain/time'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { Recording } from '@/services/audio/audioGraph'
import type { FileLocation } from '@/services/fileSystem'
import type { Unsubscribe } from '@/services/subscription'

import { type ClickPlayer, createClickPlayer } from './clickPlayer'
import { CLOCK_POLL_INTERVAL_MS, type LiveOutput, type OutputLease } from './liveOutput'
import type { ProjectPlayer } from './projectPlayer'

/** A take that reaches the end of the song continues this long, for the last sounds to ring out. */
const TAIL_FRAMES = convertMsToFrames(2000)
/** Covers the fade that follows a pause, so that the file does not end with a click. */
const STOP_FADE_FRAMES = convertMsToFrames(50)
/** Time to compile the click before the first beat of the count-in. */
const CLICK_SETUP_FRAMES = convertMsToFrames(200)

interface TakeRequest {
  file: FileLocation
  meter: Meter
  /** Called during the count-in. */
  getMaxDurationMs: () => Promise<number>
  onStatusChange: (status: 'recording' | 'saving') => void
}

export interface TakeResult {
  /** 0 if the take ended during the count-in. */
  frameCount: number
  hasReachedLimit: boolean
}

const EMPTY_RESULT: TakeResult = { frameCount: 0, hasReachedLimit: false }

/** Records the master output while the song plays. Whatever pauses the song also ends the take. */
export interface MixRecorder {
  /** Plays after a one-bar count-in. Resolves when the file is closed. */
  recordTake: (request: TakeRequest) => Promise<TakeResult>
  /** Ends the take at once, for when the output is about to be suspended. */
  stopTake: () => void
  setClickGain: (gain: number) => void
  /** Negative during the count-in, and null when no take is running. */
  getElapsedFrames: () => number | null
}

interface Take {
  output: OutputLease
  click: ClickPlayer
  /** Infinity until the song is scheduled. */
  startFrame: number
  recording?: Recording
}

export function createMixRecorder(player: ProjectPlayer, liveOutput: LiveOutput, backend: AudioBackend): MixRecorder {
  let currentTake: Take | null = null
  let controller: AbortController | null = null
  let clickGain = 0

  /** Starts the click with the song, and keeps it on the beat through seeks, loop changes and tempo changes. */
  function followTransport(take: Take, beatsPerBar: number, countInFrames: number): Unsubscribe {
    return player.store.subscribe(({ transport }, previous) => {
      if (transport === previous.transport) return
      const isCountingIn = take.output.graph.getCurrentFrame() < take.startFrame
      if (transport === null) take.click.setGain(0)
      else take.click.followSong(transport, beatsPerBar, isCountingIn ? countInFrames : 0)
    })
  }

  /** Reports the status, and stops the recording once the song has stopped and its sound has faded. */
  function watchTake(take: Take, { onStatusChange }: TakeRequest): Unsubscribe {
    let endFrame: number | undefined
    function checkTake(): void {
      const { isPlaying, hasEnded } = player.store.getState()
      const frame = take.output.graph.getCurrentFrame()
      if (frame < take.startFrame) {
        if (!isPlaying) take.recording?.stop()
        return
      }
      if (!isPlaying) endFrame ??= frame + (hasEnded ? TAIL_FRAMES : STOP_FADE_FRAMES)
      onStatusChange(endFrame === undefined ? 'recording' : 'saving')
      if (endFrame !== undefined && (frame >= endFrame || isPlaying)) take.recording?.stop()
    }
    const timer = setInterval(checkTake, CLOCK_POLL_INTERVAL_MS)
    const unsubscribe = player.store.subscribe(checkTake)
    checkTake()
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }

  async function captureTake(take: Take, request: TakeRequest): Promise<TakeResult> {
    const { bpm, beatsPerBar } = request.meter
    const countInFrames = convertBeatToFrame(beatsPerBar, bpm)
    const subscriptions = [followTransport(take, beatsPerBar, countInFrames)]
    try {
      await player.startPlayback({ delayFrames: CLICK_SETUP_FRAMES + countInFrames })
      const startFrame = player.store.getState().transport?.contextFrame
      if (startFrame === undefined) return EMPTY_RESULT
      take.startFrame = startFrame
      const range = { startFrame, endFrame: startFrame + convertMsToFrames(await request.getMaxDurationMs()) }
      take.recording = await take.output.master.startRecording(request.file, range)
      subscriptions.push(watchTake(take, request))
      const frameCount = await take.recording.completion
      return { frameCount, hasReachedLimit: startFrame + frameCount === range.endFrame }
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe()
    }
  }

  async function recordTake(request: TakeRequest): Promise<TakeResult> {
    controller = new AbortController()
    const { signal } = controller
    player.pausePlayback()
    const output = await liveOutput.acquireOutput()
    const click = createClickPlayer(output.graph, backend, clickGain)
    currentTake = { output, click, startFrame: Infinity }
    try {
      return signal.aborted ? EMPTY_RESULT : await captureTake(currentTake, request)
    } finally {
      currentTake = null
      click.dispose()
      output.release()
    }
  }

  function stopTake(): void {
    controller?.abort()
    currentTake?.recording?.stop()
  }

  function setClickGain(gain: number): void {
    if (gain !== clickGain) currentTake?.click.setGain(gain)
    clickGain = gain
  }

  function getElapsedFrames(): number | null {
    return currentTake === null ? null : currentTake.output.graph.getCurrentFrame() - currentTake.startFrame
  }

  return { recordTake, setClickGain, getElapsedFrames, stopTake }
}
