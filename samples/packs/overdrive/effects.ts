import { layerVoices, PLATE, playRecording, processVoice, ROOM, stackIntervals } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { SUPERSAW } from '../../voices/synthPatches'
import { createSiren } from '../../voices/textures'
import { createImpact, createLaser, createNoiseSweep, createToneSweep } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const OVERDRIVE_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Turbo': layerVoices(
      createToneSweep({
        beats: 8,
        waveform: 'saw',
        pairCount: 2,
        detuneCents: 30,
        width: 0.9,
        startOctave: -1,
        endOctave: 2,
      }),
      createNoiseSweep({ beats: 8, startHz: 600, endHz: 10_000, q: 1.2 }),
      -3,
    ),
    'Riser Power Up': createToneSweep({ beats: 4, waveform: 'square', startOctave: 0, endOctave: 3, pulseCount: 16 }),
  },
  downlifter: {
    'Downlifter Power Cut': createToneSweep({
      beats: 4,
      waveform: 'saw',
      pairCount: 2,
      detuneCents: 25,
      width: 0.8,
      startOctave: 1,
      endOctave: -3,
    }),
    'Tape Stop Rage': stackIntervals(createSynth(SUPERSAW), [0, 7, 15], { tapeStopMs: 750 }),
  },
  impact: {
    'Impact Detonate': processVoice(
      createImpact({ boomHz: 49, decayMs: 1100, blastHz: 11_000, blastGain: 2, driveDb: 14 }),
      { reverb: PLATE },
    ),
  },
  chant: {
    'Chant What': processVoice(
      createChant({ vowels: ['oo', 'ah'], pitchHz: 260, durationMs: 190, voiceCount: 4, endPitchRatio: 1.2 }),
      { driveDb: 6, reverb: ROOM },
    ),
  },
  other: {
    'Laser Blaster': processVoice(createLaser({ waveform: 'square', startHz: 7000, endHz: 320, decayMs: 170 }), {
      echo: { delayBeats: 0.5, wetDb: -7 },
    }),
    'Glitch Robot': playRecording('mehackit_robot3', { highPassHz: 150, driveDb: 4 }),
    'Siren Meltdown': createSiren({
      waveform: 'pulse',
      contour: 'wail',
      rangeSemitones: 12,
      cycleBeats: 0.5,
      beats: 4,
    }),
  },
}
