import { useAnimatedReaction, useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'
import type { Note } from '@/domain/pattern/pattern'

import { getEdgeScrollVelocity } from '../../shared/edgeScroll'
import { findNoteDrag, getDraggedNote, type GridModel, type NoteDrag } from './noteGeometry'
import type { GridViewport } from './useGridViewport'

export interface NoteDragHandlers {
  /** Called each time the dragged note reaches another row or grid position. */
  onDrag: (note: Note, draggedNote: Note) => void
  /** `draggedNote` is null if the drag was canceled or changed nothing. */
  onDrop: (note: Note, draggedNote: Note | null) => void
}

/** Worklets. Each `point` is relative to the viewport. */
interface NoteDragControls {
  /** Starts a drag if there is a note at `point`. */
  beginDrag: (point: Point) => void
  isDragging: () => boolean
  moveDrag: (point: Point) => void
  endDrag: (isCompleted: boolean) => void
}

interface ActiveDrag extends NoteDrag {
  startPoint: Point
  startContentPoint: Point
  point: Point
  draggedNote: Note
}

function haveSameBounds(left: Note, right: Note): boolean {
  'worklet'
  return left.startBeat === right.startBeat && left.lengthBeats === right.lengthBeats && left.pitch === right.pitch
}

/** Moves or resizes a note, and scrolls while the finger is near an edge. */
export function useNoteDrag(model: GridModel, viewport: GridViewport, handlers: NoteDragHandlers): NoteDragControls {
  const { beatWidth, size, getContentPoint, scrollBy } = viewport
  const { onDrag, onDrop } = handlers
  const activeDrag = useSharedValue<ActiveDrag | null>(null)

  function beginDrag(point: Point): void {
    'worklet'
    const startContentPoint = getContentPoint(point)
    const drag = findNoteDrag(model, startContentPoint, beatWidth.get())
    activeDrag.set(drag && { ...drag, startPoint: point, startContentPoint, point, draggedNote: drag.note })
  }

  function isDragging(): boolean {
    'worklet'
    return activeDrag.get() !== null
  }

  function moveDrag(point: Point): void {
    'worklet'
    const drag = activeDrag.get()
    if (drag === null) return
    const { x, y } = getContentPoint(point)
    const offset = { x: x - drag.startContentPoint.x, y: y - drag.startContentPoint.y }
    const draggedNote = getDraggedNote(model, drag, offset, beatWidth.get())
    activeDrag.set({ ...drag, point, draggedNote })
    if (!haveSameBounds(draggedNote, drag.draggedNote)) scheduleOnRN(onDrag, drag.note, draggedNote)
  }

  function endDrag(isCompleted: boolean): void {
    'worklet'
    const drag = activeDrag.get()
    if (drag === null) return
    activeDrag.set(null)
    const isChanged = isCompleted && !haveSameBounds(drag.note, drag.draggedNote)
    scheduleOnRN(onDrop, drag.note, isChanged ? drag.draggedNote : null)
  }

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get()
    if (drag === null) return
    const { point, startPoint } = drag
    const velocityX = getEdgeScrollVelocity(point.x, point.x - startPoint.x, size.width)
    const velocityY = getEdgeScrollVelocity(point.y, point.y - startPoint.y, size.height)
    if (velocityX === 0 && velocityY === 0) return
    const elapsedSeconds = (timeSincePreviousFrame ?? 0) / 1000
    scrollBy({ x: velocityX * elapsedSeconds, y: velocityY * elapsedSeconds })
    moveDrag(point)
  }, false)

  useAnimatedReaction(
    () => activeDrag.get() !== null,
    (isActive, wasActive) => {
      if (isActive !== wasActive) scheduleOnRN(setActive, isActive)
    },
  )

  return { beginDrag, isDragging, moveDrag, endDrag }
}
