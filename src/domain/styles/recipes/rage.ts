import { createEffectSlot } from '../../effects/effectPresets'
import type { Style } from '../style'

export const RAGE: Style = {
  packId: 'overdrive',
  bpm: 160,
  swing: 0,
  progressions: [
    { scale: 'minor', chordDegrees: [0, 5, 2, 6] },
    { scale: 'minor', chordDegrees: [0, 0, 5, 6] },
    { scale: 'minor', chordDegrees: [0, 5, 0, 4] },
    { scale: 'minor', chordDegrees: [5, 5, 0, 6] },
    { scale: 'phrygian', chordDegrees: [0, 1, 0, 1] },
  ],
  motifs: [
    '3-.3-.2- 3-.5-.3-',
    '5-1-3-5- 6-5-3-1-',
    '8-.8-.5- 8-.9-.8-',
    '5.5.8-5. 5.3-5-6-',
    '8-5-8-5- 7-5-3-5-',
    '1358-.5- 1358-.7-',
    '5-.5-.5- 6-5-.3-.',
  ],
  cadences: ['5-.5-.3- 1---3-5-', '8-7-5-3- 5.5.5-4-', '3-.5-.8- 8-----5-', '5.5.3.3. 1-3-5-8-'],
  isMelodyHarmonized: true,
  bassFills: ['........ ......8-', '........ ....8-1-', '........ ....8---'],
  bassFillProbability: 0.2,
  parts: {
    melody: {
      sounds: {
        sampleIds: ['overdrive/lead-rage', 'overdrive/lead-vamp', 'overdrive/lead-chip', 'overdrive/lead-hoover'],
      },
      volume: 0.55,
      ducking: { depth: 0.4, releaseMs: 160 },
      createEffects: () => [createEffectSlot('chorus', 'rageLead'), createEffectSlot('reverb', 'bellPlate')],
    },
    bass: {
      sounds: {
        sampleIds: ['overdrive/808-blown', 'overdrive/808-chainsaw', 'overdrive/808-fuzz', 'overdrive/808-glitch'],
      },
      volume: 0.53,
      ducking: { depth: 0.7, releaseMs: 120 },
      createEffects: () => [createEffectSlot('distortion', 'blownSpeaker')],
    },
    hats: {
      sounds: { roles: ['closedHat'] },
      volume: 0.52,
      createEffects: () => [createEffectSlot('flanger', 'hatSweep')],
    },
    kick: {
      sounds: { roles: ['kick'] },
      volume: 0.42,
      createEffects: () => [createEffectSlot('distortion', 'clippedKick')],
    },
    snare: { sounds: { roles: ['snare', 'clap'] }, volume: 0.77 },
    openHat: { sounds: { roles: ['openHat'] }, volume: 0.47, pan: 0.25 },
    accents: { sounds: { sampleIds: ['overdrive/chant-what', 'essentials/chant-hey'] }, volume: 0.28, pan: -0.2 },
    chords: {
      sounds: { sampleIds: ['overdrive/pad-wall', 'essentials/pad-warm'] },
      volume: 0.34,
      ducking: { depth: 0.6, releaseMs: 240 },
      createEffects: () => [createEffectSlot('garble', 'sixteenthChop')],
    },
  },
}
