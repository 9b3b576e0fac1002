import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFlute } from '../../voices/flute'
import { createFm } from '../../voices/fm'
import { createPiano } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { createString } from '../../voices/pluckedString'
import { HALL, PLATE, processVoice } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { PAD, SUB_BASS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const SILK_808 = create808({
  holdMs: 200,
  decayMs: 1900,
  driveDb: 3,
  curve: 'tube',
  toneHz: 900,
  punchSemitones: 10,
  clickGain: 0.05,
  presenceHz: 330,
  presenceGain: 0.5,
})
const HONEY_808 = create808({
  decayMs: 1350,
  driveDb: 12,
  curve: 'soft',
  toneHz: 1000,
  punchSemitones: 19,
  punchMs: 100,
  subGain: 0,
})
const STEEL_GUITAR = createString({
  body: 'guitar',
  decayMs: 3200,
  pickHz: 5200,
  pickPosition: 0.14,
  damping: 0.2,
  releaseMs: 1100,
})
const ELECTRIC_GUITAR = processVoice(
  createString({ body: 'pickup', decayMs: 3600, pickHz: 3200, pickPosition: 0.23, damping: 0.15 }),
  { driveDb: 4, curve: 'tube', lowPassHz: 5000 },
)
const FELT_PIANO = createPiano({ hammerHz: 720, decayMs: 5500, releaseMs: 550 })
const REED_KEYS = processVoice(
  createFm({ ratio: 2, index: 1.1, indexDecayMs: 1900, decayMs: 3600, strikeRatio: 7, releaseMs: 200 }),
  { driveDb: 3, curve: 'tube' },
)
const KALIMBA = createMallet({ body: 'kalimba', decayMs: 1100, hardness: 0.8 })
const CELESTA = createMallet({ body: 'celesta', decayMs: 1900, hardness: 0.9 })
const BAMBOO_FLUTE = createFlute({
  harmonics: [1, 0.12, 0.26, 0.03],
  breathGain: 0.36,
  chiffGain: 0.8,
  vibratoCents: 22,
})
const HUM_CHOIR = createSinging('choir', { vowels: ['oo', 'oo'], formantScale: 1.12, breathGain: 0.3 })

export const VELVET_HOURS_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Silk': SILK_808,
    '808 Honey': HONEY_808,
    '808 Plush': create808({ decayMs: 760, driveDb: 2, curve: 'soft', toneHz: 700, punchSemitones: 14, punchMs: 50 }),
    '808 Purr': create808({ holdMs: 300, decayMs: 1500, driveDb: 9, curve: 'fold', toneHz: 600, punchSemitones: 5 }),
    '808 Swoon': create808({
      decayMs: 1600,
      driveDb: 10,
      curve: 'tube',
      toneHz: 1300,
      punchSemitones: -7,
      punchMs: 280,
    }),
  },
  synthBass: {
    'Sub Candlelight': createSynth({ ...SUB_BASS, waveform: 'saw', sineGain: 0.5, cutoffHz: 340, q: 1.3 }),
    'Bass Fingered': createString({
      body: 'pickup',
      decayMs: 3000,
      pickHz: 700,
      pickPosition: 0.24,
      damping: 0.5,
      releaseMs: 120,
    }),
  },
  bassLoop: {
    '808 Line Silk': playMelody(SILK_808, 'B1:10 B1:6 | G1:7 G1:7 ~A1 | D2:10 D2:6 | A1:6 A1:6 A1 ~C#2'),
    '808 Line Honey': playMelody(HONEY_808, 'B1:6 B1:8 B1 | . B1:6 B1 ~F#2 E2 D2'),
  },
  bell: { 'Bell Celesta': CELESTA, 'Bell Kalimba': KALIMBA },
  keys: { 'Piano Felt': FELT_PIANO, 'Keys Motel': REED_KEYS },
  pluck: { 'Guitar Steel': STEEL_GUITAR, 'Guitar Clean': ELECTRIC_GUITAR },
  pad: {
    'Choir Hush': HUM_CHOIR,
    'Pad Dusk': createSynth({ ...PAD, waveform: 'pulse', detuneCents: 8, cutoffHz: 1000, vibratoCents: 7 }),
  },
  lead: {
    'Flute Bamboo': BAMBOO_FLUTE,
    'Vox Angel': createSinging('solo', { vowels: ['ee', 'eh'], formantScale: 1.25, vibratoCents: 26 }),
  },
  melodyLoop: {
    'Heartbreak Guitar': mixParts(
      [
        playMelody(
          STEEL_GUITAR,
          'B2+D4 F#3 B3 F#4 C#4 D4 B3 F#3 | G2+D4 D3 B3 F#4 G4 F#4 D4 B3 | D3+F#4 A3 D4 A4 E4 F#4 D4 A3 | A2+E4 E3 A3 C#4 E4:1 F#4:1 E4 D4 C#4',
          { strumMs: 12 },
        ),
      ],
      { highPassHz: 110, chorusGain: 0.3, reverb: HALL },
    ),
    'Last Text': mixParts(
      [
        playMelody(
          FELT_PIANO,
          'B2+F#3+A3+D4:10 F#3+A3+D4:6 | G2+F#3+B3+D4:10 F#3+B3+D4:6 | D3+F#3+A3+E4:10 F#3+A3+D4:6 | A2+E3+A3+C#4:16',
          { pan: -0.15, strumMs: 20 },
        ),
        playMelody(
          FELT_PIANO,
          '. F#5 E5 D5 C#5:3 D5:3 B4 | .:4 B4 D5 F#5:6 E5 | . A5 F#5 E5 D5:3 E5:3 F#5 | E5:6 C#5 A4:8',
          { pan: 0.2 },
        ),
      ],
      { highPassHz: 100, wowCents: 5, reverb: HALL },
    ),
    'Motel Sunrise': mixParts(
      [
        playMelody(
          REED_KEYS,
          'B3+D4+F#4+A4:6 B3+D4+F#4+A4:10 | G3+B3+D4+F#4:6 G3+B3+D4+F#4:10 | A3+D4+F#4:6 A3+D4+F#4:10 | A3+C#4+E4:6 A3+C#4+E4+B4:10',
          { strumMs: 9 },
        ),
        playMelody(BAMBOO_FLUTE, 'F#5:6 ~A5 B5:4 A5 F#5 | D5:8 .:4 D5 E5 | F#5:6 ~A5 F#5:4 E5 D5 | E5:4 ~C#5:8 .:4', {
          gainDb: -3,
        }),
      ],
      { chorusGain: 0.35, reverb: HALL },
    ),
    'Kalimba Kisses': mixParts(
      [
        playMelody(KALIMBA, 'B4+F#5:3 D5:3 F#5 A5:3 F#5:3 E5 | B4+D5:3 F#5:3 B5 A5 F#5 E5 C#5'),
        playMelody(HUM_CHOIR, 'B3+F#4:16 | B3+E4:16', { gainDb: -9 }),
      ],
      { echo: { delayBeats: 0.75, wetDb: -11 }, reverb: PLATE },
    ),
    'Late Drive': mixParts(
      [
        playMelody(ELECTRIC_GUITAR, 'B3+F#4+A4+D5:6 C#5 D5 F#5:4 E5 | G3+D4+F#4+B4:6 A4 A3+E4+C#5:6 A4', {
          strumMs: 24,
        }),
      ],
      { chorusGain: 0.5, echo: { delayBeats: 1, wetDb: -13 }, reverb: HALL },
    ),
  },
}
