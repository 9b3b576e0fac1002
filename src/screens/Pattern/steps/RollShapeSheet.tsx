import type { ReactElement } from 'react'

import { SectionLabel } from '@/components/SectionLabel'
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { useApp } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { type Roll, ROLL_RAMPS } from '@/domain/pattern/pattern'
import { setRollLength } from '@/domain/pattern/stepEdits'
import { stepsText } from '@/lang/pattern'

import { type EditorProps, getSelectedNote } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { HitBars } from './HitBars'

const RAMP_OPTIONS: SegmentOption<Roll['ramp']>[] = ROLL_RAMPS.map((ramp) => ({
  value: ramp,
  label: stepsText.rampLabels[ramp],
  renderGlyph: (color) => <HitBars roll={{ hitCount: 4, ramp }} velocity={0.7} color={color} />,
}))
const LENGTH_OPTIONS = [1, 2, 3, 4].map((value) => ({ value, label: stepsText.getStepCountLabel(value) }))

export function RollShapeSheet({ onClose, ...props }: EditorProps & { onClose: () => void }): ReactElement | null {
  const { openPattern } = props
  const { lengthBeats, stepsPerBeat } = openPattern.clip.pattern
  const app = useApp()
  const actions = useNoteActions(props)
  const note = getSelectedNote(props)
  const roll = note?.roll ?? null
  if (note === undefined || roll === null) return null
  const remainingStepCount = Math.max(1, Math.round((lengthBeats - note.startBeat) * stepsPerBeat))

  const changeRamp = (ramp: Roll['ramp']): void => {
    const changedNote = { ...note, roll: { ...roll, ramp } }
    actions.changeNote(note, changedNote)
    actions.playNote(changedNote)
  }

  const changeLength = (stepCount: number): void => {
    editPattern(app, openPattern, (pattern) => setRollLength(pattern, note, stepCount, openPattern.voicing))
    actions.playNote({ ...note, lengthBeats: stepCount / stepsPerBeat })
  }

  return (
    <Sheet title={stepsText.rollShape} subtitle={stepsText.rampLabels[roll.ramp]} helpTopicId="steps" onClose={onClose}>
      <SectionLabel>{stepsText.ramp}</SectionLabel>
      <SegmentedControl label={stepsText.ramp} options={RAMP_OPTIONS} value={roll.ramp} onChange={changeRamp} />
      <SectionLabel>{stepsText.rollLength}</SectionLabel>
      <SegmentedControl
        label={stepsText.rollLength}
        options={LENGTH_OPTIONS.slice(0, remainingStepCount)}
        value={Math.round(note.lengthBeats * stepsPerBeat)}
        onChange={changeLength}
      />
    </Sheet>
  )
}
