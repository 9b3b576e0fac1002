import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { SAMPLE_CATEGORIES } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import { categoryNames } from '@/lang/music'

import type { FilterProps } from './BrowserControls'

export function CategoryChips({ filter, onFilterChange }: FilterProps): ReactElement {
  const categories = SAMPLE_CATEGORIES.filter((category) => category !== 'other' || filter.tab !== 'bundled')
  return (
    <View role="radiogroup" aria-label={libraryText.categories} style={styles.chips}>
      {[null, ...categories].map((category) => (
        <Chip
          key={category}
          label={category === null ? libraryText.all : categoryNames[category]}
          dotColor={category ?? undefined}
          isSelected={category === filter.category}
          onPress={() => onFilterChange({ ...filter, category })}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', gap: 4 } })
