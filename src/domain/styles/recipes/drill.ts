import { createEffectSlot } from '../../effects/effectPresets'
import type { Style } from '../style'

export const DRILL: Style = {
  packId: 'drill-district',
  bpm: 144,
  swing: 0,
  progressions: [
    { scale: 'minor', chordDegrees: [0, 0, 5, 4] },
    { scale: 'minor', chordDegrees: [0, 5, 3, 4] },
    { scale: 'minor', chordDegrees: [0, 5, 0, 3] },
    { scale: 'harmonicMinor', chordDegrees: [0, 0, 3, 4] },
    { scale: 'phrygian', chordDegrees: [0, 0, 0, 1] },
  ],
  motifs: [
    '5--3--1- 5--6--5-',
    '1--2--3- 5--3--2-',
    '8--5--6- 5--3--2-',
    '3--2--3- 1--5--6-',
    '5--5--6- 5---3-2-',
    '1--5--8- 9--8--5-',
    '1-5-2-3- 5--2--3-',
    '8--9--8- 5-----6-',
  ],
  cadences: ['5--3--1- 3---2---', '8--6--5- 3--2--1-', '5--6--5- 3-------', '1--3--5- 6--5--3-'],
  isMelodyHarmonized: false,
  bassFills: ['........ ..8--5--', '........ ....8-7-', '........ ..5-8-1-', '........ .....8--', '......8- --1-5-8-'],
  bassFillProbability: 0.5,
  parts: {
    melody: {
      sounds: {
        sampleIds: [
          'drill-district/piano-cold',
          'drill-district/bell-ice',
          'drill-district/harp-sleet',
          'drill-district/keys-streetlight',
          'drill-district/koto-alley',
          'drill-district/vox-ghost',
        ],
      },
      volume: 0.68,
      createEffects: () => [createEffectSlot('chorus', 'wideKeys'), createEffectSlot('reverb', 'darkHall')],
    },
    bass: {
      sounds: { sampleIds: ['drill-district/808-slide', 'drill-district/808-warp', 'drill-district/808-tower'] },
      volume: 0.49,
      ducking: { depth: 0.7, releaseMs: 110 },
      createEffects: () => [createEffectSlot('distortion', 'warm808')],
    },
    hats: {
      sounds: { roles: ['closedHat'] },
      volume: 0.47,
      pan: -0.1,
      createEffects: () => [createEffectSlot('paramEq', 'crispHats')],
    },
    kick: { sounds: { roles: ['kick'] }, volume: 0.7 },
    snare: {
      sounds: { roles: ['snare'] },
      volume: 0.89,
      createEffects: () => [createEffectSlot('reverb', 'snareRoom')],
    },
    openHat: { sounds: { roles: ['openHat'] }, volume: 0.52, pan: 0.25 },
    accents: {
      sounds: { sampleIds: ['drill-district/rim-shot', 'drill-district/rim-railing', 'drill-district/perc-latch'] },
      volume: 0.56,
      pan: -0.3,
    },
    chords: {
      sounds: { sampleIds: ['drill-district/pad-fog', 'black-candle/strings-funeral', 'velvet-hours/choir-hush'] },
      volume: 0.28,
      createEffects: () => [createEffectSlot('paramEq', 'underwater'), createEffectSlot('reverb', 'darkHall')],
    },
  },
}
