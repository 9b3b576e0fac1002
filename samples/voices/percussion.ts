import { applyDistortion } from '../dsp/distortion'
import { createDecayEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoiseBurst, createWave, type NoiseBurst, renderModes } from '../dsp/oscillator'
import { mixSignals, multiplySignals, normalizeSignal } from '../dsp/signal'
import { convertNoteToHz, createPitchCurve, type Voice } from './voice'

const MATERIAL_RATIOS = {
  rim: [1, 2.3, 3.66, 5.1, 7.4],
  wood: [1, 2.57, 4.64],
  metal: [1, 1.47, 2.09, 2.76, 3.91, 5.4, 6.83],
  glass: [1, 2.32, 4.25, 6.63],
}

interface StruckObject {
  material: keyof typeof MATERIAL_RATIOS
  pitchHz: number
  decayMs: number
  /** Level of each mode relative to the one below it. */
  brightness?: number
  stickGain?: number
}

export function createStruckObject(object: StruckObject): Voice {
  const { material, pitchHz, decayMs, brightness = 0.8, stickGain = 0.5 } = object
  const modes = MATERIAL_RATIOS[material].map((ratio, modeIndex) => ({
    frequencyHz: pitchHz * ratio,
    gain: (-brightness) ** modeIndex,
    decayMs: decayMs / Math.sqrt(ratio),
  }))
  return ({ random }) => {
    const hit = mixSignals([
      [normalizeSignal(renderModes(modes)), 1],
      [createNoiseBurst({ centerHz: 4500, decayMs: 16 }, random), stickGain],
    ])
    return [applyDistortion(hit, 2)]
  }
}

/** A shaker, or with a high `q` a finger snap. */
export function createNoiseHit(burst: NoiseBurst): Voice {
  return ({ random }) => [applyFilter(createNoiseBurst(burst, random), 'highPass', burst.centerHz / 2)]
}

interface Cowbell {
  decayMs: number
  /** Center of the band-pass filter, as a multiple of the note's frequency. */
  toneRatio: number
  /** Level of the second oscillator, a fifth above the note. */
  fifthGain: number
  driveDb: number
}

/** The drum machine's two-oscillator cowbell, tuned so that it can play melodies. */
export function createCowbell({ decayMs, toneRatio, fifthGain, driveDb }: Cowbell): Voice {
  return ({ note, random }) => {
    const envelope = mixSignals([
      [createDecayEnvelope({ decayMs: 55 }), 0.55],
      [createDecayEnvelope({ decayMs }), 0.45],
    ])
    const pitchHz = createPitchCurve(note, envelope.length)
    const squares = mixSignals([
      [createWave('square', pitchHz, 1, random()), 1],
      [createWave('square', pitchHz, 1.498, random()), fifthGain],
    ])
    const band = applyFilter(squares, 'bandPass', convertNoteToHz(note.midiNote) * toneRatio, 1.4)
    return [applyDistortion(normalizeSignal(multiplySignals(band, envelope)), driveDb)]
  }
}
