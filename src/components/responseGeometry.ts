import type { NumberRange } from '@/config/limits'
import { type BiquadFilter, getResponseDb } from '@/domain/biquad'

import type { UnitPoint } from './usePointDrag'
import { convertPositionToValue, convertValueToPosition, type ValueScale } from './valueScale'

export const FREQUENCY_AXIS: ValueScale = { min: 20, max: 20_000, scale: 'logarithmic' }

const SEGMENT_COUNT = 96
/** Extra points around each filter's frequency, in bandwidths, which resolve a narrow peak. */
const PEAK_OFFSETS = [-0.6, -0.4, -0.25, -0.15, -0.07, 0, 0.07, 0.15, 0.25, 0.4, 0.6]

function listPeakPositions({ frequencyHz, q }: BiquadFilter): number[] {
  return PEAK_OFFSETS.map((offset) => convertValueToPosition(frequencyHz * Math.exp(offset / q), FREQUENCY_AXIS))
}

/** Returns the response of `filters` over `FREQUENCY_AXIS`. A level outside `levelRangeDb` has `y` outside [0, 1]. */
export function createResponseCurve(filters: readonly BiquadFilter[], levelRangeDb: NumberRange): UnitPoint[] {
  const evenPositions = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT)
  const positions = [...evenPositions, ...filters.flatMap(listPeakPositions)].sort((left, right) => left - right)
  return positions.map((x) => {
    const levelDb = getResponseDb(filters, convertPositionToValue(x, FREQUENCY_AXIS))
    return { x, y: (levelDb - levelRangeDb.min) / (levelRangeDb.max - levelRangeDb.min) }
  })
}
