import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { SegmentedControl } from '@/components/SegmentedControl'
import { Slider } from '@/components/Slider'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { editSound } from '@/core/synth/patches'
import { UNIT_RANGE } from '@/domain/range'
import { DETUNE_CENTS_RANGE, OCTAVE_RANGE, type OscillatorSettings, type SynthSound, WAVES } from '@/domain/synth/patch'
import type { OscillatorName } from '@/domain/synth/voiceParameters'
import { formatPercent, formatSigned } from '@/lang/format'
import { synthText, waveNames } from '@/lang/synth'
import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { useSynthLayout } from '../useSynthLayout'
import { PanelCard, panelStyles } from './PanelCard'
import { SoundKnob } from './SoundKnob'
import { useSoundDrag } from './useSoundDrag'

const WAVE_PATHS: Record<OscillatorSettings['wave'], string> = {
  sine: 'M2 8Q7 -4 12 8T22 8',
  saw: 'M2 14L12 2V14L22 2V14',
  square: 'M2 14V2H12V14H22V2',
  triangle: 'M2 13L8 2L16 14L22 3',
  noise: 'M2 9L4 5L7 13L10 2L13 14L16 4L19 11L22 6',
}

function WaveGlyph({ wave, color }: { wave: OscillatorSettings['wave']; color: ColorRole }): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg width={24} height={16}>
      <Path
        d={WAVE_PATHS[wave]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}

const WAVE_OPTIONS = WAVES.map((value) => ({
  value,
  label: waveNames[value],
  renderGlyph: (color: ColorRole) => <WaveGlyph wave={value} color={color} />,
}))

function OscillatorCard({ name }: { name: OscillatorName }): ReactElement {
  const app = useApp()
  const { wave, octave, detuneCents, level } = useStoreState('synth', (state) => state.workingPatch.sound[name])
  const section = synthText[name]
  return (
    <PanelCard>
      <View style={panelStyles.labeledRow}>
        <Text variant="overline" color="synth" maxFontScale={1.2}>
          {section}
        </Text>
        <SegmentedControl
          label={synthText.getControlLabel(section, synthText.wave)}
          options={WAVE_OPTIONS}
          value={wave}
          onChange={(value) => editSound(app, (draft) => (draft[name].wave = value))}
          style={panelStyles.fill}
        />
      </View>
      <View style={panelStyles.knobRow}>
        <SoundKnob
          section={section}
          title={synthText.octave}
          value={octave}
          range={{ ...OCTAVE_RANGE, step: 1 }}
          formatValue={formatSigned}
          applyValue={(draft, value) => (draft[name].octave = value)}
          disabled={wave === 'noise'}
        />
        <SoundKnob
          section={section}
          title={synthText.detune}
          value={detuneCents}
          range={{ ...DETUNE_CENTS_RANGE, step: 1 }}
          formatValue={synthText.formatCents}
          applyValue={(draft, value) => (draft[name].detuneCents = value)}
          disabled={wave === 'noise'}
        />
        <SoundKnob
          section={section}
          title={synthText.level}
          value={level}
          range={UNIT_RANGE}
          formatValue={formatPercent}
          applyValue={(draft, value) => (draft[name].level = value)}
        />
      </View>
    </PanelCard>
  )
}

function applyMix(draft: SynthSound, value: number): void {
  draft.oscMix = value
}

function MixControl(): ReactElement {
  const createDragHandlers = useSoundDrag()
  const { hasCardColumns } = useSynthLayout()
  const value = useStoreState('synth', (state) => state.workingPatch.sound.oscMix)
  const props = { value, range: UNIT_RANGE, formatValue: synthText.formatMix }
  if (hasCardColumns) {
    return (
      <View style={styles.mixColumn}>
        <SoundKnob {...props} section={synthText.oscillator} title={synthText.mix} applyValue={applyMix} />
      </View>
    )
  }
  return (
    <View style={styles.mixRow}>
      <Text aria-hidden variant="overline" color="textSecondary" maxFontScale={1.2}>
        {synthText.osc1}
      </Text>
      <Slider
        {...props}
        {...createDragHandlers(applyMix)}
        label={synthText.getControlLabel(synthText.oscillator, synthText.mix)}
        color="synth"
        style={panelStyles.fill}
      />
      <Text aria-hidden variant="overline" color="textSecondary" maxFontScale={1.2}>
        {synthText.osc2}
      </Text>
    </View>
  )
}

export function OscillatorPanel(): ReactElement {
  return (
    <>
      <OscillatorCard name="osc1" />
      <MixControl />
      <OscillatorCard name="osc2" />
    </>
  )
}

const styles = StyleSheet.create({
  mixRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  mixColumn: { flexDirection: 'row', alignItems: 'center', width: 72 },
})
