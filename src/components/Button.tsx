import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

import { BUTTON_TONES, type ButtonTone } from './buttonTones'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: LucideIcon
  tone?: ButtonTone
  size?: 'regular' | 'small'
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
}

export function Button({
  label,
  icon,
  tone = 'primary',
  size = 'regular',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { fill, content } = BUTTON_TONES[tone]
  const isSmall = size === 'small'
  return (
    <Touchable {...props} aria-busy={isBusy} disabled={isBusy || disabled} style={[styles.target, style]}>
      <View style={[styles.capsule, isSmall ? styles.small : styles.regular, { backgroundColor: colors[fill] }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {!isBusy && icon && <Icon source={icon} color={content} size={isSmall ? 16 : 20} />}
        <Text variant={isSmall ? 'label' : 'rowTitle'} color={content} maxFontScale={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  capsule: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  regular: { minHeight: 52, gap: 8, paddingHorizontal: 20, paddingVertical: 6 },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, paddingVertical: 4 },
  label: { flexShrink: 1, textAlign: 'center' },
})
