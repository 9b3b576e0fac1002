import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette'

const MAX_FONT_SCALE = 2

export interface Theme {
  isDark: boolean
  colors: Palette
  /** The system's text size setting. */
  fontScale: number
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return { isDark, colors: isDark ? DARK_PALETTE : LIGHT_PALETTE, fontScale: Math.min(fontScale, MAX_FONT_SCALE) }
}

export const ThemeContext = createContext<Theme>(createTheme(true, 1))

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Returns a hook that yields the styles of `buildStyles`, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>()
  return function useStyles(): Styles {
    const theme = useTheme()
    let styles = stylesByTheme.get(theme)
    if (styles === undefined) {
      styles = StyleSheet.create(buildStyles(theme))
      stylesByTheme.set(theme, styles)
    }
    return styles
  }
}
