import ChevronDown from 'lucide-react-native/icons/chevron-down'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { useApp } from '@/core/appContext'
import { usePacks } from '@/core/packs/usePacks'
import { DEFAULT_SAMPLE_FILTER, getOpenPackId } from '@/domain/library/sampleFilter'
import { isPackPlayable } from '@/domain/library/samplePack'
import { libraryText } from '@/lang/library'
import { packsText } from '@/lang/packs'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { PackStrip } from '../Packs/PackStrip'
import type { FilterProps } from './BrowserControls'
import { CategoryChips } from './CategoryChips'

/** In a shorter window a chip replaces the strip of covers, which would push the sounds out of view. */
const MIN_STRIP_WINDOW_HEIGHT = 700

/** The part above the sounds that scrolls with them. */
export function BrowserHeader({ filter, onFilterChange, hasRows }: FilterProps & { hasRows: boolean }): ReactElement {
  const { navigator } = useApp().services
  const packs = usePacks()
  const hasRoomForStrip = useWindowDimensions().height >= MIN_STRIP_WINDOW_HEIGHT
  const isBundledTab = filter.tab === 'bundled'
  const openPack = packs.find((pack) => pack.id === getOpenPackId(filter))
  const hasCategories = isBundledTab
    ? openPack === undefined || isPackPlayable(openPack)
    : hasRows || filter.category !== null
  const showPackGrid = (): void => onFilterChange(DEFAULT_SAMPLE_FILTER)

  return (
    <>
      {openPack && hasRoomForStrip && (
        <PackStrip
          packs={packs}
          selectedPackId={openPack.id}
          onSelect={(packId) => onFilterChange({ ...filter, packId })}
          onShowGrid={showPackGrid}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {openPack && !hasRoomForStrip && (
          <Chip
            label={openPack.title}
            accessibilityHint={packsText.allPacks}
            trailingIcon={ChevronDown}
            onPress={showPackGrid}
          />
        )}
        {hasCategories && <CategoryChips filter={filter} onFilterChange={onFilterChange} />}
      </ScrollView>
      {!isBundledTab && hasRows && (
        <Button
          label={libraryText.import}
          icon={CloudDownload}
          tone="tonal"
          onPress={() => navigator.pushScreen('cloudImport', {})}
          style={styles.importButton}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  importButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
})
