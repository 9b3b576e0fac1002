import type { StyleId } from '../project'
import type { Random } from '../random'
import type { SampleRole } from '../sample'
import { SIXTEENTHS_PER_BEAT } from '../time'
import { createNote, type Note } from './pattern'
import { addRolls } from './randomRolls'
import { getRhythms } from './rhythms'

const RHYTHM_BAR_STEPS = 16
const OPTIONAL_HIT_PROBABILITY = 0.4

interface PatternRequest {
  role: SampleRole
  barCount: number
  beatsPerBar: number
  pitch: number
  styleId?: StyleId | null
}

/** Returns the velocity of a step of a rhythm, or null for a rest. */
function drawVelocity(symbol: string, random: Random): number | null {
  if (symbol === 'X') return 1
  if (symbol === 'x') return random.drawInteger(70, 85) / 100
  return symbol === '?' && random.drawBoolean(OPTIONAL_HIT_PROBABILITY) ? random.drawInteger(60, 80) / 100 : null
}

/** Fits a bar of four beats to `beatsPerBar`: two beats are its first and third, and other lengths cut or repeat it. */
function fitBar(bar: string, beatsPerBar: number): string {
  if (beatsPerBar === 2)
    return bar.slice(0, SIXTEENTHS_PER_BEAT) + bar.slice(2 * SIXTEENTHS_PER_BEAT, 3 * SIXTEENTHS_PER_BEAT)
  return (bar + bar.slice(SIXTEENTHS_PER_BEAT)).slice(0, beatsPerBar * SIXTEENTHS_PER_BEAT)
}

/** Returns a rhythm that is idiomatic for `role`, on a grid of sixteenths. It always has at least one note. */
export function generatePattern(request: PatternRequest, random: Random): Note[] {
  const { role, barCount, beatsPerBar, pitch, styleId = null } = request
  const rhythm = random.pickItem(getRhythms(role, styleId)).replaceAll(' ', '')
  const steps = Array.from({ length: barCount }, (_, barIndex) => {
    const startStep = (barIndex * RHYTHM_BAR_STEPS) % rhythm.length
    return fitBar(rhythm.slice(startStep, startStep + RHYTHM_BAR_STEPS), beatsPerBar)
  }).join('')

  const createStepNote = (stepIndex: number, velocity: number): Note =>
    createNote({ startBeat: stepIndex / SIXTEENTHS_PER_BEAT, lengthBeats: 1 / SIXTEENTHS_PER_BEAT, pitch, velocity })
  const notes = Array.from(steps).flatMap((symbol, stepIndex) => {
    const velocity = drawVelocity(symbol, random)
    return velocity === null ? [] : createStepNote(stepIndex, velocity)
  })
  if (notes.length === 0) return [createStepNote(steps.length - 2, 1)]
  return role === 'closedHat' ? addRolls(notes, barCount, beatsPerBar, random) : notes
}
