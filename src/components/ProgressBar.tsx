import type { ReactElement } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { getProgressProps } from './progressProps'

interface ProgressBarProps {
  /** The accessible name. */
  label: string
  /** In [0, 1]. */
  progress: number
  style?: StyleProp<ViewStyle>
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percent = Math.round(progress * 100)
  return (
    <View {...getProgressProps(label, progress)} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 5, borderRadius: RADII.capsule, backgroundColor: colors.overlayBorder, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.capsule, backgroundColor: colors.accent },
}))
