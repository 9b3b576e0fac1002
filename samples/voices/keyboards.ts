import { createNoteEnvelope } from '../dsp/envelope'
import { createNoiseBurst, createWave, type Mode, renderModes } from '../dsp/oscillator'
import { convertSemitonesToRatio, mixSignals, multiplySignals, normalizeSignal, type Random } from '../dsp/signal'
import { convertNoteToHz, createPitchCurve, type Voice } from './voice'

interface Piano {
  /** The hammer attenuates the partials above this frequency. A felt piano is near 700 Hz. */
  hammerHz: number
  /** Decay of the fundamental of middle C. */
  decayMs: number
  /** Mistuning between the strings of one key. */
  detuneCents?: number
  releaseMs?: number
}

const MIDDLE_C_HZ = 261.6
const MAX_PARTIAL_COUNT = 22
const MIDDLE_C_INHARMONICITY = 0.00035
/** Distance of the hammer from the end of the string, as a fraction of its length. */
const HAMMER_POSITION = 0.12
const HAMMER_THUMP = { centerHz: 380, decayMs: 70 }

/** Each partial has a loud mode that decays quickly and two quiet ones that sustain and beat. */
function listStringModes(fundamentalHz: number, piano: Piano, random: Random): Mode[] {
  const { hammerHz, decayMs, detuneCents = 2 } = piano
  const inharmonicity = (MIDDLE_C_INHARMONICITY * fundamentalHz) / MIDDLE_C_HZ
  const partialCount = Math.min(MAX_PARTIAL_COUNT, Math.ceil((5 * hammerHz) / fundamentalHz))
  return Array.from({ length: partialCount }, (_, index) => index + 1).flatMap((partial) => {
    const frequencyHz = fundamentalHz * partial * Math.sqrt(1 + inharmonicity * (partial * partial - 1))
    const soundboardGain = 0.7 + 0.6 * random()
    const hammerGain = Math.sin(Math.PI * partial * HAMMER_POSITION) / (1 + (frequencyHz / hammerHz) ** 2)
    const gain = (Math.sign(random() - 0.5) * soundboardGain * hammerGain) / partial ** 1.15
    const sustainMs = decayMs * (MIDDLE_C_HZ / frequencyHz) ** 0.45
    const detuneRatio = convertSemitonesToRatio((detuneCents / 100) * (0.5 + random()))
    return [
      { frequencyHz, gain, decayMs: sustainMs / 4 },
      { frequencyHz, gain: gain * 0.48, decayMs: sustainMs },
      { frequencyHz: frequencyHz * detuneRatio, gain: gain * 0.24, decayMs: sustainMs },
    ]
  })
}

/** Stiff strings, by modal synthesis. */
export function createPiano(piano: Piano): Voice {
  return ({ note, random }) => {
    const envelope = createNoteEnvelope({ attackMs: 1.5, releaseMs: piano.releaseMs ?? 380 }, note.gateMs)
    const modes = listStringModes(convertNoteToHz(note.midiNote), piano, random)
    const strike = mixSignals([
      [normalizeSignal(renderModes(modes, envelope.length)), 1],
      [createNoiseBurst(HAMMER_THUMP, random), 0.12],
    ])
    return [multiplySignals(strike, envelope)]
  }
}

interface Organ {
  /** Levels from 0 to 8 of the harmonics in `DRAWBAR_HARMONICS`. One step is 3 dB, and 0 is off. */
  drawbars: readonly number[]
  vibratoCents: number
}

const DRAWBAR_HARMONICS = [1, 2, 3, 4, 5, 6, 8]
const KEY_CLICK = { centerHz: 2400, decayMs: 12 }

/** A tonewheel organ, by additive synthesis. */
export function createOrgan({ drawbars, vibratoCents }: Organ): Voice {
  return ({ note, random }) => {
    const envelope = createNoteEnvelope({ attackMs: 4, decayMs: 600, sustain: 0.7, releaseMs: 90 }, note.gateMs)
    const pitchHz = createPitchCurve(note, envelope.length, { vibratoCents })
    const wheels = drawbars.flatMap((level, index) => {
      if (level === 0) return []
      return [[createWave('sine', pitchHz, DRAWBAR_HARMONICS[index], random()), Math.SQRT2 ** (level - 8)] as const]
    })
    return [multiplySignals(mixSignals([...wheels, [createNoiseBurst(KEY_CLICK, random), 0.5]]), envelope)]
  }
}
