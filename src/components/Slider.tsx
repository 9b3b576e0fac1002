import NativeSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { type Adjustable, getAdjustableProps } from './adjustableProps'
import { convertPositionToValue, convertValueToPosition } from './valueScale'

export interface SliderProps extends Adjustable {
  /** Called continuously during a drag, which always ends with one `onCommit`. */
  onChange?: (value: number) => void
  color?: ColorRole
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Slider({
  onChange,
  color = 'accent',
  disabled = false,
  style,
  ...adjustable
}: SliderProps): ReactElement {
  const { colors } = useTheme()
  const { value, range, onCommit } = adjustable
  return (
    <View
      {...getAdjustableProps(adjustable)}
      aria-disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View aria-hidden style={styles.fill}>
        <NativeSlider
          value={convertValueToPosition(value, range)}
          minimumValue={0}
          maximumValue={1}
          disabled={disabled}
          tapToSeek
          thumbSize={18}
          thumbTintColor={colors[color]}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.border}
          onValueChange={(position) => onChange?.(convertPositionToValue(position, range))}
          onSlidingComplete={(position) => onCommit(convertPositionToValue(position, range))}
          style={styles.fill}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET_SIZE },
  fill: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
})
