import type { ReactElement } from 'react'

import { RowGroup } from '@/components/RowGroup'
import { StepperRow } from '@/components/StepperRow'
import { SwitchRow } from '@/components/SwitchRow'
import type { NumberRange } from '@/config/limits'
import { SEMITONES_PER_OCTAVE } from '@/domain/key'
import { DEFAULT_ROOT_NOTE } from '@/domain/pattern/pattern'
import { sampleDetailsText } from '@/lang/library'
import { formatOctave, formatPitchClass } from '@/lang/music'

/** C0 to B8. */
const ROOT_NOTE_RANGE: NumberRange = { min: 12, max: 119 }

interface RootNoteFieldProps {
  rootNote: number | null
  onChange: (rootNote: number | null) => void
}

export function RootNoteField({ rootNote, onChange }: RootNoteFieldProps): ReactElement {
  const stepperProps = rootNote === null ? null : { value: rootNote, range: ROOT_NOTE_RANGE, onChange }
  return (
    <RowGroup tone="inset">
      <SwitchRow
        label={sampleDetailsText.hasRootNote}
        subtitle={sampleDetailsText.rootNoteHint}
        isOn={rootNote !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_ROOT_NOTE : null)}
      />
      {stepperProps && (
        <StepperRow {...stepperProps} label={sampleDetailsText.rootNote} formatValue={formatPitchClass} />
      )}
      {stepperProps && (
        <StepperRow
          {...stepperProps}
          label={sampleDetailsText.octave}
          step={SEMITONES_PER_OCTAVE}
          formatValue={formatOctave}
        />
      )}
    </RowGroup>
  )
}
