import type { Random } from '../random'
import { type Note, type Roll, ROLL_RAMPS } from './pattern'

const MID_BAR_ROLL_PROBABILITY = 0.45

interface RollShape {
  lengthBeats: number
  hitCount: Roll['hitCount']
}

/** Thirty-seconds, their triplets, and sixteenth triplets. */
const SHORT_ROLLS: readonly RollShape[] = [
  { lengthBeats: 0.25, hitCount: 2 },
  { lengthBeats: 0.25, hitCount: 3 },
  { lengthBeats: 0.5, hitCount: 3 },
]

const TURNAROUND_ROLLS: readonly RollShape[] = [
  { lengthBeats: 0.5, hitCount: 4 },
  { lengthBeats: 0.5, hitCount: 6 },
  { lengthBeats: 0.5, hitCount: 8 },
  { lengthBeats: 1, hitCount: 6 },
]

/** Replaces the notes of the `shape.lengthBeats` before `endBeat` with one roll. */
function insertRoll(notes: readonly Note[], endBeat: number, shape: RollShape, random: Random): Note[] {
  const startBeat = endBeat - shape.lengthBeats
  const roll = { hitCount: shape.hitCount, ramp: random.pickItem(ROLL_RAMPS) }
  return [
    ...notes.filter((note) => note.startBeat < startBeat),
    { ...random.pickItem(notes), startBeat, lengthBeats: shape.lengthBeats, roll },
    ...notes.filter((note) => note.startBeat >= endBeat),
  ]
}

/** Adds hi-hat rolls: sometimes into the snare, and always into the bar line that ends a two-bar phrase. */
export function addRolls(notes: Note[], barCount: number, beatsPerBar: number, random: Random): Note[] {
  let result = notes
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const barStartBeat = barIndex * beatsPerBar
    if (random.drawBoolean(MID_BAR_ROLL_PROBABILITY)) {
      result = insertRoll(result, barStartBeat + Math.floor(beatsPerBar / 2), random.pickItem(SHORT_ROLLS), random)
    }
    if (barIndex % 2 === 1 || barIndex === barCount - 1) {
      result = insertRoll(result, barStartBeat + beatsPerBar, random.pickItem(TURNAROUND_ROLLS), random)
    }
  }
  return result
}
