import type { PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'
import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { changeLoopCount, moveClipEdge, moveSelectedClip } from '@/core/editor/clipEditing'
import { useGridBeats } from '@/core/editor/snapping'
import { getEdgeDeltaRange } from '@/domain/edits/trimClip'
import { formatLength, formatLoopCount, formatPosition } from '@/lang/position'

import type { ClipHold } from '../timeline/useClipHold'
import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'
import type { ClipDetails } from './clipDetails'
import { type ClipHandle, type ClipPlacement, getDraggedPlacement } from './clipDrag'

export interface DraggableClip {
  details: ClipDetails
  placement: ClipPlacement
  /** The placement that is drawn, which differs from `placement` during a drag. */
  draft: SharedValue<ClipPlacement>
  /** The lanes' gestures, which must take neither a fast drag on a handle nor one that starts after a pause. */
  scrollPan: PanGesture
  hold: ClipHold
}

interface DragCallbacks {
  onMove: (distance: Point) => void
  onEnd: (isCompleted: boolean) => void
}

/** Returns the worklets that update `draft` during a drag of `handle` and commit one edit on release. */
function useDragCallbacks(handle: ClipHandle, { details, placement, draft }: DraggableClip): DragCallbacks {
  const { project, clip, address, sample } = details
  const app = useApp()
  const { playHaptic } = useScreenHost()
  const { layout, timeAxis, readoutText } = useViewport()
  const { bpm, beatsPerBar } = project
  const constraints = {
    gridBeats: useGridBeats(beatsPerBar),
    rowHeight: layout.rowHeight,
    rowCount: project.tracks.length,
    trimRanges: {
      start: getEdgeDeltaRange(clip, 'start', sample, bpm),
      end: getEdgeDeltaRange(clip, 'end', sample, bpm),
    },
  }

  function commitPlacement({ rowIndex, startBeat, repeatBeats, loopCount }: ClipPlacement): void {
    const trackId = project.tracks[rowIndex]?.id ?? address.trackId
    if (handle === 'body') moveSelectedClip(app, address, { trackId, startBeat })
    else if (handle === 'start') moveClipEdge(app, address, 'start', startBeat - placement.startBeat)
    else if (handle === 'end') moveClipEdge(app, address, 'end', repeatBeats - placement.repeatBeats)
    else changeLoopCount(app, address, loopCount)
  }

  function formatReadout({ startBeat, repeatBeats, loopCount }: ClipPlacement): string {
    'worklet'
    if (handle === 'body') return formatPosition(startBeat, beatsPerBar)
    return handle === 'loop' ? formatLoopCount(loopCount) : formatLength(repeatBeats, bpm, beatsPerBar)
  }

  function updateDraft(distance: Point): void {
    'worklet'
    const { pointsPerBeat } = timeAxis.get()
    const dragged = getDraggedPlacement(placement, handle, distance, { ...constraints, pointsPerBeat })
    const isStepped = handle === 'loop' || constraints.gridBeats > 0
    const hasStepped = isStepped && formatReadout(dragged) !== formatReadout(draft.get())
    if (hasStepped || dragged.rowIndex !== draft.get().rowIndex) scheduleOnRN(playHaptic, 'selection')
    draft.set(dragged)
    readoutText.set(formatReadout(dragged))
  }

  function endDrag(isCompleted: boolean): void {
    'worklet'
    readoutText.set('')
    if (isCompleted) scheduleOnRN(commitPlacement, draft.get())
    else draft.set(placement)
  }

  return { onMove: updateDraft, onEnd: endDrag }
}

/** Returns the gesture of `handle`. */
export function useClipDrag(handle: ClipHandle, draggableClip: DraggableClip): PanGesture {
  const { scrollPan, hold } = draggableClip
  const callbacks = useDragCallbacks(handle, draggableClip)
  const drag = useTimelineDrag({ ...callbacks, scrollsVertically: handle === 'body' })
  return drag.blocksExternalGesture(scrollPan, hold.drag, ...(handle === 'body' ? [] : hold.longPresses))
}

/** Moves the clip with the finger that selected it by a long press. */
export function useHeldClipMove(draggableClip: DraggableClip): void {
  const { move } = draggableClip.hold
  const { onMove, onEnd } = useDragCallbacks('body', draggableClip)
  useAnimatedReaction(
    () => move.get(),
    (heldMove) => {
      if (heldMove === null) return
      onMove(heldMove.distance)
      if (heldMove.status === 'active') return
      move.set(null)
      onEnd(heldMove.status === 'completed')
    },
  )
}
