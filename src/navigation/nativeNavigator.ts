import { type ComponentType, createElement, type ReactElement } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { type Layout, Navigation } from 'react-native-navigation'
import { createStore, type StoreApi, useStore } from 'zustand'

import { createId } from '@/domain/id'
import type { ErrorLogger } from '@/services/device'
import type { Navigator, RouteName, RouteParams, ScreenRootProps, ScreenRoots } from '@/services/navigator'
import type { Unsubscribe } from '@/services/subscription'

import { createWindowOptions, getSystemWindowStyle, isBackSwipeAllowed, type WindowStyle } from './screenOptions'
import { createTransitionQueue } from './transitionQueue'

const STACK_ID = 'stack'

/** The screen on top of the stack. */
interface TopScreen {
  componentId: string
  componentName: string
}

interface NativeScreenProps<Name extends RouteName> {
  componentId: string
  params: RouteParams[Name]
}

function registerScreen<Name extends RouteName>(
  name: Name,
  screenRoots: Pick<ScreenRoots, Name>,
  topScreen: StoreApi<TopScreen>,
): void {
  const root: ComponentType<ScreenRootProps<Name>> = screenRoots[name]

  function NativeScreen({ componentId, params }: NativeScreenProps<Name>): ReactElement {
    const isVisible = useStore(topScreen, (screen) => screen.componentId === componentId)
    return createElement(root, { params, isVisible })
  }

  Navigation.registerComponent(name, () => NativeScreen)
}

/** The react-native-navigation adapter: one native stack, in which each screen is a separate React root. */
export function createNativeNavigator(logError: ErrorLogger): Navigator {
  const topScreen = createStore<TopScreen>(() => ({ componentId: STACK_ID, componentName: 'songs' }))
  let enqueueTransition = createTransitionQueue(logError)
  let backHandlerCount = 0

  /** Marks a new screen as the top one, so that it mounts as visible, and returns its layout. */
  function createTopLayout<Name extends RouteName>(name: Name, params: RouteParams[Name]): Layout {
    const id = createId()
    topScreen.setState({ componentId: id, componentName: name })
    return { component: { id, name, passProps: { params }, options: { popGesture: isBackSwipeAllowed(name) } } }
  }

  /** iOS's back swipe cannot be intercepted, so it is disabled while a sheet or an unsaved edit handles "back". */
  function updateBackSwipe(): void {
    const { componentId, componentName } = topScreen.getState()
    Navigation.mergeOptions(componentId, { popGesture: backHandlerCount === 0 && isBackSwipeAllowed(componentName) })
  }

  function resetStack(): void {
    // A transition that a destroyed activity left unfinished never settles.
    enqueueTransition = createTransitionQueue(logError)
    Navigation.setDefaultOptions(createWindowOptions(getSystemWindowStyle()))
    Navigation.setRoot({ root: { stack: { id: STACK_ID, children: [createTopLayout('songs', {})] } } }).catch(logError)
  }

  function showRoot(screenRoots: ScreenRoots): void {
    for (const name of Object.keys(screenRoots) as RouteName[]) registerScreen(name, screenRoots, topScreen)
    Navigation.events().registerComponentDidAppearListener(({ componentId, componentName }) => {
      topScreen.setState({ componentId, componentName })
      updateBackSwipe()
    })
    // Android fires this event again whenever it re-creates the activity in a running process.
    Navigation.events().registerAppLaunchedListener(resetStack)
  }

  async function pushScreen<Name extends RouteName>(name: Name, params: RouteParams[Name]): Promise<void> {
    const previousScreen = topScreen.getState()
    // Android leaves the keyboard open over the next screen.
    Keyboard.dismiss()
    try {
      await Navigation.push(STACK_ID, createTopLayout(name, params))
    } catch (error) {
      topScreen.setState(previousScreen)
      throw error
    }
  }

  async function popScreen(): Promise<void> {
    const { componentId, componentName } = topScreen.getState()
    Keyboard.dismiss()
    if (componentName !== 'songs') await Navigation.pop(componentId)
  }

  function interceptBack(handler: () => void): Unsubscribe {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler()
      return true
    })
    backHandlerCount++
    updateBackSwipe()
    return () => {
      subscription.remove()
      backHandlerCount--
      updateBackSwipe()
    }
  }

  function setWindowStyle(style: WindowStyle): void {
    // Each call gets its own options, because the library converts their colors in place.
    Navigation.setDefaultOptions(createWindowOptions(style))
    Navigation.mergeOptions(topScreen.getState().componentId, createWindowOptions(style))
  }

  return {
    showRoot,
    pushScreen: (name, params) => enqueueTransition('push', () => pushScreen(name, params)),
    popScreen: () => enqueueTransition('pop', popScreen),
    interceptBack,
    setWindowStyle,
  }
}
