import type { ReactElement } from 'react'

import type { NumberRange } from '@/config/limits'
import type { BiquadFilter } from '@/domain/biquad'

import { Graph, type GraphProps } from './Graph'
import { createResponseCurve, FREQUENCY_AXIS } from './responseGeometry'
import { convertValueToPosition } from './valueScale'

const GRID_LINES = [50, 100, 200, 500, 1000, 2000, 5000, 10_000].map((frequencyHz) => ({
  x: convertValueToPosition(frequencyHz, FREQUENCY_AXIS),
  label: frequencyHz < 1000 ? String(frequencyHz) : `${frequencyHz / 1000}k`,
}))

interface ResponseGraphProps extends Omit<GraphProps, 'curve' | 'gridLines'> {
  filters: readonly BiquadFilter[]
  levelRangeDb: NumberRange
}

/** The frequency response of `filters` in series. A handle's `x` is its position on `FREQUENCY_AXIS`. */
export function ResponseGraph({ filters, levelRangeDb, ...props }: ResponseGraphProps): ReactElement {
  return <Graph {...props} curve={createResponseCurve(filters, levelRangeDb)} gridLines={GRID_LINES} />
}
