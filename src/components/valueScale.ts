// Maps a control's value to a position in [0, 1] and back.
import type { NumberRange } from '@/config/limits'
import { clampToRange, UNIT_RANGE } from '@/domain/range'

/** How far one accessibility action moves a control, as a fraction of its travel. */
const ADJUSTMENT_FRACTION = 0.05

export interface ValueScale extends NumberRange {
  step?: number
  /** `logarithmic` requires `min` > 0. */
  scale?: 'linear' | 'logarithmic'
}

export function convertValueToPosition(value: number, { min, max, scale }: ValueScale): number {
  'worklet'
  const position = scale === 'logarithmic' ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min)
  return clampToRange(position, UNIT_RANGE)
}

function quantizeValue(value: number, range: ValueScale): number {
  'worklet'
  if (range.step === undefined) return clampToRange(value, range)
  // toPrecision removes the binary rounding error of the product, such as 0.30000000000000004.
  return clampToRange(Number((Math.round(value / range.step) * range.step).toPrecision(12)), range)
}

export function convertPositionToValue(position: number, range: ValueScale): number {
  'worklet'
  const { min, max, scale } = range
  return quantizeValue(scale === 'logarithmic' ? min * (max / min) ** position : min + (max - min) * position, range)
}

/** Returns `value` after one accessibility action, which moves it by at least one step. */
export function adjustValue(value: number, direction: 1 | -1, range: ValueScale): number {
  const adjustedValue = convertPositionToValue(
    convertValueToPosition(value, range) + direction * ADJUSTMENT_FRACTION,
    range,
  )
  return adjustedValue === value ? quantizeValue(value + direction * (range.step ?? 0), range) : adjustedValue
}
