import { HALL, PLATE, playRecording, processVoice } from '../../voices/processing'
import { createWind } from '../../voices/textures'
import { createLaser, createReverseSwell } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const CLOUD_NINE_EFFECTS: SampleRecipes = {
  riser: { 'Reverse Sparkle': createReverseSwell(playRecording('perc_bell2', { highPassHz: 600, reverb: HALL }), 4) },
  chant: {
    'Chant Woo': processVoice(
      createChant({ vowels: ['oo', 'oo'], pitchHz: 390, durationMs: 330, voiceCount: 2, endPitchRatio: 1.15 }),
      { reverb: PLATE },
    ),
  },
  texture: {
    'Glass Halo': playRecording('ambi_glass_rub', { chorusGain: 0.5 }),
    'Wind Jet Stream': processVoice(createWind({ beats: 8, centerHz: 2100, q: 1.5 }), { chorusGain: 0.9 }),
  },
  other: {
    'Laser Shooting Star': processVoice(createLaser({ waveform: 'sine', startHz: 6000, endHz: 830, decayMs: 420 }), {
      echo: { delayBeats: 0.75, wetDb: -8 },
      reverb: PLATE,
    }),
    'Bubble Burst': playRecording('elec_blup', { pitchSemitones: 7, reverb: PLATE }),
  },
}
