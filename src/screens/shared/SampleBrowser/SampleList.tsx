import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useEffect, useMemo, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import type { CardProps } from '@/components/Card'
import { SectionLabel } from '@/components/SectionLabel'
import { UnreadableRow } from '@/components/UnreadableRow'
import { useStoreState } from '@/core/appContext'
import { useSampleSections } from '@/core/library/useSampleSections'
import { isNarrowed, isPackGridShown } from '@/domain/library/sampleFilter'
import type { Sample, SampleRole } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

import type { FilterProps } from './BrowserControls'
import { BrowserFooter } from './BrowserFooter'
import { BrowserHeader } from './BrowserHeader'
import type { BrowserOverlayState } from './BrowserOverlay'
import { type BrowserRow, getWaveformWidth, listBrowserRows } from './browserRows'
import type { RowDrag } from './sampleDrag'
import { type SampleAction, SampleRow } from './SampleRow'

export interface SampleListProps extends FilterProps {
  getAction: (sample: Sample) => SampleAction
  onOpenOverlay: (overlay: BrowserOverlayState) => void
  firstRole?: SampleRole
  drag?: RowDrag
  cardTone: CardProps['tone']
  /** Width of the content, without its margins. */
  width: number
  padding: { paddingHorizontal: number; paddingBottom: number }
}

export function SampleList({
  filter,
  onFilterChange,
  getAction,
  onOpenOverlay,
  firstRole,
  drag,
  cardTone,
  width,
  padding,
}: SampleListProps): ReactElement {
  const list = useRef<FlashListRef<BrowserRow>>(null)
  const waveformWidth = getWaveformWidth(width, useTheme().fontScale)
  const sections = useSampleSections(filter, firstRole)
  const unreadableSamples = useStoreState('library', (state) => state.unreadableSamples)
  const rows = useMemo(() => {
    if (isPackGridShown(filter)) return []
    const listsAllUserSamples = filter.tab === 'mine' && !isNarrowed(filter)
    return listBrowserRows(sections, listsAllUserSamples ? unreadableSamples : [])
  }, [filter, sections, unreadableSamples])
  const partProps = { filter, onFilterChange, hasRows: rows.length > 0 }

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter])

  function renderRow({ item: row }: { item: BrowserRow }): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionLabel>{row.title}</SectionLabel>
          </View>
        )
      case 'sample':
        return (
          <SampleRow
            sample={row.sample}
            waveformWidth={waveformWidth}
            action={getAction(row.sample)}
            drag={drag}
            onOpenMenu={() => onOpenOverlay({ kind: 'menu', sample: row.sample })}
          />
        )
      case 'unreadable':
        return (
          <View style={styles.unreadable}>
            <UnreadableRow
              name={row.document.name ?? libraryText.unreadableName}
              reason={row.document.reason}
              tileSize={40}
              onDelete={() => onOpenOverlay({ kind: 'deleteUnreadable', document: row.document })}
            />
          </View>
        )
    }
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={<BrowserHeader {...partProps} />}
      ListFooterComponent={
        <BrowserFooter {...partProps} width={width} cardTone={cardTone} onOpenOverlay={onOpenOverlay} />
      }
      ListFooterComponentStyle={styles.margins}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      scrollEnabled={!drag?.isActive}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN - 4, paddingTop: 2, paddingBottom: 4 },
  unreadable: { paddingLeft: SCREEN_MARGIN, paddingRight: 6 },
  margins: { paddingHorizontal: SCREEN_MARGIN },
})
