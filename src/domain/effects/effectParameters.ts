// The one definition of every effect parameter. The controls, the slot schema and the engine's values follow it.
import { type NumberRange, SAMPLE_RATE } from '@/config/limits'

import { ECHO_NOTE_VALUES, GARBLE_NOTE_VALUES, type NoteValue } from './noteValue'

export const DISTORTION_MODES = ['softClip', 'hardClip', 'fold'] as const
export type DistortionMode = (typeof DISTORTION_MODES)[number]

type ParameterUnit =
  | { unit: 'fraction' | 'hz' | 'ms' | 'db' | 'ratio' | 'q' | 'boolean' | 'distortionMode' }
  | { unit: 'noteValue'; noteValues: readonly NoteValue[] }

type ParameterDefinition = NumberRange &
  ParameterUnit & { step: number; scale: 'linear' | 'logarithmic'; defaultValue: number }

const FRACTION = { unit: 'fraction', min: 0, max: 1, step: 0.01, scale: 'linear' } as const
const FREQUENCY = { unit: 'hz', step: 1, scale: 'logarithmic' } as const
const DURATION = { unit: 'ms', step: 1, scale: 'logarithmic' } as const
const LEVEL = { unit: 'db', step: 0.5, scale: 'linear' } as const
const INDEX = { min: 0, step: 1, scale: 'linear' } as const
const BOOLEAN = { ...INDEX, unit: 'boolean', max: 1 } as const

const EQ_FREQUENCY = { ...FREQUENCY, min: 20, max: 20_000 } as const
const EQ_GAIN = { ...LEVEL, min: -18, max: 18, defaultValue: 0 } as const
const EQ_Q = { unit: 'q', min: 0.3, max: 8, step: 0.01, scale: 'logarithmic', defaultValue: 1 } as const

function defineNoteValue(noteValues: readonly NoteValue[], defaultNoteValue: NoteValue): ParameterDefinition {
  const defaultValue = noteValues.indexOf(defaultNoteValue)
  return { ...INDEX, unit: 'noteValue', noteValues, max: noteValues.length - 1, defaultValue }
}

/** Each list is in the order of the effect's `Parameter` enum in `native/effects/`. */
const PARAMETER_TABLE = {
  reverb: [
    { name: 'size', ...FRACTION, defaultValue: 0.6 },
    { name: 'decayMs', ...DURATION, min: 300, max: 10_000, step: 10, defaultValue: 2000 },
    { name: 'damping', ...FRACTION, defaultValue: 0.35 },
    { name: 'preDelayMs', ...DURATION, min: 0, max: 200, scale: 'linear', defaultValue: 10 },
    { name: 'lowCutHz', ...FREQUENCY, min: 20, max: 1000, defaultValue: 150 },
    { name: 'mix', ...FRACTION, defaultValue: 0.25 },
  ],
  chorus: [
    { name: 'rateHz', ...FREQUENCY, min: 0.1, max: 5, step: 0.01, defaultValue: 0.7 },
    { name: 'depth', ...FRACTION, defaultValue: 0.4 },
    { name: 'width', ...FRACTION, defaultValue: 0.8 },
    { name: 'mix', ...FRACTION, defaultValue: 0.45 },
  ],
  garble: [
    { name: 'sync', ...defineNoteValue(GARBLE_NOTE_VALUES, 'off') },
    { name: 'rateHz', ...FREQUENCY, min: 1, max: 2000, step: 0.1, defaultValue: 30 },
    { name: 'shape', ...FRACTION, defaultValue: 0.5 },
    { name: 'depth', ...FRACTION, defaultValue: 0.8 },
    { name: 'sampleRateHz', ...FREQUENCY, min: 1000, max: SAMPLE_RATE, step: 100, defaultValue: SAMPLE_RATE },
  ],
  distortion: [
    { name: 'mode', ...INDEX, unit: 'distortionMode', max: DISTORTION_MODES.length - 1, defaultValue: 0 },
    { name: 'driveDb', ...LEVEL, min: 0, max: 36, defaultValue: 12 },
    { name: 'toneHz', ...FREQUENCY, min: 500, max: 20_000, defaultValue: 12_000 },
    { name: 'outputDb', ...LEVEL, min: -24, max: 6, defaultValue: -6 },
  ],
  echo: [
    { name: 'time', ...defineNoteValue(ECHO_NOTE_VALUES, '1/4') },
    { name: 'feedback', ...FRACTION, max: 0.9, defaultValue: 0.4 },
    { name: 'lowCutHz', ...FREQUENCY, min: 20, max: 2000, defaultValue: 150 },
    { name: 'highCutHz', ...FREQUENCY, min: 500, max: 20_000, defaultValue: 6000 },
    { name: 'mix', ...FRACTION, defaultValue: 0.3 },
    { name: 'pingPong', ...BOOLEAN, defaultValue: 0 },
  ],
  compressor: [
    { name: 'thresholdDb', ...LEVEL, min: -60, max: 0, defaultValue: -18 },
    { name: 'ratio', unit: 'ratio', min: 1, max: 20, step: 0.1, scale: 'logarithmic', defaultValue: 4 },
    { name: 'attackMs', ...DURATION, min: 0.1, max: 100, step: 0.1, defaultValue: 10 },
    { name: 'releaseMs', ...DURATION, min: 10, max: 1000, defaultValue: 100 },
    { name: 'makeupDb', ...LEVEL, min: 0, max: 24, defaultValue: 6.5 },
  ],
  flanger: [
    { name: 'rateHz', ...FREQUENCY, min: 0.05, max: 5, step: 0.01, defaultValue: 0.25 },
    { name: 'depth', ...FRACTION, defaultValue: 0.7 },
    { name: 'delayMs', ...DURATION, min: 0.5, max: 5, step: 0.1, defaultValue: 2 },
    { name: 'feedback', ...FRACTION, min: -0.9, max: 0.9, defaultValue: 0.5 },
    { name: 'mix', ...FRACTION, defaultValue: 0.5 },
  ],
  paramEq: [
    { name: 'lowCutEnabled', ...BOOLEAN, defaultValue: 0 },
    { name: 'lowCutHz', ...FREQUENCY, min: 20, max: 1000, defaultValue: 30 },
    { name: 'lowHz', ...EQ_FREQUENCY, defaultValue: 100 },
    { name: 'lowGainDb', ...EQ_GAIN },
    { name: 'lowQ', ...EQ_Q },
    { name: 'lowMidHz', ...EQ_FREQUENCY, defaultValue: 450 },
    { name: 'lowMidGainDb', ...EQ_GAIN },
    { name: 'lowMidQ', ...EQ_Q },
    { name: 'highMidHz', ...EQ_FREQUENCY, defaultValue: 2000 },
    { name: 'highMidGainDb', ...EQ_GAIN },
    { name: 'highMidQ', ...EQ_Q },
    { name: 'highHz', ...EQ_FREQUENCY, defaultValue: 8000 },
    { name: 'highGainDb', ...EQ_GAIN },
    { name: 'highQ', ...EQ_Q, max: 1.5, defaultValue: 0.7 },
  ],
} as const

type ParameterTable = typeof PARAMETER_TABLE

export type ParameterName<Type extends keyof ParameterTable = keyof ParameterTable> =
  ParameterTable[Type][number]['name']
export type ParameterValues<Type extends keyof ParameterTable = keyof ParameterTable> = Partial<
  Record<ParameterName<Type>, number>
>
export type EffectParameter = ParameterDefinition & { name: ParameterName }

export const EFFECT_PARAMETERS: Record<keyof ParameterTable, readonly EffectParameter[]> = PARAMETER_TABLE
