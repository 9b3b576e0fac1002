import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { useApp } from '@/core/appContext'
import { usePacks } from '@/core/packs/usePacks'
import { getLimitingPackId, hasQuery } from '@/domain/library/sampleFilter'
import { libraryText } from '@/lang/library'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { PackStrip } from '../Packs/PackStrip'
import type { FilterProps } from './BrowserControls'
import { SubsetChips } from './SubsetChips'

/** The part above the sounds that scrolls with them. */
export function BrowserHeader({ filter, onFilterChange, hasRows }: FilterProps & { hasRows: boolean }): ReactElement {
  const { navigator } = useApp().services
  const packs = usePacks()
  const isBundledTab = filter.tab === 'bundled'

  function selectPack(packId: string | null): void {
    const keepsSubset = packId !== null && filter.subset !== 'favorites'
    onFilterChange({ ...filter, packId, subset: keepsSubset ? filter.subset : 'all' })
  }

  return (
    <>
      {isBundledTab && filter.packId !== null && !hasQuery(filter) && (
        <PackStrip packs={packs} selectedPackId={getLimitingPackId(filter)} onSelect={selectPack} />
      )}
      {(isBundledTab || hasRows || filter.subset !== 'all') && (
        <SubsetChips filter={filter} onFilterChange={onFilterChange} />
      )}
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
