import { z } from 'zod'

import { idSchema } from '../id'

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

export const effectSlotSchema = z.object({
  id: idSchema,
  type: z.enum(EFFECT_TYPES),
  bypass: z.boolean(),
  params: z.record(z.string(), z.number()),
})
export type EffectSlot = z.infer<typeof effectSlotSchema>
