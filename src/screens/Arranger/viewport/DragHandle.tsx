import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native'
import { type ComposedGesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'

interface Steppable {
  /** The accessible name. */
  label: string
  valueText: string
  onStep: (direction: 1 | -1) => void
}

/** Like `getAdjustableProps`, for a position on the timeline, which has no upper limit. */
export function getSteppableProps({ label, valueText, onStep }: Steppable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}

interface DragHandleProps extends Steppable {
  gesture: PanGesture | ComposedGesture
  style: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The touch target of a drag, which a screen reader adjusts in steps. */
export function DragHandle({ gesture, style, children, ...steppable }: DragHandleProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View {...getSteppableProps(steppable)} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  )
}
