import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { SCREEN_MARGIN } from '@/theme/metrics'

const MAX_UNVIRTUALIZED_ROW_COUNT = 12

interface PickerSheetProps {
  title: string
  subtitle: string
  /** Each row needs a key. */
  rows: readonly ReactElement[]
  onClose: () => void
}

/** A sheet as tall as its rows. A virtualized list has no intrinsic height, so a long list fills the screen. */
export function PickerSheet({ rows, ...sheetProps }: PickerSheetProps): ReactElement {
  const isVirtualized = rows.length > MAX_UNVIRTUALIZED_ROW_COUNT
  return (
    <Sheet {...sheetProps} helpTopicId="library" layout={isVirtualized ? 'fill' : 'fit'}>
      {isVirtualized ? (
        <FlashList data={rows} renderItem={({ item: row }) => row} contentContainerStyle={styles.list} />
      ) : (
        <RowGroup tone="inset">{rows}</RowGroup>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN } })
