import { mixParts, playRhythm } from '../../loops/loop'
import { createCrash } from '../../voices/cymbals'
import { createClap, createKick, createSnare } from '../../voices/drums'
import { createStruckObject } from '../../voices/percussion'
import { HALL, layerVoices, PLATE, playRecording, processVoice, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const ARENA_KICK = layerVoices(
  createKick({ pitchHz: 46, punchHz: 260, sweepMs: 85, decayMs: 420, driveDb: 8 }),
  playRecording('tbd_perc_hat', { gateMs: 40 }),
  -9,
)
const ARENA_SNARE = layerVoices(
  createSnare({ pitchHz: 185, bodyGain: 1.8, wiresHz: 3400, decayMs: 320, ringGain: 0.4, driveDb: 9 }),
  createClap({ toneHz: 1400, decayMs: 260 }),
  -4,
  { reverb: { decayMs: 600, wetDb: -11 } },
)
const MARCHING_SNARE = playRecording('sn_generic', { pitchSemitones: 4, gateMs: 190, driveDb: 9 })
const HAT = playRecording('hat_hier', { driveDb: 5, highPassHz: 2500 })

export const DROP_ZONE_DRUMS: SampleRecipes = {
  kick: {
    'Kick Arena': ARENA_KICK,
    'Kick Hollow': playRecording('elec_hollow_kick', { pitchSemitones: -2, driveDb: 11 }),
  },
  snare: {
    'Snare Arena': ARENA_SNARE,
    'Snare Marching': MARCHING_SNARE,
    'Snare Flare': playRecording('elec_lo_snare', { pitchSemitones: 5, gateMs: 330, driveDb: 6, highPassHz: 150 }),
  },
  clap: {
    'Clap Crowd': processVoice(createClap({ toneHz: 1400, decayMs: 320, handCount: 8, spreadMs: 6 }), {
      chorusGain: 0.7,
      reverb: PLATE,
    }),
  },
  closedHat: {
    'Hat Laser Cut': HAT,
    'Hat Confetti': playRecording('hat_mess', { gateMs: 130, driveDb: 5, highPassHz: 2500 }),
  },
  percussion: {
    'Tom Stadium High': playRecording('drum_tom_hi_hard', { reverb: ROOM }),
    'Tom Stadium Mid': playRecording('drum_tom_mid_hard', { reverb: ROOM }),
    'Perc Anvil': createStruckObject({ material: 'metal', pitchHz: 1480, decayMs: 480, stickGain: 0.9 }),
  },
  crash: {
    'Crash Mainstage': processVoice(createCrash({ toneHz: 4200, decayMs: 2400, modeCount: 220, washGain: 0.9 }), {
      reverb: PLATE,
    }),
    'Crash Electric': playRecording('elec_cymbal', { reverb: HALL }),
  },
  drumLoop: {
    'Drums Build Up': playRhythm(
      MARCHING_SNARE,
      'v v v v | vv vv vv vv | o-o- o-o- oooo oooo | xooxoo xooxoo ^^^^^^^^ x',
    ),
    'Drums Mainstage': mixParts([
      playRhythm(ARENA_KICK, 'x . . .x | ...x .x . .'),
      playRhythm(ARENA_SNARE, '. . x .'),
      playRhythm(HAT, 'xo xo xo xoo | xo xo xo oooooo', { gainDb: -9 }),
    ]),
  },
}
