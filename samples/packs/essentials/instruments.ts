import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFlute } from '../../voices/flute'
import { createFm } from '../../voices/fm'
import { createPiano } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { createString } from '../../voices/pluckedString'
import { HALL, PLATE, processVoice } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { BRASS, MONO_LEAD, PAD, PLUCK, REESE, SUB_BASS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const TRUNK_808 = create808({ decayMs: 2000, driveDb: 11, curve: 'tube', toneHz: 1600 })
const GRAVEL_808 = create808({
  decayMs: 1500,
  driveDb: 20,
  curve: 'hard',
  toneHz: 2600,
  punchSemitones: 27,
  punchMs: 90,
})
const GLASS_BELL = createFm({ ratio: 3.5, index: 1.7, indexDecayMs: 1300, decayMs: 1700, releaseMs: 900 })
const GRAND_PIANO = createPiano({ hammerHz: 2100, decayMs: 6000 })
const TINE_KEYS = createFm({ ratio: 1, index: 1.5, indexDecayMs: 2400, decayMs: 3800, strikeRatio: 14, releaseMs: 250 })
const NYLON_GUITAR = createString({ body: 'guitar', decayMs: 2300, pickHz: 2600, pickPosition: 0.19 })
const SAW_PLUCK = createSynth(PLUCK)
const WARM_PAD = createSynth(PAD)
const FLUTE = createFlute({ harmonics: [1, 0.38, 0.17, 0.05], breathGain: 0.2 })
const BRASS_STAB = processVoice(createSynth(BRASS), { driveDb: 5 })

export const ESSENTIALS_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Trunk': TRUNK_808,
    '808 Gravel': GRAVEL_808,
    '808 Clean': create808({ decayMs: 1700, driveDb: 1, curve: 'soft', toneHz: 900, punchSemitones: 12, punchMs: 40 }),
    '808 Stub': create808({
      decayMs: 620,
      driveDb: 8,
      curve: 'soft',
      toneHz: 2000,
      punchSemitones: 30,
      clickGain: 0.3,
    }),
    '808 Growl': create808({ decayMs: 1400, driveDb: 12, curve: 'fold', subGain: 0.8, toneHz: 1300, punchMs: 120 }),
  },
  synthBass: {
    'Sub Floor': createSynth(SUB_BASS),
    'Reese Smooth': createSynth(REESE),
  },
  bassLoop: {
    '808 Line Trunk': playMelody(TRUNK_808, 'F1:7 F1:7 F1 | Db2:10 Db2:4 ~C2 | Bb1:7 Bb1:7 Bb1 | C2:8 C2:4 ~Eb2 ~C2'),
    '808 Line Gravel': playMelody(GRAVEL_808, 'F1:6 F1:6 .:4 | . F1 F1:4 ~F2 Eb2:4 C2'),
  },
  bell: {
    'Bell Glass': GLASS_BELL,
    'Bell Glock': createMallet({ body: 'glockenspiel', decayMs: 1600, hardness: 0.9 }),
  },
  keys: { 'Piano Grand': GRAND_PIANO, 'Keys Tine': TINE_KEYS },
  pluck: { 'Guitar Nylon': NYLON_GUITAR, 'Pluck Neon': SAW_PLUCK },
  pad: { 'Pad Warm': WARM_PAD, 'Choir Gospel': createSinging('choir', { vowels: ['ah', 'ah'] }) },
  lead: { 'Flute Smoke': FLUTE, 'Brass Trophy': BRASS_STAB, 'Lead Square': createSynth(MONO_LEAD) },
  melodyLoop: {
    'Glass Bells': mixParts(
      [
        playMelody(
          GLASS_BELL,
          'F5:3 C6:3 Ab5 G5:3 Ab5:3 C5 | F5:3 Db6:3 Ab5 G5:3 Ab5:3 Db5 | F5:3 Db6:3 Bb5 Ab5:3 Bb5:3 F5 | G5:3 C6:3 G5 Eb5:4 G5 Eb5',
        ),
        playMelody(WARM_PAD, 'F3+Ab3+C4:16 | F3+Ab3+Db4:16 | F3+Bb3+Db4:16 | Eb3+G3+C4:16', { gainDb: -8 }),
      ],
      { echo: { delayBeats: 0.75, wetDb: -14 }, reverb: HALL },
    ),
    'Smoke Flute': mixParts(
      [
        playMelody(
          FLUTE,
          'C5:4 F5 G5 Ab5:6 G5:1 Ab5:1 | F5:10 . Eb5 F5 | Db5:4 F5 Bb5:4 ~Ab5 F5:4 | G5:6 ~Ab5:1 ~G5:1 Eb5:4 C5 .',
        ),
        playMelody(TINE_KEYS, 'F3+Ab3+C4+Eb4:16 | Db3+Ab3+C4+F4:16 | Bb2+Ab3+Db4+F4:16 | C3+G3+Bb3+Eb4:16', {
          gainDb: -2,
          strumMs: 14,
        }),
      ],
      { wowCents: 5, reverb: HALL },
    ),
    'Corner Piano': mixParts(
      [
        playMelody(
          GRAND_PIANO,
          'C5 Ab4 F4 C5 Db5 C5 Ab4 F4 | Db5 Ab4 F4 Db5 Eb5 Db5 Ab4 F4 | Db5 Bb4 F4 Db5 F5 Db5 Bb4 F4 | C5 G4 Eb4 C5 Eb5:3 Db5:3 C5',
          { pan: 0.2 },
        ),
        playMelody(GRAND_PIANO, 'F2+C3+Ab3:16 | Db3+Ab3:16 | Bb2+F3:16 | C3+G3:16', { pan: -0.2, strumMs: 10 }),
      ],
      { highPassHz: 90, reverb: HALL },
    ),
    'Trophy Horns': mixParts(
      [
        playMelody(
          BRASS_STAB,
          'F3+C4+F4:3 F3+C4+F4:3 F3+C4+F4 .:4 Ab3+Eb4+Ab4 G3+Eb4+G4 | F3+C4+F4:6 . Db3+Ab3+Db4:4 Eb3+Bb3+Eb4:4',
        ),
      ],
      { chorusGain: 0.4, reverb: PLATE },
    ),
    'Neon Steps': mixParts(
      [playMelody(SAW_PLUCK, 'F4 C5:1 F4 Ab4:1 C5 F5 C5 Eb5 C5 | F4 C5:1 F4 Ab4:1 C5 G5 Ab5 G5 Eb5')],
      { echo: { delayBeats: 0.75, wetDb: -8 }, reverb: PLATE },
    ),
  },
}
