import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated'

import type { Point } from '@/components/geometry'

import { useViewport } from './viewport'

const DRAG_ACTIVATION_DISTANCE = 4

/** Both callbacks are worklets. */
interface TimelineDragOptions {
  scrollsVertically?: boolean
  /** Movement is ignored while it is false. */
  isEnabled?: SharedValue<boolean>
  /** `distance` is the finger's movement since touch-down plus the scrolling since then. */
  onMove: (distance: Point, windowPosition: Point) => void
  onEnd: (isCompleted: boolean) => void
}

/** Returns a drag gesture that scrolls the timeline while the finger is at an edge. */
export function useTimelineDrag({
  scrollsVertically = false,
  isEnabled,
  onMove,
  onEnd,
}: TimelineDragOptions): PanGesture {
  const { scrollX, scrollY, dragPointer, readoutText } = useViewport()
  const origin = useSharedValue({ x: 0, y: 0, scrollX: 0, scrollY: 0 })
  const position = useSharedValue<Point | null>(null)

  function reportMove(): void {
    'worklet'
    const currentPosition = position.get()
    if (currentPosition === null) return
    const start = origin.get()
    const x = currentPosition.x - start.x + scrollX.get() - start.scrollX
    const y = currentPosition.y - start.y + scrollY.get() - start.scrollY
    onMove({ x, y }, currentPosition)
  }

  function trackPointer({ absoluteX: x, absoluteY: y }: { absoluteX: number; absoluteY: number }): void {
    'worklet'
    if (isEnabled?.get() === false) return
    const translation = { x: x - origin.get().x, y: scrollsVertically ? y - origin.get().y : 0 }
    position.set({ x, y })
    dragPointer.set({ position: { x, y }, translation })
    reportMove()
  }

  useAnimatedReaction(() => [scrollX.get(), scrollY.get()], reportMove)

  return Gesture.Pan()
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin((event) =>
      origin.set({ x: event.absoluteX, y: event.absoluteY, scrollX: scrollX.get(), scrollY: scrollY.get() }),
    )
    .onStart(trackPointer)
    .onUpdate(trackPointer)
    .onEnd((_event, isCompleted) => {
      if (position.get() === null) return
      position.set(null)
      dragPointer.set(null)
      readoutText.set('')
      onEnd(isCompleted)
    })
}
