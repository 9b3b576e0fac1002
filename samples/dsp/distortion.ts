import { SAMPLE_RATE } from '@/config/limits'
import { convertDbToGain } from '@/domain/decibels'

import type { Signal } from './signal'

/** `soft` and `hard` add odd harmonics, `tube` adds even ones too, and `fold` reflects peaks. */
export type DistortionCurve = 'soft' | 'tube' | 'hard' | 'fold'

export interface BitCrush {
  bitDepth: number
  sampleRateHz: number
}

const TUBE_BIAS = 0.45

function saturateValue(value: number): number {
  return value / Math.sqrt(1 + value * value)
}

function shapeValue(curve: DistortionCurve, value: number): number {
  switch (curve) {
    case 'soft':
      return saturateValue(value)
    case 'tube':
      return saturateValue(value + TUBE_BIAS) - saturateValue(TUBE_BIAS)
    case 'hard':
      return Math.abs(value) < 1.5 ? value - (4 / 27) * value * value * value : Math.sign(value)
    case 'fold':
      return Math.sin(value)
  }
}

/** `driveDb` is relative to an input whose peak is 1. */
export function applyDistortion(signal: Signal, driveDb: number, curve: DistortionCurve = 'soft'): Signal {
  const gain = convertDbToGain(driveDb)
  const output = new Float32Array(signal.length)
  for (let frame = 0; frame < signal.length; frame++) output[frame] = shapeValue(curve, gain * (signal[frame] ?? 0))
  return output
}

/** Quantizes and holds values without an anti-aliasing filter, as an early sampler does. */
export function applyBitCrush(signal: Signal, { bitDepth, sampleRateHz }: BitCrush): Signal {
  const levelCount = 2 ** (bitDepth - 1)
  const holdFrames = SAMPLE_RATE / sampleRateHz
  const output = new Float32Array(signal.length)
  for (let frame = 0; frame < signal.length; frame++) {
    const heldFrame = Math.floor(Math.floor(frame / holdFrames) * holdFrames)
    output[frame] = Math.round((signal[heldFrame] ?? 0) * levelCount) / levelCount
  }
  return output
}

/** Leaves values below `knee` unchanged and bends larger ones toward `ceiling`. */
export function applySoftClip(signal: Signal, knee: number, ceiling: number): Signal {
  const output = signal.slice()
  const headroom = ceiling - knee
  for (let frame = 0; frame < output.length; frame++) {
    const value = output[frame] ?? 0
    const excess = Math.abs(value) - knee
    if (excess > 0) output[frame] = Math.sign(value) * (knee + headroom * Math.tanh(excess / headroom))
  }
  return output
}
