import { clampToRange, UNIT_RANGE } from '@/domain/range'

const EDGE_ZONE_SIZE = 36
const MAX_EDGE_SCROLL_POINTS_PER_SECOND = 480

/**
 * Returns the scroll velocity, in points per second, for a finger at `position` on an axis of `size` points.
 * Only the edge toward which the finger has moved by `translation` scrolls.
 */
export function getEdgeScrollVelocity(position: number, translation: number, size: number): number {
  'worklet'
  const edgeDistance = translation < 0 ? position : size - position
  const depth = clampToRange(1 - edgeDistance / EDGE_ZONE_SIZE, UNIT_RANGE)
  const direction = clampToRange(translation / EDGE_ZONE_SIZE, { min: -1, max: 1 })
  return Math.abs(direction) < 0.5 ? 0 : direction * depth * MAX_EDGE_SCROLL_POINTS_PER_SECOND
}

/** Adds `change` to `translation` and discards older movement, so that a drag can return to the edge where it began. */
export function getRecentTranslation(translation: number, change: number): number {
  'worklet'
  return clampToRange(translation + change, { min: -EDGE_ZONE_SIZE, max: EDGE_ZONE_SIZE })
}
