import { mixParts, playRhythm } from '../../loops/loop'
import { playRecording, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const KICK = playRecording('BD2550', { pitchSemitones: 2, gateMs: 620, driveDb: 2 })
const SNARE = playRecording('SD5010', { driveDb: 3 })
const HAT = playRecording('CH', { pitchSemitones: 3, driveDb: 5, highPassHz: 3000 })
const LOW_CONGA = playRecording('LC75')
const HIGH_CONGA = playRecording('HC10')

export const VAULT_DRUMS: SampleRecipes = {
  kick: {
    'Kick Boom': KICK,
    'Kick Tick': playRecording('BD7500', { pitchSemitones: -2, driveDb: 14 }),
    'Kick Deposit': playRecording('bd_808', { pitchSemitones: 2, driveDb: 13, curve: 'tube' }),
  },
  snare: {
    'Snare Snappy': SNARE,
    'Snare Hollow': playRecording('SD0025', { driveDb: 5 }),
    'Snare Bright': playRecording('SD1075', { driveDb: 5 }),
  },
  closedHat: { 'Hat Mint': HAT },
  openHat: { 'Open Hat Clipped': playRecording('OH00', { pitchSemitones: -1, highPassHz: 2500, reverb: ROOM }) },
  percussion: {
    'Tom Vault Low': playRecording('LT10'),
    'Tom Vault Mid': playRecording('MT10'),
    'Tom Vault High': playRecording('HT25'),
    'Conga Vault Low': LOW_CONGA,
    'Conga Vault Mid': playRecording('MC10'),
    'Conga Vault High': HIGH_CONGA,
  },
  crash: { 'Crash Sizzle': playRecording('CY1010'), 'Crash Short': playRecording('CY0025') },
  drumLoop: {
    'Drums Old Money': mixParts([
      playRhythm(KICK, 'x .x . . | x .x .x .'),
      playRhythm(SNARE, '. . x . | . . x ...o', { gainDb: -1 }),
      playRhythm(HAT, 'x.oo xo x.oo xo', { gainDb: -10 }),
      playRhythm(LOW_CONGA, '. . . o..o | . . . o', { gainDb: -8, pan: -0.4 }),
      playRhythm(HIGH_CONGA, '...o . ...o . | ...o o . .o', { gainDb: -9, pan: 0.4 }),
    ]),
  },
}
