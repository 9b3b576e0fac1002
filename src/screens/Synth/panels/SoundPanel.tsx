import type { ComponentType, ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SCREEN_MARGIN } from '@/theme/metrics'

import { useSynthLayout } from '../useSynthLayout'
import { ArpPanel } from './ArpPanel'
import { FilterPanel } from './FilterPanel'
import { LfoPanel } from './LfoPanel'
import { OscillatorPanel } from './OscillatorPanel'
import { VolumePanel } from './VolumePanel'

export const SYNTH_TABS = ['oscillators', 'filter', 'volume', 'arp', 'lfo'] as const
export type SynthTab = (typeof SYNTH_TABS)[number]

const PANELS: Record<SynthTab, ComponentType> = {
  oscillators: OscillatorPanel,
  filter: FilterPanel,
  volume: VolumePanel,
  arp: ArpPanel,
  lfo: LfoPanel,
}

export function SoundPanel({ tab }: { tab: SynthTab }): ReactElement {
  const { hasCardColumns } = useSynthLayout()
  const Panel = PANELS[tab]
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.cards, hasCardColumns && styles.columns]}>
      <Panel />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  columns: { flexDirection: 'row', paddingVertical: 6 },
})
