import { renderHook } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { useSafeBounds } from './useSafeBounds'

test('excludes a navigation bar beside the frame and a cutout inside it', () => {
  const metrics = {
    frame: { x: 48, y: 0, width: 752, height: 360 },
    insets: { top: 24, right: 30, bottom: 0, left: 0 },
  }

  const { result } = renderHook(useSafeBounds, {
    wrapper: ({ children }) => <SafeAreaProvider initialMetrics={metrics}>{children}</SafeAreaProvider>,
  })

  expect(result.current).toEqual({ left: 48, width: 722 })
})
