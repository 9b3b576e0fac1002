import type { SliderProps } from '@/components/Slider'
import type { Note } from '@/domain/pattern/pattern'
import { formatPercent } from '@/lang/format'
import { patternText } from '@/lang/pattern'

import type { NoteActions } from './useNoteActions'

const VELOCITY_RANGE = { min: 0.05, max: 1, step: 0.01 }

export function getVelocitySliderProps(note: Note, actions: NoteActions): SliderProps {
  return {
    label: patternText.velocity,
    value: note.velocity,
    range: VELOCITY_RANGE,
    formatValue: formatPercent,
    onChange: (velocity) => actions.previewNoteChange(note, { ...note, velocity }),
    onCommit: (velocity) => actions.changeNote(note, { ...note, velocity }),
  }
}
