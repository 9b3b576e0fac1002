// Positions and lengths on the timeline. All are worklets, so that a drag can show them without a React render.
import type { BarRange } from '@/domain/project'
import { convertBeatsToSeconds, SIXTEENTHS_PER_BEAT } from '@/domain/time'

const WHOLE_NUMBER_TOLERANCE = 0.001

function isWholeNumber(value: number): boolean {
  'worklet'
  return Math.abs(value - Math.round(value)) < WHOLE_NUMBER_TOLERANCE
}

/** Returns bar and beat, such as "Bar 4.2", followed by the sixteenth if it is not the first: "Bar 4.2.3". */
export function formatPosition(beat: number, beatsPerBar: number): string {
  'worklet'
  const sixteenthCount = Math.floor(beat * SIXTEENTHS_PER_BEAT + WHOLE_NUMBER_TOLERANCE)
  const beatCount = Math.floor(sixteenthCount / SIXTEENTHS_PER_BEAT)
  const sixteenthIndex = sixteenthCount % SIXTEENTHS_PER_BEAT
  const text = `Bar ${Math.floor(beatCount / beatsPerBar) + 1}.${(beatCount % beatsPerBar) + 1}`
  return sixteenthIndex === 0 ? text : `${text}.${sixteenthIndex + 1}`
}

/** Returns whole bars or beats where possible, and otherwise the duration at `bpm`. */
export function formatLength(beats: number, bpm: number, beatsPerBar: number): string {
  'worklet'
  const [count, unit] = isWholeNumber(beats / beatsPerBar) ? [beats / beatsPerBar, 'bar'] : [beats, 'beat']
  if (isWholeNumber(count)) return `${Math.round(count)} ${unit}${Math.round(count) === 1 ? '' : 's'}`
  const seconds = convertBeatsToSeconds(beats, bpm)
  return seconds < 1 ? `${Math.round(seconds * 1000)} ms` : `${seconds.toFixed(2)} s`
}

export function formatBarRange({ startBar, endBar }: BarRange): string {
  'worklet'
  return endBar - startBar === 1 ? `Bar ${endBar}` : `Bars ${startBar + 1}–${endBar}`
}

export function formatLoopCount(loopCount: number): string {
  'worklet'
  return `×${loopCount}`
}
