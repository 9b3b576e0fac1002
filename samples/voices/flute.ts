import { createNoteEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoise, createNoiseBurst, createWave } from '../dsp/oscillator'
import { createCurve, mixSignals, multiplySignals, normalizeSignal } from '../dsp/signal'
import { convertNoteToHz, createPitchCurve, type PitchMotion, type Voice } from './voice'

interface Flute extends PitchMotion {
  /** Level of each harmonic, from the fundamental. A stopped pipe has no even ones. */
  harmonics: readonly number[]
  breathGain: number
  /** Level of the noise at the start of a tongued note. */
  chiffGain?: number
}

const BREATH_HZ = 2400
const BREATH_Q = 1.5
const PIPE_RESONANCE_Q = 22
const TREMOLO = { rateHz: 4.9, depth: 0.12 }

/** Additive harmonics, with breath noise that pulses at the pitch and resonates in the pipe. */
export function createFlute({ harmonics, breathGain, chiffGain = 0.45, ...motion }: Flute): Voice {
  return ({ note, random }) => {
    const frequencyHz = convertNoteToHz(note.midiNote)
    const envelope = createNoteEnvelope({ attackMs: 40, decayMs: 900, sustain: 0.75, releaseMs: 150 }, note.gateMs)
    const pitchHz = createPitchCurve(note, envelope.length, { bendSemitones: -0.4, vibratoCents: 16, ...motion })
    const tone = mixSignals(harmonics.map((gain, index) => [createWave('sine', pitchHz, index + 1, random()), gain]))
    const noise = createNoise(envelope.length, random)
    const pipe = mixSignals([
      [tone, 1],
      [normalizeSignal(applyFilter(multiplySignals(noise, tone), 'bandPass', BREATH_HZ, BREATH_Q)), breathGain / 2],
      [normalizeSignal(applyFilter(noise, 'bandPass', 2 * frequencyHz, PIPE_RESONANCE_Q)), breathGain],
    ])
    const tremolo = createCurve(envelope.length, (timeMs) => {
      return 1 + TREMOLO.depth * Math.sin((2 * Math.PI * TREMOLO.rateHz * timeMs) / 1000)
    })
    return [
      mixSignals([
        [multiplySignals(multiplySignals(pipe, tremolo), envelope), 1],
        [createNoiseBurst({ centerHz: 3 * frequencyHz, q: 2, decayMs: 80 }, random), chiffGain],
      ]),
    ]
  }
}
