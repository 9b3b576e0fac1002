import type { NumberRange } from '@/config/limits'
import { clampToRange } from '@/domain/range'

import type { TimelineLayout } from './timelineLayout'

/** From a five-minute song across a phone's width to 16 points for the shortest clip. */
const POINTS_PER_SECOND_RANGE: NumberRange = { min: 1.2, max: 1600 }
/** The widest SVG, and the step in which the mounted range moves. A multiple of the waveform's bar spacing. */
export const TILE_WIDTH = 300

const OVERSCAN_WIDTH = 150
const OVERSCAN_ROW_COUNT = 1
const PINCH_ZOOM_LEVELS_PER_DOUBLING = 2

export interface HorizontalView {
  scrollX: number
  pointsPerSecond: number
}

/** The part of the timeline that is mounted. `startX` and `endX` are distances from beat 0 at `pointsPerSecond`. */
export interface RenderWindow {
  pointsPerSecond: number
  startX: number
  endX: number
  startRowIndex: number
  endRowIndex: number
}

export function getPointsPerBeat(pointsPerSecond: number, bpm: number): number {
  'worklet'
  return (pointsPerSecond * 60) / bpm
}

/** During a pinch the zoom is quantized, so that React renders a few levels and a transform covers the rest. */
export function getRenderWindow(
  view: HorizontalView & { scrollY: number; height: number; isPinching: boolean },
  layout: TimelineLayout,
): RenderWindow {
  'worklet'
  const zoomLevel = Math.round(Math.log2(view.pointsPerSecond) * PINCH_ZOOM_LEVELS_PER_DOUBLING)
  const pointsPerSecond = view.isPinching ? 2 ** (zoomLevel / PINCH_ZOOM_LEVELS_PER_DOUBLING) : view.pointsPerSecond
  const tilesPerPoint = pointsPerSecond / view.pointsPerSecond / TILE_WIDTH
  return {
    pointsPerSecond,
    startX: Math.max(0, Math.floor((view.scrollX - OVERSCAN_WIDTH) * tilesPerPoint)) * TILE_WIDTH,
    endX: Math.ceil((view.scrollX + layout.laneWidth + OVERSCAN_WIDTH) * tilesPerPoint) * TILE_WIDTH,
    startRowIndex: Math.max(0, Math.floor(view.scrollY / layout.rowHeight) - OVERSCAN_ROW_COUNT),
    endRowIndex: Math.ceil((view.scrollY + view.height) / layout.rowHeight) + OVERSCAN_ROW_COUNT,
  }
}

/** Multiplies the zoom by `scale` and keeps the time at `focalX`, which is measured from the lane's origin. */
export function zoomAboutPoint(view: HorizontalView, scale: number, focalX: number): HorizontalView {
  'worklet'
  const pointsPerSecond = clampToRange(view.pointsPerSecond * scale, POINTS_PER_SECOND_RANGE)
  const focalSeconds = (view.scrollX + focalX) / view.pointsPerSecond
  return { pointsPerSecond, scrollX: Math.max(0, focalSeconds * pointsPerSecond - focalX) }
}

/** Returns the view in which the time range fills the lane between its margins. */
export function fitTimeRange(startSeconds: number, endSeconds: number, layout: TimelineLayout): HorizontalView {
  const width = layout.laneWidth - 2 * layout.originX
  const pointsPerSecond = clampToRange(width / (endSeconds - startSeconds), POINTS_PER_SECOND_RANGE)
  const centerX = ((startSeconds + endSeconds) / 2) * pointsPerSecond
  return { pointsPerSecond, scrollX: Math.max(0, centerX - width / 2) }
}
