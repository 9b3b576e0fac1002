import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SampleCategory } from '@/domain/sample'
import { applyOpacity } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { Icon } from './Icon'

interface IconTileProps {
  icon: LucideIcon
  color?: SampleCategory | 'accent' | 'error' | 'textSecondary'
  size?: number
  /** Fills the tile with `color` instead of a tint of it. */
  isSolid?: boolean
  isIconFilled?: boolean
}

export function IconTile({
  icon,
  color = 'accent',
  size = 36,
  isSolid = false,
  isIconFilled,
}: IconTileProps): ReactElement {
  const { colors } = useTheme()
  const backgroundColor = isSolid ? colors[color] : applyOpacity(colors[color], 0.14)
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon
        source={icon}
        color={isSolid ? 'background' : color}
        size={Math.round(size * 0.46)}
        isFilled={isIconFilled}
      />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
