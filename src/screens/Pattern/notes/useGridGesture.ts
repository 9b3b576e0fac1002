import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { cancelAnimation, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'

import type { GridModel } from './noteGeometry'
import type { GridViewport } from './useGridViewport'
import { type NoteDragHandlers, useNoteDrag } from './useNoteDrag'

const PAN_ACTIVATION_DISTANCE = 8
/** Stops sooner than a list does, because a tap on a moving grid would add a note to the wrong row. */
const SCROLL_DECELERATION = 0.99

export interface GridHandlers extends NoteDragHandlers {
  onTap: (point: Point, beatWidth: number) => void
}

/** A drag moves or resizes the note on which it starts, and otherwise scrolls. A pinch zooms. */
export function useGridGesture(model: GridModel, viewport: GridViewport, handlers: GridHandlers): ComposedGesture {
  const { scrollX, scrollY, beatWidth, maxScrollY, getMaxScrollX, getContentPoint, scrollBy, zoomTo } = viewport
  const { beginDrag, isDragging, moveDrag, endDrag } = useNoteDrag(model, viewport, handlers)
  const { onTap } = handlers

  const pan = Gesture.Pan()
    .maxPointers(1)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      cancelAnimation(scrollX)
      cancelAnimation(scrollY)
      beginDrag({ x, y })
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (isDragging()) moveDrag({ x, y })
      else scrollBy({ x: -changeX, y: -changeY })
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (isDragging() || !isCompleted) return
      scrollX.set(withDecay({ deceleration: SCROLL_DECELERATION, velocity: -velocityX, clamp: [0, getMaxScrollX()] }))
      scrollY.set(withDecay({ deceleration: SCROLL_DECELERATION, velocity: -velocityY, clamp: [0, maxScrollY] }))
    })
    .onFinalize((_, isCompleted) => endDrag(isCompleted))

  const pinch = Gesture.Pinch().onChange(({ numberOfPointers, scaleChange, focalX }) => {
    if (numberOfPointers === 2) zoomTo(beatWidth.get() * scaleChange, focalX)
  })

  const tap = Gesture.Tap()
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onTap, getContentPoint({ x, y }), beatWidth.get())
    })

  return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch))
}
