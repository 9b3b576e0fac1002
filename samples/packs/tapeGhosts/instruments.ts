import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFm } from '../../voices/fm'
import { createOrgan, createPiano } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { createCowbell } from '../../voices/percussion'
import { createString } from '../../voices/pluckedString'
import {
  HALL,
  layerVoices,
  PLATE,
  playRecording,
  processVoice,
  SAMPLER_8_BIT,
  SAMPLER_12_BIT,
} from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { MONO_LEAD, REESE, SUB_BASS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const CASSETTE_808 = processVoice(create808({ holdMs: 150, decayMs: 1700, driveDb: 14, curve: 'tube', toneHz: 1000 }), {
  crush: SAMPLER_8_BIT,
  lowPassHz: 3500,
})
const DRIFT_808 = create808({
  holdMs: 650,
  decayMs: 800,
  driveDb: 24,
  curve: 'soft',
  toneHz: 2800,
  subGain: 0,
  presenceHz: 560,
  presenceGain: 1,
})
const PHONK_COWBELL = createCowbell({ decayMs: 520, toneRatio: 1.7, fifthGain: 0.7, driveDb: 6 })
const DRIFT_COWBELL = createCowbell({ decayMs: 680, toneRatio: 2.4, fifthGain: 0.45, driveDb: 16 })
const TAPE_COWBELL = processVoice(createCowbell({ decayMs: 380, toneRatio: 1.2, fifthGain: 0.9, driveDb: 3 }), {
  crush: SAMPLER_8_BIT,
  lowPassHz: 5200,
})
const VHS_PIANO = processVoice(createPiano({ hammerHz: 1900, decayMs: 4200, detuneCents: 8 }), {
  crush: SAMPLER_12_BIT,
  lowPassHz: 3800,
})
const VIBRAPHONE = createMallet({ body: 'vibraphone', decayMs: 2300, hardness: 0.8, beatHz: 4.5 })
const SOUL_ORGAN = createOrgan({ drawbars: [8, 5, 7, 2], vibratoCents: 14 })
const TAPE_CHOIR = processVoice(createSinging('choir', { vowels: ['ah', 'uh'], formantScale: 0.88 }), {
  lowPassHz: 3200,
})
const WHISTLE_LEAD = createSynth({ ...MONO_LEAD, waveform: 'saw', cutoffHz: 2400, q: 1.4, glideMs: 110 })

export const TAPE_GHOSTS_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Cassette': CASSETTE_808,
    '808 Drift': DRIFT_808,
    '808 Muffler': create808({
      decayMs: 2200,
      driveDb: 18,
      curve: 'hard',
      toneHz: 340,
      punchSemitones: 9,
      punchMs: 300,
      clickGain: 0,
    }),
    '808 Rattle': create808({ decayMs: 1400, driveDb: 14, curve: 'fold', toneHz: 2200, subGain: 0.9 }),
    '808 Pothole': layerVoices(
      create808({ decayMs: 740, driveDb: 11, curve: 'tube', toneHz: 1400, punchSemitones: 8 }),
      playRecording('BD1000'),
      -2,
    ),
  },
  synthBass: {
    'Reese Midnight': processVoice(createSynth({ ...REESE, waveform: 'square', detuneCents: 20, cutoffHz: 780 }), {
      driveDb: 6,
    }),
    'Bass Hydraulic': createSynth({
      ...SUB_BASS,
      waveform: 'saw',
      sineGain: 0.3,
      q: 4,
      cutoffHz: 300,
      sweepOctaves: 2.8,
      sweepMs: 600,
      decayMs: 1800,
      sustain: 0.3,
    }),
  },
  bassLoop: {
    '808 Line Cassette': playMelody(
      CASSETTE_808,
      'A1:6 A1:8 A1 | A1:6 A1:6 Bb1:4 | A1:6 A1:8 ~C2 | Bb1:6 Bb1:6 G1 ~A1',
    ),
    '808 Line Drift': playMelody(DRIFT_808, 'A1:3 A1:3 A1:6 A1 ~A2 | A1:3 A1:3 A1 Bb1:4 ~C2 ~Bb1'),
  },
  bell: {
    'Bell Vibes': VIBRAPHONE,
    'Bell Slasher': processVoice(createFm({ ratio: 2.76, index: 1.3, indexDecayMs: 1700, decayMs: 1500 }), {
      crush: SAMPLER_8_BIT,
      lowPassHz: 5000,
    }),
  },
  keys: { 'Piano VHS': VHS_PIANO, 'Organ Soul': SOUL_ORGAN },
  pluck: {
    'Guitar Pawned': processVoice(createString({ body: 'pickup', decayMs: 1700, pickHz: 4200, pickPosition: 0.09 }), {
      driveDb: 10,
      crush: SAMPLER_12_BIT,
      lowPassHz: 3600,
    }),
  },
  pad: { 'Choir Worn': TAPE_CHOIR },
  lead: { 'Lead Whistle': WHISTLE_LEAD },
  cowbell: {
    'Cowbell Phonk': PHONK_COWBELL,
    'Cowbell Drift': DRIFT_COWBELL,
    'Cowbell Tape': TAPE_COWBELL,
    'Cowbell Tunnel': processVoice(createCowbell({ decayMs: 600, toneRatio: 2.9, fifthGain: 0.3, driveDb: 9 }), {
      reverb: { decayMs: 800, wetDb: -13 },
    }),
  },
  melodyLoop: {
    'Cowbell Cruise': mixParts(
      [
        playMelody(
          PHONK_COWBELL,
          'A4:3 A4:3 E5 A4 F5 E5 C5 | A4:3 A4:3 E5 D5 C5 Bb4:4 | A4:3 A4:3 E5 A4 A5 G5 E5 | F5:3 E5:3 D5 Bb4 C5 Bb4 G4',
        ),
      ],
      { driveDb: 4, reverb: PLATE },
    ),
    'Haunted VHS': mixParts(
      [
        playMelody(
          VHS_PIANO,
          'E5 A4 C5 E5 A4 C5 F5 E5 | E5 A4 C5 E5 D5 Bb4 F5 D5 | E5 A4 C5 E5 A4 C5 A5 G5 | F5 Bb4 D5 F5 E5:3 D5:3 Bb4',
        ),
        playMelody(TAPE_CHOIR, 'A3+E4:16 | A3+E4:8 Bb3+F4:8 | A3+E4:16 | Bb3+D4:16', { gainDb: -4 }),
      ],
      { wowCents: 16, reverb: HALL },
    ),
    'Smoked Out': mixParts(
      [
        playMelody(SOUL_ORGAN, 'A3+C4+E4+G4:14 . | Bb3+D4+F4+A4:8 G3+Bb3+D4+F4:8', { gainDb: -2 }),
        playMelody(WHISTLE_LEAD, 'E5:4 ~A5:6 G5 E5:4 | F5:6 ~D5 Bb4:4 ~A4:4', { gainDb: -2 }),
      ],
      { crush: SAMPLER_12_BIT, lowPassHz: 6000, wowCents: 12, chorusGain: 0.5, reverb: PLATE },
    ),
    'Drift King': mixParts(
      [playMelody(DRIFT_COWBELL, 'A5 E5:1 A5 E5:1 Bb5 A5 E5 G5 E5 | F5 D5:1 F5 D5:1 G5 F5 E5 Bb4 C5')],
      { lowPassHz: 9000, echo: { delayBeats: 0.75, wetDb: -14 }, reverb: PLATE },
    ),
    'Back Seat Vibes': mixParts(
      [playMelody(VIBRAPHONE, 'A3+E4+C5:6 E5 G5:3 E5:3 C5 | Bb3+F4+D5:6 F5 E5:3 D5:3 Bb4', { strumMs: 16 })],
      { driveDb: 3, crush: SAMPLER_12_BIT, lowPassHz: 6500, wowCents: 14, reverb: HALL },
    ),
  },
}
