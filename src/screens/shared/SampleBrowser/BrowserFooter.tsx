import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card, type CardProps } from '@/components/Card'
import { Text } from '@/components/Text'
import { usePacks } from '@/core/packs/usePacks'
import { getLimitingPackId, isPackGridShown } from '@/domain/library/sampleFilter'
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
  const pack = packs.find(({ id }) => id === getLimitingPackId(filter))
  const needsDownload = pack !== undefined && !isPackPlayable(pack)
  return (
    <>
      {!hasRows && !needsDownload && <EmptyBrowser filter={filter} onFilterChange={onFilterChange} />}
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

const styles = StyleSheet.create({ card: { gap: 4, marginTop: 12 } })
