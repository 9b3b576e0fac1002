import { generatePattern } from '../pattern/generatePattern'
import { DEFAULT_ROOT_NOTE, type Note } from '../pattern/pattern'
import type { Random } from '../random'
import type { Sample, SampleRole } from '../sample'
import { generateChordBass } from './generateChordBass'
import { generateChords } from './generateChords'
import { generateMelody } from './generateMelody'
import type { PartContext } from './partContext'

function generateRhythm(role: SampleRole, { chordDegrees, beatsPerBar, styleId }: PartContext, random: Random): Note[] {
  return generatePattern(
    { role, barCount: chordDegrees.length, beatsPerBar, pitch: DEFAULT_ROOT_NOTE, styleId },
    random,
  )
}

/** Returns what `sample` would play in a beat: a rhythm, a bass line, chords or a melody. */
export function generatePart(sample: Sample, context: PartContext, random: Random): Note[] {
  if (sample.rootNote === null) return generateRhythm(sample.role, context, random)
  if (sample.role === 'pad') return generateChords(context, sample.rootNote, random)
  if (sample.category !== 'bass') return generateMelody(context, sample.rootNote, random)
  if (context.kickBeats.length > 0) return generateChordBass(context, random)
  const kickBeats = generateRhythm('kick', context, random).map((note) => note.startBeat)
  return generateChordBass({ ...context, kickBeats }, random)
}
