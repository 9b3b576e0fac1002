import type { ReactElement } from 'react'

import { SegmentedControl } from '@/components/SegmentedControl'
import { SAMPLE_CATEGORIES, type SampleCategory } from '@/domain/sample'
import { sampleDetailsText } from '@/lang/library'
import { categoryNames } from '@/lang/music'

const CATEGORY_OPTIONS = SAMPLE_CATEGORIES.map((category) => ({ value: category, label: categoryNames[category] }))

interface CategoryControlProps {
  value: SampleCategory
  onChange: (category: SampleCategory) => void
}

export function CategoryControl(props: CategoryControlProps): ReactElement {
  return <SegmentedControl {...props} label={sampleDetailsText.category} options={CATEGORY_OPTIONS} />
}
