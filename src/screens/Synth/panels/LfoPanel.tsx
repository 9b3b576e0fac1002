import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Graph } from '@/components/Graph'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import type { UnitPoint } from '@/components/usePointDrag'
import { useApp, useStoreState } from '@/core/appContext'
import { editSound } from '@/core/synth/patches'
import { UNIT_RANGE } from '@/domain/range'
import { LFO_RATE_HZ_RANGE, LFO_TARGETS, type SynthSound } from '@/domain/synth/patch'
import { formatFrequency } from '@/lang/audioUnits'
import { formatPercent } from '@/lang/format'
import { lfoTargetNames, synthText } from '@/lang/synth'

import { PanelCard, panelStyles } from './PanelCard'
import { SoundKnob } from './SoundKnob'

const TARGET_OPTIONS = LFO_TARGETS.map((value) => ({ value, label: lfoTargetNames[value] }))
const SEGMENT_COUNT = 240
const MAX_AMPLITUDE = 0.42

/** One second of the LFO. The height follows the square root of the depth, so that a subtle vibrato is visible. */
function createLfoCurve({ rateHz, depth }: SynthSound['lfo']): UnitPoint[] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const x = index / SEGMENT_COUNT
    return { x, y: 0.5 + MAX_AMPLITUDE * Math.sqrt(depth) * Math.sin(2 * Math.PI * rateHz * x) }
  })
}

export function LfoPanel(): ReactElement {
  const app = useApp()
  const lfo = useStoreState('synth', (state) => state.workingPatch.sound.lfo)
  return (
    <>
      <PanelCard>
        <SegmentedControl
          label={synthText.lfoTarget}
          options={TARGET_OPTIONS}
          value={lfo.target}
          onChange={(target) => editSound(app, (draft) => (draft.lfo.target = target))}
        />
        <Graph curve={createLfoCurve(lfo)} color="synth" style={panelStyles.graph} />
      </PanelCard>
      <PanelCard isCompact>
        <View style={panelStyles.knobRow}>
          <SoundKnob
            section={synthText.lfo}
            title={synthText.rate}
            value={lfo.rateHz}
            range={{ ...LFO_RATE_HZ_RANGE, scale: 'logarithmic' }}
            formatValue={formatFrequency}
            applyValue={(draft, value) => (draft.lfo.rateHz = value)}
          />
          <SoundKnob
            section={synthText.lfo}
            title={synthText.depth}
            value={lfo.depth}
            range={UNIT_RANGE}
            formatValue={formatPercent}
            applyValue={(draft, value) => (draft.lfo.depth = value)}
          />
        </View>
        <Text variant="secondary" color="textSecondary" maxFontScale={1.2} style={styles.hint}>
          {synthText.lfoHint}
        </Text>
      </PanelCard>
    </>
  )
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } })
