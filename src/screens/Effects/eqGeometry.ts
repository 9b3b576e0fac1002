// Converts between an EQ band's parameters and the position of its handle.
import { FREQUENCY_AXIS } from '@/components/responseGeometry'
import type { UnitPoint } from '@/components/usePointDrag'
import { convertPositionToValue, convertValueToPosition } from '@/components/valueScale'
import type { NumberRange } from '@/config/limits'
import type { ParameterName, ParameterValues } from '@/domain/effects/effectParameters'
import { type EffectSlot, getParameter, getParameterValue } from '@/domain/effects/effectSlot'
import type { EqBandId } from '@/domain/effects/eqBands'

/** Wider than a band's gain range, so that a handle stays inside the graph. */
export const EQ_LEVEL_RANGE_DB: NumberRange = { min: -21, max: 21 }

const LOW_CUT_CORNER_DB = -3

/** A handle lies on its band's own curve, and a shelf has half of its gain at its frequency. */
function getHandleGainFraction(bandId: EqBandId): number {
  return bandId === 'high' ? 0.5 : 1
}

export function getHandlePoint(slot: EffectSlot, bandId: EqBandId): UnitPoint {
  const levelDb =
    bandId === 'lowCut'
      ? getParameterValue(slot, 'lowCutEnabled') * LOW_CUT_CORNER_DB
      : getParameterValue(slot, `${bandId}GainDb`) * getHandleGainFraction(bandId)
  return {
    x: convertValueToPosition(getParameterValue(slot, `${bandId}Hz`), FREQUENCY_AXIS),
    y: convertValueToPosition(levelDb, EQ_LEVEL_RANGE_DB),
  }
}

function roundToStep(name: ParameterName<'paramEq'>, value: number): ParameterValues {
  const { step } = getParameter('paramEq', name)
  return { [name]: Math.round(value / step) * step }
}

/** Dragging the low cut's handle also turns it on. */
export function convertPointToBandValues(bandId: EqBandId, { x, y }: UnitPoint): ParameterValues {
  const frequencyValues = roundToStep(`${bandId}Hz`, convertPositionToValue(x, FREQUENCY_AXIS))
  if (bandId === 'lowCut') return { ...frequencyValues, lowCutEnabled: 1 }
  const gainDb = convertPositionToValue(y, EQ_LEVEL_RANGE_DB) / getHandleGainFraction(bandId)
  return { ...frequencyValues, ...roundToStep(`${bandId}GainDb`, gainDb) }
}
