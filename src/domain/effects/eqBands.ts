// The filters of `native/effects/ParamEq.h`, from which the curve is drawn.
import type { BiquadFilter } from '../biquad'
import { type EffectSlot, getParameterValue } from './effectSlot'

/** A band's parameter names start with its id. */
export const EQ_BAND_IDS = ['lowCut', 'low', 'lowMid', 'highMid', 'high'] as const
export type EqBandId = (typeof EQ_BAND_IDS)[number]

function getBandFilter(slot: EffectSlot, bandId: EqBandId): BiquadFilter {
  const frequencyHz = getParameterValue(slot, `${bandId}Hz`)
  if (bandId === 'lowCut') return { type: 'highpass', frequencyHz, q: Math.SQRT1_2 }
  return {
    type: bandId === 'high' ? 'highshelf' : 'peaking',
    frequencyHz,
    gainDb: getParameterValue(slot, `${bandId}GainDb`),
    q: getParameterValue(slot, `${bandId}Q`),
  }
}

export function getEqFilters(slot: EffectSlot): BiquadFilter[] {
  const isLowCutEnabled = getParameterValue(slot, 'lowCutEnabled') === 1
  return EQ_BAND_IDS.filter((bandId) => bandId !== 'lowCut' || isLowCutEnabled).map((bandId) =>
    getBandFilter(slot, bandId),
  )
}
