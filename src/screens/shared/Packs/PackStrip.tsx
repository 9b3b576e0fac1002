import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { type ReactElement, useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { SamplePack } from '@/domain/library/samplePack'
import { packsText } from '@/lang/packs'
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { PACK_COVER_RADIUS } from './PackCover'
import { PackTile, SELECTION_RING_OFFSET } from './PackTile'

const TILE_SIZE = 92
const TILE_GAP = 12

interface PackStripProps {
  packs: readonly SamplePack[]
  selectedPackId: string
  onSelect: (packId: string) => void
  onShowGrid: () => void
}

export function PackStrip({ packs, selectedPackId, onSelect, onShowGrid }: PackStripProps): ReactElement {
  const styles = useStyles()
  const scrollView = useRef<ScrollView>(null)

  function revealSelectedPack(): void {
    const selectedIndex = Math.max(
      0,
      packs.findIndex((pack) => pack.id === selectedPackId),
    )
    scrollView.current?.scrollTo({ x: selectedIndex * (TILE_SIZE + TILE_GAP), animated: false })
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealSelectedPack}
      contentContainerStyle={styles.content}
    >
      <Touchable aria-label={packsText.allPacks} onPress={onShowGrid} style={styles.gridButton}>
        <View style={styles.gridIcon}>
          <Icon source={LayoutGrid} />
        </View>
        <Text variant="label" maxFontScale={1.15}>
          {packsText.packs}
        </Text>
      </Touchable>
      {packs.map((pack) => (
        <PackTile
          key={pack.id}
          pack={pack}
          size={TILE_SIZE}
          isCompact
          isSelected={pack.id === selectedPackId}
          onPress={() => onSelect(pack.id)}
        />
      ))}
    </ScrollView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2 * SELECTION_RING_OFFSET, paddingBottom: 4 },
  gridButton: { alignItems: 'center', gap: 8 },
  gridIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TILE_SIZE,
    borderRadius: PACK_COVER_RADIUS,
    backgroundColor: colors.controlFill,
  },
}))
