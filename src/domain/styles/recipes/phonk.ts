import { createEffectSlot } from '../../effects/effectPresets'
import type { Style } from '../style'

export const PHONK: Style = {
  packId: 'tape-ghosts',
  bpm: 132,
  swing: 0.15,
  progressions: [
    { scale: 'phrygian', chordDegrees: [0, 0, 0, 1] },
    { scale: 'phrygian', chordDegrees: [0, 1, 0, 1] },
    { scale: 'phrygian', chordDegrees: [0, 0, 1, 6] },
    { scale: 'harmonicMinor', chordDegrees: [0, 0, 5, 4] },
  ],
  motifs: [
    '1--1--5- 1-6-5-3-',
    '8-58-59- 8-5-7-5-',
    '5--5--6- 5--3--2-',
    '1-1-3-1- 5--4--2-',
    '8--5--8- 9-8-5-6-',
    '1--2--1- 5-56-5-3',
    '5-1-5-1- 6--5--3-',
  ],
  cadences: ['5--4--3- 1-3-1---', '8-8-5-5- 3-4-3-1-', '1--3--5- 8--5--3-', '5-53-31- 3--2--1-'],
  isMelodyHarmonized: false,
  bassFills: ['........ ......8-', '........ ....3-1-', '........ .....8--'],
  bassFillProbability: 0.15,
  parts: {
    melody: {
      sounds: { roles: ['cowbell'] },
      volume: 0.8,
      ducking: { depth: 0.3, releaseMs: 140 },
      createEffects: () => [createEffectSlot('echo', 'slapback'), createEffectSlot('reverb', 'bellPlate')],
    },
    bass: {
      sounds: { sampleIds: ['tape-ghosts/808-cassette', 'tape-ghosts/808-drift', 'tape-ghosts/808-rattle'] },
      volume: 0.52,
      ducking: { depth: 0.75, releaseMs: 160 },
      createEffects: () => [createEffectSlot('distortion', 'warm808')],
    },
    hats: { sounds: { roles: ['closedHat'] }, volume: 0.55, pan: 0.1 },
    kick: { sounds: { roles: ['kick'] }, volume: 0.6 },
    snare: { sounds: { roles: ['snare', 'clap'] }, volume: 0.75 },
    openHat: { sounds: { roles: ['openHat'] }, volume: 0.42, pan: -0.25 },
    accents: {
      sounds: { roles: ['chant'] },
      volume: 0.32,
      pan: 0.2,
      createEffects: () => [createEffectSlot('garble', 'memphisCrush'), createEffectSlot('paramEq', 'phoneCall')],
    },
    chords: {
      sounds: { sampleIds: ['tape-ghosts/choir-worn', 'black-candle/strings-funeral', 'drill-district/pad-fog'] },
      volume: 0.32,
      ducking: { depth: 0.5, releaseMs: 240 },
      createEffects: () => [createEffectSlot('chorus', 'warpedTape')],
    },
  },
}
