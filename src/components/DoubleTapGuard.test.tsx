import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { DoubleTapGuard, useOverlayTapGuard } from './DoubleTapGuard'

function Overlay() {
  useOverlayTapGuard()
  return null
}

function GuardedScreen({ hasOverlay = false }) {
  return <DoubleTapGuard>{hasOverlay && <Overlay />}</DoubleTapGuard>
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

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({ left: 100, top: 200, width: 48, height: 48 })
})

test('blocks the position of a tap that closed an overlay', () => {
  render(<GuardedScreen hasOverlay />)

  tapAt(124, 224)
  screen.rerender(<GuardedScreen />)

  expect(screen.getByTestId('tap-blocker')).toHaveStyle({ left: 100, top: 200 })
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
