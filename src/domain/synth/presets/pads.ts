import { createPreset } from './createPreset'

export const PAD_PRESETS = [
  createPreset('Velvet Keys', {
    osc1: { wave: 'sine', octave: 0, detuneCents: 0, level: 0.8 },
    osc2: { wave: 'triangle', octave: 1, detuneCents: 4, level: 0.5 },
    oscMix: 0.35,
    filter: { type: 'lowpass', cutoffHz: 1400, resonance: 0 },
    ampEnv: { a: 0.004, d: 3.5, s: 0.15, r: 0.6 },
    filterEnv: { a: 0.001, d: 0.8, s: 0, r: 0.5 },
    filterEnvAmount: 0.3,
    lfo: { rateHz: 4.2, depth: 0.25, target: 'amplitude' },
  }),
  createPreset('Crypt Organ', {
    osc1: { wave: 'square', octave: -1, detuneCents: 0, level: 0.59 },
    osc2: { wave: 'triangle', octave: 1, detuneCents: 3, level: 0.78 },
    oscMix: 0.55,
    filter: { type: 'lowpass', cutoffHz: 2600, resonance: 0.1 },
    ampEnv: { a: 0.015, d: 0.3, s: 0.9, r: 0.35 },
    lfo: { rateHz: 6.4, depth: 0.2, target: 'amplitude' },
  }),
  createPreset('Fog Pad', {
    osc1: { wave: 'saw', octave: 0, detuneCents: -11, level: 0.78 },
    osc2: { wave: 'saw', octave: -1, detuneCents: 11, level: 0.78 },
    oscMix: 0.5,
    filter: { type: 'lowpass', cutoffHz: 700, resonance: 0.15 },
    ampEnv: { a: 0.7, d: 2, s: 0.9, r: 2.2 },
    filterEnv: { a: 1.4, d: 4, s: 0.5, r: 2 },
    filterEnvAmount: 0.25,
    lfo: { rateHz: 0.2, depth: 0.2, target: 'cutoff' },
  }),
  createPreset('Ghost Choir', {
    osc1: { wave: 'saw', octave: 0, detuneCents: -8, level: 1 },
    osc2: { wave: 'square', octave: 0, detuneCents: 10, level: 1 },
    oscMix: 0.45,
    filter: { type: 'bandpass', cutoffHz: 620, resonance: 0.18 },
    ampEnv: { a: 0.35, d: 1, s: 0.9, r: 1.6 },
    lfo: { rateHz: 4.8, depth: 0.08, target: 'pitch' },
  }),
  createPreset('Tape Strings', {
    osc1: { wave: 'saw', octave: 0, detuneCents: -6, level: 0.88 },
    osc2: { wave: 'saw', octave: 1, detuneCents: 7, level: 0.68 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 3200, resonance: 0 },
    ampEnv: { a: 0.22, d: 1.5, s: 0.85, r: 1.1 },
    lfo: { rateHz: 0.6, depth: 0.09, target: 'pitch' },
  }),
]
