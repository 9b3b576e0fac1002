import { getScalePitch } from '../key'
import { createNote, type Note } from '../pattern/pattern'
import type { Random } from '../random'
import { moveNearPitch, TRIAD_OFFSETS } from './harmony'
import type { PartContext } from './partContext'

/** Voicings lean below the root note, because a sample that is pitched up ends sooner. */
const MAX_CENTER_OFFSET_SEMITONES = 4

/** Holds each bar's triad in the inversion nearest to one pitch, so that the voices move by small steps. */
export function generateChords(
  { key, beatsPerBar, chordDegrees }: PartContext,
  rootNote: number,
  random: Random,
): Note[] {
  const centerPitch = rootNote - random.drawInteger(0, MAX_CENTER_OFFSET_SEMITONES)
  return chordDegrees.flatMap((chordDegree, barIndex) =>
    TRIAD_OFFSETS.map((offset) => {
      const pitch = moveNearPitch(getScalePitch(key, key.tonic, chordDegree + offset), centerPitch)
      return createNote({ startBeat: barIndex * beatsPerBar, lengthBeats: beatsPerBar, pitch })
    }),
  )
}
