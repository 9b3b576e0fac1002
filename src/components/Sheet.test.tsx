import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { ScreenHostContext } from './screenHost'
import { Sheet } from './Sheet'

const SCREEN_HEIGHT = 800

async function renderSheet(props) {
  render(
    <ScreenHostContext value={{ isVisible: false }}>
      <Sheet title="Mixer" helpTopicId="mixer" onClose={jest.fn()} {...props} />
    </ScreenHostContext>,
  )
  const event = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } } }
  await act(async () => fireEvent(screen.root, 'layout', event))
}

function emitKeyboardEvent(eventName, screenY) {
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }))
}

test('rises above the keyboard on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  await renderSheet()

  await emitKeyboardEvent('keyboardWillShow', SCREEN_HEIGHT - 300)

  expect(screen.root).toHaveStyle({ paddingBottom: 300 })
})

test('keeps no padding after the keyboard closes on Android', async () => {
  const systemBarsHeight = 72
  jest.replaceProperty(Platform, 'OS', 'android')
  await renderSheet()

  await emitKeyboardEvent('keyboardDidHide', SCREEN_HEIGHT - systemBarsHeight)

  expect(screen.root).toHaveStyle({ paddingBottom: 0 })
})

test('exposes its title to screen readers as a heading', async () => {
  await renderSheet()

  expect(screen.getByRole('heading', { name: 'Mixer' })).toBeOnTheScreen()
})

test('is hidden from screen readers while covered', async () => {
  await renderSheet({ isCovered: true })

  expect(screen.queryByRole('heading', { name: 'Mixer' })).toBeNull()
})
