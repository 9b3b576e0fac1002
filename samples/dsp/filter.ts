import { SAMPLE_RATE } from '@/config/limits'
import { convertDbToGain } from '@/domain/decibels'

import { mixSignals, type Signal } from './signal'

type FilterType = 'lowPass' | 'bandPass' | 'highPass'

const SWEPT_CUTOFF_STEP_FRAMES = 32
const FIXED_CUTOFF_STEP_FRAMES = 256
/** A smaller state is flushed to zero, because arithmetic on subnormal numbers is slow. */
const MIN_STATE = 1e-12
const MAX_CUTOFF_HZ = 20_000
const RADIANS_PER_HZ = Math.PI / SAMPLE_RATE

/** A two-pole state-variable filter. The band-pass has unity gain at `cutoffHz`. */
export function applyFilter(signal: Signal, type: FilterType, cutoffHz: number | Signal, q = Math.SQRT1_2): Signal {
  const output = new Float32Array(signal.length)
  const damping = 1 / q
  const lowGain = type === 'lowPass' ? 1 : 0
  const bandGain = type === 'bandPass' ? damping : 0
  const highGain = type === 'highPass' ? 1 : 0
  const stepFrames = typeof cutoffHz === 'number' ? FIXED_CUTOFF_STEP_FRAMES : SWEPT_CUTOFF_STEP_FRAMES
  let bandState = 0
  let lowState = 0
  for (let startFrame = 0; startFrame < signal.length; startFrame += stepFrames) {
    const frequencyHz = typeof cutoffHz === 'number' ? cutoffHz : (cutoffHz[startFrame] ?? 0)
    const integratorGain = Math.tan(RADIANS_PER_HZ * Math.min(frequencyHz, MAX_CUTOFF_HZ))
    const stateWeight = 1 / (1 + integratorGain * (integratorGain + damping))
    const bandWeight = integratorGain * stateWeight
    const lowWeight = integratorGain * bandWeight
    const endFrame = Math.min(signal.length, startFrame + stepFrames)
    for (let frame = startFrame; frame < endFrame; frame++) {
      const input = signal[frame] ?? 0
      const band = stateWeight * bandState + bandWeight * (input - lowState)
      const low = lowState + bandWeight * bandState + lowWeight * (input - lowState)
      bandState = 2 * band - bandState
      lowState = 2 * low - lowState
      output[frame] = lowGain * low + bandGain * band + highGain * (input - damping * band - low)
    }
    if (Math.abs(bandState) + Math.abs(lowState) < MIN_STATE) bandState = lowState = 0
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
