import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { BUTTON_TONES } from './buttonTones'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  /** Makes the chip one option of a group. For an independent toggle, also pass `role="switch"`. */
  isSelected?: boolean
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  dotColor?: ColorRole
}

export function Chip({ label, isSelected, icon, trailingIcon, dotColor, style, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme()
  const { fill, content } = BUTTON_TONES[isSelected ? 'tonal' : 'neutral']
  const borderColor = isSelected ? colors.accent : 'transparent'
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.capsule, { backgroundColor: colors[fill], borderColor }]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        {icon && <Icon source={icon} color={content} size={15} />}
        <Text variant="label" color={content} numberOfLines={1} maxFontScale={1.5} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} color={content} size={15} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: RADII.capsule,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
})
