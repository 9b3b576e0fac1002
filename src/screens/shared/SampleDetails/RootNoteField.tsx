import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import type { NumberRange } from '@/config/limits'
import { DEFAULT_ROOT_NOTE } from '@/domain/pattern/pattern'
import { commonText } from '@/lang/common'
import { sampleDetailsText } from '@/lang/library'
import { formatPitchClass } from '@/lang/music'

/** C0 to B8. */
const ROOT_NOTE_RANGE: NumberRange = { min: 12, max: 119 }
const SEMITONES_PER_OCTAVE = 12

interface NoteStepperProps {
  label: string
  valueText: string
  note: number
  stepSemitones: number
  onChange: (note: number) => void
}

function NoteStepper({ label, valueText, note, stepSemitones, onChange }: NoteStepperProps): ReactElement {
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        label={commonText.getDecreaseLabel(label)}
        icon={Minus}
        tone="neutral"
        disabled={note - stepSemitones < ROOT_NOTE_RANGE.min}
        onPress={() => onChange(note - stepSemitones)}
      />
      <Text aria-live="polite" variant="rowTitle" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        label={commonText.getIncreaseLabel(label)}
        icon={Plus}
        tone="neutral"
        disabled={note + stepSemitones > ROOT_NOTE_RANGE.max}
        onPress={() => onChange(note + stepSemitones)}
      />
    </View>
  )
  return <ListRow title={label} trailing={stepper} />
}

interface RootNoteFieldProps {
  rootNote: number | null
  onChange: (rootNote: number | null) => void
}

export function RootNoteField({ rootNote, onChange }: RootNoteFieldProps): ReactElement {
  return (
    <RowGroup tone="inset">
      <SwitchRow
        label={sampleDetailsText.hasRootNote}
        subtitle={sampleDetailsText.rootNoteHint}
        isOn={rootNote !== null}
        onChange={(isOn) => onChange(isOn ? DEFAULT_ROOT_NOTE : null)}
      />
      {rootNote !== null && (
        <NoteStepper
          label={sampleDetailsText.rootNote}
          valueText={formatPitchClass(rootNote)}
          note={rootNote}
          stepSemitones={1}
          onChange={onChange}
        />
      )}
      {rootNote !== null && (
        <NoteStepper
          label={sampleDetailsText.octave}
          valueText={String(Math.floor(rootNote / SEMITONES_PER_OCTAVE) - 1)}
          note={rootNote}
          stepSemitones={SEMITONES_PER_OCTAVE}
          onChange={onChange}
        />
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  value: { minWidth: 40, textAlign: 'center' },
})
