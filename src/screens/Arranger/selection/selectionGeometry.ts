import { clampToRange } from '@/domain/range'

import { convertBeatToX, type TimeAxis } from '../viewport/timeAxis'
import { type ClipPlacement, getPlacementEndBeat } from './clipDrag'

/** The frame of a narrower clip extends to the right, which leaves room to drag the clip between its handles. */
export const MIN_BODY_WIDTH = 28
/** How far a trim handle's touch target extends outside the clip. */
export const TRIM_HANDLE_OUTSET = 22
export const LOOP_HANDLE_WIDTH = 56
const OFFSCREEN_MARGIN = 120

interface SelectionBounds {
  left: number
  right: number
  loopHandleX: number
}

/** Returns lane coordinates, limited to just outside the lane so that no view is as wide as a zoomed clip. */
export function getSelectionBounds(placement: ClipPlacement, axis: TimeAxis, laneWidth: number): SelectionBounds {
  'worklet'
  const limits = { min: -OFFSCREEN_MARGIN, max: laneWidth + OFFSCREEN_MARGIN }
  const left = clampToRange(convertBeatToX(placement.startBeat, axis), limits)
  const endX = clampToRange(convertBeatToX(getPlacementEndBeat(placement), axis), limits)
  const right = Math.max(left + MIN_BODY_WIDTH, endX)
  // The loop handle moves inside the clip when there is no room for it after the end.
  const outsideX = right + TRIM_HANDLE_OUTSET
  const insideX = Math.min(right, laneWidth) - TRIM_HANDLE_OUTSET - LOOP_HANDLE_WIDTH
  const isInside = outsideX + LOOP_HANDLE_WIDTH > laneWidth && insideX > left + MIN_BODY_WIDTH
  return { left, right, loopHandleX: isInside ? insideX : outsideX }
}
