// Formant synthesis: a buzzing source through the resonances of a vowel.
import { convertMsToFrames } from '@/domain/time'

import { applyDistortion } from '../dsp/distortion'
import { createDecayEnvelope, createNoteEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoise, createWave } from '../dsp/oscillator'
import {
  createCurve,
  mixSignals,
  mixSounds,
  multiplySignals,
  normalizeSignal,
  type Random,
  type Signal,
} from '../dsp/signal'
import { renderUnison } from './subtractive'
import { createPitchCurve, type PitchMotion, type Voice } from './voice'

const VOWEL_FORMANTS_HZ = {
  ah: [760, 1150, 2750, 3600],
  eh: [580, 1800, 2550, 3500],
  ee: [320, 2250, 2950, 3700],
  oh: [480, 820, 2700, 3450],
  oo: [340, 720, 2500, 3350],
  uh: [620, 1220, 2500, 3400],
}
type Vowel = keyof typeof VOWEL_FORMANTS_HZ
/** The mouth moves from the first vowel to the second. */
type Vowels = readonly [start: Vowel, end: Vowel]

const FORMANTS = [
  { gain: 1, q: 5 },
  { gain: -0.9, q: 8 },
  { gain: 0.65, q: 12 },
  { gain: -0.4, q: 14 },
]
/** Keeps the fundamental present when it lies below the first formant. */
const CHEST = { cutoffHz: 450, gain: -0.2 }

function applyFormants(source: Signal, [startVowel, endVowel]: Vowels, morphMs: number, formantScale = 1): Signal {
  const bands = FORMANTS.map(({ gain, q }, index) => {
    const startHz = formantScale * (VOWEL_FORMANTS_HZ[startVowel][index] ?? 0)
    const endHz = formantScale * (VOWEL_FORMANTS_HZ[endVowel][index] ?? 0)
    const getCenterHz = (timeMs: number): number => startHz + (endHz - startHz) * Math.min(1, timeMs / morphMs) ** 2
    const centerHz = startHz === endHz ? startHz : createCurve(source.length, getCenterHz)
    return [applyFilter(source, 'bandPass', centerHz, q), gain] as const
  })
  return mixSignals([...bands, [applyFilter(source, 'lowPass', CHEST.cutoffHz), CHEST.gain]])
}

interface Singing extends PitchMotion {
  vowels: Vowels
  /** Above 1 for a smaller, brighter voice. */
  formantScale?: number
  breathGain?: number
}

const ENSEMBLES = {
  choir: { pairCount: 3, detuneCents: 17, width: 0.8, attackMs: 160, releaseMs: 480, morphMs: 1200 },
  solo: { attackMs: 6, decayMs: 900, sustain: 0.55, releaseMs: 120, morphMs: 170 },
}

export function createSinging(ensembleName: keyof typeof ENSEMBLES, singing: Singing): Voice {
  const { vowels, formantScale, breathGain = 0.12, ...motion } = singing
  const ensemble = ENSEMBLES[ensembleName]
  return ({ note, random }) => {
    const envelope = createNoteEnvelope(ensemble, note.gateMs)
    const pitchHz = createPitchCurve(note, envelope.length, { vibratoCents: 18, ...motion })
    return renderUnison({ waveform: 'saw', ...ensemble }, pitchHz, random).map((buzz) => {
      const source = mixSignals([
        [buzz, 1],
        [createNoise(envelope.length, random), breathGain],
      ])
      return multiplySignals(applyFormants(source, vowels, ensemble.morphMs, formantScale), envelope)
    })
  }
}

interface Chant {
  vowels: Vowels
  pitchHz: number
  durationMs: number
  voiceCount: number
  /** The pitch at the end, as a multiple of `pitchHz`. */
  endPitchRatio?: number
}

const ASPIRATION = { attackMs: 4, decayMs: 160 }
const MAX_CHANT_LAG_MS = 28

function renderShout({ vowels, pitchHz, durationMs, endPitchRatio = 0.75 }: Chant, random: Random): Signal {
  const envelope = createDecayEnvelope({ attackMs: 35, decayMs: durationMs, curvature: 3.5 })
  const startHz = pitchHz * (0.85 + 0.3 * random())
  const contourHz = createCurve(envelope.length, (timeMs) => {
    const progress = timeMs / durationMs
    const jitter = 0.3 * (random() - 0.5)
    return startHz * (1 + 0.12 * Math.sin(Math.PI * progress) + (endPitchRatio - 1) * progress ** 2 + jitter)
  })
  const noise = createNoise(envelope.length, random)
  const source = mixSignals([
    [multiplySignals(createWave('saw', contourHz), envelope), 1],
    [multiplySignals(noise, envelope), 0.4],
    [multiplySignals(noise, createDecayEnvelope(ASPIRATION)), 1.2],
  ])
  return applyDistortion(normalizeSignal(applyFormants(source, vowels, durationMs, 0.95 + 0.15 * random())), 6)
}

/** A group that shouts one syllable. */
export function createChant(chant: Chant): Voice {
  return ({ random }) =>
    mixSounds(
      Array.from({ length: chant.voiceCount }, (_, voiceIndex) => ({
        sound: [renderShout(chant, random)],
        pan: ((-1) ** voiceIndex * voiceIndex) / chant.voiceCount,
        startFrame: convertMsToFrames((MAX_CHANT_LAG_MS * voiceIndex) / chant.voiceCount),
      })),
    )
}
