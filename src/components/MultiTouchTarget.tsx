import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Touchable, type TouchableProps } from './Touchable'

const MAX_TAP_DISTANCE = 12

/**
 * A `Touchable` that responds while another finger is down, such as on a synthesizer key. On Android, React Native
 * sends every pointer to the first one's view. A gesture gets its own pointer, and cancels the press when it activates.
 */
export function MultiTouchTarget(props: TouchableProps & { onPress: () => void }): ReactElement {
  if (Platform.OS !== 'android') return <Touchable {...props} />
  const gesture = Gesture.Tap()
    .enabled(props.disabled !== true)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(props.onPress)
  return (
    <GestureDetector gesture={gesture}>
      <Touchable {...props} />
    </GestureDetector>
  )
}
