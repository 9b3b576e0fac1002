import { mixParts, playMelody } from '../../loops/loop'
import { create808 } from '../../voices/bass808'
import { createFm } from '../../voices/fm'
import { HALL, processVoice } from '../../voices/processing'
import { createSynth } from '../../voices/subtractive'
import { BRASS } from '../../voices/synthPatches'
import type { SampleRecipes } from '../packRecipe'

const QUAKE_808 = create808({
  holdMs: 300,
  decayMs: 1800,
  driveDb: 16,
  curve: 'tube',
  toneHz: 2400,
  punchSemitones: 29,
  punchMs: 100,
})
const STADIUM_BRASS = processVoice(
  createSynth({ ...BRASS, pairCount: 3, detuneCents: 16, width: 0.7, cutoffHz: 4200, sustain: 0.4 }),
  { driveDb: 10 },
)
const SCREECH_LEAD = processVoice(
  createFm({ ratio: 2, index: 4.5, indexDecayMs: 2600, decayMs: 3000, bendSemitones: -4, bendMs: 110, releaseMs: 70 }),
  { driveDb: 6, lowPassHz: 8000 },
)

export const DROP_ZONE_INSTRUMENTS: SampleRecipes = {
  bass808: { '808 Quake': QUAKE_808 },
  bassLoop: { '808 Line Quake': playMelody(QUAKE_808, 'F#1:12 . F#1 | .:3 F#1:3 F#1:4 ~F#2 A1 G1') },
  lead: { 'Brass Stadium': STADIUM_BRASS, 'Lead Screech': SCREECH_LEAD },
  melodyLoop: {
    'Stadium Horns': mixParts(
      [
        playMelody(
          STADIUM_BRASS,
          'F#3+F#4:3 F#3+F#4:3 F#3+F#4 . C#4+C#5 A3+A4 G3+G4 | F#3+F#4:3 F#3+F#4:3 A3+A4 G3+G4:4 E3+E4:4',
        ),
      ],
      { reverb: HALL },
    ),
    'Air Raid': mixParts(
      [playMelody(SCREECH_LEAD, 'F#5:3 F#5:3 F#5 . F#5:1 F#5:1 G5 ~F#5 | C#5:3 C#5:3 E5 . F#5 ~A5 G5')],
      { echo: { delayBeats: 0.75, wetDb: -12 }, reverb: HALL },
    ),
  },
}
