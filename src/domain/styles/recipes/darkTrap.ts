import { createEffectSlot } from '../../effects/effectPresets'
import type { Style } from '../style'

export const DARK_TRAP: Style = {
  packId: 'black-candle',
  bpm: 142,
  swing: 0,
  progressions: [
    { scale: 'harmonicMinor', chordDegrees: [0, 0, 5, 4] },
    { scale: 'harmonicMinor', chordDegrees: [0, 5, 3, 4] },
    { scale: 'harmonicMinor', chordDegrees: [0, 3, 0, 4] },
    { scale: 'minor', chordDegrees: [0, 0, 5, 3] },
    { scale: 'phrygian', chordDegrees: [0, 0, 5, 1] },
  ],
  motifs: [
    '5-3-1-5- 6-5-3-2-',
    '1--5--3- 2--3--5-',
    '8-5-3-5- 6--5--3-',
    '5--6--5- 3---2---',
    '1-3-5-8- 7-8-5---',
    '8--7--8- 5-6-5-3-',
    '1-5-6-5- 1-5-3-2-',
    '5---3-2- 3--1--5-',
  ],
  cadences: ['5-3-1-5- 4--3--2-', '5--6--5- 3-2-1---', '8--5--3- 5---4-3-', '3--2--3- 5-------', '1-3-5-6- 5---3---'],
  isMelodyHarmonized: false,
  bassFills: ['........ ......8-', '........ ....8-5-', '........ ....3---'],
  bassFillProbability: 0.1,
  parts: {
    melody: {
      sounds: {
        sampleIds: [
          'black-candle/bell-music-box',
          'black-candle/piano-attic',
          'black-candle/harpsichord-manor',
          'essentials/bell-glass',
          'essentials/bell-glock',
          'essentials/piano-grand',
        ],
      },
      volume: 0.68,
      createEffects: () => [createEffectSlot('paramEq', 'clearThe808'), createEffectSlot('reverb', 'darkHall')],
    },
    bass: {
      sounds: {
        sampleIds: [
          'black-candle/808-tomb',
          'black-candle/808-demon',
          'black-candle/808-seance',
          'essentials/808-trunk',
        ],
      },
      volume: 0.52,
      ducking: { depth: 0.7, releaseMs: 140 },
      createEffects: () => [createEffectSlot('distortion', 'warm808')],
    },
    hats: { sounds: { roles: ['closedHat'] }, volume: 0.52, pan: 0.1 },
    kick: { sounds: { roles: ['kick'] }, volume: 0.64 },
    snare: {
      sounds: { roles: ['snare', 'clap'] },
      volume: 0.85,
      createEffects: () => [createEffectSlot('reverb', 'snareRoom')],
    },
    openHat: { sounds: { roles: ['openHat'] }, volume: 0.49, pan: -0.25 },
    accents: { sounds: { roles: ['rim'] }, volume: 0.58, pan: 0.3 },
    chords: {
      sounds: { sampleIds: ['black-candle/choir-requiem', 'black-candle/strings-funeral', 'essentials/choir-gospel'] },
      volume: 0.28,
      ducking: { depth: 0.3, releaseMs: 220 },
      createEffects: () => [createEffectSlot('reverb', 'darkHall')],
    },
  },
}
