import { SAMPLE_RATE } from '@/config/limits'

export const MS_PER_MINUTE = 60_000
export const SIXTEENTHS_PER_BEAT = 4

/** `endFrame` is exclusive. */
export interface FrameRange {
  startFrame: number
  endFrame: number
}

export function convertBeatsToMs(beats: number, bpm: number): number {
  'worklet'
  return (beats * MS_PER_MINUTE) / bpm
}

export function convertBeatsToSeconds(beats: number, bpm: number): number {
  'worklet'
  return (beats * 60) / bpm
}

export function convertMsToBeats(durationMs: number, bpm: number): number {
  'worklet'
  return (durationMs * bpm) / MS_PER_MINUTE
}

/** Rounds to a frame. Pass an absolute position: a sum of rounded lengths drifts. */
export function convertBeatToFrame(beat: number, bpm: number): number {
  return Math.round((beat * 60 * SAMPLE_RATE) / bpm)
}

export function convertFrameToBeat(frame: number, bpm: number): number {
  return (frame * bpm) / (60 * SAMPLE_RATE)
}

export function convertMsToFrames(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000)
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / SAMPLE_RATE
}
