import { createFm } from '../../voices/fm'
import { createString } from '../../voices/pluckedString'
import { HALL, layerVoices, playRecording, processVoice, ROOM, stackIntervals } from '../../voices/processing'
import { createCrackle } from '../../voices/textures'
import { createImpact, createNoiseSweep, createReverseSwell } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const VELVET_HOURS_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Inhale': createNoiseSweep({ beats: 4, startHz: 1400, endHz: 11_000, q: 0.8 }),
    'Reverse Guitar': createReverseSwell(
      stackIntervals(
        createString({ body: 'guitar', decayMs: 3000, pickHz: 5000, pickPosition: 0.16, releaseMs: 2000 }),
        [-12, -5, 0, 7],
        { reverb: HALL },
      ),
      4,
    ),
  },
  downlifter: {
    'Downlifter Exhale': createNoiseSweep({ beats: 4, startHz: 12_000, endHz: 1500, q: 0.7 }),
    'Tape Stop Keys': stackIntervals(
      createFm({ ratio: 1, index: 1.8, indexDecayMs: 2400, decayMs: 3800 }),
      [0, 3, 7, 10],
      { tapeStopMs: 800 },
    ),
  },
  impact: {
    'Impact Bloom': layerVoices(
      createImpact({ boomHz: 61, decayMs: 1300, blastHz: 900, blastGain: 0.4, driveDb: 2 }),
      playRecording('elec_chime'),
      -12,
      { reverb: HALL },
    ),
  },
  chant: {
    'Chant Yeah': processVoice(
      createChant({ vowels: ['ee', 'ah'], pitchHz: 245, durationMs: 320, voiceCount: 3, endPitchRatio: 0.85 }),
      { reverb: ROOM },
    ),
  },
  texture: { 'Fireplace Glow': createCrackle({ beats: 6, popsPerSecond: 28, popHz: 1100, q: 1.6, hissGain: 0.28 }) },
  other: {
    'Chime Stardust': playRecording('perc_bell', { highPassHz: 800 }),
    'Whoosh Curtain': playRecording('perc_swoosh', { highPassHz: 200, reverb: ROOM }),
  },
}
