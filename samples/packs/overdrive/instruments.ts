import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFm } from '../../voices/fm'
import { createMallet } from '../../voices/mallets'
import { HALL, PLATE, processVoice, SAMPLER_8_BIT } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { MONO_LEAD, PAD, PLUCK, REESE, SUB_BASS, SUPERSAW } from '../../voices/synthPatches'
import type { SampleRecipes } from '../packRecipe'

const BLOWN_808 = create808({
  holdMs: 450,
  decayMs: 1300,
  driveDb: 28,
  curve: 'hard',
  toneHz: 4200,
  subGain: 0.1,
  presenceHz: 700,
})
const CHAINSAW_808 = create808({ holdMs: 200, decayMs: 1500, driveDb: 17, curve: 'fold', toneHz: 3600, subGain: 1.1 })
const RAGE_LEAD = processVoice(createSynth({ ...SUPERSAW, bendSemitones: -1, bendMs: 60 }), { driveDb: 6 })
const SQUARE_STACK = createSynth({
  ...SUPERSAW,
  waveform: 'square',
  pairCount: 2,
  detuneCents: 18,
  vibratoCents: 14,
  cutoffHz: 6000,
})
const CHIP_LEAD = createSynth({
  ...MONO_LEAD,
  waveform: 'pulse',
  cutoffHz: 11_000,
  bendSemitones: 12,
  bendMs: 22,
  releaseMs: 60,
})
const ACID_PLUCK = processVoice(
  createSynth({ ...PLUCK, pairCount: 0, q: 5, cutoffHz: 620, sweepOctaves: 3.2, sweepMs: 380 }),
  { driveDb: 9 },
)
const CHROME_BELL = createFm({ ratio: 7, index: 2.2, indexDecayMs: 800, decayMs: 1200 })
const WALL_PAD = createSynth({ ...PAD, pairCount: 3, detuneCents: 26, cutoffHz: 5200, attackMs: 60 })

export const OVERDRIVE_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Blown': BLOWN_808,
    '808 Chainsaw': CHAINSAW_808,
    '808 Fuzz': create808({
      decayMs: 1800,
      driveDb: 26,
      curve: 'tube',
      toneHz: 3000,
      punchSemitones: 26,
      punchMs: 150,
      presenceHz: 240,
      presenceGain: 1.5,
    }),
    '808 Glitch': processVoice(create808({ decayMs: 1300, driveDb: 10, curve: 'soft', toneHz: 2000 }), {
      crush: { bitDepth: 7, sampleRateHz: 1470 },
      lowPassHz: 5000,
    }),
    '808 Uppercut': create808({
      decayMs: 720,
      driveDb: 22,
      curve: 'hard',
      toneHz: 3200,
      punchSemitones: 36,
      punchMs: 110,
      clickGain: 0.4,
    }),
  },
  synthBass: {
    'Reese Engine': processVoice(createSynth({ ...REESE, detuneCents: 26, sineGain: 1.8, cutoffHz: 2200 }), {
      driveDb: 12,
      lowPassHz: 4500,
    }),
    'Bass Buzzer': createSynth({ ...SUB_BASS, waveform: 'pulse', cutoffHz: 900, q: 3, sweepOctaves: 2.5 }),
  },
  bassLoop: {
    '808 Line Blown': playMelody(
      BLOWN_808,
      'Bb1:6 Bb1:6 Bb1:4 | Gb1:6 Gb1:6 Gb1 ~Gb2 | Db2:6 Db2:6 Db2:4 | Ab1:6 Ab1:4 Ab1 ~C2:4',
    ),
    '808 Line Chainsaw': playMelody(CHAINSAW_808, 'Bb1:3 Bb1:5 .:4 Bb1:4 | Bb1:3 Bb1:3 Bb1:4 ~Bb2 Ab2 F2'),
  },
  bell: {
    'Bell Chrome': CHROME_BELL,
    'Bell Melted': processVoice(createMallet({ body: 'celesta', decayMs: 1100, hardness: 1, beatHz: 5 }), {
      driveDb: 13,
      curve: 'tube',
    }),
  },
  keys: {
    'Keys Arcade': processVoice(createFm({ ratio: 3, index: 2.4, indexDecayMs: 1500, decayMs: 1700 }), {
      crush: SAMPLER_8_BIT,
    }),
  },
  pluck: {
    'Pluck Acid': ACID_PLUCK,
    'Pluck Hyper': createSynth({ ...PLUCK, pairCount: 3, detuneCents: 22, width: 0.9, cutoffHz: 1100, decayMs: 650 }),
  },
  pad: { 'Pad Wall': WALL_PAD },
  lead: {
    'Lead Rage': RAGE_LEAD,
    'Lead Vamp': SQUARE_STACK,
    'Lead Chip': CHIP_LEAD,
    'Lead Hoover': createSynth({
      ...SUPERSAW,
      waveform: 'pulse',
      detuneCents: 34,
      bendSemitones: -5,
      bendMs: 130,
      cutoffHz: 5200,
      q: 1.5,
    }),
  },
  melodyLoop: {
    'Rage Anthem': mixParts(
      [
        playMelody(
          RAGE_LEAD,
          'Bb3+F4+Db5:3 Bb3+F4+Db5:3 Bb3+F4+C5 Bb3+F4+Db5:3 Bb3+F4+F5:3 Db5 | Gb3+Gb4+Db5:3 Gb3+Gb4+Db5:3 Gb3+Gb4+Bb4 Gb3+Gb4+Db5:3 Gb3+Gb4+Eb5:3 Db5 | Db4+Ab4+F5:3 Db4+Ab4+F5:3 Db4+Ab4+Eb5 Db4+Ab4+F5:3 Db4+Ab4+Ab5:3 F5 | Ab3+Ab4+Eb5:3 Ab3+Ab4+Eb5:3 Db5 Ab3+Eb4+C5:6 Ab4',
        ),
      ],
      { reverb: PLATE },
    ),
    'Vampire Hours': mixParts(
      [
        playMelody(
          SQUARE_STACK,
          'F5 Bb4 Db5 F5 ~Gb5 F5 Db5 Bb4 | Gb5 Bb4 Db5 Gb5 ~Ab5 Gb5 F5 Db5 | F5 Ab4 Db5 F5 ~Ab5 F5 Eb5 Db5 | Eb5 Ab4 C5 Eb5 ~F5:4 Eb5 C5',
        ),
        playMelody(WALL_PAD, 'Bb3+F4:16 | Gb3+Db4:16 | Ab3+F4:16 | Ab3+Eb4:16', { gainDb: -5 }),
      ],
      { driveDb: 4, reverb: PLATE },
    ),
    'Boss Level': mixParts(
      [
        playMelody(
          CHIP_LEAD,
          'Bb4:1 Db5:1 F5:1 Bb5:1 F5 Db5 Bb4:1 Db5:1 F5:1 C6:1 Db6 C6 | Bb4:1 Db5:1 Gb5:1 Bb5:1 Gb5 Db5 Ab4:1 C5:1 Eb5:1 Ab5:1 F5 Eb5',
        ),
      ],
      { chorusGain: 0.4, echo: { delayBeats: 0.75, wetDb: -9 }, reverb: PLATE },
    ),
    'Acid Rain': mixParts(
      [
        playMelody(
          ACID_PLUCK,
          'Bb3 Bb4:1 Bb3 F4:1 Bb3 Db5 Bb3:1 C5 Bb3:1 F4 | Bb3 Bb4:1 Bb3 Gb4:1 Bb3 F4 Bb3:1 Ab4 Bb3:1 Db4',
        ),
      ],
      { echo: { delayBeats: 0.5, wetDb: -9 }, reverb: PLATE },
    ),
    'Chrome Teeth': mixParts(
      [
        playMelody(CHROME_BELL, 'Bb5:3 F5:3 Db5 C5:3 Db5:3 F5 | Bb5:3 Gb5:3 Db5 Ab5:4 F5:4'),
        playMelody(RAGE_LEAD, '. Bb3+F4 . Bb3+F4 . Bb3+F4 . Bb3+F4 | . Bb3+Gb4 . Bb3+Gb4 . Ab3+F4 . Ab3+F4', {
          gainDb: -2,
        }),
      ],
      { reverb: HALL },
    ),
  },
}
