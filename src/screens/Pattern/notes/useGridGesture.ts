import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Note } from '@/domain/pattern/pattern'
import { clampToRange } from '@/domain/range'

import { findNoteDrag, getDraggedNote, type GridModel, type GridPoint, type NoteDrag } from './noteGeometry'
import type { GridViewport } from './useGridViewport'

const PAN_ACTIVATION_DISTANCE = 8
/** Stops sooner than a list does, because a tap on a moving grid would add a note to the wrong row. */
const SCROLL_DECELERATION = 0.99

export interface GridHandlers {
  onTap: (point: GridPoint, beatWidth: number) => void
  /** Called each time the dragged note reaches another row or grid position. */
  onDrag: (note: Note, draggedNote: Note) => void
  /** `draggedNote` is null if the drag was canceled or changed nothing. */
  onDrop: (note: Note, draggedNote: Note | null) => void
}

function haveSameBounds(left: Note, right: Note): boolean {
  'worklet'
  return left.startBeat === right.startBeat && left.lengthBeats === right.lengthBeats && left.pitch === right.pitch
}

/** A drag moves or resizes the note on which it starts, and otherwise scrolls. A pinch zooms. */
export function useGridGesture(model: GridModel, viewport: GridViewport, handlers: GridHandlers): ComposedGesture {
  const { scrollX, scrollY, beatWidth, maxScrollY, getMaxScrollX, zoomTo } = viewport
  const { onTap, onDrag, onDrop } = handlers
  const activeDrag = useSharedValue<(NoteDrag & { origin: GridPoint; draggedNote: Note }) | null>(null)

  const pan = Gesture.Pan()
    .maxPointers(1)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      cancelAnimation(scrollX)
      cancelAnimation(scrollY)
      const drag = findNoteDrag(model, { x: x + scrollX.get(), y: y + scrollY.get() }, beatWidth.get())
      activeDrag.set(drag === null ? null : { ...drag, origin: { x, y }, draggedNote: drag.note })
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const drag = activeDrag.get()
      if (drag === null) {
        scrollX.set(clampToRange(scrollX.get() - changeX, { min: 0, max: getMaxScrollX() }))
        scrollY.set(clampToRange(scrollY.get() - changeY, { min: 0, max: maxScrollY }))
        return
      }
      const draggedNote = getDraggedNote(model, drag, { x: x - drag.origin.x, y: y - drag.origin.y }, beatWidth.get())
      if (haveSameBounds(draggedNote, drag.draggedNote)) return
      activeDrag.set({ ...drag, draggedNote })
      scheduleOnRN(onDrag, drag.note, draggedNote)
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      const drag = activeDrag.get()
      if (drag !== null) {
        const isChanged = isCompleted && !haveSameBounds(drag.note, drag.draggedNote)
        scheduleOnRN(onDrop, drag.note, isChanged ? drag.draggedNote : null)
      } else if (isCompleted) {
        scrollX.set(withDecay({ deceleration: SCROLL_DECELERATION, velocity: -velocityX, clamp: [0, getMaxScrollX()] }))
        scrollY.set(withDecay({ deceleration: SCROLL_DECELERATION, velocity: -velocityY, clamp: [0, maxScrollY] }))
      }
    })

  const pinch = Gesture.Pinch().onChange(({ numberOfPointers, scaleChange, focalX }) => {
    if (numberOfPointers === 2) zoomTo(beatWidth.get() * scaleChange, focalX)
  })

  const tap = Gesture.Tap()
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onTap, { x: x + scrollX.get(), y: y + scrollY.get() }, beatWidth.get())
    })

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch))
}
