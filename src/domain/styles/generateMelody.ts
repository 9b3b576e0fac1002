import { getNearestTonic, getScalePitch } from '../key'
import { createNote, type Note } from '../pattern/pattern'
import type { Random } from '../random'
import { getNearestChordTone, isChordTone } from './harmony'
import { type MotifNote, parseMotif } from './motif'
import { isPhraseEnd, type PartContext } from './partContext'

/** A4. Motifs rise from the tonic, so a bell with a higher root note would become shrill. */
const MAX_TONIC_CENTER_PITCH = 69
const VARIATION_PROBABILITY = 0.6
const SECOND_VOICE_GAIN = 0.7

function pickHalf(motifs: readonly string[], halfIndex: 0 | 1, random: Random): string {
  return random.pickItem(motifs).split(' ')[halfIndex] ?? ''
}

/**
 * Moves a motif from the tonic chord to another. Chord tones and long notes go to the nearest tone of the new chord,
 * and each passing note moves with the note before it, which keeps the contour.
 */
function fitToChord(notes: readonly MotifNote[], chordDegree: number): MotifNote[] {
  let shift = 0
  return notes.map((note) => {
    const isPassingNote = !isChordTone(note.degree, 0) && note.lengthBeats < 1
    if (!isPassingNote) shift = getNearestChordTone(note.degree, chordDegree, 1) - note.degree
    return { ...note, degree: note.degree + shift }
  })
}

/** Each phrase is a motif, a variation of it, the motif again and a cadence. */
export function generateMelody(context: PartContext, rootNote: number, random: Random): Note[] {
  const { style, key, beatsPerBar, chordDegrees } = context
  const tonicPitch = getNearestTonic(key, Math.min(rootNote, MAX_TONIC_CENTER_PITCH))
  const opening = pickHalf(style.motifs, 0, random)
  const motif = opening + pickHalf(style.motifs, 1, random)
  const variation = random.drawBoolean(VARIATION_PROBABILITY) ? opening + pickHalf(style.motifs, 1, random) : motif

  function pickBar(barIndex: number): string {
    if (isPhraseEnd(barIndex)) return random.pickItem(style.cadences)
    return barIndex % 2 === 0 ? motif : variation
  }

  return chordDegrees.flatMap((chordDegree, barIndex) =>
    fitToChord(parseMotif(pickBar(barIndex), beatsPerBar), chordDegree).flatMap(
      ({ startBeat, lengthBeats, degree }) => {
        const note = createNote({
          startBeat: barIndex * beatsPerBar + startBeat,
          lengthBeats,
          pitch: getScalePitch(key, tonicPitch, degree),
          velocity: startBeat % 2 === 0 ? 1 : random.drawInteger(78, 92) / 100,
        })
        if (!style.isMelodyHarmonized) return [note]
        const lowerPitch = getScalePitch(key, tonicPitch, getNearestChordTone(degree - 3, chordDegree, -1))
        return [note, { ...note, pitch: lowerPitch, velocity: note.velocity * SECOND_VOICE_GAIN }]
      },
    ),
  )
}
