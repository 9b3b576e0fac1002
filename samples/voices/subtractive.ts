import { createNoteEnvelope, getDecayGain, type NoteShape } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createWave, type Waveform } from '../dsp/oscillator'
import {
  convertSemitonesToRatio,
  createCurve,
  type MixInput,
  mixSounds,
  multiplySignals,
  type Random,
  type Signal,
  type Sound,
} from '../dsp/signal'
import { createPitchCurve, type PitchMotion, type Voice } from './voice'

export interface Unison {
  waveform: Waveform
  /** Pairs of oscillators around the central one. Three pairs of saws make a supersaw. */
  pairCount?: number
  /** Offset of the outermost pair. */
  detuneCents?: number
  /** Stereo spread of the pairs, in [0, 1]. */
  width?: number
}

export interface SubtractivePatch extends Unison, NoteShape, PitchMotion {
  /** Level of an added sine at the note's frequency. It keeps the low end of a detuned bass steady. */
  sineGain?: number
  cutoffHz: number
  q?: number
  /** The cutoff starts this many octaves from `cutoffHz` and settles within `sweepMs`. */
  sweepOctaves?: number
  sweepMs?: number
}

const DETUNED_GAIN = 0.7

export function renderUnison(unison: Unison, pitchHz: Signal, random: Random): Sound {
  const { waveform, pairCount = 0, detuneCents = 0, width = 0 } = unison
  const oscillators: MixInput[] = [{ sound: [createWave(waveform, pitchHz)] }]
  for (let pairNumber = 1; pairNumber <= pairCount; pairNumber++) {
    // Uneven spacing keeps the pairs from beating in step.
    const semitones = (detuneCents / 100) * (pairNumber / pairCount) ** 1.4
    for (const direction of [-1, 1]) {
      const wave = createWave(waveform, pitchHz, convertSemitonesToRatio(direction * semitones), random())
      oscillators.push({ sound: [wave], gain: DETUNED_GAIN, pan: width * direction * (-1) ** pairNumber })
    }
  }
  return mixSounds(oscillators)
}

export function createSynth(patch: SubtractivePatch): Voice {
  const { sineGain, cutoffHz, q, sweepOctaves = 0, sweepMs = 300 } = patch
  return ({ note, random }) => {
    const envelope = createNoteEnvelope(patch, note.gateMs)
    const pitchHz = createPitchCurve(note, envelope.length, patch)
    const layers: MixInput[] = [{ sound: renderUnison(patch, pitchHz, random) }]
    // The fundamental of a rising saw is an inverted sine.
    if (sineGain) layers.push({ sound: [createWave('sine', pitchHz)], gain: -sineGain })
    const sweepHz = createCurve(envelope.length, (timeMs) => {
      return cutoffHz * convertSemitonesToRatio(12 * sweepOctaves * getDecayGain(timeMs, sweepMs))
    })
    return mixSounds(layers).map((channel) => multiplySignals(applyFilter(channel, 'lowPass', sweepHz, q), envelope))
  }
}
