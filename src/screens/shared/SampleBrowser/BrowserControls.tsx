import Heart from 'lucide-react-native/icons/heart'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { SearchField } from '@/components/SearchField'
import { SegmentedControl } from '@/components/SegmentedControl'
import { LIBRARY_TABS, type SampleFilter } from '@/domain/library/sampleFilter'
import { libraryText, tabNames } from '@/lang/library'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

const TAB_OPTIONS = LIBRARY_TABS.map((tab) => ({ value: tab, label: tabNames[tab] }))
const MIN_SIDE_BY_SIDE_WIDTH = 500

export interface FilterProps {
  filter: SampleFilter
  onFilterChange: (filter: SampleFilter) => void
}

/** The tabs and the search field. */
export function BrowserControls({ filter, onFilterChange, width }: FilterProps & { width: number }): ReactElement {
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH
  return (
    <View style={[styles.controls, isSideBySide && styles.sideBySide, { width }]}>
      <SegmentedControl
        kind="tabs"
        label={libraryText.title}
        options={TAB_OPTIONS}
        value={filter.tab}
        onChange={(tab) => onFilterChange({ ...filter, tab, category: null })}
        style={isSideBySide && styles.fill}
      />
      <View style={[styles.searchRow, isSideBySide && styles.fill]}>
        <View style={styles.fill}>
          <SearchField
            label={libraryText.search}
            query={filter.query}
            onChange={(query) => onFilterChange({ ...filter, query })}
          />
        </View>
        <IconButton
          role="switch"
          aria-checked={filter.isFavoritesOnly}
          label={libraryText.favorites}
          icon={Heart}
          isIconFilled={filter.isFavoritesOnly}
          tone={filter.isFavoritesOnly ? 'primary' : 'neutral'}
          diameter={TOUCH_TARGET_SIZE}
          onPress={() => onFilterChange({ ...filter, isFavoritesOnly: !filter.isFavoritesOnly })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', gap: 10, paddingVertical: 4 },
  sideBySide: { flexDirection: 'row' },
  searchRow: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
})
