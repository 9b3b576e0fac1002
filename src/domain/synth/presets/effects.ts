import { createPreset } from './createPreset'

export const EFFECT_PRESETS = [
  createPreset('Noise Riser', {
    osc1: { wave: 'noise', octave: 0, detuneCents: 0, level: 1 },
    osc2: { wave: 'saw', octave: 0, detuneCents: 0, level: 0.3 },
    oscMix: 0.2,
    filter: { type: 'bandpass', cutoffHz: 350, resonance: 0.28 },
    ampEnv: { a: 2.5, d: 1, s: 1, r: 0.6 },
    filterEnv: { a: 3.4, d: 1, s: 1, r: 0.8 },
    filterEnvAmount: 0.9,
  }),
  createPreset('Siren', {
    osc1: { wave: 'square', octave: 1, detuneCents: 0, level: 0.5 },
    osc2: { wave: 'saw', octave: 1, detuneCents: 12, level: 0.5 },
    oscMix: 0.5,
    filter: { type: 'lowpass', cutoffHz: 3800, resonance: 0.2 },
    ampEnv: { a: 0.02, d: 0.5, s: 1, r: 0.5 },
    lfo: { rateHz: 2.33, depth: 1, target: 'pitch' },
    isMono: true,
    glideSeconds: 0.6,
  }),
  createPreset('Laser Zap', {
    osc1: { wave: 'saw', octave: 0, detuneCents: 0, level: 0.67 },
    osc2: { wave: 'noise', octave: 0, detuneCents: 0, level: 0.67 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 140, resonance: 0.85 },
    ampEnv: { a: 0.001, d: 1.4, s: 0, r: 0.4 },
    filterEnv: { a: 0.001, d: 0.5, s: 0, r: 0.3 },
    filterEnvAmount: 1,
  }),
]
