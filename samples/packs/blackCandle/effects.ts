import { createMallet } from '../../voices/mallets'
import { HALL, layerVoices, PLATE, playRecording, processVoice, ROOM, stackIntervals } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { BRASS } from '../../voices/synthPatches'
import { createWind } from '../../voices/textures'
import { createImpact, createReverseSwell, createToneSweep } from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const BLACK_CANDLE_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Shriek': createToneSweep({
      beats: 4,
      waveform: 'saw',
      pairCount: 3,
      detuneCents: 70,
      width: 0.9,
      startOctave: 0,
      endOctave: 1,
    }),
    'Reverse Bell': createReverseSwell(
      processVoice(createMallet({ body: 'churchBell', decayMs: 2600, hardness: 1 }), { reverb: HALL }),
      4,
    ),
  },
  downlifter: {
    'Sub Drop Grave': processVoice(createToneSweep({ beats: 4, waveform: 'sine', startOctave: -1, endOctave: -3 }), {
      driveDb: 9,
    }),
  },
  impact: {
    'Impact Dungeon': layerVoices(
      createImpact({ boomHz: 38, decayMs: 1500, blastHz: 1800, blastGain: 0.7 }),
      playRecording('perc_impact2', { pitchSemitones: -7 }),
      -1,
      { reverb: HALL },
    ),
    'Impact Braam': stackIntervals(
      createSynth({
        ...BRASS,
        detuneCents: 22,
        cutoffHz: 500,
        sweepOctaves: 2.5,
        sweepMs: 1800,
        sustain: 0.6,
        releaseMs: 700,
      }),
      [-24, -12, -5],
      { driveDb: 12 },
    ),
  },
  chant: {
    'Chant Hoo': processVoice(createChant({ vowels: ['oh', 'oo'], pitchHz: 135, durationMs: 280, voiceCount: 8 }), {
      reverb: ROOM,
    }),
  },
  texture: {
    'Wind Hollow': createWind({ beats: 6, centerHz: 520, q: 7 }),
    'Haunted Hum': playRecording('ambi_haunted_hum'),
  },
  other: { 'Crow Omen': playRecording('misc_crow', { highPassHz: 300, reverb: PLATE, isMono: true }) },
}
