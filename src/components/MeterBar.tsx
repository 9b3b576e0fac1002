import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

const THICKNESS = 5

interface MeterBarProps {
  /** The filled fraction. */
  position: SharedValue<number>
  /** The edge from which the bar fills. */
  origin: 'left' | 'right' | 'bottom'
  color: ColorRole
}

export function MeterBar({ position, origin, color }: MeterBarProps): ReactElement {
  const { colors } = useTheme()
  const isVertical = origin === 'bottom'
  const fillStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { scaleY: position.get() } : { scaleX: position.get() }],
  }))
  return (
    <View
      style={[styles.track, isVertical ? styles.vertical : styles.horizontal, { backgroundColor: colors.controlFill }]}
    >
      <Animated.View
        testID="meter-fill"
        style={[styles.fill, { backgroundColor: colors[color], transformOrigin: origin }, fillStyle]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: THICKNESS / 2, overflow: 'hidden' },
  vertical: { width: THICKNESS },
  horizontal: { height: THICKNESS },
  fill: { flex: 1 },
})
