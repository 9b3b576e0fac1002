// A note that is played late must snap backwards in time, which the audible instrument cannot do. A take is therefore
// played by a second, muted instrument that runs behind the keys by more than half a grid step.
import { type BeatGrid, getNearestStep, getStepFrame } from '@/domain/synth/beatGrid'
import type { SynthSound } from '@/domain/synth/patch'
import { convertBeatToFrame, convertMsToFrames } from '@/domain/time'
import type { Recording } from '@/services/audio/audioGraph'
import type { FileLocation } from '@/services/fileSystem'

import type { OutputLease } from '../liveOutput'
import { getSilenceFrame } from './automation'
import { createInstrument, type Instrument } from './instrument'

const SNAP_BEATS = 0.25
/** A voice that is built after its start frame misses its attack and clicks. */
const STALL_MARGIN_FRAMES = convertMsToFrames(250)
/** Removes the click of a note that still sounds at the end of the take. */
const END_FADE_SECONDS = 0.008

export interface TakeSettings {
  /** The take starts at the origin. */
  grid: BeatGrid
  lengthBeats: number
  snapsToGrid: boolean
}

export interface TakeRecorder extends Pick<
  Instrument,
  'pressKey' | 'releaseKey' | 'setSound' | 'scheduleNotes' | 'dispose'
> {
  startRecording: (file: FileLocation) => Promise<Recording>
}

export function createTakeRecorder(output: OutputLease, sound: SynthSound, settings: TakeSettings): TakeRecorder {
  const { grid, lengthBeats, snapsToGrid } = settings
  const delayFrames = convertBeatToFrame(SNAP_BEATS / 2, grid.bpm) + STALL_MARGIN_FRAMES
  const startFrame = grid.originFrame + delayFrames
  const endFrame = startFrame + convertBeatToFrame(lengthBeats, grid.bpm)
  const instrument = createInstrument(output, sound, { ...grid, originFrame: startFrame })
  // A release moves by as much as its press did, so a snapped note keeps its length.
  const shiftFramesByPitch = new Map<number, number>()

  instrument.bus.setGain(0)
  instrument.fadeOut(endFrame - getSilenceFrame(0, END_FADE_SECONDS), END_FADE_SECONDS)

  return {
    scheduleNotes: instrument.scheduleNotes,
    dispose: instrument.dispose,
    startRecording: (file) => instrument.bus.startRecording(file, { startFrame, endFrame }),
    setSound: (nextSound, frame) => instrument.setSound(nextSound, frame + delayFrames),
    pressKey: (pitch, frame) => {
      const noteFrame = snapsToGrid ? getStepFrame(grid, SNAP_BEATS, getNearestStep(grid, SNAP_BEATS, frame)) : frame
      shiftFramesByPitch.set(pitch, noteFrame - frame + delayFrames)
      // A key that is held through the count-in starts on the downbeat.
      instrument.pressKey(pitch, Math.max(startFrame, noteFrame + delayFrames))
    },
    releaseKey: (pitch, frame) => instrument.releaseKey(pitch, frame + (shiftFramesByPitch.get(pitch) ?? delayFrames)),
  }
}
