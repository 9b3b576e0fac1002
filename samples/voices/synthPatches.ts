// Starting points for `createSynth`. A recipe spreads one and overrides what gives it its character.
import type { SubtractivePatch } from './subtractive'

export const SUB_BASS: SubtractivePatch = { waveform: 'square', sineGain: 1, cutoffHz: 380, attackMs: 3, releaseMs: 90 }

export const REESE: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 1,
  detuneCents: 24,
  sineGain: 1.5,
  cutoffHz: 620,
  attackMs: 3,
  releaseMs: 110,
}

export const PLUCK: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 1,
  detuneCents: 9,
  sineGain: 0.4,
  cutoffHz: 520,
  sweepOctaves: 4,
  sweepMs: 520,
  decayMs: 800,
  sustain: 0,
  releaseMs: 260,
}

export const PAD: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 2,
  detuneCents: 13,
  width: 0.8,
  sineGain: 0.5,
  cutoffHz: 1500,
  sweepOctaves: -1.5,
  sweepMs: 1500,
  attackMs: 220,
  releaseMs: 520,
}

export const STRINGS: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 2,
  detuneCents: 11,
  width: 0.7,
  vibratoCents: 13,
  cutoffHz: 3400,
  sweepOctaves: -1,
  attackMs: 90,
  releaseMs: 340,
}

export const BRASS: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 2,
  detuneCents: 9,
  bendSemitones: -0.8,
  bendMs: 90,
  sineGain: 0.4,
  cutoffHz: 2600,
  q: 1.1,
  sweepOctaves: -2.6,
  sweepMs: 130,
  attackMs: 5,
  decayMs: 1100,
  sustain: 0.12,
  releaseMs: 150,
}

export const SUPERSAW: SubtractivePatch = {
  waveform: 'saw',
  pairCount: 3,
  detuneCents: 24,
  width: 0.9,
  cutoffHz: 8500,
  attackMs: 2,
  decayMs: 500,
  sustain: 0.7,
  releaseMs: 110,
}

export const MONO_LEAD: SubtractivePatch = {
  waveform: 'square',
  vibratoCents: 20,
  cutoffHz: 3200,
  attackMs: 5,
  decayMs: 500,
  sustain: 0.75,
  releaseMs: 130,
}
