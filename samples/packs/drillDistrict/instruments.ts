import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFlute } from '../../voices/flute'
import { createFm } from '../../voices/fm'
import { createPiano } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { createString } from '../../voices/pluckedString'
import { CAVERN, HALL, processVoice } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { PAD, REESE, STRINGS } from '../../voices/synthPatches'
import { createReverseSwell } from '../../voices/transitions'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const SLIDE_808 = create808({
  holdMs: 800,
  decayMs: 1300,
  driveDb: 13,
  curve: 'tube',
  toneHz: 1200,
  punchSemitones: 12,
  presenceHz: 420,
  presenceGain: 0.9,
})
const WARP_808 = create808({
  holdMs: 500,
  decayMs: 1400,
  driveDb: 13,
  curve: 'fold',
  toneHz: 1700,
  punchSemitones: 15,
  subGain: 0.9,
})
const COLD_PIANO = createPiano({ hammerHz: 1150, decayMs: 7000, detuneCents: 2.5, releaseMs: 700 })
const ICE_BELL = createFm({ ratio: 5.19, index: 1.1, indexDecayMs: 900, decayMs: 1500, strikeRatio: 9 })
const HARP = createString({ body: 'harp', decayMs: 2400, pickHz: 2100, pickPosition: 0.42, releaseMs: 900 })
const STACCATO_STRINGS = processVoice(
  createSynth({ ...STRINGS, attackMs: 12, decayMs: 520, sustain: 0, releaseMs: 160, sweepOctaves: 0.6 }),
  { eq: { frequencyHz: 2400, gainDb: 5, q: 2 } },
)
const GHOST_VOCAL = createSinging('solo', {
  vowels: ['oo', 'ah'],
  formantScale: 1.15,
  bendSemitones: -1.5,
  bendMs: 130,
})
const FOG_PAD = createSynth({ ...PAD, waveform: 'square', cutoffHz: 850, q: 1.6 })

export const DRILL_DISTRICT_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Slide': SLIDE_808,
    '808 Warp': WARP_808,
    '808 Tower': create808({
      decayMs: 2200,
      driveDb: 16,
      curve: 'soft',
      toneHz: 700,
      punchSemitones: 24,
      punchMs: 45,
      subGain: 0.1,
    }),
    '808 Nasal': processVoice(create808({ holdMs: 250, decayMs: 1300, driveDb: 17, curve: 'hard', toneHz: 2200 }), {
      eq: { frequencyHz: 640, gainDb: 11, q: 2.5 },
    }),
    '808 Curb': create808({ decayMs: 900, driveDb: 8, curve: 'tube', toneHz: 1500, punchSemitones: 19, punchMs: 170 }),
  },
  synthBass: {
    'Reese Tunnel': createSynth({
      ...REESE,
      detuneCents: 32,
      sineGain: 1.9,
      cutoffHz: 900,
      q: 1.4,
      sweepOctaves: -1.5,
      sweepMs: 1400,
    }),
    'Bass Hollow': createFm({ ratio: 2, index: 3.6, indexDecayMs: 2600, decayMs: 2600, releaseMs: 90 }),
  },
  bassLoop: {
    '808 Line Slide': playMelody(
      SLIDE_808,
      'G1:10 G1 ~G2 ~F2 | Eb2:6 Eb2:6 ~Bb2 ~G2 | C2:10 C2:3 ~C3:3 | D2:6 D2:4 ~Eb2 ~D2 ~A1',
    ),
    '808 Line Warp': playMelody(WARP_808, 'G1:6 G1:5 .:1 G2 ~Bb2 | G1:6 . G1 ~D2 G2:1 ~A2:1 ~G2'),
  },
  bell: {
    'Bell Ice': ICE_BELL,
    'Bell Gamelan': createMallet({ body: 'gamelan', decayMs: 1700, hardness: 0.9, beatHz: 4 }),
  },
  keys: {
    'Piano Cold': COLD_PIANO,
    'Keys Streetlight': createFm({ ratio: 3, index: 0.9, indexDecayMs: 2600, decayMs: 3000, strikeRatio: 11 }),
  },
  pluck: {
    'Harp Sleet': HARP,
    'Strings Staccato': STACCATO_STRINGS,
    'Koto Alley': createString({ body: 'zither', decayMs: 1300, pickHz: 6000, pickPosition: 0.11 }),
  },
  pad: { 'Pad Fog': FOG_PAD },
  lead: {
    'Vox Ghost': GHOST_VOCAL,
    'Flute Reed': createFlute({
      harmonics: [1, 0.2, 0.6, 0.15, 0.3, 0.08],
      breathGain: 0.12,
      bendSemitones: -1,
      bendMs: 150,
    }),
  },
  melodyLoop: {
    'Cold Estate': mixParts(
      [
        playMelody(
          COLD_PIANO,
          'D5:3 Bb4:3 G4 D5:3 Eb5:3 D5 | Eb5:3 Bb4:3 G4 Eb5:3 D5:3 Bb4 | Eb5:3 C5:3 G4 G5:3 F5:3 Eb5 | D5:3 A4:3 F4 Bb4:4 A4:4',
          { pan: 0.2 },
        ),
        playMelody(COLD_PIANO, 'G2+D3+Bb3:16 | Eb3+G3+Bb3:16 | C3+G3+Eb4:16 | D3+A3+D4:16', { pan: -0.2, strumMs: 18 }),
      ],
      { highPassHz: 110, wowCents: 6, reverb: CAVERN },
    ),
    'Ghost Call': mixParts(
      [
        playMelody(
          GHOST_VOCAL,
          'D5:4 ~Eb5 ~D5 . Bb4 A4 ~Bb4 | G4:8 .:4 Bb4 ~D5 | Eb5:4 ~G5 ~Eb5 . D5 C5:4 | D5:6 ~A4:4 .:6',
        ),
        playMelody(FOG_PAD, 'G3+Bb3+D4:16 | G3+Bb3+Eb4:16 | G3+C4+Eb4:16 | F3+A3+D4:16', { gainDb: -4 }),
      ],
      { echo: { delayBeats: 0.75, wetDb: -10 }, reverb: CAVERN },
    ),
    'Black Ice': mixParts(
      [
        playMelody(
          HARP,
          'G3 D4 A4 Bb4 D5 Bb4 A4 D4 | Eb3 Bb3 G4 A4 Bb4 A4 G4 Bb3 | C3 G3 D4 Eb4 G4 Eb4 D4 G3 | D3 A3 D4 F4 A4 Bb4 A4 F4',
          { pan: -0.2 },
        ),
        playMelody(ICE_BELL, 'G5:6 A5:6 Bb5:4 | G5:16 | Eb5:6 G5:6 Bb5:4 | A5:16', { gainDb: -4, pan: 0.3 }),
      ],
      { reverb: HALL },
    ),
    'Chase Strings': mixParts(
      [
        playMelody(
          STACCATO_STRINGS,
          'G3+D4:3 G3+D4:3 G3+Eb4 G3+D4:3 G3+D4:3 G3+Bb4 | G3+A4:3 G3+G4:3 G3+D4 G3+Eb4:3 G3+D4:3 F3+C4',
        ),
      ],
      { reverb: HALL },
    ),
    'Rewind Keys': mixParts(
      [
        playMelody(
          createReverseSwell(createPiano({ hammerHz: 1600, decayMs: 9000 }), 2),
          'G3+Bb4+D5:8 G3+A4+D5:8 | Eb3+G4+Eb5:8 D3+A4+D5:8',
        ),
      ],
      { wowCents: 10, echo: { delayBeats: 0.5, wetDb: -9 }, reverb: HALL },
    ),
  },
}
