import { SAMPLE_RATE } from '@/config/limits'

import { convertDbToGain, mixSignals, type Signal } from './signal'

export type FilterType = 'lowPass' | 'bandPass' | 'highPass'

const COEFFICIENT_STEP_FRAMES = 16
const MAX_CUTOFF_HZ = 20_000
const RADIANS_PER_HZ = Math.PI / SAMPLE_RATE

/** A two-pole state-variable filter. The band-pass has unity gain at `cutoffHz`. */
export function applyFilter(signal: Signal, type: FilterType, cutoffHz: number | Signal, q = Math.SQRT1_2): Signal {
  const output = new Float32Array(signal.length)
  const damping = 1 / q
  const lowGain = type === 'lowPass' ? 1 : 0
  const bandGain = type === 'bandPass' ? damping : 0
  const highGain = type === 'highPass' ? 1 : 0
  const stepFrames = typeof cutoffHz === 'number' ? signal.length : COEFFICIENT_STEP_FRAMES
  let bandState = 0
  let lowState = 0
  for (let startFrame = 0; startFrame < signal.length; startFrame += stepFrames) {
    const frequencyHz = typeof cutoffHz === 'number' ? cutoffHz : (cutoffHz[startFrame] ?? 0)
    const integratorGain = Math.tan(RADIANS_PER_HZ * Math.min(frequencyHz, MAX_CUTOFF_HZ))
    const feedbackScale = 1 / (1 + integratorGain * (integratorGain + damping))
    const endFrame = Math.min(signal.length, startFrame + stepFrames)
    for (let frame = startFrame; frame < endFrame; frame++) {
      const high = ((signal[frame] ?? 0) - (damping + integratorGain) * bandState - lowState) * feedbackScale
      const band = integratorGain * high + bandState
      const low = integratorGain * band + lowState
      bandState = integratorGain * high + band
      lowState = integratorGain * band + low
      output[frame] = lowGain * low + bandGain * band + highGain * high
    }
  }
  return output
}

export interface EqBand {
  frequencyHz: number
  gainDb: number
  q?: number
}

export function applyEqBand(signal: Signal, { frequencyHz, gainDb, q = 1 }: EqBand): Signal {
  return mixSignals([
    [signal, 1],
    [applyFilter(signal, 'bandPass', frequencyHz, q), convertDbToGain(gainDb) - 1],
  ])
}
