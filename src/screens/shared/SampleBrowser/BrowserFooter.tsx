import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, type CardProps } from '@/components/Card'
import { Text } from '@/components/Text'
import { usePacks } from '@/core/packs/usePacks'
import { getOpenPackId, isPackGridShown } from '@/domain/library/sampleFilter'
import { isPackPlayable } from '@/domain/library/samplePack'

import { PackGrid } from '../Packs/PackGrid'
import { PackPanel } from '../Packs/PackPanel'
import type { FilterProps } from './BrowserControls'
import type { BrowserOverlayState } from './BrowserOverlay'
import { EmptyBrowser } from './EmptyBrowser'

interface BrowserFooterProps extends FilterProps {
  hasRows: boolean
  width: number
  cardTone: CardProps['tone']
  onOpenOverlay: (overlay: BrowserOverlayState) => void
}

/** The part below the sounds or in their place: the pack grid, the empty state and the opened pack's details. */
export function BrowserFooter({
  filter,
  onFilterChange,
  hasRows,
  width,
  cardTone,
  onOpenOverlay,
}: BrowserFooterProps): ReactElement {
  const packs = usePacks()
  if (isPackGridShown(filter)) {
    return (
      <PackGrid
        packs={packs}
        width={width}
        onOpenPack={(packId) => onFilterChange({ ...filter, packId })}
        onOpenMenu={(packId) => onOpenOverlay({ kind: 'pack', packId })}
      />
    )
  }
  const pack = packs.find(({ id }) => id === getOpenPackId(filter))
  const needsDownload = pack !== undefined && !isPackPlayable(pack)
  return (
    <>
      {!hasRows && !needsDownload && (
        <View style={styles.emptyState}>
          <EmptyBrowser filter={filter} onFilterChange={onFilterChange} />
        </View>
      )}
      {pack && (
        <Card tone={cardTone} style={styles.card}>
          <Text role="heading" variant="title">
            {pack.title}
          </Text>
          <PackPanel pack={pack} onRemove={() => onOpenOverlay({ kind: 'removePack', pack })} />
        </Card>
      )}
    </>
  )
}

const styles = StyleSheet.create({ emptyState: { paddingVertical: 32 }, card: { gap: 4, marginTop: 12 } })
