import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { RADII, SPRING_CONFIG, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

import { Touchable } from './Touchable'

const THUMB_TRAVEL = 18

export interface SwitchProps {
  /** The accessible name. */
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  disabled?: boolean
}

export function Switch({ label, isOn, onChange, disabled }: SwitchProps): ReactElement {
  const { colors } = useTheme()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }))
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.textSecondary }, thumbStyle]}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: RADII.capsule },
  thumb: { width: 22, height: 22, borderRadius: RADII.capsule },
})
