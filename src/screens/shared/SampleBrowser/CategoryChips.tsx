import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '@/components/Chip'
import { SAMPLE_CATEGORIES } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import { categoryNames } from '@/lang/music'
import { SCREEN_MARGIN } from '@/theme/metrics'

import type { FilterProps } from './BrowserControls'

export function CategoryChips({ filter, onFilterChange }: FilterProps): ReactElement {
  const categories = SAMPLE_CATEGORIES.filter((category) => category !== 'other' || filter.tab !== 'bundled')
  return (
    <ScrollView
      role="radiogroup"
      aria-label={libraryText.categories}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {[null, ...categories].map((category) => (
        <Chip
          key={category}
          label={category === null ? libraryText.all : categoryNames[category]}
          dotColor={category ?? undefined}
          isSelected={category === filter.category}
          onPress={() => onFilterChange({ ...filter, category })}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { gap: 4, paddingHorizontal: SCREEN_MARGIN } })
