import { createPreset } from './createPreset'

export const DEFAULT_PRESET = createPreset('Icy Pluck', {
  osc1: { wave: 'saw', octave: 0, detuneCents: -7, level: 0.9 },
  osc2: { wave: 'square', octave: 1, detuneCents: 9, level: 0.64 },
  oscMix: 0.38,
  filter: { type: 'lowpass', cutoffHz: 1200, resonance: 0.42 },
  ampEnv: { a: 0.003, d: 1.2, s: 0.25, r: 0.45 },
  filterEnv: { a: 0.002, d: 0.4, s: 0.15, r: 0.38 },
  filterEnvAmount: 0.5,
})

export const PLUCK_PRESETS = [
  DEFAULT_PRESET,
  createPreset('Midnight Bell', {
    osc1: { wave: 'sine', octave: 0, detuneCents: 0, level: 0.8 },
    osc2: { wave: 'sine', octave: 2, detuneCents: 12, level: 0.64 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 3000, resonance: 0 },
    ampEnv: { a: 0.001, d: 2.6, s: 0, r: 2 },
    filterEnv: { a: 0.001, d: 1, s: 0, r: 1 },
    filterEnvAmount: 0.4,
  }),
  createPreset('Music Box', {
    osc1: { wave: 'triangle', octave: 1, detuneCents: 0, level: 1 },
    osc2: { wave: 'sine', octave: 2, detuneCents: -9, level: 0.6 },
    oscMix: 0.35,
    filter: { type: 'highpass', cutoffHz: 400, resonance: 0.1 },
    ampEnv: { a: 0.001, d: 1.5, s: 0, r: 1.3 },
    lfo: { rateHz: 0.8, depth: 0.05, target: 'pitch' },
  }),
  createPreset('Hollow Mallet', {
    osc1: { wave: 'square', octave: 0, detuneCents: 0, level: 0.6 },
    osc2: { wave: 'sine', octave: 0, detuneCents: 0, level: 0.6 },
    oscMix: 0.55,
    filter: { type: 'lowpass', cutoffHz: 420, resonance: 0.2 },
    ampEnv: { a: 0.001, d: 1, s: 0, r: 0.6 },
    filterEnv: { a: 0.001, d: 0.18, s: 0, r: 0.2 },
    filterEnvAmount: 0.55,
  }),
  createPreset('Steel String', {
    osc1: { wave: 'saw', octave: 0, detuneCents: -3, level: 1 },
    osc2: { wave: 'triangle', octave: 1, detuneCents: 5, level: 1 },
    oscMix: 0.4,
    filter: { type: 'bandpass', cutoffHz: 420, resonance: 0 },
    ampEnv: { a: 0.001, d: 3, s: 0, r: 0.7 },
    filterEnv: { a: 0.001, d: 0.1, s: 0, r: 0.4 },
    filterEnvAmount: 0.6,
  }),
  createPreset('Phonk Bell', {
    osc1: { wave: 'square', octave: 1, detuneCents: -20, level: 1 },
    osc2: { wave: 'square', octave: 1, detuneCents: 20, level: 1 },
    oscMix: 0.5,
    filter: { type: 'bandpass', cutoffHz: 850, resonance: 0.15 },
    ampEnv: { a: 0.001, d: 1.1, s: 0, r: 0.5 },
    filterEnv: { a: 0.001, d: 0.12, s: 0, r: 0.1 },
    filterEnvAmount: 0.2,
  }),
]
