import type { ReactElement } from 'react'

import { SectionLabel } from '@/components/SectionLabel'
import { SegmentedControl } from '@/components/SegmentedControl'
import { BEATS_PER_BAR_RANGE } from '@/config/limits'
import { metronomeText } from '@/lang/playback'

const OPTIONS = Array.from({ length: BEATS_PER_BAR_RANGE.max - BEATS_PER_BAR_RANGE.min + 1 }, (_, index) => {
  const value = BEATS_PER_BAR_RANGE.min + index
  return { value, label: String(value) }
})

interface BeatsPerBarControlProps {
  value: number
  onChange: (beatsPerBar: number) => void
}

export function BeatsPerBarControl({ value, onChange }: BeatsPerBarControlProps): ReactElement {
  return (
    <>
      <SectionLabel>{metronomeText.beatsPerBar}</SectionLabel>
      <SegmentedControl label={metronomeText.beatsPerBar} options={OPTIONS} value={value} onChange={onChange} />
    </>
  )
}
