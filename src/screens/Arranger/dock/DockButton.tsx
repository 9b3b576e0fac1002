import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable, type TouchableProps } from '@/components/Touchable'
import type { ColorRole } from '@/theme/palette'

const MIN_WIDTH = 44

interface DockButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  icon: LucideIcon
  color?: ColorRole
  /** Puts the label below the icon instead of beside it. */
  isStacked?: boolean
}

export function DockButton({ label, icon, color, isStacked = false, ...props }: DockButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.target, isStacked ? styles.stacked : styles.inline]}>
      <Icon source={icon} color={color} size={isStacked ? 20 : 18} />
      <Text variant={isStacked ? 'caption' : 'label'} color={color} numberOfLines={1} maxFontScale={1.15}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_WIDTH,
  },
  stacked: { gap: 3 },
  inline: { flexDirection: 'row', gap: 5 },
})
