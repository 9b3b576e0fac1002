import type { BarRange } from '@/domain/project'

export type BarRangeHandle = 'start' | 'body' | 'end'

/** The result is at least one bar long and starts at or after bar 0. */
export function getDraggedRange(range: BarRange, handle: BarRangeHandle, distanceBars: number): BarRange {
  'worklet'
  const { startBar, endBar } = range
  const deltaBars = Math.round(distanceBars)
  const movedStartBar = Math.max(0, startBar + deltaBars)
  switch (handle) {
    case 'start':
      return { startBar: Math.min(movedStartBar, endBar - 1), endBar }
    case 'body':
      return { startBar: movedStartBar, endBar: movedStartBar + endBar - startBar }
    case 'end':
      return { startBar, endBar: Math.max(startBar + 1, endBar + deltaBars) }
  }
}
