import { HALL, playRecording, processVoice, ROOM, stackIntervals } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { BRASS } from '../../voices/synthPatches'
import { createCrackle, createSiren } from '../../voices/textures'
import { createImpact, createLaser, createNoiseSweep, createReverseSwell } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const ESSENTIALS_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Dust': createNoiseSweep({ beats: 8, startHz: 350, endHz: 9000, q: 1.8 }),
    'Reverse Crash': createReverseSwell(playRecording('drum_splash_soft', { highPassHz: 400 }), 4),
  },
  downlifter: {
    'Downlifter Air': createNoiseSweep({ beats: 4, startHz: 8000, endHz: 300, q: 1.5 }),
    'Tape Stop Chord': stackIntervals(createSynth({ ...BRASS, sustain: 0.8 }), [-12, 0, 3, 7], { tapeStopMs: 850 }),
  },
  impact: {
    'Impact Boom': processVoice(createImpact({ boomHz: 44, decayMs: 1400, blastHz: 5000, blastGain: 0.9 }), {
      reverb: HALL,
    }),
  },
  chant: {
    'Chant Hey': processVoice(createChant({ vowels: ['eh', 'ee'], pitchHz: 210, durationMs: 260, voiceCount: 7 }), {
      reverb: ROOM,
    }),
  },
  texture: { 'Vinyl Dust': createCrackle({ beats: 4, popsPerSecond: 45, popHz: 2400, q: 0.8, hissGain: 0.2 }) },
  other: {
    'Siren Block Party': createSiren({
      waveform: 'square',
      contour: 'whoop',
      rangeSemitones: 12,
      cycleBeats: 1,
      beats: 3,
    }),
    'Laser Pew': createLaser({ waveform: 'saw', startHz: 4200, endHz: 180, decayMs: 300 }),
  },
}
