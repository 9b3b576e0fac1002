import { mixParts, playRhythm } from '../../loops/loop'
import { createClap, createKick, createSnare } from '../../voices/drums'
import { createStruckObject } from '../../voices/percussion'
import { PLATE, playRecording, processVoice, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const BUBBLE_KICK = createKick({ pitchHz: 60, punchHz: 130, sweepMs: 130, decayMs: 330, clickGain: 0.12, driveDb: 2 })
const MIST_CLAP = processVoice(createClap({ toneHz: 1800, decayMs: 160, q: 2 }), {
  reverb: { decayMs: 700, wetDb: -7 },
})
const TOY_SNARE = playRecording('SD7550', { pitchSemitones: 8, driveDb: 9 })
const GLITTER_HAT = playRecording('hat_snap', { gateMs: 120, highPassHz: 3000 })
const POP = playRecording('elec_pop')

export const CLOUD_NINE_DRUMS: SampleRecipes = {
  kick: {
    'Kick Bubble': BUBBLE_KICK,
    'Kick Marshmallow': playRecording('elec_soft_kick', { pitchSemitones: -7, driveDb: 10 }),
  },
  snare: {
    'Snare Toy': TOY_SNARE,
    'Snare Vapor': processVoice(createSnare({ pitchHz: 233, bodyGain: 1.3, wiresHz: 3800, decayMs: 160 }), {
      reverb: PLATE,
    }),
  },
  clap: { 'Clap Mist': MIST_CLAP },
  rim: { 'Rim Pebble': playRecording('tbd_perc_tap_1', { driveDb: 6, reverb: ROOM }) },
  closedHat: { 'Hat Glitter': GLITTER_HAT, 'Hat Satellite': playRecording('hat_sci', { highPassHz: 2500 }) },
  openHat: { 'Open Hat Halo': playRecording('drum_cymbal_soft', { gateMs: 650, highPassHz: 3500 }) },
  percussion: {
    'Perc Pop': POP,
    'Perc Ping': playRecording('elec_ping'),
    'Perc Sonar': playRecording('elec_blip2', { reverb: ROOM }),
    'Perc Bottle': createStruckObject({
      material: 'glass',
      pitchHz: 1245,
      decayMs: 280,
      brightness: 0.5,
      stickGain: 0.2,
    }),
  },
  crash: { 'Ride Horizon': playRecording('ride_tri', { driveDb: 12, highPassHz: 900 }) },
  hatLoop: { 'Hat Floaty': playRhythm(GLITTER_HAT, 'x .o xo ..^^ | x .o xoo ^o.v') },
  drumLoop: {
    'Drums Weightless': mixParts([
      playRhythm(BUBBLE_KICK, 'x . ...o . | .x . . .o'),
      playRhythm(MIST_CLAP, '. . x .', { gainDb: -2 }),
      playRhythm(TOY_SNARE, '. ...o . .o | . ...o . o.oo', { gainDb: -6 }),
      playRhythm(GLITTER_HAT, 'xo xo xo xo', { gainDb: -11 }),
      playRhythm(POP, '. o . . | . . .o .', { gainDb: -10, pan: 0.5 }),
    ]),
  },
}
