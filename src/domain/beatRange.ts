import { BEAT_TOLERANCE } from './pattern/pattern'
import type { BarRange } from './project'

/** `endBeat` is exclusive. */
export interface BeatRange {
  startBeat: number
  endBeat: number
}

export function areBeatRangesEqual(left: BeatRange | null, right: BeatRange | null): boolean {
  return left?.startBeat === right?.startBeat && left?.endBeat === right?.endBeat
}

export function containsBeat({ startBeat, endBeat }: BeatRange, beat: number): boolean {
  return beat > startBeat - BEAT_TOLERANCE && beat < endBeat - BEAT_TOLERANCE
}

export function convertBarsToBeats({ startBar, endBar }: BarRange, beatsPerBar: number): BeatRange {
  return { startBeat: startBar * beatsPerBar, endBeat: endBar * beatsPerBar }
}

/** Returns the first beat of the bar that contains `beat`. */
export function getBarStartBeat(beat: number, beatsPerBar: number): number {
  return Math.floor(beat / beatsPerBar) * beatsPerBar
}
