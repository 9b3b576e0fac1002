import { mixParts, playRhythm } from '../../loops/loop'
import { createCrash, createHat } from '../../voices/cymbals'
import { createClap, createKick, createSnare } from '../../voices/drums'
import { createStruckObject } from '../../voices/percussion'
import { layerVoices, playRecording, processVoice, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const COFFIN_KICK = layerVoices(
  createKick({ pitchHz: 48, punchHz: 190, sweepMs: 90, decayMs: 360, clickGain: 0.15, driveDb: 8 }),
  playRecording('perc_impact1', { gateMs: 110, highPassHz: 200 }),
  -6,
)
const HAMMER_KICK = playRecording('drum_heavy_kick', { driveDb: 8, curve: 'hard' })
const BONE_SNARE = layerVoices(
  playRecording('SD7510', { pitchSemitones: 3 }),
  playRecording('drum_snare_hard', { gateMs: 220 }),
  -3,
  { driveDb: 6 },
)
const CRYPT_CLAP = processVoice(createClap({ toneHz: 1050, decayMs: 240, handCount: 5, spreadMs: 7 }), {
  reverb: { decayMs: 600, wetDb: -13 },
})
const KNUCKLE_RIM = createStruckObject({ material: 'rim', pitchHz: 390, decayMs: 85, brightness: 0.9 })
const NEEDLE_HAT = createHat({ metalHz: 412, toneHz: 11_000, noiseMix: 0.25, holdMs: 3, decayMs: 58 })
const ASH_HAT = playRecording('hat_bdu', { highPassHz: 1500 })
const OPEN_HAT = playRecording('OH75', { pitchSemitones: -2, highPassHz: 2000 })

export const BLACK_CANDLE_DRUMS: SampleRecipes = {
  kick: {
    'Kick Coffin': COFFIN_KICK,
    'Kick Hammer': HAMMER_KICK,
    'Kick Heartbeat': playRecording('bd_gas', { driveDb: 9 }),
    'Kick Cellar': playRecording('BD1050', { gateMs: 480, driveDb: 9, curve: 'tube' }),
  },
  snare: {
    'Snare Bone': BONE_SNARE,
    'Snare Gallows': processVoice(createSnare({ pitchHz: 165, bodyGain: 1.4, wiresHz: 2500, decayMs: 300 }), {
      reverb: ROOM,
    }),
    'Snare Whip': createSnare({ pitchHz: 255, bodyGain: 1, wiresHz: 4600, decayMs: 135, driveDb: 7 }),
    'Snare Iron': playRecording('sn_zome', { gateMs: 340, highPassHz: 150, eq: { frequencyHz: 4000, gainDb: 7 } }),
  },
  clap: {
    'Clap Crypt': CRYPT_CLAP,
    'Clap Slap': layerVoices(
      createClap({ toneHz: 1600, decayMs: 130, handCount: 2, spreadMs: 14 }),
      playRecording('SD0075'),
      -9,
    ),
    'Clap Low': playRecording('CP', { pitchSemitones: -3, gateMs: 340, driveDb: 7 }),
  },
  rim: {
    'Rim Knuckle': KNUCKLE_RIM,
    'Snap Twig': playRecording('perc_snap2', { driveDb: 5, highPassHz: 500 }),
  },
  closedHat: {
    'Hat Needle': NEEDLE_HAT,
    'Hat Ash': ASH_HAT,
    'Hat Chain': playRecording('hat_cab', { gateMs: 105, driveDb: 4, highPassHz: 2200 }),
    'Hat Soot': playRecording('CH', { pitchSemitones: -4, driveDb: 4, highPassHz: 2000 }),
  },
  openHat: {
    'Open Hat Hiss': OPEN_HAT,
    'Open Hat Blade': playRecording('hat_gump', { highPassHz: 1500 }),
  },
  percussion: {
    'Tom War Drum': playRecording('drum_tom_lo_hard', { pitchSemitones: -4 }),
    'Perc Shackle': createStruckObject({ material: 'metal', pitchHz: 930, decayMs: 330, brightness: 0.95 }),
    'Perc Skull': createStruckObject({ material: 'wood', pitchHz: 523, decayMs: 110, brightness: 0.5 }),
    'Conga Ritual': playRecording('LC25'),
  },
  crash: { 'Crash Gong': createCrash({ toneHz: 3000, decayMs: 2200, modeCount: 80, washGain: 0.4 }) },
  hatLoop: {
    'Hat Creeper': playRhythm(NEEDLE_HAT, 'xo xo xo xovv | xo x.oo xo ^^oovv'),
    'Hat Rattlesnake': playRhythm(ASH_HAT, 'xoo xoo xo xo | --ooooxx xo xoo x.o.oooo'),
  },
  drumLoop: {
    'Drums Procession': mixParts([
      playRhythm(COFFIN_KICK, 'x . . ...o | .x .x . .'),
      playRhythm(BONE_SNARE, '. . x . | . . x .-.o', { gainDb: -2 }),
      playRhythm(NEEDLE_HAT, 'xo xo xo xoo', { gainDb: -9 }),
    ]),
    'Drums Graveyard': mixParts([
      playRhythm(HAMMER_KICK, 'x..o .x . . | x . .x .o..'),
      playRhythm(CRYPT_CLAP, '. . x .', { gainDb: -1 }),
      playRhythm(KNUCKLE_RIM, '. . . .o | ...o . . .', { gainDb: -6 }),
      playRhythm(ASH_HAT, 'xo xo xo xo | xo ooxo xo vvvooo', { gainDb: -10 }),
      playRhythm(OPEN_HAT, '. . . . | . o . .', { gainDb: -10 }),
    ]),
  },
}
