import { SAMPLE_RATE } from '@/config/limits'

import type { BeatRange } from './beatRange'
import { convertBeatToFrame, convertMsToBeats, type FrameRange } from './time'

/** Anchors musical time to the audio clock: `songFrame`, a position at `bpm`, plays at `contextFrame`. */
export interface SongTransport {
  contextFrame: number
  songFrame: number
  loop: FrameRange | null
  bpm: number
}

/** A `beat` at or after the end of `loop` starts the loop. */
export function createTransport(
  contextFrame: number,
  beat: number,
  bpm: number,
  loop: BeatRange | null,
): SongTransport {
  const songFrame = convertBeatToFrame(beat, bpm)
  if (loop === null) return { contextFrame, songFrame, loop, bpm }
  const startFrame = convertBeatToFrame(loop.startBeat, bpm)
  const endFrame = convertBeatToFrame(loop.endBeat, bpm)
  return { contextFrame, songFrame: songFrame < endFrame ? songFrame : startFrame, loop: { startFrame, endFrame }, bpm }
}

/** Returns the beat that plays at `contextFrame`, or the first beat if `transport` has not started by then. */
export function getTransportBeat(transport: SongTransport, contextFrame: number): number {
  'worklet'
  const { loop } = transport
  let songFrame = transport.songFrame + Math.max(0, contextFrame - transport.contextFrame)
  if (loop !== null && songFrame >= loop.endFrame) {
    songFrame = loop.startFrame + ((songFrame - loop.startFrame) % (loop.endFrame - loop.startFrame))
  }
  return convertMsToBeats((songFrame * 1000) / SAMPLE_RATE, transport.bpm)
}
