import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

export interface CardProps extends ViewProps {
  /** `raised` sits on a screen's background and `inset` inside a sheet. */
  tone?: 'raised' | 'inset'
}

export function Card({ tone = 'raised', style, ...props }: CardProps): ReactElement {
  const styles = useStyles()
  return <View {...props} style={[styles.card, styles[tone], style]} />
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: { padding: 16, borderRadius: RADII.card },
  raised: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: StyleSheet.hairlineWidth },
  inset: { backgroundColor: isDark ? colors.background : colors.surfaceInset },
}))
