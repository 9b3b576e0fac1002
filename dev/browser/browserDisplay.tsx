import type { PropsWithChildren, ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { type EdgeInsets, SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

import type { Display } from '@/services/device'

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 }
const PORTRAIT_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 }
const LANDSCAPE_INSETS: EdgeInsets = { top: 0, right: 47, bottom: 21, left: 47 }

/** `?notch` in the URL simulates a phone's insets, and `?fontScale=1.3` its text size. */
export function createBrowserDisplay(query: URLSearchParams): Display {
  function SafeAreaProvider({ children }: PropsWithChildren): ReactElement {
    const { width, height } = useWindowDimensions()
    const notchInsets = width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={query.has('notch') ? notchInsets : NO_INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    )
  }

  return { SafeAreaProvider, getFontScale: () => Number(query.get('fontScale') ?? 1) }
}
