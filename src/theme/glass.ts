import { StyleSheet, type ViewStyle } from 'react-native'

import type { Palette } from './palette'

/** The surface of floating controls: a translucent fill, a hairline border and a top highlight. */
export function getGlassStyle(colors: Palette, elevation: 'low' | 'high'): ViewStyle {
  const shadow = elevation === 'high' ? `0 10px 30px ${colors.shadow}` : `0 1px 3px -1px ${colors.shadow}`
  return {
    backgroundColor: colors.overlayFill,
    borderColor: colors.overlayBorder,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: `inset 0 1px 0 ${colors.overlayHighlight}, ${shadow}`,
  }
}
