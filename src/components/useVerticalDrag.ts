import type { PanGesture } from 'react-native-gesture-handler'

import type { SliderProps } from './Slider'
import { useDraggedValue } from './useDraggedValue'
import { type UnitPoint, usePointDrag } from './usePointDrag'
import { convertPositionToValue, convertValueToPosition } from './valueScale'

/** Shorter than the distance at which a native scroll view takes the touch. */
const ACTIVATION_DISTANCE = 5

/** Adjusts a control's value by a vertical drag. `travelLength` is the distance that covers the whole range. */
export function useVerticalDrag(
  { value, range, disabled = false, onChange, onCommit }: SliderProps,
  travelLength: number,
): { gesture: PanGesture; displayedValue: number } {
  const [draggedValue, handlers] = useDraggedValue({ onChange, onCommit })
  const handleChange = ({ y }: UnitPoint): void => handlers.onChange(convertPositionToValue(y, range))
  const handleCommit = ({ y }: UnitPoint): void => handlers.onCommit(convertPositionToValue(y, range))

  const point = { x: 0, y: convertValueToPosition(value, range) }
  const gesture = usePointDrag(
    { point, onChange: handleChange, onCommit: handleCommit },
    { width: travelLength, height: travelLength },
  )
    .enabled(!disabled)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
  return { gesture, displayedValue: draggedValue ?? value }
}
