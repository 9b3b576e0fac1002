import { getNearestTonic, getScalePitch, type Key } from '../key'
import type { Random } from '../random'
import { createNote, type Note } from './pattern'

const DEFAULT_GLIDE_PROBABILITY = 0.5
const MAX_NOTE_BEATS = 4
const MAX_PASSING_NOTE_BEATS = 1
/** Scale degrees, repeated by weight. Long notes stay near the tonic; short ones can leap. */
const LONG_NOTE_DEGREES = [0, 0, 0, 0, 0, 2, -2, 3]
const PASSING_NOTE_DEGREES = [0, 0, 0, 2, 4, 7, 7, -1]
const TURNAROUND_DEGREES = [7, 7, 4, 2]

interface BassLineRequest {
  /** Relative to the start of the pattern. */
  kickBeats: readonly number[]
  lengthBeats: number
  key: Key
  /** The line is written around the tonic nearest to this pitch. */
  rootNote: number
  glideProbability?: number
}

/** Returns one note in `key` for each kick, held until the next. It starts on the tonic and ends off it. */
export function generateBassLine(request: BassLineRequest, random: Random): Note[] {
  const { key, glideProbability = DEFAULT_GLIDE_PROBABILITY } = request
  const tonicPitch = getNearestTonic(key, request.rootNote)
  const beats = [...new Set(request.kickBeats)]
    .filter((beat) => beat >= 0 && beat < request.lengthBeats)
    .sort((left, right) => left - right)

  let previousDegree = 0
  return beats.map((startBeat, index) => {
    const lengthBeats = Math.min(MAX_NOTE_BEATS, (beats[index + 1] ?? request.lengthBeats) - startBeat)
    const isTurnaround = index === beats.length - 1
    const degrees = lengthBeats > MAX_PASSING_NOTE_BEATS ? LONG_NOTE_DEGREES : PASSING_NOTE_DEGREES
    const degree = index === 0 ? 0 : random.pickItem(isTurnaround ? TURNAROUND_DEGREES : degrees)
    const glide =
      degree !== previousDegree && random.drawBoolean(isTurnaround ? 2 * glideProbability : glideProbability)
    previousDegree = degree
    return createNote({ startBeat, lengthBeats, pitch: getScalePitch(key, tonicPitch, degree), glide })
  })
}
