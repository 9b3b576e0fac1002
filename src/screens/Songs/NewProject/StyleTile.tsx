import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { formatBpm } from '@/lang/format'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

interface StyleTileProps {
  name: string
  bpm: number
  size: number
  isSelected: boolean
  disabled?: boolean
  onPress: () => void
  /** The artwork. */
  children: ReactNode
}

export function StyleTile({ name, bpm, size, isSelected, disabled, onPress, children }: StyleTileProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${formatBpm(bpm)}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={{ width: size }}
    >
      <View style={[styles.artwork, { height: size }]}>
        {children}
        {isSelected && <View style={styles.outline} />}
      </View>
      <Text variant="label" color={isSelected ? 'accent' : 'textPrimary'}>
        {name}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {formatBpm(bpm)}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
    borderRadius: RADII.cover,
    backgroundColor: colors.controlFill,
  },
  outline: {
    position: 'absolute',
    inset: -4,
    borderWidth: 2,
    borderRadius: RADII.cover + 4,
    borderColor: colors.accent,
  },
}))
