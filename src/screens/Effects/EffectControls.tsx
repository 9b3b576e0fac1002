import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { GainReductionMeter } from '@/components/GainReductionMeter'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { removeEffectWithUndo } from '@/core/effects/removeEffectWithUndo'
import { readEffectGainReductionDb } from '@/core/playback/meters'
import { setEffectParams } from '@/domain/effects/chainEdits'
import { EFFECT_PARAMETERS, type ParameterValues } from '@/domain/effects/effectParameters'
import type { EffectSlot } from '@/domain/effects/effectSlot'
import { effectNames, effectsText } from '@/lang/effects'

import { useLiveEdit } from '../shared/useLiveEdit'
import { EqControls } from './EqControls'
import { ParameterControl } from './ParameterControl'
import { PresetChips } from './PresetChips'

const COMPRESSOR_METER_RANGE_DB = 24

interface EffectControlsProps {
  trackId: string
  slot: EffectSlot
}

/** The body of an expanded effect card. */
export const EffectControls = memo(function EffectControls({ trackId, slot }: EffectControlsProps): ReactElement {
  const app = useApp()
  const address = { trackId, effectId: slot.id }
  const edit = useLiveEdit((project, values: ParameterValues) => setEffectParams(project, address, values))
  return (
    <View style={styles.body}>
      {slot.type === 'compressor' && (
        <GainReductionMeter
          title={effectsText.gainReduction}
          color="drums"
          fullScaleDb={COMPRESSOR_METER_RANGE_DB}
          readReductionDb={() => readEffectGainReductionDb(app, trackId, slot.id)}
        />
      )}
      {slot.type === 'paramEq' ? (
        <EqControls slot={slot} edit={edit} />
      ) : (
        EFFECT_PARAMETERS[slot.type].map(({ name }) => (
          <ParameterControl key={name} slot={slot} name={name} edit={edit} />
        ))
      )}
      <View style={styles.actions}>
        <PresetChips slot={slot} onSelect={edit.onCommit} />
        <IconButton
          label={effectsText.getRemoveLabel(effectNames[slot.type])}
          icon={Trash}
          tone="plain"
          iconColor="error"
          onPress={() => removeEffectWithUndo(app, address)}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingBottom: 6 },
  actions: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -14 },
})
