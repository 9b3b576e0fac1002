import { convertValueToPosition } from '@/components/valueScale'
import type { NumberRange } from '@/config/limits'

const METER_RANGE_DB: NumberRange = { min: -48, max: 0 }

export function convertPeakToDb(peak: number): number {
  return 20 * Math.log10(peak)
}

export function convertPeakToPosition(peak: number): number {
  return convertValueToPosition(convertPeakToDb(peak), METER_RANGE_DB)
}
