// The arithmetic of dragging the selected clip and its handles.
import type { Point } from '@/components/geometry'
import { LOOP_COUNT_RANGE, type NumberRange } from '@/config/limits'
import { snapBeat } from '@/domain/edits/snap'
import type { ClipEdge } from '@/domain/edits/trimClip'
import { clampToRange } from '@/domain/range'

/** A drag within this distance keeps the start, so that moving an off-grid clip to another track does not snap it. */
const MOVE_DEAD_ZONE = 4
/** The least finger travel for the whole trim range and for one repeat, which keeps a narrow clip adjustable. */
const MIN_TRIM_TRAVEL = 44
const MIN_REPEAT_TRAVEL = 14

export type ClipHandle = ClipEdge | 'body' | 'loop'

export interface ClipPlacement {
  rowIndex: number
  startBeat: number
  repeatBeats: number
  loopCount: number
}

interface DragConstraints {
  gridBeats: number
  pointsPerBeat: number
  rowHeight: number
  rowCount: number
  trimRanges: Record<ClipEdge, NumberRange>
}

export function getPlacementEndBeat({ startBeat, repeatBeats, loopCount }: ClipPlacement): number {
  'worklet'
  return startBeat + repeatBeats * loopCount
}

/** A clip that is too short for the grid snaps to beats, or else not at all. */
function getTrimGridBeats(rangeBeats: number, gridBeats: number): number {
  'worklet'
  if (rangeBeats > gridBeats) return gridBeats
  return rangeBeats > 1 ? 1 : 0
}

function getTrimDeltaBeats(edge: ClipEdge, edgeBeat: number, distanceX: number, constraints: DragConstraints): number {
  'worklet'
  const range = constraints.trimRanges[edge]
  const rangeBeats = range.max - range.min
  const beatsPerPoint = Math.min(1 / constraints.pointsPerBeat, rangeBeats / MIN_TRIM_TRAVEL)
  const beat = snapBeat(edgeBeat + distanceX * beatsPerPoint, getTrimGridBeats(rangeBeats, constraints.gridBeats))
  return clampToRange(beat - edgeBeat, range)
}

export function getDraggedPlacement(
  placement: ClipPlacement,
  handle: ClipHandle,
  distance: Point,
  constraints: DragConstraints,
): ClipPlacement {
  'worklet'
  const { rowIndex, startBeat, repeatBeats, loopCount } = placement
  const { gridBeats, pointsPerBeat, rowHeight, rowCount } = constraints
  switch (handle) {
    case 'body': {
      const movedBeat = Math.max(0, snapBeat(startBeat + distance.x / pointsPerBeat, gridBeats))
      return {
        ...placement,
        rowIndex: clampToRange(rowIndex + Math.round(distance.y / rowHeight), { min: 0, max: rowCount - 1 }),
        startBeat: Math.abs(distance.x) < MOVE_DEAD_ZONE ? startBeat : movedBeat,
      }
    }
    case 'start': {
      const deltaBeats = getTrimDeltaBeats('start', startBeat, distance.x, constraints)
      return { ...placement, startBeat: startBeat + deltaBeats, repeatBeats: repeatBeats - deltaBeats }
    }
    case 'end': {
      // Every repeat changes, so the last one's end follows the finger.
      const deltaBeats = getTrimDeltaBeats('end', startBeat + repeatBeats, distance.x / loopCount, constraints)
      return { ...placement, repeatBeats: repeatBeats + deltaBeats }
    }
    case 'loop': {
      const addedCount = Math.round(distance.x / Math.max(MIN_REPEAT_TRAVEL, repeatBeats * pointsPerBeat))
      return { ...placement, loopCount: clampToRange(loopCount + addedCount, LOOP_COUNT_RANGE) }
    }
  }
}
