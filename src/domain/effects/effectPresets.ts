import { createId } from '../id'
import { DISTORTION_MODES, type ParameterValues } from './effectParameters'
import { areParamsEqual, type EffectSlot, type EffectType, normalizeParams } from './effectSlot'
import { ECHO_NOTE_VALUES, GARBLE_NOTE_VALUES } from './noteValue'

/** A parameter that a preset omits has its default value. */
const PRESET_TABLE = {
  reverb: {
    snareRoom: { size: 0.25, decayMs: 700, damping: 0.3, preDelayMs: 0, lowCutHz: 250, mix: 0.18 },
    darkHall: { size: 0.85, decayMs: 3200, damping: 0.8, preDelayMs: 25, lowCutHz: 200, mix: 0.32 },
    bellPlate: { size: 0.5, decayMs: 1800, damping: 0.2, preDelayMs: 15, lowCutHz: 350, mix: 0.26 },
    cloudWash: { size: 1, decayMs: 7000, damping: 0.5, preDelayMs: 60, lowCutHz: 300, mix: 0.55 },
  },
  chorus: {
    wideKeys: { rateHz: 0.5, depth: 0.35, width: 1, mix: 0.4 },
    warpedTape: { rateHz: 0.9, depth: 0.8, width: 0.3, mix: 0.85 },
    rageLead: { rateHz: 2.2, depth: 0.5, width: 1, mix: 0.55 },
  },
  garble: {
    sixteenthChop: { sync: GARBLE_NOTE_VALUES.indexOf('1/16'), shape: 1, depth: 1 },
    tripletPulse: { sync: GARBLE_NOTE_VALUES.indexOf('1/8T'), shape: 0.2, depth: 0.7 },
    robotVoice: { rateHz: 220, shape: 0, depth: 1 },
    memphisCrush: { depth: 0, sampleRateHz: 9000 },
  },
  distortion: {
    warm808: { driveDb: 9, toneHz: 3500, outputDb: -4 },
    clippedKick: { mode: DISTORTION_MODES.indexOf('hardClip'), driveDb: 6, toneHz: 16_000, outputDb: -2.5 },
    blownSpeaker: { mode: DISTORTION_MODES.indexOf('hardClip'), driveDb: 22, toneHz: 5000, outputDb: -8 },
    foldedGrowl: { mode: DISTORTION_MODES.indexOf('fold'), driveDb: 13, toneHz: 6000, outputDb: -5 },
  },
  echo: {
    dottedBounce: { time: ECHO_NOTE_VALUES.indexOf('1/8D'), feedback: 0.42, lowCutHz: 300, mix: 0.26, pingPong: 1 },
    tripletTrail: { time: ECHO_NOTE_VALUES.indexOf('1/4T'), feedback: 0.5, highCutHz: 3000, mix: 0.25 },
    adLibThrow: { feedback: 0.65, lowCutHz: 600, highCutHz: 3500, mix: 0.42, pingPong: 1 },
    slapback: { time: ECHO_NOTE_VALUES.indexOf('1/16'), feedback: 0.08, highCutHz: 4500, mix: 0.22 },
  },
  compressor: {
    drumPunch: { thresholdDb: -16, ratio: 4, attackMs: 25, releaseMs: 60, makeupDb: 4 },
    steady808: { thresholdDb: -20, ratio: 5, attackMs: 8, releaseMs: 180, makeupDb: 10.5 },
    melodyGlue: { thresholdDb: -20, ratio: 2, attackMs: 20, releaseMs: 250, makeupDb: 5 },
    smashed: { thresholdDb: -32, ratio: 14, attackMs: 0.1, releaseMs: 40, makeupDb: 22 },
  },
  flanger: {
    hatSweep: { rateHz: 0.15, depth: 0.8, delayMs: 1, feedback: 0.45, mix: 0.45 },
    jetRiser: { rateHz: 0.08, depth: 1, delayMs: 2, feedback: 0.85, mix: 0.5 },
    hollowTube: { rateHz: 0.6, depth: 0.3, delayMs: 3.5, feedback: -0.75, mix: 0.5 },
  },
  paramEq: {
    clearThe808: {
      lowCutEnabled: 1,
      lowCutHz: 140,
      lowHz: 300,
      lowGainDb: -2.5,
      lowMidHz: 900,
      highMidHz: 3200,
      highMidGainDb: 2,
      highHz: 10_000,
    },
    subBoost: { lowCutEnabled: 1, lowCutHz: 22, lowHz: 55, lowGainDb: 4, lowMidHz: 280, lowMidGainDb: -3 },
    crispHats: {
      lowCutEnabled: 1,
      lowCutHz: 350,
      lowMidHz: 1100,
      highMidHz: 3500,
      highMidGainDb: -2,
      highHz: 9000,
      highGainDb: 4,
    },
    underwater: {
      lowMidHz: 300,
      lowMidGainDb: 2,
      highMidHz: 5000,
      highMidGainDb: -14,
      highMidQ: 0.4,
      highHz: 1100,
      highGainDb: -18,
    },
    phoneCall: { lowCutEnabled: 1, lowCutHz: 550, highMidHz: 1700, highMidGainDb: 6, highHz: 4500, highGainDb: -18 },
  },
} satisfies { [Type in EffectType]: Record<string, ParameterValues<Type>> }

export type PresetId<Type extends EffectType = EffectType> = {
  [Key in EffectType]: keyof (typeof PRESET_TABLE)[Key]
}[Type]

interface EffectPreset {
  id: PresetId
  params: EffectSlot['params']
}

export function listPresets(type: EffectType): EffectPreset[] {
  return Object.entries<ParameterValues>(PRESET_TABLE[type]).map(([id, values]) => ({
    id: id as PresetId,
    params: normalizeParams(type, values),
  }))
}

/** Returns the preset whose values `slot` has, if there is one. */
export function findMatchingPreset(slot: EffectSlot): EffectPreset | undefined {
  return listPresets(slot.type).find((preset) => areParamsEqual(slot.type, preset.params, slot.params))
}

/** `preset` is a preset's id, or values that replace the defaults. */
export function createEffectSlot<Type extends EffectType>(
  type: Type,
  preset: PresetId<Type> | ParameterValues<Type> = {},
): EffectSlot {
  const values = typeof preset === 'object' ? preset : listPresets(type).find(({ id }) => id === preset)?.params
  if (values === undefined) throw new RangeError(`Effect type ${type} has no preset ${JSON.stringify(preset)}`)
  return { id: createId(), type, bypass: false, params: normalizeParams(type, values) }
}
