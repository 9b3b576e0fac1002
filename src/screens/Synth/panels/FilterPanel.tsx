import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { type Adjustable, getAdjustableProps } from '@/components/adjustableProps'
import { FREQUENCY_AXIS } from '@/components/responseGeometry'
import { ResponseGraph } from '@/components/ResponseGraph'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import type { UnitPoint } from '@/components/usePointDrag'
import { convertPositionToValue, convertValueToPosition } from '@/components/valueScale'
import { useApp, useStoreState } from '@/core/appContext'
import { editSound } from '@/core/synth/patches'
import { clampToRange, UNIT_RANGE } from '@/domain/range'
import { CUTOFF_HZ_RANGE, ENVELOPE_AMOUNT_RANGE, FILTER_TYPES, type SynthSound } from '@/domain/synth/patch'
import { getBiquadFilter, MAX_RESONANCE_DB } from '@/domain/synth/voiceParameters'
import { formatFrequency } from '@/lang/audioUnits'
import { formatPercent } from '@/lang/format'
import { filterTypeNames, synthText } from '@/lang/synth'

import { EnvelopeCard } from './EnvelopeCard'
import { PanelCard, panelStyles } from './PanelCard'
import { SoundKnob } from './SoundKnob'
import { useSoundDrag } from './useSoundDrag'

const TYPE_OPTIONS = FILTER_TYPES.map((value) => ({ value, label: filterTypeNames[value] }))
const LEVEL_RANGE_DB = { min: -26, max: 24 }
const CUTOFF_LEVEL_DB = -3
/** The heights of a low-pass curve at its cutoff, from no resonance to full resonance. */
const RESONANCE_Y_RANGE = {
  min: convertValueToPosition(CUTOFF_LEVEL_DB, LEVEL_RANGE_DB),
  max: convertValueToPosition(CUTOFF_LEVEL_DB + MAX_RESONANCE_DB, LEVEL_RANGE_DB),
}

function applyHandlePoint({ filter }: SynthSound, { x, y }: UnitPoint): void {
  filter.cutoffHz = clampToRange(convertPositionToValue(x, FREQUENCY_AXIS), CUTOFF_HZ_RANGE)
  filter.resonance = convertValueToPosition(y, RESONANCE_Y_RANGE)
}

function Readout(adjustable: Adjustable): ReactElement {
  return (
    <View {...getAdjustableProps(adjustable)} style={styles.readout}>
      <Text variant="secondary" color="textSecondary" maxFontScale={1.2}>
        {adjustable.label}
      </Text>
      <Text variant="label" isTabular maxFontScale={1.2}>
        {adjustable.formatValue(adjustable.value)}
      </Text>
    </View>
  )
}

function ResponseCard(): ReactElement {
  const app = useApp()
  const createDragHandlers = useSoundDrag()
  const filter = useStoreState('synth', (state) => state.workingPatch.sound.filter)
  const cutoff: Adjustable = {
    label: synthText.cutoff,
    value: filter.cutoffHz,
    range: { ...CUTOFF_HZ_RANGE, scale: 'logarithmic' },
    formatValue: formatFrequency,
    onCommit: (value) => editSound(app, (draft) => (draft.filter.cutoffHz = value)),
  }
  const handle = {
    point: {
      x: convertValueToPosition(filter.cutoffHz, FREQUENCY_AXIS),
      y: convertPositionToValue(filter.resonance, RESONANCE_Y_RANGE),
    },
    adjustable: { ...cutoff, label: synthText.getHandleLabel(cutoff.label) },
    ...createDragHandlers(applyHandlePoint),
  }

  return (
    <PanelCard>
      <SegmentedControl
        label={synthText.filterType}
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => editSound(app, (draft) => (draft.filter.type = type))}
      />
      <ResponseGraph
        filters={[getBiquadFilter(filter)]}
        levelRangeDb={LEVEL_RANGE_DB}
        handles={[handle]}
        color="synth"
        style={panelStyles.graph}
      />
      <View style={styles.readouts}>
        <Readout {...cutoff} />
        <Readout
          label={synthText.resonance}
          value={filter.resonance}
          range={UNIT_RANGE}
          formatValue={formatPercent}
          onCommit={(value) => editSound(app, (draft) => (draft.filter.resonance = value))}
        />
      </View>
    </PanelCard>
  )
}

export function FilterPanel(): ReactElement {
  const amount = useStoreState('synth', (state) => state.workingPatch.sound.filterEnvAmount)
  const amountKnob = (
    <SoundKnob
      section={synthText.filterEnv}
      title={synthText.amount}
      value={amount}
      range={{ ...ENVELOPE_AMOUNT_RANGE, step: 0.01 }}
      formatValue={synthText.formatAmount}
      applyValue={(draft, value) => (draft.filterEnvAmount = value)}
    />
  )
  return (
    <>
      <ResponseCard />
      <EnvelopeCard name="filterEnv" extraKnob={amountKnob} />
    </>
  )
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
})
