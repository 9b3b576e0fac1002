import '@shopify/flash-list/jestSetup'
import '../support/clearPendingTimers'

import { configure } from '@testing-library/react-native'
import { mockNativeComponents } from 'react-native-navigation/Mock'
import { setUpTests as setUpReanimated } from 'react-native-reanimated'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

configure({ asyncUtilTimeout: 15_000 })
setUpReanimated()
mockNativeComponents()

// Gesture Handler only logs a callback that is not a worklet, and the browser preview works either way.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear()
})
afterEach(() => {
  expect(console.error).not.toHaveBeenCalledWith(expect.stringContaining('[react-native-gesture-handler]'))
})
