import Heart from 'lucide-react-native/icons/heart'
import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '@/components/Chip'
import type { SampleFilter } from '@/domain/library/sampleFilter'
import { SAMPLE_CATEGORIES } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import { categoryNames } from '@/lang/music'
import { SCREEN_MARGIN } from '@/theme/metrics'

import type { FilterProps } from './BrowserControls'

export function SubsetChips({ filter, onFilterChange }: FilterProps): ReactElement {
  const categories = SAMPLE_CATEGORIES.filter((category) => category !== 'other' || filter.tab !== 'bundled')

  function getSelectionProps(subset: SampleFilter['subset']): Partial<ComponentProps<typeof Chip>> {
    return { isSelected: filter.subset === subset, onPress: () => onFilterChange({ ...filter, subset }) }
  }

  return (
    <ScrollView
      role="radiogroup"
      aria-label={libraryText.filters}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
      contentContainerStyle={styles.content}
    >
      <Chip label={libraryText.all} {...getSelectionProps('all')} />
      <Chip label={libraryText.favorites} icon={Heart} {...getSelectionProps('favorites')} />
      {categories.map((category) => (
        <Chip key={category} label={categoryNames[category]} dotColor={category} {...getSelectionProps(category)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0 },
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
})
