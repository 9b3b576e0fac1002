import { createStruckObject } from '../../voices/percussion'
import {
  CAVERN,
  HALL,
  layerVoices,
  PLATE,
  playRecording,
  processVoice,
  ROOM,
  stackIntervals,
} from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { createSiren } from '../../voices/textures'
import {
  createImpact,
  createLaser,
  createNoiseSweep,
  createReverseSwell,
  createToneSweep,
} from '../../voices/transitions'
import { createChant } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

export const DROP_ZONE_EFFECTS: SampleRecipes = {
  riser: {
    'Riser Liftoff': layerVoices(
      createNoiseSweep({ beats: 16, startHz: 200, endHz: 12_000, q: 2.2 }),
      createToneSweep({
        beats: 16,
        waveform: 'saw',
        pairCount: 1,
        detuneCents: 20,
        width: 0.8,
        startOctave: -2,
        endOctave: 2,
        pulseCount: 48,
      }),
      -4,
    ),
    'Riser Kettle': createNoiseSweep({ beats: 8, startHz: 700, endHz: 5200, q: 24 }),
    'Riser Countdown': processVoice(
      createToneSweep({ beats: 8, waveform: 'triangle', startOctave: 0, endOctave: 2, pulseCount: 28 }),
      { driveDb: 5 },
    ),
    'Reverse Snare': createReverseSwell(playRecording('elec_filt_snare', { reverb: HALL }), 2),
    'Reverse Choir': createReverseSwell(playRecording('ambi_choir', { reverb: HALL }), 4),
  },
  downlifter: {
    'Downlifter Parachute': createNoiseSweep({ beats: 5, startHz: 9000, endHz: 200, q: 3, pulseCount: 18 }),
    'Downlifter Bomb': createToneSweep({
      beats: 5,
      waveform: 'sine',
      pairCount: 1,
      detuneCents: 15,
      width: 0.7,
      startOctave: 3,
      endOctave: 1,
    }),
    'Sub Drop Crater': playRecording('bass_drop_c'),
  },
  impact: {
    'Impact Touchdown': layerVoices(
      createImpact({ boomHz: 46, decayMs: 1600, blastHz: 7000, blastGain: 1.2, driveDb: 9 }),
      playRecording('drum_splash_hard'),
      -5,
      { reverb: HALL },
    ),
    'Impact Hangar': layerVoices(
      createStruckObject({ material: 'metal', pitchHz: 139, decayMs: 1500, brightness: 0.95 }),
      playRecording('perc_impact2'),
      0,
      { driveDb: 6, reverb: CAVERN },
    ),
    'Impact Thunder': processVoice(createImpact({ boomHz: 33, decayMs: 1900, blastHz: 2600, blastGain: 4 }), {
      reverb: CAVERN,
    }),
  },
  chant: {
    'Chant Ho': processVoice(createChant({ vowels: ['oh', 'oh'], pitchHz: 220, durationMs: 300, voiceCount: 12 }), {
      reverb: PLATE,
    }),
    'Chant Ha': processVoice(createChant({ vowels: ['ah', 'ah'], pitchHz: 280, durationMs: 170, voiceCount: 9 }), {
      reverb: PLATE,
    }),
  },
  texture: {
    'Whoosh Flyby': playRecording('ambi_swoosh'),
    'Whoosh Dark': playRecording('ambi_dark_woosh'),
    'Lunar Landing': playRecording('ambi_lunar_land', { driveDb: 6 }),
  },
  other: {
    'Air Horn': stackIntervals(
      createSynth({
        waveform: 'saw',
        pairCount: 1,
        detuneCents: 18,
        bendSemitones: -3,
        bendMs: 110,
        cutoffHz: 4200,
        releaseMs: 120,
      }),
      [0, 12],
      { driveDb: 14, highPassHz: 450, reverb: ROOM },
    ),
    'Siren Dub': processVoice(
      createSiren({ waveform: 'square', contour: 'whoop', rangeSemitones: 7, cycleBeats: 0.25, beats: 1 }),
      { echo: { delayBeats: 0.75, wetDb: -5 } },
    ),
    'Laser Cannon': processVoice(createLaser({ waveform: 'pulse', startHz: 2600, endHz: 55, decayMs: 700 }), {
      driveDb: 8,
      reverb: PLATE,
    }),
    'Glitch Stutter': playRecording('glitch_perc1', { driveDb: 4 }),
    'Glitch Servo': playRecording('glitch_robot1'),
    'Glitch Transmission': playRecording('mehackit_robot5'),
  },
}
