import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFlute } from '../../voices/flute'
import { createFm } from '../../voices/fm'
import { createOrgan } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { CAVERN, HALL, PLATE, processVoice } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { PAD, PLUCK, STRINGS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const CUSHION_808 = create808({
  holdMs: 120,
  decayMs: 1500,
  driveDb: 4,
  curve: 'tube',
  toneHz: 800,
  punchSemitones: 16,
  clickGain: 0.04,
})
const DREAM_KEYS = createFm({
  ratio: 1,
  index: 0.9,
  indexDecayMs: 3000,
  decayMs: 4800,
  strikeRatio: 18,
  vibratoCents: 6,
})
const GLASS_BOWL = createMallet({ body: 'glassBowl', decayMs: 2800, hardness: 0.9, beatHz: 3 })
const MARIMBA = createMallet({ body: 'marimba', decayMs: 700, hardness: 0.8 })
const STEEL_PAN = createMallet({ body: 'steelPan', decayMs: 1100, hardness: 0.8 })
const OCARINA = createFlute({ harmonics: [1, 0.04, 0.07], breathGain: 0.08, chiffGain: 0.2, glideMs: 60 })
const PAN_FLUTE = createFlute({
  harmonics: [1, 0.02, 0.35, 0.01, 0.1],
  breathGain: 0.55,
  chiffGain: 1.4,
  vibratoCents: 8,
})
const AURORA_PAD = createSynth({ ...PAD, waveform: 'pulse', cutoffHz: 2300, q: 2.2, sweepOctaves: -2, sweepMs: 3000 })
const HEAVEN_CHOIR = createSinging('choir', { vowels: ['ah', 'eh'], formantScale: 1.22, breathGain: 0.35 })
const BUBBLE_PLUCK = createSynth({
  ...PLUCK,
  waveform: 'square',
  pairCount: 0,
  q: 3.5,
  sweepOctaves: 3,
  sweepMs: 160,
  decayMs: 600,
})

export const CLOUD_NINE_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Cushion': CUSHION_808,
    '808 Gumdrop': create808({
      decayMs: 700,
      driveDb: 8,
      curve: 'fold',
      toneHz: 1100,
      punchSemitones: 20,
      punchMs: 120,
    }),
  },
  bassLoop: {
    '808 Line Cushion': playMelody(CUSHION_808, 'C#2:11 C#2:5 | D#2:6 D#2:8 ~F#2 | G#1:11 G#1:5 | B1:6 B1:6 F#2 ~D#2'),
  },
  bell: {
    'Bell Crystal': GLASS_BOWL,
    'Bell Steel Pan': STEEL_PAN,
    'Bell Twinkle': processVoice(createFm({ ratio: 4, index: 1.4, indexDecayMs: 500, decayMs: 900 }), {
      echo: { delayBeats: 0.5, wetDb: -9 },
    }),
  },
  keys: { 'Keys Dream': DREAM_KEYS, 'Organ Sunday': createOrgan({ drawbars: [8, 3, 0, 5, 0, 0, 4], vibratoCents: 9 }) },
  pluck: { 'Pluck Bubble': BUBBLE_PLUCK, 'Marimba Island': MARIMBA },
  pad: { 'Pad Aurora': AURORA_PAD, 'Choir Heaven': HEAVEN_CHOIR, 'Strings Cirrus': createSynth(STRINGS) },
  lead: { 'Flute Ocarina': OCARINA, 'Flute Pan': PAN_FLUTE },
  melodyLoop: {
    'Head In The Clouds': mixParts(
      [
        playMelody(
          DREAM_KEYS,
          'C#3+B3+E4+G#4:10 B3+D#4+G#4:6 | D#3+C#4+F#4+A#4:16 | G#3+B3+D#4+F#4:10 B3+D#4+A#4:6 | B2+A#3+D#4+F#4:16',
          { strumMs: 26 },
        ),
        playMelody(
          OCARINA,
          '.:4 G#5 B5 D#6:4 ~C#6:4 | A#5:6 F#5 ~G#5 ~A#5:4 . | B5:4 A#5 F#5 D#5:6 F#5 | ~G#5 ~F#5:8 .:6',
          { gainDb: -4 },
        ),
      ],
      { chorusGain: 0.45, reverb: HALL },
    ),
    'Northern Lights': mixParts(
      [
        playMelody(HEAVEN_CHOIR, 'C#4+E4+B4:16 | D#4+F#4+A#4:16 | D#4+G#4+B4:16 | D#4+F#4+B4:16', { gainDb: -2 }),
        playMelody(GLASS_BOWL, 'G#5:6 E5:6 B5:4 | A#5:6 F#5:6 C#6:4 | B5:6 G#5:6 D#6:4 | C#6:4 B5:4 F#5:8'),
      ],
      { echo: { delayBeats: 1.5, wetDb: -10 }, reverb: CAVERN },
    ),
    'Island Hopping': mixParts(
      [
        playMelody(
          MARIMBA,
          'G#3+D#4:3 G#3+D#4:3 B3+F#4 . G#3+D#4 B3+F#4:4 | E3+B3:3 E3+B3:3 G#3+E4 . F#3+C#4 A#3+F#4:4',
          { pan: -0.3 },
        ),
        playMelody(STEEL_PAN, 'D#5:3 B4:3 G#4 . B4 C#5 D#5 | E5:3 D#5:3 B4 C#5:4 A#4:4', { pan: 0.3 }),
      ],
      { reverb: PLATE },
    ),
    'Bubble Bath': mixParts(
      [
        playMelody(BUBBLE_PLUCK, 'G#4 D#5 B4:1 F#5 D#5:1 A#5 F#5 D#5 B4 | E4 B4 G#4:1 D#5 B4:1 F#5 C#5 A#4 F#4'),
        playMelody(AURORA_PAD, 'G#3+B3+D#4:16 | G#3+B3+E4:8 F#3+A#3+C#4:8', { gainDb: -6 }),
      ],
      { echo: { delayBeats: 0.75, wetDb: -9 }, reverb: HALL },
    ),
  },
}
