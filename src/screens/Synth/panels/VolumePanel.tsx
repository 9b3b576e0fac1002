import type { ReactElement } from 'react'

import { SegmentedControl } from '@/components/SegmentedControl'
import { SliderRow } from '@/components/SliderRow'
import { useApp, useStoreState } from '@/core/appContext'
import { editSound } from '@/core/synth/patches'
import { GLIDE_SECONDS_RANGE } from '@/domain/synth/patch'
import { synthText } from '@/lang/synth'

import { EnvelopeCard } from './EnvelopeCard'
import { PanelCard, panelStyles } from './PanelCard'
import { useSoundDrag } from './useSoundDrag'

const VOICE_OPTIONS = [
  { value: false, label: synthText.poly },
  { value: true, label: synthText.mono },
]

export function VolumePanel(): ReactElement {
  const app = useApp()
  const createDragHandlers = useSoundDrag()
  const isMono = useStoreState('synth', (state) => state.workingPatch.sound.isMono)
  const glideSeconds = useStoreState('synth', (state) => state.workingPatch.sound.glideSeconds)
  return (
    <>
      <EnvelopeCard name="ampEnv" />
      <PanelCard isCompact>
        <SegmentedControl
          label={synthText.voices}
          options={VOICE_OPTIONS}
          value={isMono}
          onChange={(value) => editSound(app, (draft) => (draft.isMono = value))}
        />
        <SliderRow
          label={synthText.glide}
          value={glideSeconds}
          range={{ ...GLIDE_SECONDS_RANGE, step: 0.01 }}
          formatValue={(seconds) => (seconds === 0 || !isMono ? synthText.off : synthText.formatSeconds(seconds))}
          color="synth"
          disabled={!isMono}
          style={panelStyles.insetRow}
          {...createDragHandlers((draft, value: number) => (draft.glideSeconds = value))}
        />
      </PanelCard>
    </>
  )
}
