import type { SampleCategory, SampleRole } from '@/domain/sample'

import type { Reverb } from '../dsp/reverb'

interface RoleSettings {
  category: SampleCategory
  /** The target of `measureLoudnessDb`. Equal levels let one sample replace another in a mix. */
  loudnessDb: number
  /** Whether to remove the range of the kick and the 808. */
  hasLowCut?: boolean
  /** Reverb that is added to every one-shot of the role. */
  ambience?: Reverb
  /** A longer one-shot is faded out. */
  maxDurationMs?: number
  /** A pitched one-shot plays the tonic of its pack that is nearest to `centerNote`, for `gateMs`. */
  pitch?: { centerNote: number; gateMs: number }
  /** Whether the sound can fade in, so that its start must not be trimmed. */
  isSwell?: boolean
}

export const ROLE_SETTINGS: Readonly<Record<SampleRole, RoleSettings>> = {
  kick: { category: 'drums', loudnessDb: -11.5, maxDurationMs: 800 },
  snare: { category: 'drums', loudnessDb: -15, hasLowCut: true, maxDurationMs: 700 },
  clap: { category: 'drums', loudnessDb: -17, hasLowCut: true, maxDurationMs: 700 },
  rim: { category: 'drums', loudnessDb: -20, hasLowCut: true, maxDurationMs: 500 },
  closedHat: { category: 'drums', loudnessDb: -21, hasLowCut: true, maxDurationMs: 300 },
  openHat: { category: 'drums', loudnessDb: -18, hasLowCut: true, maxDurationMs: 1000 },
  percussion: { category: 'drums', loudnessDb: -19, maxDurationMs: 800 },
  crash: { category: 'drums', loudnessDb: -16, hasLowCut: true, maxDurationMs: 2400 },
  hatLoop: { category: 'drums', loudnessDb: -19, hasLowCut: true },
  drumLoop: { category: 'drums', loudnessDb: -12 },
  bass808: { category: 'bass', loudnessDb: -10.5, maxDurationMs: 2600, pitch: { centerNote: 33, gateMs: 2600 } },
  synthBass: { category: 'bass', loudnessDb: -13, maxDurationMs: 1700, pitch: { centerNote: 33, gateMs: 1400 } },
  bassLoop: { category: 'bass', loudnessDb: -10.5 },
  bell: {
    category: 'synth',
    loudnessDb: -14,
    hasLowCut: true,
    maxDurationMs: 1800,
    pitch: { centerNote: 74, gateMs: 1800 },
    ambience: { decayMs: 1100, wetDb: -12 },
  },
  keys: {
    category: 'synth',
    loudnessDb: -14,
    hasLowCut: true,
    maxDurationMs: 2000,
    pitch: { centerNote: 62, gateMs: 1800 },
  },
  pluck: {
    category: 'synth',
    loudnessDb: -15,
    hasLowCut: true,
    maxDurationMs: 1400,
    pitch: { centerNote: 64, gateMs: 1400 },
    ambience: { decayMs: 600, wetDb: -16 },
  },
  pad: {
    category: 'synth',
    loudnessDb: -15,
    hasLowCut: true,
    maxDurationMs: 2400,
    pitch: { centerNote: 62, gateMs: 1950 },
    isSwell: true,
  },
  lead: {
    category: 'synth',
    loudnessDb: -14,
    hasLowCut: true,
    maxDurationMs: 1200,
    pitch: { centerNote: 69, gateMs: 950 },
  },
  cowbell: {
    category: 'synth',
    loudnessDb: -14,
    hasLowCut: true,
    maxDurationMs: 900,
    pitch: { centerNote: 73, gateMs: 900 },
  },
  melodyLoop: { category: 'synth', loudnessDb: -15, hasLowCut: true },
  riser: { category: 'sfx', loudnessDb: -16, isSwell: true },
  downlifter: { category: 'sfx', loudnessDb: -16, maxDurationMs: 2000 },
  impact: { category: 'sfx', loudnessDb: -13, maxDurationMs: 1800 },
  chant: { category: 'sfx', loudnessDb: -15, hasLowCut: true, maxDurationMs: 700 },
  texture: { category: 'sfx', loudnessDb: -22, maxDurationMs: 3700, isSwell: true },
  other: { category: 'sfx', loudnessDb: -17, maxDurationMs: 2000 },
}
