import { convertBeatsToMs, convertMsToFrames } from '@/domain/time'

import { createNoteEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoise, createNoiseBurst, createWave, type Waveform } from '../dsp/oscillator'
import { addSignal, createCurve, multiplySignals, normalizeSignal, scaleSignal } from '../dsp/signal'
import { convertNoteToHz, type Voice } from './voice'

/** Each maps the phase of a cycle to a height in [0, 1]. */
const SIREN_CONTOURS = {
  wail: (phase: number) => 0.5 - 0.5 * Math.cos(2 * Math.PI * phase),
  whoop: (phase: number) => Math.sqrt(phase),
  twoTone: (phase: number) => (phase < 0.5 ? 1 : 0),
}

interface Siren {
  waveform: Waveform
  contour: keyof typeof SIREN_CONTOURS
  rangeSemitones: number
  cycleBeats: number
  beats: number
}

/** Starts an octave above the pack's tonic and sounds through a horn. */
export function createSiren({ waveform, contour, rangeSemitones, cycleBeats, beats }: Siren): Voice {
  return ({ note, bpm }) => {
    const envelope = createNoteEnvelope({ attackMs: 8, releaseMs: 120 }, convertBeatsToMs(beats, bpm))
    const cycleMs = convertBeatsToMs(cycleBeats, bpm)
    const pitchHz = createCurve(envelope.length, (timeMs) => {
      return convertNoteToHz(note.midiNote + 12 + rangeSemitones * SIREN_CONTOURS[contour]((timeMs / cycleMs) % 1))
    })
    return [multiplySignals(applyFilter(createWave(waveform, pitchHz), 'bandPass', 1500), envelope)]
  }
}

interface Crackle {
  beats: number
  popsPerSecond: number
  popHz: number
  /** A high value gives each pop a pitch, like a drop of water. */
  q: number
  hissGain: number
}

/** Random pops over hiss: a record, a fire or rain. */
export function createCrackle({ beats, popsPerSecond, popHz, q, hissGain }: Crackle): Voice {
  return ({ bpm, random }) => {
    const durationMs = convertBeatsToMs(beats, bpm)
    const hiss = applyFilter(createNoise(convertMsToFrames(durationMs), random), 'bandPass', popHz, 0.3)
    const output = scaleSignal(normalizeSignal(hiss), hissGain)
    for (let popIndex = 0; popIndex < (popsPerSecond * durationMs) / 1000; popIndex++) {
      const pop = createNoiseBurst({ centerHz: popHz * 2 ** (2 * random() - 1), q, decayMs: 4 * q }, random)
      addSignal(output, pop, 0.1 + 0.9 * random() ** 3, Math.floor(random() * output.length))
    }
    return [output]
  }
}

interface Wind {
  beats: number
  centerHz: number
  q: number
}

/** One gust of resonant noise. */
export function createWind({ beats, centerHz, q }: Wind): Voice {
  return ({ bpm, random }) => {
    const durationMs = convertBeatsToMs(beats, bpm)
    const gust = createCurve(convertMsToFrames(durationMs), (timeMs) => {
      const angle = (Math.PI * timeMs) / durationMs
      return Math.sin(angle) * (0.8 + 0.2 * Math.sin(5.3 * angle))
    })
    const resonanceHz = gust.map((strength) => centerHz * (0.5 + strength))
    return [multiplySignals(applyFilter(createNoise(gust.length, random), 'bandPass', resonanceHz, q), gust)]
  }
}
