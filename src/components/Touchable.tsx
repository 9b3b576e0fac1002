import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/metrics'

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** A button with the app's pressed and disabled states and no other styling. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled === true && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})
