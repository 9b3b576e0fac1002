// Converts a sound's settings to the values of a voice's nodes.
import type { BiquadFilter } from '../biquad'
import { convertDbToGain, convertGainToDb } from '../decibels'
import { convertSemitonesToRate, SEMITONES_PER_OCTAVE } from '../key'
import { CUTOFF_HZ_RANGE, type OscillatorSettings, type SynthSound } from './patch'

export const CENTS_PER_SEMITONE = 100
const CENTS_PER_OCTAVE = 1200
const A4 = { pitch: 69, frequencyHz: 440 }
const MAX_OSCILLATOR_HZ = 20_000
/** Leaves headroom for two oscillators and for resonance. */
const VOICE_GAIN = 0.5
/** The height of the filter's peak at full resonance, above the -3 dB of no resonance. */
export const MAX_RESONANCE_DB = 21
const MAX_ENVELOPE_CENTS = 5 * CENTS_PER_OCTAVE
/** The swing to each side at full depth: in cents for `pitch` and `cutoff`, and as a gain for `amplitude`. */
const MAX_LFO_SWINGS = { pitch: 200, cutoff: 2 * CENTS_PER_OCTAVE, amplitude: 0.5 }
/** A decay, release or glide is exponential, and covers 99% of its distance (40 dB) in its set time. */
export const TIME_CONSTANTS_PER_STAGE = Math.log(100)

export type OscillatorName = 'osc1' | 'osc2'

export function getOscillatorFrequencyHz({ octave, detuneCents }: OscillatorSettings, pitch: number): number {
  const semitones = pitch - A4.pitch + octave * SEMITONES_PER_OCTAVE + detuneCents / CENTS_PER_SEMITONE
  return Math.min(MAX_OSCILLATOR_HZ, A4.frequencyHz * convertSemitonesToRate(semitones))
}

/** The mix is an equal-power crossfade. */
export function getOscillatorGain(sound: SynthSound, name: OscillatorName): number {
  const mixFraction = name === 'osc1' ? 1 - sound.oscMix : sound.oscMix
  return VOICE_GAIN * sound[name].level * Math.sin((mixFraction * Math.PI) / 2)
}

export function getLfoSwing({ lfo }: SynthSound, target: SynthSound['lfo']['target']): number {
  return lfo.target === target ? lfo.depth * MAX_LFO_SWINGS[target] : 0
}

export function getBiquadFilter({ type, cutoffHz, resonance }: SynthSound['filter']): BiquadFilter {
  return { type, frequencyHz: cutoffHz, q: Math.SQRT1_2 * convertDbToGain(resonance * MAX_RESONANCE_DB) }
}

/** Web Audio takes the Q of a low-pass or high-pass filter in decibels. */
export function getFilterNodeQ({ filter }: SynthSound): number {
  const { q } = getBiquadFilter(filter)
  return filter.type === 'bandpass' ? q : convertGainToDb(q)
}

/** Lowered as far as the LFO needs, because a filter that is swept past the Nyquist frequency clicks. */
export function getBaseCutoffHz(sound: SynthSound): number {
  return Math.min(sound.filter.cutoffHz, CUTOFF_HZ_RANGE.max / 2 ** (getLfoSwing(sound, 'cutoff') / CENTS_PER_OCTAVE))
}

/** The shift of the cutoff at the filter envelope's peak, limited like `getBaseCutoffHz`. */
export function getFilterEnvelopeCents(sound: SynthSound): number {
  const headroomCents = CENTS_PER_OCTAVE * Math.log2(CUTOFF_HZ_RANGE.max / getBaseCutoffHz(sound))
  return Math.min(sound.filterEnvAmount * MAX_ENVELOPE_CENTS, headroomCents - getLfoSwing(sound, 'cutoff'))
}
