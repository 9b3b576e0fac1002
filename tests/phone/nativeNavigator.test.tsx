import { act, render, screen } from '@testing-library/react-native'
import { BackHandler, Text } from 'react-native'
import { Navigation } from 'react-native-navigation'
import { ApplicationMock } from 'react-native-navigation/Mock'

import { createNativeNavigator } from '@/navigation/nativeNavigator'

function createRoot(name) {
  return ({ params, isVisible }) => (
    <Text testID="screen" params={params}>
      {isVisible ? name : `(${name})`}
    </Text>
  )
}

/** A covered screen is in parentheses. */
function listScreens() {
  return screen.getAllByTestId('screen').map((element) => element.props.children)
}

function runAndSettle(action) {
  return act(async () => {
    action()
    await new Promise((resolve) => setTimeout(resolve))
    // The Mock reports the appearance of a newly mounted screen in an immediate.
    await new Promise((resolve) => setImmediate(resolve))
  })
}

async function startNavigator() {
  const navigator = createNativeNavigator(console.error)
  const screenRoots = { songs: createRoot('songs'), arranger: createRoot('arranger'), signIn: createRoot('signIn') }
  render(<ApplicationMock entryPoint={() => navigator.showRoot(screenRoots)} />)
  await runAndSettle(() => {})
  return navigator
}

afterEach(() => jest.restoreAllMocks())

test('opens one screen on a double tap', async () => {
  const navigator = await startNavigator()

  await runAndSettle(() => {
    navigator.pushScreen('arranger', {})
    navigator.pushScreen('arranger', {})
  })

  expect(listScreens()).toEqual(['(songs)', 'arranger'])
})

test('closes one screen on a double tap', async () => {
  const navigator = await startNavigator()
  await runAndSettle(() => navigator.pushScreen('arranger', {}))
  await runAndSettle(() => navigator.pushScreen('signIn', {}))

  await runAndSettle(() => {
    navigator.popScreen()
    navigator.popScreen()
  })

  expect(listScreens()).toEqual(['(songs)', 'arranger'])
})

test('passes a callback in the params to its screen', async () => {
  const navigator = await startNavigator()
  const onFinish = jest.fn()

  await runAndSettle(() => navigator.pushScreen('signIn', { onFinish }))

  expect(screen.getByText('signIn').props.params.onFinish).toBe(onFinish)
})

test('shows the song list again when Android re-creates the activity', async () => {
  const registerListener = jest.spyOn(Navigation.events(), 'registerAppLaunchedListener')
  const navigator = await startNavigator()
  await runAndSettle(() => navigator.pushScreen('arranger', {}))
  const [reportLaunch] = registerListener.mock.lastCall

  await runAndSettle(reportLaunch)

  expect(listScreens()).toEqual(['songs'])
})

test("consumes Android's back button while it is intercepted", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  const navigator = await startNavigator()
  const handler = jest.fn()
  await runAndSettle(() => navigator.interceptBack(handler))
  const [, pressBack] = addListener.mock.lastCall

  expect(pressBack()).toBe(true)
  expect(handler).toHaveBeenCalledTimes(1)
})

test("disables iOS's back swipe only while back is intercepted", async () => {
  const navigator = await startNavigator()
  await runAndSettle(() => navigator.pushScreen('signIn', {}))
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions')

  await runAndSettle(() => {
    const stopIntercepting = navigator.interceptBack(jest.fn())
    stopIntercepting()
  })

  expect(mergeOptions.mock.calls.map(([, options]) => options.popGesture)).toEqual([false, true])
})

test("disables iOS's back swipe in the arranger", async () => {
  const navigator = await startNavigator()
  const push = jest.spyOn(Navigation, 'push')

  await runAndSettle(() => navigator.pushScreen('arranger', {}))

  expect(push.mock.lastCall[1].component.options.popGesture).toBe(false)
})
