import { createOrgan } from '../../voices/keyboards'
import {
  PLATE,
  playRecording,
  processVoice,
  ROOM,
  SAMPLER_8_BIT,
  SAMPLER_12_BIT,
  stackIntervals,
} from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { STRINGS } from '../../voices/synthPatches'
import { createSiren } from '../../voices/textures'
import { createReverseSwell, createToneSweep } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const TAPE_GHOSTS_EFFECTS: SampleRecipes = {
  riser: {
    'Reverse Cymbal Tape': createReverseSwell(
      playRecording('CY2575', { pitchSemitones: -3, crush: SAMPLER_12_BIT }),
      4,
    ),
    'Riser Engine': processVoice(
      createToneSweep({ beats: 4, waveform: 'pulse', pairCount: 1, detuneCents: 45, startOctave: -2, endOctave: 0 }),
      { driveDb: 9, lowPassHz: 3500 },
    ),
  },
  downlifter: {
    'Tape Stop Organ': stackIntervals(createOrgan({ drawbars: [8, 6, 7, 4, 3], vibratoCents: 10 }), [0, 3, 7], {
      tapeStopMs: 890,
    }),
  },
  impact: {
    'Impact Orchestra': stackIntervals(
      createSynth({ ...STRINGS, attackMs: 4, decayMs: 600, sustain: 0, sweepOctaves: 1.5 }),
      [-24, -12, 0, 7, 12, 24],
      { crush: SAMPLER_8_BIT, lowPassHz: 6000, reverb: PLATE },
    ),
  },
  chant: {
    'Chant Uh': processVoice(createChant({ vowels: ['uh', 'uh'], pitchHz: 115, durationMs: 240, voiceCount: 1 }), {
      crush: SAMPLER_8_BIT,
      lowPassHz: 5000,
    }),
    'Chant Ay': processVoice(createChant({ vowels: ['ah', 'ee'], pitchHz: 165, durationMs: 300, voiceCount: 6 }), {
      crush: SAMPLER_12_BIT,
      reverb: ROOM,
    }),
  },
  texture: { 'Vinyl Hiss': playRecording('vinyl_hiss', { driveDb: 22, highPassHz: 250 }) },
  other: {
    'Cash Register': playRecording('perc_till', { driveDb: 4, crush: SAMPLER_12_BIT }),
    'Siren Patrol': processVoice(
      createSiren({ waveform: 'triangle', contour: 'wail', rangeSemitones: 15, cycleBeats: 4, beats: 4 }),
      { driveDb: 9, crush: SAMPLER_8_BIT, lowPassHz: 5000 },
    ),
  },
}
