import { getScalePitch, type Key, SEMITONES_PER_OCTAVE } from '../key'

const SCALE_DEGREES = [0, 1, 2, 3, 4, 5, 6]
export const TRIAD_OFFSETS = [0, 2, 4]
/** How much more a bass note on the root says about a chord than any other chord tone does. */
const BASS_ROOT_WEIGHT = 4

export interface SoundingNote {
  pitch: number
  lengthBeats: number
  isBass: boolean
}

export function isChordTone(degree: number, chordDegree: number): boolean {
  return TRIAD_OFFSETS.some((offset) => (degree - chordDegree - offset) % SCALE_DEGREES.length === 0)
}

/** Every degree is at most one step from a chord tone. Of two neighbors, the one in `direction` wins. */
export function getNearestChordTone(degree: number, chordDegree: number, direction: 1 | -1): number {
  return [degree, degree + direction].find((candidate) => isChordTone(candidate, chordDegree)) ?? degree - direction
}

function scoreChord(chordDegree: number, notes: readonly SoundingNote[], key: Key): number {
  const pitchClasses = TRIAD_OFFSETS.map(
    (offset) => getScalePitch(key, key.tonic, chordDegree + offset) % SEMITONES_PER_OCTAVE,
  )
  return notes.reduce((score, { pitch, lengthBeats, isBass }) => {
    const toneIndex = pitchClasses.indexOf(pitch % SEMITONES_PER_OCTAVE)
    if (toneIndex === -1) return score
    return score + lengthBeats * (isBass && toneIndex === 0 ? BASS_ROOT_WEIGHT : 1)
  }, 0)
}

/** Returns the root degree of the triad that best fits `notes`. Without notes, it is the tonic. */
export function detectChordDegree(notes: readonly SoundingNote[], key: Key): number {
  const scores = SCALE_DEGREES.map((chordDegree) => scoreChord(chordDegree, notes, key))
  return scores.indexOf(Math.max(...scores))
}

/** Moves `pitch` by octaves to within a tritone of `centerPitch`. */
export function moveNearPitch(pitch: number, centerPitch: number): number {
  return pitch + SEMITONES_PER_OCTAVE * Math.round((centerPitch - pitch) / SEMITONES_PER_OCTAVE)
}
