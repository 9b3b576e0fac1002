import { Appearance } from 'react-native'
import type { Options } from 'react-native-navigation'

import type { Navigator, RouteName } from '@/services/navigator'
import { applyOpacity, DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette'

export type WindowStyle = Parameters<Navigator['setWindowStyle']>[0]

/** These screens take drags that start at the left edge, where iOS's back swipe would take precedence. */
const EDGE_DRAG_ROUTES: readonly string[] = ['arranger', 'pattern', 'synth'] satisfies RouteName[]

export function isBackSwipeAllowed(routeName: string): boolean {
  return !EDGE_DRAG_ROUTES.includes(routeName)
}

/** Matches the launch screen. It applies until the first screen reports the user's theme. */
export function getSystemWindowStyle(): WindowStyle {
  const isDark = Appearance.getColorScheme() === 'dark'
  return { isDark, backgroundColor: (isDark ? DARK_PALETTE : LIGHT_PALETTE).background }
}

/** Screens draw their own headers, and extend behind both system bars. */
export function createWindowOptions({ isDark, backgroundColor }: WindowStyle): Options {
  return {
    topBar: { visible: false },
    window: { backgroundColor },
    layout: { backgroundColor, componentBackgroundColor: backgroundColor },
    statusBar: { style: isDark ? 'light' : 'dark', drawBehind: true, backgroundColor: 'transparent' },
    // The library picks the color of Android's buttons from the RGB components, so 'transparent' would count as black.
    navigationBar: { drawBehind: true, backgroundColor: applyOpacity(backgroundColor, 0) },
  }
}
