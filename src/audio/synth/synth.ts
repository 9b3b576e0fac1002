import { DEFAULT_BPM } from '@/config/limits'
import type { BeatGrid } from '@/domain/synth/beatGrid'
import { subtractPitches } from '@/domain/synth/heldKeys'
import { BASIC_SOUND, type SynthSound } from '@/domain/synth/patch'
import { callOnAbort } from '@/services/abortSignal'
import type { FileLocation } from '@/services/fileSystem'

import type { LiveOutput, OutputLease } from '../liveOutput'
import { createInstrument, type Instrument } from './instrument'
import { createTakeRecorder, type TakeRecorder, type TakeSettings } from './takeRecorder'

/** Time to build a voice before its attack is due. It adds to the latency of every key, so it is short. */
const KEY_LEAD_FRAMES = 256

/** The synthesizer on the live output. It keeps its sound and keys while stopped, and applies them when it starts. */
export interface Synth {
  /** Resolves with null if the synthesizer was stopped before the output started. */
  startOutput: () => Promise<OutputLease | null>
  stopOutput: () => void
  setSound: (sound: SynthSound) => void
  setPitches: (pitches: readonly number[]) => void
  /** Locks the arpeggiator to `grid`, as heard at the speaker. */
  setGrid: (grid: BeatGrid) => void
  /** Resolves with the number of frames written, which is less than the take's length if `signal` aborts. */
  recordTake: (settings: TakeSettings, file: FileLocation, signal: AbortSignal) => Promise<number>
}

export function createSynth(liveOutput: LiveOutput): Synth {
  let sound = BASIC_SOUND
  let pitches: readonly number[] = []
  let startup: Promise<OutputLease | null> | null = null
  let session: { output: OutputLease; instrument: Instrument } | null = null
  let take: TakeRecorder | null = null

  /** Applies a change to the audible instrument, and to the take with the frame at which the user made it. */
  function applyToInstruments(applyChange: (target: Instrument | TakeRecorder, frame: number) => void): void {
    if (session === null) return
    const frame = session.output.graph.getCurrentFrame()
    applyChange(session.instrument, frame + KEY_LEAD_FRAMES)
    if (take !== null) applyChange(take, frame)
  }

  function changePitches(previousPitches: readonly number[]): void {
    applyToInstruments((target, frame) => {
      // Presses come first, so that a sliding finger plays legato.
      for (const pitch of subtractPitches(pitches, previousPitches)) target.pressKey(pitch, frame)
      for (const pitch of subtractPitches(previousPitches, pitches)) target.releaseKey(pitch, frame)
      target.scheduleNotes()
    })
  }

  function startOutput(): Promise<OutputLease | null> {
    if (startup !== null) return startup
    const newStartup: Promise<OutputLease | null> = liveOutput.acquireOutput().then((output) => {
      if (startup !== newStartup) {
        output.release()
        return null
      }
      const grid = { originFrame: output.graph.getCurrentFrame(), bpm: DEFAULT_BPM }
      session = { output, instrument: createInstrument(output, sound, grid) }
      changePitches([])
      return output
    })
    startup = newStartup
    return newStartup
  }

  async function recordTake(settings: TakeSettings, file: FileLocation, signal: AbortSignal): Promise<number> {
    if (session === null) throw new Error('recordTake requires a started output')
    const recorder = createTakeRecorder(session.output, sound, settings)
    take = recorder
    try {
      for (const pitch of pitches) recorder.pressKey(pitch, session.output.graph.getCurrentFrame())
      const recording = await recorder.startRecording(file)
      callOnAbort(signal, recording.stop)
      return await recording.completion
    } finally {
      if (take === recorder) take = null
      recorder.dispose()
    }
  }

  return {
    startOutput,
    recordTake,
    stopOutput: () => {
      session?.instrument.dispose()
      session?.output.release()
      session = null
      startup = null
    },
    setSound: (nextSound) => {
      sound = nextSound
      applyToInstruments((target, frame) => target.setSound(sound, frame))
    },
    setPitches: (nextPitches) => {
      const previousPitches = pitches
      pitches = nextPitches
      changePitches(previousPitches)
    },
    setGrid: ({ originFrame, bpm }) => {
      if (session === null) return
      const { instrument, output } = session
      const latencyFrames = instrument.bus.latencyFrames + output.master.latencyFrames
      instrument.setGrid(
        { originFrame: originFrame - latencyFrames, bpm },
        output.graph.getCurrentFrame() + KEY_LEAD_FRAMES,
      )
    },
  }
}
