import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

interface IconProps {
  source: LucideIcon
  color?: ColorRole
  size?: number
  isFilled?: boolean
}

export function Icon({ source: Source, color = 'textPrimary', size = 20, isFilled = false }: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Source
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={2}
      style={styles.icon}
    />
  )
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } })
