import {
  DISTORTION_MODES,
  type DistortionMode,
  type EffectParameter,
  type ParameterName,
} from '@/domain/effects/effectParameters'
import type { PresetId } from '@/domain/effects/effectPresets'
import type { EffectType } from '@/domain/effects/effectSlot'
import type { EqBandId } from '@/domain/effects/eqBands'
import type { NoteValue } from '@/domain/effects/noteValue'
import type { BarRange } from '@/domain/project'

import { formatDecibels, formatFrequency, formatShortDuration } from './audioUnits'
import { formatCount, formatPercent, formatSigned } from './format'
import { formatBarRange } from './position'

export const effectsText = {
  addEffect: 'Add effect',
  addEffectHint: 'The sound runs through your effects from top to bottom',
  band: 'EQ band',
  bypassed: 'Bypassed',
  emptyHint: "No effects yet. Pick one to shape this track's sound.",
  gainReduction: 'Reduction',
  nextPassage: 'Loop the next part of this track',
  noClips: 'This track has no clips to play',
  paused: 'Solo loop paused',
  pauseLoop: 'Pause the solo loop',
  playLoop: 'Play the solo loop',
  presets: 'Presets',
  recording: 'Recording your moves',
  trackPitch: 'Track pitch',
  trackVolume: 'Track volume',
  pitch: 'Pitch',
  volume: 'Volume',
  getAddLabel: (count: number, maxCount: number): string =>
    count < maxCount ? `Add effect · ${count} of ${maxCount}` : `All ${maxCount} slots in use`,
  getEqSummary: (bandCount: number, hasLowCut: boolean): string => {
    if (bandCount === 0) return hasLowCut ? 'Low cut' : 'Flat'
    return `${formatCount(bandCount, 'band')}${hasLowCut ? ' + low cut' : ''}`
  },
  getHandleLabel: (bandName: string): string => `${bandName} point`,
  getLoopStatus: (passage: BarRange): string => `Looping ${formatBarRange(passage).toLowerCase()} solo`,
  getPresetSummary: (name: string): string => `Preset: ${name}`,
  getRemovedMessage: (name: string): string => `${name} removed`,
  getRemoveLabel: (name: string): string => `Remove ${name}`,
  getReorderLabel: (name: string): string => `Reorder ${name}`,
}

export const effectNames: Record<EffectType, string> = {
  reverb: 'Reverb',
  chorus: 'Chorus',
  garble: 'Garble',
  distortion: 'Distortion',
  echo: 'Echo',
  compressor: 'Compressor',
  flanger: 'Flanger',
  paramEq: 'Parametric EQ',
}

export const effectDescriptions: Record<EffectType, string> = {
  reverb: 'Puts the sound in a room',
  chorus: 'Makes it wider and thicker',
  garble: 'Chops it, rings it or crushes it',
  distortion: 'Grit that makes an 808 cut through',
  echo: 'Repeats it in time with the beat',
  compressor: 'Adds punch and evens out the level',
  flanger: 'Sweeps it like a jet',
  paramEq: 'Shapes the lows, mids and highs',
}

export const parameterNames: Record<ParameterName, string> = {
  attackMs: 'Attack',
  damping: 'Damping',
  decayMs: 'Decay',
  delayMs: 'Delay',
  depth: 'Depth',
  driveDb: 'Drive',
  feedback: 'Feedback',
  highCutHz: 'High cut',
  highGainDb: 'Gain',
  highHz: 'Frequency',
  highMidGainDb: 'Gain',
  highMidHz: 'Frequency',
  highMidQ: 'Focus (Q)',
  highQ: 'Slope (Q)',
  lowCutEnabled: 'Cut the lows',
  lowCutHz: 'Low cut',
  lowGainDb: 'Gain',
  lowHz: 'Frequency',
  lowMidGainDb: 'Gain',
  lowMidHz: 'Frequency',
  lowMidQ: 'Focus (Q)',
  lowQ: 'Focus (Q)',
  makeupDb: 'Makeup',
  mix: 'Mix',
  mode: 'Mode',
  outputDb: 'Output',
  pingPong: 'Ping-pong',
  preDelayMs: 'Pre-delay',
  rateHz: 'Rate',
  ratio: 'Ratio',
  releaseMs: 'Release',
  sampleRateHz: 'Resample',
  shape: 'Shape',
  size: 'Size',
  sync: 'Beat sync',
  thresholdDb: 'Threshold',
  time: 'Time',
  toneHz: 'Tone',
  width: 'Width',
}

export const eqBandNames: Record<EqBandId, string> = {
  lowCut: 'Cut',
  low: 'Low',
  lowMid: 'Mid 1',
  highMid: 'Mid 2',
  high: 'High',
}

export const presetNames: Record<PresetId, string> = {
  snareRoom: 'Snare room',
  darkHall: 'Dark hall',
  bellPlate: 'Bell plate',
  cloudWash: 'Cloud wash',
  wideKeys: 'Wide keys',
  warpedTape: 'Warped tape',
  rageLead: 'Rage lead',
  sixteenthChop: '1/16 chop',
  tripletPulse: 'Triplet pulse',
  robotVoice: 'Robot voice',
  memphisCrush: 'Memphis crush',
  warm808: 'Warm 808',
  clippedKick: 'Clipped kick',
  blownSpeaker: 'Blown speaker',
  foldedGrowl: 'Folded growl',
  dottedBounce: 'Dotted bounce',
  tripletTrail: 'Triplet trail',
  adLibThrow: 'Ad-lib throw',
  slapback: 'Slapback',
  drumPunch: 'Drum punch',
  steady808: 'Steady 808',
  melodyGlue: 'Melody glue',
  smashed: 'Smashed',
  hatSweep: 'Hat sweep',
  jetRiser: 'Jet riser',
  hollowTube: 'Hollow tube',
  clearThe808: 'Clear the 808',
  subBoost: 'Sub boost',
  crispHats: 'Crisp hats',
  underwater: 'Underwater',
  phoneCall: 'Phone call',
}

const distortionModeNames: Record<DistortionMode, string> = {
  softClip: 'Soft clip',
  hardClip: 'Hard clip',
  fold: 'Fold',
}

function formatNoteValue(noteValue: NoteValue): string {
  return noteValue === 'off' ? 'Off' : noteValue.replace('T', ' trip').replace('D', ' dot')
}

export function formatParameterValue(parameter: EffectParameter, value: number): string {
  switch (parameter.unit) {
    case 'fraction':
      return parameter.min < 0 ? `${formatSigned(value * 100)}%` : formatPercent(value)
    case 'hz':
      return formatFrequency(value)
    case 'ms':
      return formatShortDuration(value)
    case 'db':
      return formatDecibels(value)
    case 'ratio':
      return `${Number(value.toFixed(1))}:1`
    case 'q':
      return value.toFixed(2)
    case 'boolean':
      return value === 1 ? 'On' : 'Off'
    case 'distortionMode':
      return distortionModeNames[DISTORTION_MODES[value] ?? 'softClip']
    case 'noteValue':
      return formatNoteValue(parameter.noteValues[value] ?? 'off')
  }
}
