import type { ParameterName } from '@/domain/effects/effectParameters'
import { findMatchingPreset } from '@/domain/effects/effectPresets'
import { type EffectSlot, type EffectType, getParameter, getParameterValue } from '@/domain/effects/effectSlot'
import { getEqFilters } from '@/domain/effects/eqBands'
import { effectsText, formatParameterValue, parameterNames, presetNames } from '@/lang/effects'

const MAIN_PARAMETER_NAMES: { [Type in Exclude<EffectType, 'paramEq'>]: ParameterName<Type> } = {
  reverb: 'mix',
  chorus: 'mix',
  garble: 'depth',
  distortion: 'driveDb',
  echo: 'time',
  compressor: 'ratio',
  flanger: 'mix',
}

/** Returns the line below an effect's name. */
export function getEffectSummary(slot: EffectSlot): string {
  if (slot.bypass) return effectsText.bypassed
  const preset = findMatchingPreset(slot)
  if (preset) return effectsText.getPresetSummary(presetNames[preset.id])
  if (slot.type === 'paramEq') {
    const bandCount = getEqFilters(slot).filter((filter) => 'gainDb' in filter && filter.gainDb !== 0).length
    return effectsText.getEqSummary(bandCount, getParameterValue(slot, 'lowCutEnabled') === 1)
  }
  const name = MAIN_PARAMETER_NAMES[slot.type]
  return `${parameterNames[name]} ${formatParameterValue(getParameter(slot.type, name), getParameterValue(slot, name))}`
}
