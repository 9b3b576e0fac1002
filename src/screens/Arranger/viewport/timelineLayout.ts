import { SCREEN_MARGIN } from '@/theme/metrics'

const SIDE_COLUMN_WIDTH = 204

/** All values are in points. */
export interface TimelineLayout {
  /** In landscape a track's controls are beside its lane; in portrait they are above it. */
  isLandscape: boolean
  /** The lanes' left edge in the timeline, and in the window. */
  laneLeft: number
  laneWindowX: number
  laneWidth: number
  /** The x of beat 0 in an unscrolled lane. */
  originX: number
  rowHeight: number
  /** The y of the clips in their row. */
  clipTop: number
  clipHeight: number
}

export function createTimelineLayout(windowX: number, width: number, isLandscape: boolean): TimelineLayout {
  const laneLeft = isLandscape ? SIDE_COLUMN_WIDTH : 0
  const row = isLandscape
    ? { rowHeight: 76, clipTop: 7, clipHeight: 62 }
    : { rowHeight: 108, clipTop: 44, clipHeight: 56 }
  return {
    isLandscape,
    laneLeft,
    laneWindowX: windowX + laneLeft,
    laneWidth: width - laneLeft,
    originX: SCREEN_MARGIN,
    ...row,
  }
}
