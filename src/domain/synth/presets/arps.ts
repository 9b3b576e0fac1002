import { createPreset } from './createPreset'

export const ARP_PRESETS = [
  createPreset('Glass Stairs', {
    osc1: { wave: 'triangle', octave: 0, detuneCents: 0, level: 0.85 },
    osc2: { wave: 'sine', octave: 2, detuneCents: 6, level: 0.42 },
    oscMix: 0.3,
    filter: { type: 'lowpass', cutoffHz: 5000, resonance: 0.1 },
    ampEnv: { a: 0.001, d: 0.7, s: 0, r: 0.6 },
    arp: { mode: 'up', octaves: 2, rate: '1/16' },
  }),
  createPreset('Night Chase', {
    osc1: { wave: 'saw', octave: -1, detuneCents: -6, level: 0.65 },
    osc2: { wave: 'square', octave: -1, detuneCents: 6, level: 0.65 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 600, resonance: 0.45 },
    ampEnv: { a: 0.002, d: 0.5, s: 0.3, r: 0.15 },
    filterEnv: { a: 0.001, d: 0.25, s: 0, r: 0.2 },
    filterEnvAmount: 0.45,
    lfo: { rateHz: 0.15, depth: 0.4, target: 'cutoff' },
    arp: { mode: 'upDown', octaves: 3, rate: '1/16' },
  }),
  createPreset('Pixel Rain', {
    osc1: { wave: 'square', octave: 0, detuneCents: 0, level: 0.7 },
    osc2: { wave: 'triangle', octave: 1, detuneCents: 0, level: 1 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 6500, resonance: 0.1 },
    ampEnv: { a: 0.001, d: 0.25, s: 0.2, r: 0.1 },
    arp: { mode: 'down', octaves: 3, rate: '1/32' },
  }),
  createPreset('Star Dust', {
    osc1: { wave: 'sine', octave: 0, detuneCents: 0, level: 0.75 },
    osc2: { wave: 'triangle', octave: 1, detuneCents: 8, level: 0.45 },
    oscMix: 0.4,
    filter: { type: 'lowpass', cutoffHz: 7000, resonance: 0 },
    ampEnv: { a: 0.001, d: 1.2, s: 0, r: 1.2 },
    arp: { mode: 'random', octaves: 3, rate: '1/8' },
  }),
]
