import type { ReactElement } from 'react'

import { Knob } from '@/components/Knob'
import type { ValueScale } from '@/components/valueScale'
import { useApp } from '@/core/appContext'
import { editSound, previewSoundEdit } from '@/core/synth/patches'
import type { SynthSound } from '@/domain/synth/patch'
import { synthText } from '@/lang/synth'

import { useSynthLayout } from '../useSynthLayout'
import { panelStyles } from './PanelCard'

interface DragHandlers<Value> {
  onChange: (value: Value) => void
  onCommit: (value: Value) => void
}

/** Returns a factory for the handlers of a control whose value is heard during the drag and saved at its end. */
export function useSoundDrag(): <Value>(applyValue: (draft: SynthSound, value: Value) => void) => DragHandlers<Value> {
  const app = useApp()
  return (applyValue) => ({
    onChange: (value) => previewSoundEdit(app, (draft) => applyValue(draft, value)),
    onCommit: (value) => editSound(app, (draft) => applyValue(draft, value)),
  })
}

interface SoundKnobProps {
  /** Precedes `title` in the accessible name. */
  section: string
  title: string
  value: number
  range: ValueScale
  formatValue: (value: number) => string
  applyValue: (draft: SynthSound, value: number) => void
  disabled?: boolean
}

export function SoundKnob({ section, applyValue, ...props }: SoundKnobProps): ReactElement {
  const createDragHandlers = useSoundDrag()
  const { knobDiameter } = useSynthLayout()
  return (
    <Knob
      {...props}
      {...createDragHandlers(applyValue)}
      label={synthText.getControlLabel(section, props.title)}
      color="synth"
      diameter={knobDiameter}
      style={panelStyles.fill}
    />
  )
}
