// The magnitude responses of the standard second-order filters, as the bilinear transform realizes them.
import { SAMPLE_RATE } from '@/config/limits'

import { convertGainToDb } from './decibels'

export type BiquadFilter = { frequencyHz: number; q: number } & (
  { type: 'lowpass' | 'highpass' | 'bandpass' } | { type: 'peaking' | 'highshelf'; gainDb: number }
)

/** The coefficients of s², s and 1. */
type Quadratic = readonly [number, number, number]

function getAnalogPrototype(filter: BiquadFilter): { numerator: Quadratic; denominator: Quadratic } {
  const damping = 1 / filter.q
  switch (filter.type) {
    case 'lowpass':
      return { numerator: [0, 0, 1], denominator: [1, damping, 1] }
    case 'highpass':
      return { numerator: [1, 0, 0], denominator: [1, damping, 1] }
    case 'bandpass':
      return { numerator: [0, damping, 0], denominator: [1, damping, 1] }
    case 'peaking': {
      const rootGain = 10 ** (filter.gainDb / 40)
      return { numerator: [1, damping * rootGain, 1], denominator: [1, damping / rootGain, 1] }
    }
    case 'highshelf': {
      const rootGain = 10 ** (filter.gainDb / 40)
      return {
        numerator: [rootGain, damping * Math.sqrt(rootGain), 1],
        denominator: [1 / rootGain, damping / Math.sqrt(rootGain), 1],
      }
    }
  }
}

function prewarpFrequency(frequencyHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE)
}

/** Returns the magnitude of `quadratic` at s = j × `frequencyRatio`. */
function getMagnitude(quadratic: Quadratic, frequencyRatio: number): number {
  return Math.hypot(quadratic[2] - quadratic[0] * frequencyRatio ** 2, quadratic[1] * frequencyRatio)
}

/** Returns the gain of `filters` in series at `frequencyHz`. */
export function getResponseDb(filters: readonly BiquadFilter[], frequencyHz: number): number {
  let gain = 1
  for (const filter of filters) {
    const { numerator, denominator } = getAnalogPrototype(filter)
    const frequencyRatio = prewarpFrequency(frequencyHz) / prewarpFrequency(filter.frequencyHz)
    gain *= getMagnitude(numerator, frequencyRatio) / getMagnitude(denominator, frequencyRatio)
  }
  return convertGainToDb(gain)
}
