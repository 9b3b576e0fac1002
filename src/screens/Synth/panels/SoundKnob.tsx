import type { ReactElement } from 'react'

import { Knob } from '@/components/Knob'
import type { ValueScale } from '@/components/valueScale'
import type { SynthSound } from '@/domain/synth/patch'
import { synthText } from '@/lang/synth'

import { useSynthLayout } from '../useSynthLayout'
import { panelStyles } from './PanelCard'
import { useSoundDrag } from './useSoundDrag'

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
