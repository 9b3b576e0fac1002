import { z } from 'zod'

import type { NumberRange } from '@/config/limits'

import { idSchema } from '../id'
import { nameSchema } from '../name'
import { createRangeSchema, UNIT_RANGE } from '../range'

export const WAVES = ['sine', 'saw', 'square', 'triangle', 'noise'] as const
export const FILTER_TYPES = ['lowpass', 'highpass', 'bandpass'] as const
export const ARP_MODES = ['off', 'up', 'down', 'upDown', 'random'] as const
export const ARP_RATES = ['1/4', '1/8', '1/16', '1/32'] as const
export const LFO_TARGETS = ['pitch', 'cutoff', 'amplitude'] as const

export const OCTAVE_RANGE: NumberRange = { min: -2, max: 2 }
export const DETUNE_CENTS_RANGE: NumberRange = { min: -100, max: 100 }
export const CUTOFF_HZ_RANGE: NumberRange = { min: 30, max: 18_000 }
export const ENVELOPE_AMOUNT_RANGE: NumberRange = { min: -1, max: 1 }
export const ATTACK_SECONDS_RANGE: NumberRange = { min: 0.001, max: 4 }
export const DECAY_SECONDS_RANGE: NumberRange = { min: 0.02, max: 8 }
export const RELEASE_SECONDS_RANGE: NumberRange = { min: 0.02, max: 4 }
export const ARP_OCTAVES_RANGE: NumberRange = { min: 1, max: 5 }
export const LFO_RATE_HZ_RANGE: NumberRange = { min: 0.1, max: 20 }
export const GLIDE_SECONDS_RANGE: NumberRange = { min: 0, max: 1 }

const unitSchema = createRangeSchema(UNIT_RANGE)

const oscillatorSchema = z.object({
  wave: z.enum(WAVES),
  octave: createRangeSchema(OCTAVE_RANGE).int(),
  detuneCents: createRangeSchema(DETUNE_CENTS_RANGE).int(),
  level: unitSchema,
})
export type OscillatorSettings = z.infer<typeof oscillatorSchema>

/** Attack, decay and release in seconds, and the sustain level. */
const envelopeSchema = z.object({
  a: createRangeSchema(ATTACK_SECONDS_RANGE),
  d: createRangeSchema(DECAY_SECONDS_RANGE),
  s: unitSchema,
  r: createRangeSchema(RELEASE_SECONDS_RANGE),
})
export type Envelope = z.infer<typeof envelopeSchema>

const soundSchema = z.object({
  osc1: oscillatorSchema,
  osc2: oscillatorSchema,
  /** 0 is only `osc1`, and 1 only `osc2`. */
  oscMix: unitSchema,
  filter: z.object({ type: z.enum(FILTER_TYPES), cutoffHz: createRangeSchema(CUTOFF_HZ_RANGE), resonance: unitSchema }),
  ampEnv: envelopeSchema,
  filterEnv: envelopeSchema,
  filterEnvAmount: createRangeSchema(ENVELOPE_AMOUNT_RANGE),
  arp: z.object({
    mode: z.enum(ARP_MODES),
    octaves: createRangeSchema(ARP_OCTAVES_RANGE).int(),
    rate: z.enum(ARP_RATES),
  }),
  lfo: z.object({ rateHz: createRangeSchema(LFO_RATE_HZ_RANGE), depth: unitSchema, target: z.enum(LFO_TARGETS) }),
  isMono: z.boolean(),
  glideSeconds: createRangeSchema(GLIDE_SECONDS_RANGE),
})
export type SynthSound = z.infer<typeof soundSchema>

export const patchSchema = z.object({
  formatVersion: z.literal(1),
  id: idSchema,
  name: nameSchema,
  sound: soundSchema,
})
export type SynthPatch = z.infer<typeof patchSchema>

/** One unfiltered saw wave. */
export const BASIC_SOUND: SynthSound = {
  osc1: { wave: 'saw', octave: 0, detuneCents: 0, level: 1 },
  osc2: { wave: 'square', octave: 0, detuneCents: 0, level: 1 },
  oscMix: 0,
  filter: { type: 'lowpass', cutoffHz: CUTOFF_HZ_RANGE.max, resonance: 0 },
  ampEnv: { a: 0.005, d: 0.5, s: 1, r: 0.1 },
  filterEnv: { a: 0.005, d: 0.5, s: 0.3, r: 0.3 },
  filterEnvAmount: 0,
  arp: { mode: 'off', octaves: 1, rate: '1/16' },
  lfo: { rateHz: 5, depth: 0, target: 'pitch' },
  isMono: false,
  glideSeconds: 0.15,
}

export function areSoundsEqual(left: SynthSound, right: SynthSound): boolean {
  // Parsing puts the keys in one order.
  return left === right || JSON.stringify(soundSchema.parse(left)) === JSON.stringify(soundSchema.parse(right))
}
