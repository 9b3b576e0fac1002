import type { ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'
import { getTextStyle, type TextVariant } from '@/theme/typography'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorRole
  /** Caps the system's text size, for text inside a control of fixed size. */
  maxFontScale?: number
  /** Gives digits one width, for a number that changes in place. It also widens hyphens, so prose omits it. */
  isTabular?: boolean
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  maxFontScale = Infinity,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme()
  const variantStyle = getTextStyle(variant, Math.min(fontScale, maxFontScale))
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[variantStyle, { color: colors[color] }, isTabular && styles.tabular, style]}
    />
  )
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } })
