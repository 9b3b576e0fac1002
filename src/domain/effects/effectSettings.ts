import { SAMPLE_RATE } from '@/config/limits'

import { convertBeatsToMs } from '../time'
import { EFFECT_PARAMETERS, type EffectParameter } from './effectParameters'
import { type EffectSlot, getParameterValue } from './effectSlot'
import { NOTE_VALUE_BEATS } from './noteValue'

function getEngineValue(parameter: EffectParameter, value: number, bpm: number): number {
  if (parameter.unit !== 'noteValue') return value
  const beats = NOTE_VALUE_BEATS[parameter.noteValues[value] ?? 'off']
  // Not rounded: an LFO with a rounded period would drift off the beat.
  return (convertBeatsToMs(beats, bpm) * SAMPLE_RATE) / 1000
}

/** Returns `slot` as `TrackNode.setEffects` takes it: values in table order, note values as frames at `bpm`. */
export function getEffectSettings(slot: EffectSlot, bpm: number): Omit<EffectSlot, 'params'> & { values: number[] } {
  const values = EFFECT_PARAMETERS[slot.type].map((parameter) =>
    getEngineValue(parameter, getParameterValue(slot, parameter.name), bpm),
  )
  return { id: slot.id, type: slot.type, bypass: slot.bypass, values }
}
