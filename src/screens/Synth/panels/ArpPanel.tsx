import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { editSound } from '@/core/synth/patches'
import { setLatched } from '@/core/synth/playing'
import { ARP_MODES, ARP_OCTAVES_RANGE, ARP_RATES } from '@/domain/synth/patch'
import { arpModeNames, synthText } from '@/lang/synth'
import { createThemedStyles } from '@/theme/theme'

import { ArpPreview } from './ArpPreview'
import { PanelCard, panelStyles } from './PanelCard'

const MAX_FONT_SCALE = 1.2
const MODE_OPTIONS = ARP_MODES.map((value) => ({ value, label: arpModeNames[value] }))
const RATE_OPTIONS = ARP_RATES.map((value) => ({ value, label: value }))
const OCTAVE_OPTIONS = Array.from({ length: ARP_OCTAVES_RANGE.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}))

interface ChoiceRowProps<Value> {
  label: string
  options: readonly SegmentOption<Value>[]
  value: Value
  disabled: boolean
  onChange: (value: Value) => void
}

function RowLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="secondary" color="textSecondary" maxFontScale={MAX_FONT_SCALE} style={useStyles().label}>
      {children}
    </Text>
  )
}

function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={panelStyles.labeledRow}>
      <RowLabel>{props.label}</RowLabel>
      <SegmentedControl {...props} style={panelStyles.fill} />
    </View>
  )
}

export function ArpPanel(): ReactElement {
  const app = useApp()
  const arp = useStoreState('synth', (state) => state.workingPatch.sound.arp)
  const isLatched = useStoreState('synth', (state) => state.isLatched)
  const isOff = arp.mode === 'off'
  return (
    <>
      <PanelCard>
        <SegmentedControl
          label={synthText.arpMode}
          options={MODE_OPTIONS}
          value={arp.mode}
          onChange={(mode) => editSound(app, (draft) => (draft.arp.mode = mode))}
        />
        <ArpPreview arp={arp} />
      </PanelCard>
      <PanelCard isCompact>
        <ChoiceRow
          label={synthText.arpRate}
          options={RATE_OPTIONS}
          value={arp.rate}
          disabled={isOff}
          onChange={(rate) => editSound(app, (draft) => (draft.arp.rate = rate))}
        />
        <ChoiceRow
          label={synthText.arpOctaves}
          options={OCTAVE_OPTIONS}
          value={arp.octaves}
          disabled={isOff}
          onChange={(octaves) => editSound(app, (draft) => (draft.arp.octaves = octaves))}
        />
        <View style={panelStyles.labeledRow}>
          <RowLabel>{synthText.latch}</RowLabel>
          <Text
            variant="secondary"
            color={isOff ? 'textSecondary' : 'textPrimary'}
            maxFontScale={MAX_FONT_SCALE}
            style={panelStyles.fill}
          >
            {synthText.latchHint}
          </Text>
          <Switch
            label={synthText.latch}
            isOn={isLatched}
            disabled={isOff}
            onChange={(isOn) => setLatched(app, isOn)}
          />
        </View>
      </PanelCard>
    </>
  )
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  label: { width: 52 * Math.min(fontScale, MAX_FONT_SCALE) },
}))
