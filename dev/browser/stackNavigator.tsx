import { type ComponentType, createElement, type ReactElement } from 'react'
import { createRoot } from 'react-dom/client'
import { createStore, useStore } from 'zustand'

import type { Navigator, RouteName, RouteParams, ScreenRootProps, ScreenRoots } from '@/services/navigator'

interface StackEntry {
  key: number
  renderScreen: (screenRoots: ScreenRoots, isVisible: boolean) => ReactElement
}

/** A stack of screens in `container`. The Escape key is Android's back button. */
export function createStackNavigator(container: HTMLElement): Navigator {
  const stack = createStore<StackEntry[]>(() => [])
  let backHandlers: (() => void)[] = []
  let nextKey = 0

  function pushScreen<Name extends RouteName>(name: Name, params: RouteParams[Name]): void {
    const renderScreen: StackEntry['renderScreen'] = (screenRoots, isVisible) => {
      const root: ComponentType<ScreenRootProps<Name>> = screenRoots[name]
      return createElement(root, { params, isVisible })
    }
    stack.setState((entries) => [...entries, { key: nextKey++, renderScreen }], true)
  }

  function popScreen(): void {
    stack.setState((entries) => (entries.length > 1 ? entries.slice(0, -1) : entries), true)
  }

  function Stack({ screenRoots }: { screenRoots: ScreenRoots }): ReactElement[] {
    const entries = useStore(stack)
    return entries.map((entry) => {
      const isVisible = entry === entries.at(-1)
      return (
        <div key={entry.key} className="screen" inert={!isVisible}>
          {entry.renderScreen(screenRoots, isVisible)}
        </div>
      )
    })
  }

  // Capturing, because a text input stops the propagation of key events.
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') (backHandlers.at(-1) ?? popScreen)()
    },
    { capture: true },
  )

  return {
    showRoot: (screenRoots) => {
      pushScreen('songs', {})
      createRoot(container).render(<Stack screenRoots={screenRoots} />)
    },
    pushScreen,
    popScreen,
    interceptBack: (handler) => {
      backHandlers = [...backHandlers, handler]
      return () => {
        backHandlers = backHandlers.filter((other) => other !== handler)
      }
    },
    setWindowStyle: ({ isDark, backgroundColor }) => {
      Object.assign(document.documentElement.style, { backgroundColor, colorScheme: isDark ? 'dark' : 'light' })
    },
  }
}
