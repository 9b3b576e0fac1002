import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { SamplePack } from '@/domain/library/samplePack'
import { describePackStatus, packsText } from '@/lang/packs'
import { createThemedStyles } from '@/theme/theme'

import { PACK_COVER_RADIUS, PackCover } from './PackCover'
import { useIsPackUnreachable } from './usePackAction'

export const SELECTION_RING_OFFSET = 4

interface PackTileProps {
  pack: SamplePack
  size: number
  isCompact?: boolean
  isSelected?: boolean
  onPress: () => void
}

/** A pack's cover above its title and status. */
export function PackTile({ pack, size, isCompact = false, isSelected, onPress }: PackTileProps): ReactElement {
  const styles = useStyles()
  const isUnreachable = useIsPackUnreachable(pack)
  const statusText = isUnreachable && !isCompact ? packsText.offline : describePackStatus(pack)
  const hasFailed = !isUnreachable && pack.status.state === 'failed' && pack.status.reason !== 'interrupted'
  const textProps = isCompact ? { numberOfLines: 1, maxFontScale: 1.1 } : { numberOfLines: 2 }
  return (
    <Touchable
      aria-label={packsText.getOpenLabel(pack.title)}
      accessibilityHint={statusText}
      aria-selected={isSelected}
      onPress={onPress}
      style={{ width: size }}
    >
      <View style={styles.cover}>
        <PackCover pack={pack} size={size} hasCornerButton={!isCompact} />
        {isSelected && <View style={styles.selectionRing} />}
      </View>
      <Text variant={isCompact ? 'label' : 'rowTitle'} {...textProps}>
        {pack.title}
      </Text>
      <Text variant="secondary" color={hasFailed ? 'error' : 'textSecondary'} {...textProps}>
        {statusText}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { marginBottom: 8 },
  selectionRing: {
    position: 'absolute',
    inset: -SELECTION_RING_OFFSET,
    borderRadius: PACK_COVER_RADIUS + SELECTION_RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}))
