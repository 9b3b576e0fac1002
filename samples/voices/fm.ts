import { createDecayEnvelope, createNoteEnvelope, getDecayGain } from '../dsp/envelope'
import { createModulatedSine, createWave } from '../dsp/oscillator'
import { createCurve, mixSignals, multiplySignals, type Signal } from '../dsp/signal'
import { createPitchCurve, type PitchMotion, type Voice } from './voice'

interface Modulator {
  /** Multiple of the note's frequency. An integer sounds like a string or reed, a fraction like metal. */
  ratio: number
  /** Peak phase deviation, in radians. */
  index: number
  indexDecayMs: number
}

interface FmPatch extends Modulator, PitchMotion {
  decayMs: number
  /** Ratio of a second, brief modulator: the tine of an electric piano or the strike of a bell. */
  strikeRatio?: number
  releaseMs?: number
}

const STRIKE = { index: 0.7, indexDecayMs: 220 }
/** The share of a modulator's index that does not decay. */
const INDEX_SUSTAIN = 0.18

function renderModulator({ ratio, index, indexDecayMs }: Modulator, pitchHz: Signal): Signal {
  const indexes = createCurve(pitchHz.length, (timeMs) => index * (INDEX_SUSTAIN + getDecayGain(timeMs, indexDecayMs)))
  return multiplySignals(createWave('sine', pitchHz, ratio), indexes)
}

export function createFm(patch: FmPatch): Voice {
  const { decayMs, strikeRatio, releaseMs = 500 } = patch
  const modulators = strikeRatio ? [patch, { ...STRIKE, ratio: strikeRatio }] : [patch]
  return ({ note }) => {
    const envelope = multiplySignals(createDecayEnvelope({ decayMs }), createNoteEnvelope({ releaseMs }, note.gateMs))
    const pitchHz = createPitchCurve(note, envelope.length, patch)
    const modulation = mixSignals(modulators.map((modulator) => [renderModulator(modulator, pitchHz), 1]))
    return [multiplySignals(createModulatedSine(pitchHz, 1, modulation), envelope)]
  }
}
