import { memo, type ReactElement, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useDockClearance } from '@/components/Dock'
import { useTheme } from '@/theme/theme'

/** Hides the rows behind and below the dock, and takes the touches that would reach their controls. */
export const BottomFade = memo(function BottomFade(): ReactElement {
  const gradientId = useId()
  const { surfaceInset } = useTheme().colors
  return (
    <View aria-hidden collapsable={false} style={[styles.frame, { height: useDockClearance() }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={surfaceInset} stopOpacity={0} />
            <Stop offset="0.3" stopColor={surfaceInset} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({ frame: { position: 'absolute', right: 0, bottom: 0, left: 0 } })
