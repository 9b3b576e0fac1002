import { createEffectSlot } from '../../effects/effectPresets'
import type { Style } from '../style'

export const MELODIC: Style = {
  packId: 'velvet-hours',
  bpm: 150,
  swing: 0.1,
  progressions: [
    { scale: 'minor', chordDegrees: [0, 5, 2, 6] },
    { scale: 'minor', chordDegrees: [0, 2, 5, 4] },
    { scale: 'minor', chordDegrees: [0, 6, 5, 6] },
    { scale: 'minor', chordDegrees: [5, 6, 0, 0] },
    { scale: 'minor', chordDegrees: [5, 3, 0, 6] },
    { scale: 'minor', chordDegrees: [3, 4, 0, 2] },
  ],
  motifs: [
    '1-5-8-5- 7-5-3-5-',
    '5--3--5- 7--5--4-',
    '..5-4-3- 2--3--1-',
    '3-5-8--- 7-5---3-',
    '8--7--5- 3-4-5---',
    '1-3-5-7- 8---5-4-',
    '5---4-5- 8--7--5-',
    '3--4--5- ..3-2-1-',
  ],
  cadences: ['5--4--3- 1-------', '8-7-5-4- 5---3---', '3-5-8--- 5-------', '5-3-1-3- 54--3-2-'],
  isMelodyHarmonized: false,
  bassFills: ['........ ......5-', '........ ....8---', '........ ....5-3-'],
  bassFillProbability: 0.1,
  parts: {
    melody: {
      sounds: {
        sampleIds: [
          'velvet-hours/guitar-steel',
          'velvet-hours/guitar-clean',
          'velvet-hours/piano-felt',
          'velvet-hours/keys-motel',
          'velvet-hours/bell-kalimba',
          'velvet-hours/flute-bamboo',
          'essentials/guitar-nylon',
        ],
      },
      volume: 0.72,
      createEffects: () => [createEffectSlot('echo', 'dottedBounce'), createEffectSlot('reverb', 'bellPlate')],
    },
    bass: {
      sounds: { sampleIds: ['velvet-hours/808-silk', 'velvet-hours/808-honey', 'velvet-hours/808-purr'] },
      volume: 0.59,
      ducking: { depth: 0.65, releaseMs: 150 },
    },
    hats: { sounds: { roles: ['closedHat'] }, volume: 0.5, pan: 0.1 },
    kick: { sounds: { roles: ['kick'] }, volume: 0.59 },
    snare: {
      sounds: { roles: ['snare', 'clap'] },
      volume: 0.81,
      createEffects: () => [createEffectSlot('reverb', 'snareRoom')],
    },
    openHat: { sounds: { roles: ['openHat'] }, volume: 0.45, pan: -0.25 },
    accents: {
      sounds: { sampleIds: ['velvet-hours/rim-side-stick', 'velvet-hours/snap-velvet', 'velvet-hours/shaker-sugar'] },
      volume: 0.52,
      pan: 0.3,
    },
    chords: {
      sounds: { sampleIds: ['velvet-hours/pad-dusk', 'velvet-hours/choir-hush', 'essentials/pad-warm'] },
      volume: 0.34,
      ducking: { depth: 0.3, releaseMs: 220 },
      createEffects: () => [createEffectSlot('paramEq', 'clearThe808'), createEffectSlot('reverb', 'bellPlate')],
    },
  },
}
