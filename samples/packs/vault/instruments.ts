import { playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFm } from '../../voices/fm'
import { createStruckObject } from '../../voices/percussion'
import { createString } from '../../voices/pluckedString'
import { layerVoices, playRecording, processVoice, stackIntervals } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { REESE, SUB_BASS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const BULLION_808 = create808({
  holdMs: 900,
  decayMs: 1400,
  driveDb: 5,
  curve: 'tube',
  toneHz: 1100,
  punchSemitones: 24,
  punchMs: 35,
  presenceHz: 210,
  presenceGain: 1.1,
})
const PLATINUM_808 = create808({
  holdMs: 420,
  decayMs: 800,
  driveDb: 23,
  curve: 'hard',
  toneHz: 5200,
  subGain: 0,
  presenceGain: 0.2,
})
const DYNAMITE_808 = create808({
  decayMs: 1600,
  driveDb: 20,
  curve: 'fold',
  toneHz: 2800,
  punchSemitones: 30,
  subGain: 1,
})
const RUBBER_808 = create808({
  decayMs: 1200,
  driveDb: 6,
  curve: 'soft',
  toneHz: 1400,
  punchSemitones: 24,
  punchMs: 280,
})
const HEIST_REESE = createSynth({ ...REESE, pairCount: 3, detuneCents: 28, width: 0.5, sineGain: 2, cutoffHz: 1200 })

export const VAULT_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Bullion': BULLION_808,
    '808 Platinum': PLATINUM_808,
    '808 Dynamite': DYNAMITE_808,
    '808 Rubber Band': RUBBER_808,
    '808 Penny': create808({
      decayMs: 420,
      driveDb: 10,
      curve: 'tube',
      toneHz: 2600,
      punchSemitones: 14,
      clickGain: 0.5,
    }),
    '808 Getaway': create808({
      holdMs: 400,
      decayMs: 1300,
      driveDb: 15,
      curve: 'tube',
      toneHz: 1700,
      punchSemitones: -12,
      punchMs: 300,
    }),
    '808 Crowbar': layerVoices(
      create808({ decayMs: 1100, driveDb: 12, curve: 'fold', toneHz: 1000, subGain: 0.7 }),
      createStruckObject({ material: 'metal', pitchHz: 262, decayMs: 160 }),
      -7,
    ),
    '808 Wide Load': processVoice(create808({ holdMs: 200, decayMs: 1500, driveDb: 21, curve: 'soft', toneHz: 3000 }), {
      chorusGain: 0.5,
    }),
    '808 Talkbox': processVoice(create808({ holdMs: 300, decayMs: 1400, driveDb: 22, curve: 'tube', toneHz: 2400 }), {
      eq: { frequencyHz: 850, gainDb: 16, q: 4 },
    }),
    '808 Counterfeit': processVoice(create808({ decayMs: 1900, driveDb: 3, curve: 'soft', toneHz: 900 }), {
      crush: { bitDepth: 8, sampleRateHz: 490 },
      lowPassHz: 2600,
    }),
    '808 Octave': stackIntervals(create808({ decayMs: 1600, driveDb: 6, curve: 'soft', toneHz: 1200 }), [0, 12], {
      driveDb: 3,
    }),
    '808 Strongroom': processVoice(
      create808({ decayMs: 850, driveDb: 18, curve: 'hard', toneHz: 3400, presenceGain: 1.4, clickGain: 0.6 }),
      { reverb: { decayMs: 1100, wetDb: -2 } },
    ),
  },
  synthBass: {
    'Reese Heist': HEIST_REESE,
    'Sub Bedrock': createSynth({ ...SUB_BASS, waveform: 'pulse', sineGain: 0.4, cutoffHz: 420 }),
    'Bass Donk': createFm({ ratio: 2, index: 7, indexDecayMs: 520, decayMs: 800 }),
    'Bass Wire': createFm({ ratio: 5, index: 1.5, indexDecayMs: 2200, decayMs: 2200, releaseMs: 100 }),
    'Bass Picked': createString({
      body: 'pickup',
      decayMs: 2400,
      pickHz: 2400,
      pickPosition: 0.16,
      damping: 0.5,
      releaseMs: 120,
    }),
    'Bass Woodsy': playRecording('bass_woodsy_c'),
    'Bass Thick': playRecording('bass_thick_c', { pitchSemitones: 0.035 }),
    'Bass Voxy': layerVoices(
      createSinging('solo', { vowels: ['ee', 'oh'], vibratoCents: 0, breathGain: 0 }),
      createSynth(SUB_BASS),
      -7,
      { driveDb: 6 },
    ),
    'Bass Trance': playRecording('bass_trance_c', { pitchSemitones: 0.085, driveDb: 5 }),
  },
  bassLoop: {
    '808 Line Bullion': playMelody(BULLION_808, 'C2:12 C2:4 | Ab1:10 Ab1:4 ~Bb1 | F1:12 F1:4 | G1:6 G1:6 ~Bb1 ~G1'),
    '808 Line Platinum': playMelody(PLATINUM_808, 'C2:3 C2:3 C2:4 . C3 Bb2 | C2:6 Eb2:4 G1:4 ~Bb1'),
    '808 Line Dynamite': playMelody(DYNAMITE_808, 'C2:6 C2:6 ~G2 ~C3 | C2:6 C2 ~Eb2:4 D2 ~Bb1'),
    '808 Line Rubber Band': playMelody(RUBBER_808, 'C2:4 . C2:4 . C2 Eb2 | . C2:4 C2 . G1:3 Bb1:3'),
    'Reese Line Heist': playMelody(HEIST_REESE, 'C2:14 ~Eb2 | Ab1:16 | F1:12 ~F2:4 | G1:12 ~Bb1:4'),
  },
}
