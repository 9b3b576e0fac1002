import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import type { ParameterValues } from '@/domain/effects/effectParameters'
import { findMatchingPreset, listPresets } from '@/domain/effects/effectPresets'
import type { EffectSlot } from '@/domain/effects/effectSlot'
import { effectsText, presetNames } from '@/lang/effects'

interface PresetChipsProps {
  slot: EffectSlot
  onSelect: (values: ParameterValues) => void
}

export function PresetChips({ slot, onSelect }: PresetChipsProps): ReactElement {
  const selectedId = findMatchingPreset(slot)?.id
  return (
    <View role="radiogroup" aria-label={effectsText.presets} style={styles.chips}>
      {listPresets(slot.type).map(({ id, params }) => (
        <Chip key={id} label={presetNames[id]} isSelected={id === selectedId} onPress={() => onSelect(params)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } })
