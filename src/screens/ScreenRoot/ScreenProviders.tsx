import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo } from 'react'
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { type ScreenHost, ScreenHostContext } from '@/components/screenHost'
import { useApp, useStoreState } from '@/core/appContext'
import type { DoubleTapState } from '@/store/doubleTapStore'
import { createTheme, type Theme, ThemeContext } from '@/theme/theme'

function useAppTheme(): Theme {
  const { display } = useApp().services
  const appearance = useStoreState('settings', (settings) => settings.appearance)
  const systemScheme = useColorScheme()
  // A change of the system's text size is reported as a change of the window's dimensions.
  useWindowDimensions()
  const fontScale = display.getFontScale()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'
  return useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale])
}

/** The contexts that every screen needs. Each screen is a separate React root. */
export function ScreenProviders({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  const { services, stores } = useApp()
  const { navigator, haptics, display } = services
  const blockedPoint = useStoreState('doubleTap', (state) => state.blockedPoint)
  const setBlockedPoint = useCallback(
    (point: DoubleTapState['blockedPoint']) => stores.doubleTap.setState({ blockedPoint: point }),
    [stores],
  )
  const theme = useAppTheme()
  const host = useMemo<ScreenHost>(
    () => ({
      isVisible,
      goBack: navigator.popScreen,
      openHelp: (topicId) => navigator.pushScreen('help', { topicId }),
      interceptBack: navigator.interceptBack,
      playHaptic: haptics.playFeedback,
    }),
    [isVisible, navigator, haptics],
  )

  useEffect(() => {
    if (isVisible) navigator.setWindowStyle({ isDark: theme.isDark, backgroundColor: theme.colors.background })
  }, [isVisible, navigator, theme])

  return (
    <GestureHandlerRootView style={styles.root}>
      <display.SafeAreaProvider>
        <ThemeContext value={theme}>
          <ScreenHostContext value={host}>
            <DoubleTapGuard isVisible={isVisible} blockedPoint={blockedPoint} onBlockedPointChange={setBlockedPoint}>
              {children}
            </DoubleTapGuard>
          </ScreenHostContext>
        </ThemeContext>
      </display.SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
