import { getScalePitch } from '../key'
import { createNote, type Note } from '../pattern/pattern'
import type { Random } from '../random'
import { moveNearPitch } from './harmony'
import { parseMotif } from './motif'
import { isPhraseEnd, type PartContext } from './partContext'

/** A♯1. Roots then lie between F1 (44 Hz) and E2 (82 Hz). */
const BASS_CENTER_PITCH = 34

type Onset = Pick<Note, 'startBeat' | 'pitch' | 'glide'>

function listBarOnsets(context: PartContext, chordDegree: number, barIndex: number, random: Random): Onset[] {
  const { style, key, beatsPerBar, chordDegrees, kickBeats } = context
  const barStartBeat = barIndex * beatsPerBar
  const lowestRootPitch = getScalePitch(key, key.tonic, chordDegree)
  const tonicPitch = key.tonic + moveNearPitch(lowestRootPitch, BASS_CENTER_PITCH) - lowestRootPitch
  const getPitch = (degree: number): number => getScalePitch(key, tonicPitch, chordDegree + degree)

  const hasFill = isPhraseEnd(barIndex) || random.drawBoolean(style.bassFillProbability)
  const fill = hasFill ? parseMotif(random.pickItem(style.bassFills), beatsPerBar) : []
  const fillStartBeat = barStartBeat + (fill[0]?.startBeat ?? beatsPerBar)
  const rootBeats = new Set(kickBeats.filter((beat) => beat >= barStartBeat && beat < fillStartBeat))
  // A new chord needs its root on the downbeat, with or without a kick.
  if (rootBeats.size === 0 || chordDegree !== chordDegrees[barIndex - 1]) rootBeats.add(barStartBeat)

  return [
    ...Array.from(rootBeats, (startBeat) => ({ startBeat, pitch: getPitch(0), glide: false })),
    ...fill.map(({ startBeat, degree }) => ({
      startBeat: barStartBeat + startBeat,
      pitch: getPitch(degree),
      glide: true,
    })),
  ].sort((left, right) => left.startBeat - right.startBeat)
}

/** Plays the root of each bar's chord on the kicks, and glides through a fill at the end of a phrase. */
export function generateChordBass(context: PartContext, random: Random): Note[] {
  return context.chordDegrees.flatMap((chordDegree, barIndex) => {
    const onsets = listBarOnsets(context, chordDegree, barIndex, random)
    const barEndBeat = (barIndex + 1) * context.beatsPerBar
    return onsets.map((onset, index) =>
      createNote({ ...onset, lengthBeats: (onsets[index + 1]?.startBeat ?? barEndBeat) - onset.startBeat }),
    )
  })
}
