import { createDecayEnvelope, type DecayShape } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoise, createNoiseBurst, createWave, renderModes } from '../dsp/oscillator'
import { mixSignals, multiplySignals, normalizeSignal, type Signal } from '../dsp/signal'
import type { Voice } from './voice'

interface Hat extends DecayShape {
  /** Frequency of the lowest oscillator. */
  metalHz: number
  toneHz: number
  /** 0 is only metal and 1 is only noise. */
  noiseMix: number
}

const METAL_RATIOS = [1, 1.483, 1.8, 2.546, 2.63, 3.897]

/** The upper band of six inharmonic square waves, as in an analog drum machine. */
export function createHat({ metalHz, toneHz, noiseMix, ...shape }: Hat): Voice {
  const extractBand = (signal: Signal): Signal =>
    normalizeSignal(applyFilter(applyFilter(signal, 'bandPass', toneHz, 1.3), 'highPass', toneHz * 0.7))
  return ({ random }) => {
    const envelope = createDecayEnvelope(shape)
    const pitchHz = new Float32Array(envelope.length).fill(metalHz)
    const metal = mixSignals(METAL_RATIOS.map((ratio) => [createWave('square', pitchHz, ratio, random()), 1]))
    const hat = mixSignals([
      [extractBand(metal), 1 - noiseMix],
      [extractBand(createNoise(envelope.length, random)), noiseMix],
    ])
    return [multiplySignals(hat, envelope)]
  }
}

interface Crash {
  toneHz: number
  decayMs: number
  /** Fewer modes sound more like a gong or a china cymbal. */
  modeCount?: number
  washGain?: number
}

const CRASH_OCTAVES_BELOW_TONE = 3.5
const CRASH_OCTAVES_ABOVE_TONE = 1.7

/** Random modes that are loudest around `toneHz`, under a noise wash that blooms after the strike. */
export function createCrash({ toneHz, decayMs, modeCount = 140, washGain = 0.6 }: Crash): Voice {
  return ({ random }) => {
    const wash = createNoiseBurst({ centerHz: toneHz * 1.2, q: 0.9, attackMs: 14, decayMs: decayMs * 0.9 }, random)
    const modes = Array.from({ length: modeCount }, () => {
      const octaveSpan = CRASH_OCTAVES_BELOW_TONE + CRASH_OCTAVES_ABOVE_TONE
      const octaves = octaveSpan * Math.sqrt(random()) - CRASH_OCTAVES_BELOW_TONE
      return {
        frequencyHz: toneHz * 2 ** octaves,
        gain: (2 * random() - 1) / (1 + 0.4 * octaves * octaves),
        decayMs: decayMs * (0.6 + 0.5 * random()) * 2 ** (-octaves / 6),
      }
    })
    const metal = normalizeSignal(renderModes(modes, wash.length))
    return [
      mixSignals([
        [metal, 1],
        [wash, washGain],
      ]),
    ]
  }
}
