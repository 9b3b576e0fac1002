import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createOrgan, createPiano } from '../../voices/keyboards'
import { createMallet } from '../../voices/mallets'
import { createString } from '../../voices/pluckedString'
import { CAVERN, HALL, layerVoices, playRecording, processVoice, stackIntervals } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { BRASS, MONO_LEAD, REESE, STRINGS } from '../../voices/synthPatches'
import { createSinging } from '../../voices/vocals'
import type { SampleRecipes } from '../packRecipe'

const TOMB_808 = create808({
  holdMs: 350,
  decayMs: 1700,
  driveDb: 7,
  curve: 'soft',
  toneHz: 800,
  punchSemitones: 17,
  punchMs: 130,
})
const DEMON_808 = create808({
  decayMs: 1500,
  driveDb: 19,
  curve: 'tube',
  toneHz: 1900,
  subGain: 0.1,
  presenceHz: 520,
  presenceGain: 0.8,
})
const MUSIC_BOX = createMallet({ body: 'musicBox', decayMs: 1700, hardness: 1, beatHz: 2 })
const CHURCH_BELL = createMallet({ body: 'churchBell', decayMs: 2400, hardness: 0.9 })
const UPRIGHT_PIANO = createPiano({ hammerHz: 1500, decayMs: 5200, detuneCents: 5 })
const ORGAN = createOrgan({ drawbars: [8, 7, 5, 6, 0, 4, 5], vibratoCents: 4 })
const HARPSICHORD = stackIntervals(
  createString({ body: 'zither', decayMs: 1900, pickHz: 9000, pickPosition: 0.11, damping: 0.08, releaseMs: 200 }),
  [0, 12],
)
const CHOIR = createSinging('choir', { vowels: ['oh', 'ah'] })
const LOW_STRINGS = createSynth({ ...STRINGS, cutoffHz: 2100 })
const DOOM_BRASS = processVoice(createSynth({ ...BRASS, cutoffHz: 1500, detuneCents: 14, sustain: 0.45 }), {
  driveDb: 11,
  curve: 'tube',
})

export const BLACK_CANDLE_INSTRUMENTS: SampleRecipes = {
  bass808: {
    '808 Tomb': TOMB_808,
    '808 Demon': DEMON_808,
    '808 Hearse': create808({
      decayMs: 1000,
      driveDb: 13,
      curve: 'hard',
      toneHz: 1100,
      punchSemitones: 31,
      punchMs: 55,
    }),
    '808 Seance': create808({
      decayMs: 2000,
      driveDb: 10,
      curve: 'fold',
      toneHz: 900,
      punchSemitones: 7,
      punchMs: 260,
      subGain: 0.8,
    }),
    '808 Nail': layerVoices(
      create808({ decayMs: 700, driveDb: 5, curve: 'tube', toneHz: 2400 }),
      playRecording('bd_zum'),
      -4,
    ),
  },
  synthBass: {
    'Reese Abyss': createSynth({ ...REESE, pairCount: 2, detuneCents: 32, cutoffHz: 430 }),
    'Bass Pedal Organ': createOrgan({ drawbars: [8, 7, 6, 5, 2, 4, 3], vibratoCents: 0 }),
  },
  bassLoop: {
    '808 Line Tomb': playMelody(TOMB_808, 'C2:10 C2:6 | Ab1:7 Ab1:7 Ab1 | F1:10 F1:4 ~F2 | G1:6 G1:6 ~B1:4'),
    '808 Line Demon': playMelody(DEMON_808, 'C2:3 C2:3 C2:8 . | C2:8 . C2 ~Eb2 ~B1'),
  },
  bell: { 'Bell Music Box': MUSIC_BOX, 'Bell Steeple': CHURCH_BELL },
  keys: { 'Piano Attic': UPRIGHT_PIANO, 'Organ Chapel': ORGAN },
  pluck: {
    'Harpsichord Manor': HARPSICHORD,
    'Pizzicato Spider': createString({ body: 'harp', decayMs: 600, pickHz: 1700, pickPosition: 0.33, damping: 0.5 }),
  },
  pad: { 'Choir Requiem': CHOIR, 'Strings Funeral': LOW_STRINGS },
  lead: {
    'Brass Doom': DOOM_BRASS,
    'Lead Theremin': createSynth({
      ...MONO_LEAD,
      waveform: 'triangle',
      vibratoCents: 22,
      bendSemitones: -2,
      bendMs: 140,
    }),
  },
  melodyLoop: {
    'Cursed Lullaby': mixParts(
      [
        playMelody(
          MUSIC_BOX,
          'G5 Eb5 C5 G5 Ab5 G5 Eb5 D5 | Ab5 Eb5 C5 Ab5 C6:4 B5 G5 | Ab5 F5 C5 Ab5 G5 F5 Eb5 F5 | G5 D5 B4 G5 F5:3 Eb5:3 D5',
        ),
        playMelody(LOW_STRINGS, 'C3+G3+Eb4:16 | Ab2+Ab3+Eb4:16 | F3+Ab3+C4:16 | G2+G3+B3:16', { gainDb: -7 }),
      ],
      { highPassHz: 120, wowCents: 9, reverb: HALL },
    ),
    'Midnight Mass': mixParts(
      [
        playMelody(CHOIR, 'C3+G3+Eb4:16 | C3+Ab3+Eb4:16 | C3+Ab3+F4:16 | B2+G3+D4:16'),
        playMelody(CHURCH_BELL, 'C5:6 C5:6 G4:4 | C5:12 .:4 | F5:6 F5:6 C5:4 | D5:8 B4:8', { gainDb: -1 }),
      ],
      { reverb: CAVERN },
    ),
    'Attic Piano': mixParts(
      [
        playMelody(
          UPRIGHT_PIANO,
          'C5+G5:3 Eb5:3 D5 Eb5:3 G5:3 Ab5 | C5+Ab5:3 Eb5:3 D5 Eb5:8 | C5+Ab5:3 F5:3 Eb5 F5:3 Ab5:3 C6 | D5+B5:6 G5 Ab5:4 G5:4',
          { pan: 0.2 },
        ),
        playMelody(UPRIGHT_PIANO, 'C3+G3+Eb4:16 | Ab2+Eb3+C4:16 | F2+F3+Ab3:16 | G2+D3+B3:16', {
          pan: -0.2,
          strumMs: 22,
        }),
      ],
      { highPassHz: 100, reverb: HALL },
    ),
    'Manor Staircase': mixParts(
      [playMelody(HARPSICHORD, 'C4 G4 Eb4 G4 B3 G4 D4 G4 | C4 Ab4 Eb4 Ab4 G4:1 F4:1 Eb4:1 D4:1 Eb4 B3')],
      { chorusGain: 0.3, reverb: HALL },
    ),
    'Doom Horns': mixParts(
      [playMelody(DOOM_BRASS, 'C3+G3+C4:6 C3+G3+C4 .:4 Eb3+Eb4 D3+D4 | C3+G3+C4:6 . Ab2+Eb3+Ab3:4 B2+G3+B3:4')],
      { highPassHz: 110, chorusGain: 0.35, reverb: HALL },
    ),
  },
}
