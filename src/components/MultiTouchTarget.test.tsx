import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'

import { MultiTouchTarget } from './MultiTouchTarget'

test('a tap gesture calls onPress on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const onPress = jest.fn()
  render(<MultiTouchTarget onPress={onPress} />, { wrapper: GestureHandlerRootView })

  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture)

  expect(onPress).toHaveBeenCalledTimes(1)
})
