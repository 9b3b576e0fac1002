import { createNoteEnvelope } from '../dsp/envelope'
import { createNoiseBurst, renderModes } from '../dsp/oscillator'
import { mixSignals, multiplySignals, normalizeSignal } from '../dsp/signal'
import { convertNoteToHz, type Voice } from './voice'

type BodyMode = readonly [frequencyRatio: number, gain: number, decayRatio: number]

// prettier-ignore
const BODY_MODES = {
  musicBox: [[1, 1, 1], [2, 0.12, 0.6], [6.27, 0.45, 0.3], [17.55, 0.2, 0.08]],
  glockenspiel: [[1, 1, 1], [2.76, 0.5, 0.45], [5.4, 0.35, 0.25], [8.93, 0.2, 0.12]],
  celesta: [[1, 1, 1], [2, 0.25, 0.5], [4, 0.3, 0.3], [7.9, 0.1, 0.12]],
  vibraphone: [[1, 1, 1], [4, 0.45, 0.35], [10.05, 0.16, 0.1]],
  marimba: [[1, 1, 1], [3.98, 0.55, 0.25], [9.2, 0.25, 0.08]],
  kalimba: [[1, 1, 1], [2, 0.1, 0.4], [5.9, 0.45, 0.12], [14.2, 0.2, 0.04]],
  steelPan: [[1, 1, 1], [2, 0.85, 0.8], [3, 0.4, 0.5], [4.02, 0.25, 0.35], [6.05, 0.1, 0.2]],
  churchBell: [[0.5, 0.4, 1.2], [1, 1, 1], [1.19, 0.35, 0.5], [1.5, 0.2, 0.5], [2, 0.8, 0.6], [3, 0.4, 0.35], [4.1, 0.3, 0.2], [5.43, 0.18, 0.12]],
  gamelan: [[1, 1, 1], [2.41, 0.4, 0.4], [4.07, 0.3, 0.3], [4.8, 0.22, 0.2], [7.1, 0.1, 0.1]],
  glassBowl: [[1, 1, 1], [2.83, 0.3, 0.7], [5.42, 0.14, 0.5], [8.77, 0.06, 0.3]],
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
