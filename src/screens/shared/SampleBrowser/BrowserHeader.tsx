import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { useApp } from '@/core/appContext'
import { usePacks } from '@/core/packs/usePacks'
import { DEFAULT_SAMPLE_FILTER, getOpenPackId } from '@/domain/library/sampleFilter'
import { isPackPlayable } from '@/domain/library/samplePack'
import { libraryText } from '@/lang/library'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { PackStrip } from '../Packs/PackStrip'
import type { FilterProps } from './BrowserControls'
import { CategoryChips } from './CategoryChips'

/** The part above the sounds that scrolls with them. */
export function BrowserHeader({ filter, onFilterChange, hasRows }: FilterProps & { hasRows: boolean }): ReactElement {
  const { navigator } = useApp().services
  const packs = usePacks()
  const isBundledTab = filter.tab === 'bundled'
  const openPack = packs.find((pack) => pack.id === getOpenPackId(filter))
  const hasCategories = isBundledTab
    ? openPack === undefined || isPackPlayable(openPack)
    : hasRows || filter.category !== null

  function selectPack(packId: string | null): void {
    onFilterChange(packId === null ? DEFAULT_SAMPLE_FILTER : { ...filter, packId })
  }

  return (
    <>
      {openPack && <PackStrip packs={packs} selectedPackId={openPack.id} onSelect={selectPack} />}
      {hasCategories && <CategoryChips filter={filter} onFilterChange={onFilterChange} />}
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

const styles = StyleSheet.create({ importButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 } })
