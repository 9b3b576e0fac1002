import { z } from 'zod'

import type { NumberRange } from '@/config/limits'

export const UNIT_RANGE: NumberRange = { min: 0, max: 1 }

export function clampToRange(value: number, range: NumberRange): number {
  'worklet'
  return Math.min(range.max, Math.max(range.min, value))
}

export function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max)
}
