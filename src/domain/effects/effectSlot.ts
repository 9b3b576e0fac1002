import { z } from 'zod'

import { idSchema } from '../id'
import { clampToRange } from '../range'
import { EFFECT_PARAMETERS, type EffectParameter, type ParameterName, type ParameterValues } from './effectParameters'
import { GARBLE_NOTE_VALUES } from './noteValue'

/** The index of a type is its `EffectType` value in `native/`. */
export const EFFECT_TYPES = [
  'reverb',
  'chorus',
  'garble',
  'distortion',
  'echo',
  'compressor',
  'flanger',
  'paramEq',
] as const
export type EffectType = (typeof EFFECT_TYPES)[number]

const INDEX_UNITS: readonly EffectParameter['unit'][] = ['boolean', 'distortionMode', 'noteValue']

/** Returns the valid value of `parameter` that is nearest to `value`, or its default if `value` is not a number. */
function normalizeValue(parameter: EffectParameter, value: number | undefined): number {
  if (value === undefined || Number.isNaN(value)) return parameter.defaultValue
  return clampToRange(INDEX_UNITS.includes(parameter.unit) ? Math.round(value) : value, parameter)
}

/** Returns a valid value for every parameter of `type`. */
export function normalizeParams(type: EffectType, values: ParameterValues): Record<string, number> {
  return Object.fromEntries(
    EFFECT_PARAMETERS[type].map((parameter) => [parameter.name, normalizeValue(parameter, values[parameter.name])]),
  )
}

export function areParamsEqual(type: EffectType, left: ParameterValues, right: ParameterValues): boolean {
  return EFFECT_PARAMETERS[type].every(({ name }) => left[name] === right[name])
}

export const effectSlotSchema = z
  .object({
    id: idSchema,
    type: z.enum(EFFECT_TYPES),
    bypass: z.boolean(),
    params: z.record(z.string(), z.number()),
  })
  .refine(({ type, params }) => areParamsEqual(type, params, normalizeParams(type, params)), {
    path: ['params'],
    error: 'params must hold every parameter of the effect type, within its range',
  })
export type EffectSlot = z.infer<typeof effectSlotSchema>

export function getParameter(type: EffectType, name: ParameterName): EffectParameter {
  const parameter = EFFECT_PARAMETERS[type].find((candidate) => candidate.name === name)
  if (parameter === undefined) throw new RangeError(`Effect type ${type} has no parameter named ${name}`)
  return parameter
}

export function getParameterValue(slot: EffectSlot, name: ParameterName): number {
  return slot.params[name] ?? getParameter(slot.type, name).defaultValue
}

/** Clamps `values` to their ranges. Returns `slot` itself if nothing changes. */
export function setParameterValues(slot: EffectSlot, values: ParameterValues): EffectSlot {
  const params = normalizeParams(slot.type, { ...slot.params, ...values })
  return areParamsEqual(slot.type, params, slot.params) ? slot : { ...slot, params }
}

/** Returns false for a parameter that has no effect because of the value of another. */
export function isParameterActive(slot: EffectSlot, name: ParameterName): boolean {
  if (slot.type === 'garble' && name === 'rateHz') return GARBLE_NOTE_VALUES[getParameterValue(slot, 'sync')] === 'off'
  if (slot.type === 'paramEq' && name === 'lowCutHz') return getParameterValue(slot, 'lowCutEnabled') === 1
  return true
}
