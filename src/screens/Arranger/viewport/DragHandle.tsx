import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { type ComposedGesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'

import { getSteppableProps, type Steppable } from '@/components/adjustableProps'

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
