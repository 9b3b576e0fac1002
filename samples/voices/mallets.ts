import { createNoteEnvelope } from '../dsp/envelope'
import { createNoiseBurst, renderModes } from '../dsp/oscillator'
import { mixSignals, multiplySignals, normalizeSignal } from '../dsp/signal'
import { convertNoteToHz, type Voice } from './voice'

type BodyMode = readonly [frequencyRatio: number, gain: number, decayRatio: number]

// prettier-ignore
const BODY_MODES = {
  musicBox: [[1, 1, 1], [2, 0.25, 0.8], [3.01, 0.1, 0.6], [6.27, 0.45, 0.5], [17.55, 0.2, 0.2]],
  glockenspiel: [[1, 1, 1], [2.76, 0.55, 0.7], [5.4, 0.4, 0.45], [8.93, 0.22, 0.28]],
  celesta: [[1, 1, 1], [2, 0.35, 0.75], [4, 0.4, 0.55], [7.9, 0.14, 0.3]],
  vibraphone: [[1, 1, 1], [4, 0.5, 0.55], [10.05, 0.18, 0.22]],
  marimba: [[1, 1, 1], [3.98, 0.6, 0.38], [9.2, 0.28, 0.15]],
  kalimba: [[1, 1, 1], [2, 0.16, 0.6], [5.9, 0.5, 0.25], [14.2, 0.2, 0.1]],
  steelPan: [[1, 1, 1], [2, 0.95, 0.9], [3, 0.5, 0.7], [4.02, 0.3, 0.5], [6.05, 0.14, 0.35]],
  churchBell: [
    [0.5, 0.3, 1.1], [1, 1, 1], [1.19, 0.3, 0.5], [1.5, 0.2, 0.6],
    [2, 0.9, 0.8], [3, 0.5, 0.6], [4.1, 0.35, 0.42], [5.43, 0.22, 0.3],
  ],
  gamelan: [[1, 1, 1], [2.41, 0.45, 0.6], [4.07, 0.35, 0.5], [4.8, 0.25, 0.4], [7.1, 0.12, 0.25]],
  glassBowl: [[1, 1, 1], [2.83, 0.3, 0.8], [5.42, 0.14, 0.6], [8.77, 0.06, 0.45]],
} satisfies Record<string, readonly BodyMode[]>

interface Mallet {
  body: keyof typeof BODY_MODES
  decayMs: number
  /** Scales the overtones and the noise of the strike. 1 is a hard mallet. */
  hardness: number
  /** An asymmetric body splits each mode in two, which beat at this rate. */
  beatHz?: number
}

const SPLIT_MODE_GAIN = 0.3
const STRIKE_NOISE_GAIN = 0.15

export function createMallet({ body, decayMs, hardness, beatHz = 1.2 }: Mallet): Voice {
  return ({ note, random }) => {
    const envelope = createNoteEnvelope({ attackMs: 0.6, releaseMs: decayMs / 2 }, note.gateMs)
    const modes = BODY_MODES[body].flatMap(([frequencyRatio, modeGain, decayRatio]) => {
      const frequencyHz = convertNoteToHz(note.midiNote) * frequencyRatio
      const gain = frequencyRatio > 1 ? modeGain * hardness : modeGain
      const mode = { frequencyHz, gain, decayMs: decayMs * decayRatio }
      return [mode, { ...mode, frequencyHz: frequencyHz + beatHz * frequencyRatio, gain: gain * SPLIT_MODE_GAIN }]
    })
    const strike = mixSignals([
      [normalizeSignal(renderModes(modes, envelope.length)), 1],
      [createNoiseBurst({ centerHz: 4000 * hardness, decayMs: 20 }, random), STRIKE_NOISE_GAIN * hardness],
    ])
    return [multiplySignals(strike, envelope)]
  }
}
