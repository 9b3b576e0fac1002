import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clampToRange, UNIT_RANGE } from '@/domain/range'

import type { Size } from './geometry'

/** Both coordinates are in [0, 1], from the bottom left corner. */
export interface UnitPoint {
  x: number
  y: number
}

export interface PointDrag {
  point: UnitPoint
  /** Called continuously during a drag, which always ends with one `onCommit`. */
  onChange: (point: UnitPoint) => void
  onCommit: (point: UnitPoint) => void
}

/** Returns a gesture that moves `point` within an area of `size`. */
export function usePointDrag({ point, onChange, onCommit }: PointDrag, { width, height }: Size): PanGesture {
  const startPoint = useSharedValue(point)

  function getDraggedPoint(event: { translationX: number; translationY: number }): UnitPoint {
    'worklet'
    return {
      x: clampToRange(startPoint.get().x + event.translationX / width, UNIT_RANGE),
      y: clampToRange(startPoint.get().y - event.translationY / height, UNIT_RANGE),
    }
  }

  return Gesture.Pan()
    .onStart(() => startPoint.set(point))
    .onUpdate((event) => scheduleOnRN(onChange, getDraggedPoint(event)))
    .onEnd((event) => scheduleOnRN(onCommit, getDraggedPoint(event)))
}
