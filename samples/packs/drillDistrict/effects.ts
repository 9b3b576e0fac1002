import { createPiano } from '../../voices/keyboards'
import { HALL, layerVoices, PLATE, playRecording, processVoice, ROOM, stackIntervals } from '../../voices/processing'
import { createCrackle, createSiren } from '../../voices/textures'
import { createNoiseSweep, createReverseSwell } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const DRILL_DISTRICT_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Rotor': createNoiseSweep({ beats: 4, startHz: 220, endHz: 3800, q: 2.5, pulseCount: 20 }),
    'Reverse Piano': createReverseSwell(
      stackIntervals(createPiano({ hammerHz: 2400, decayMs: 6000, releaseMs: 2000 }), [-12, 0, 7, 12], {
        reverb: HALL,
      }),
      4,
    ),
  },
  downlifter: { 'Downlifter Subway': createNoiseSweep({ beats: 4, startHz: 3000, endHz: 140, q: 6 }) },
  impact: {
    'Impact Shutter': layerVoices(playRecording('perc_impact1'), playRecording('bd_boom', { gateMs: 1300 }), -3, {
      driveDb: 5,
      reverb: PLATE,
    }),
  },
  chant: {
    'Chant Oi': processVoice(createChant({ vowels: ['oh', 'ee'], pitchHz: 175, durationMs: 230, voiceCount: 5 }), {
      reverb: ROOM,
    }),
    'Chant Bow': createChant({
      vowels: ['ah', 'oo'],
      pitchHz: 150,
      durationMs: 330,
      voiceCount: 3,
      endPitchRatio: 0.6,
    }),
  },
  texture: { 'Rain Pavement': createCrackle({ beats: 8, popsPerSecond: 260, popHz: 3100, q: 4, hissGain: 0.55 }) },
  other: {
    'Siren Blue Lights': processVoice(
      createSiren({ waveform: 'saw', contour: 'twoTone', rangeSemitones: 5, cycleBeats: 2, beats: 4 }),
      { reverb: ROOM, isMono: true },
    ),
    'Burner Phone': playRecording('mehackit_phone1', { highPassHz: 300, driveDb: 4 }),
  },
}
