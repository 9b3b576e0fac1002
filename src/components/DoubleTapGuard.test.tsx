import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'

import { DoubleTapGuard, useOverlayTapGuard } from './DoubleTapGuard'

function Overlay() {
  useOverlayTapGuard()
  return null
}

function GuardedScreen({ hasOverlay = false, screenKey = 'first' }) {
  const [blockedPoint, setBlockedPoint] = useState(null)
  return (
    <DoubleTapGuard key={screenKey} isVisible blockedPoint={blockedPoint} onBlockedPointChange={setBlockedPoint}>
      {hasOverlay && <Overlay />}
    </DoubleTapGuard>
  )
}

function tapAt(pageX, pageY) {
  fireEvent(screen.root, 'touchStart')
  fireEvent(screen.root, 'touchEnd', { nativeEvent: { changedTouches: [{ pageX, pageY }] } })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('blocks the position of a tap that opened an overlay', () => {
  render(<GuardedScreen />)

  tapAt(124, 224)
  screen.rerender(<GuardedScreen hasOverlay />)

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({ left: 124, top: 224, width: 48, height: 48 })
})

test('blocks the position of a tap that closed an overlay', () => {
  render(<GuardedScreen hasOverlay />)

  tapAt(124, 224)
  screen.rerender(<GuardedScreen />)

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({ left: 124, top: 224 })
})

test('blocks the position of a tap on the screen that it led to', () => {
  render(<GuardedScreen />)

  tapAt(124, 224)
  screen.rerender(<GuardedScreen screenKey="second" />)

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({ left: 124, top: 224 })
})

test('stops blocking after 300 ms', () => {
  render(<GuardedScreen />)
  tapAt(124, 224)
  screen.rerender(<GuardedScreen hasOverlay />)

  act(() => jest.advanceTimersByTime(300))

  expect(screen.queryByTestId('tap-blocker')).toBeNull()
})

test('does not block after a tap that changed no overlay', () => {
  render(<GuardedScreen />)

  tapAt(124, 224)

  expect(screen.queryByTestId('tap-blocker')).toBeNull()
})

test('does not block an earlier tap position when a long press opens an overlay', () => {
  render(<GuardedScreen />)
  tapAt(124, 224)

  fireEvent(screen.root, 'touchStart')
  screen.rerender(<GuardedScreen hasOverlay />)

  expect(screen.queryByTestId('tap-blocker')).toBeNull()
})
