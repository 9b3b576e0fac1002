import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Graph } from '@/components/Graph'
import type { UnitPoint } from '@/components/usePointDrag'
import { useStoreState } from '@/core/appContext'
import type { SynthSound } from '@/domain/synth/patch'
import { formatPercent } from '@/lang/format'
import { envelopeStageNames, synthText } from '@/lang/synth'

import { createEnvelopeCurve, ENVELOPE_STAGES, getHandlePoints, moveHandle, STAGE_SCALES } from './envelopeGeometry'
import { PanelCard, panelStyles } from './PanelCard'
import { SoundKnob } from './SoundKnob'
import { useSoundDrag } from './useSoundDrag'

interface EnvelopeCardProps {
  name: 'ampEnv' | 'filterEnv'
  extraKnob?: ReactNode
}

export function EnvelopeCard({ name, extraKnob }: EnvelopeCardProps): ReactElement {
  const createDragHandlers = useSoundDrag()
  const envelope = useStoreState('synth', (state) => state.workingPatch.sound[name])
  const points = getHandlePoints(envelope)
  const controls = ENVELOPE_STAGES.map((stage) => ({
    stage,
    title: envelopeStageNames[stage],
    value: envelope[stage],
    range: STAGE_SCALES[stage],
    formatValue: stage === 's' ? formatPercent : synthText.formatSeconds,
    applyValue: (draft: SynthSound, value: number) => (draft[name][stage] = value),
  }))
  const handles = controls.map(({ stage, title, applyValue, ...control }) => ({
    point: points[stage],
    adjustable: { ...control, ...createDragHandlers(applyValue), label: synthText.getHandleLabel(title) },
    ...createDragHandlers((draft, point: UnitPoint) => (draft[name] = moveHandle(draft[name], stage, point))),
  }))

  return (
    <PanelCard>
      <Graph curve={createEnvelopeCurve(envelope)} handles={handles} color="synth" style={panelStyles.graph} />
      <View style={panelStyles.knobRow}>
        {controls.map(({ stage, ...control }) => (
          <SoundKnob key={stage} section={synthText[name]} {...control} />
        ))}
        {extraKnob}
      </View>
    </PanelCard>
  )
}
