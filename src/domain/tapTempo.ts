import { BPM_RANGE } from '@/config/limits'

import { clampToRange } from './range'
import { MS_PER_MINUTE } from './time'

/** A longer pause starts a new measurement. */
const MAX_TAP_INTERVAL_MS = 2000
const MAX_TAP_COUNT = 8

export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isContinued = timeMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS
  return isContinued ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs]
}

/** Returns the tempo of the mean interval, or null before the second tap. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null
  const intervalMs = (Math.max(...tapTimesMs) - Math.min(...tapTimesMs)) / (tapTimesMs.length - 1)
  return clampToRange(Math.round(MS_PER_MINUTE / intervalMs), BPM_RANGE)
}
