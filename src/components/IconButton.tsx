import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { getGlassStyle } from '@/theme/glass'
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import type { ColorRole, Palette } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { BUTTON_TONES, type ButtonTone } from './buttonTones'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

type IconButtonTone = ButtonTone | 'glass' | 'plain'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string
  icon: LucideIcon
  tone?: IconButtonTone
  /** Diameter of the visible circle. The touch target is never below 48 points. */
  diameter?: number
  iconColor?: ColorRole
  isIconFilled?: boolean
}

function getAppearance(tone: IconButtonTone, colors: Palette): { circleStyle: ViewStyle | null; content: ColorRole } {
  if (tone === 'plain') return { circleStyle: null, content: 'textPrimary' }
  if (tone === 'glass') return { circleStyle: getGlassStyle(colors, 'low'), content: 'textPrimary' }
  const { fill, content } = BUTTON_TONES[tone]
  return { circleStyle: { backgroundColor: colors[fill] }, content }
}

export function IconButton({
  label,
  icon,
  tone = 'glass',
  diameter = 40,
  iconColor,
  isIconFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { circleStyle, content } = getAppearance(tone, useTheme().colors)
  return (
    <Touchable {...props} aria-label={label} style={[styles.target, style]}>
      <View style={[styles.circle, circleStyle, { width: diameter, height: diameter }]}>
        <Icon
          source={icon}
          color={iconColor ?? content}
          size={diameter > TOUCH_TARGET_SIZE ? 24 : 20}
          isFilled={isIconFilled}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
})
