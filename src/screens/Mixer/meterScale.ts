import { convertValueToPosition } from '@/components/valueScale'
import type { NumberRange } from '@/config/limits'
import { convertGainToDb } from '@/domain/decibels'

const METER_RANGE_DB: NumberRange = { min: -48, max: 0 }

export function convertPeakToPosition(peak: number): number {
  return convertValueToPosition(convertGainToDb(peak), METER_RANGE_DB)
}
