import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'
import type { Sample } from '@/domain/sample'

import type { RowDrag } from './sampleDrag'

/** A finger that moves sooner fails the gesture and scrolls the list. */
const HOLD_DURATION_MS = 300
/** A release nearer than this to where the finger went down was a slow tap, and adds nothing. */
const MIN_DROP_DISTANCE = 16

interface DraggableSampleProps {
  sample: Sample
  drag: RowDrag
  children: ReactNode
}

export function DraggableSample({ sample, drag, children }: DraggableSampleProps): ReactElement {
  const { x, y } = drag
  const startDrag = (): void => drag.onDragStart(sample)
  const endDrag = (point: Point | null): void => drag.onDragEnd(sample, point)

  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart((event) => {
      x.set(event.absoluteX)
      y.set(event.absoluteY)
      scheduleOnRN(startDrag)
    })
    .onUpdate((event) => {
      x.set(event.absoluteX)
      y.set(event.absoluteY)
    })
    .onEnd((event, isCompleted) => {
      const isDrop = isCompleted && Math.hypot(event.translationX, event.translationY) >= MIN_DROP_DISTANCE
      scheduleOnRN(endDrag, isDrop ? { x: event.absoluteX, y: event.absoluteY } : null)
    })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  )
}
