import { mixParts, playRhythm } from '../../loops/loop'
import { createHat } from '../../voices/cymbals'
import { createClap, createKick, createSnare } from '../../voices/drums'
import { createStruckObject } from '../../voices/percussion'
import { layerVoices, playRecording, processVoice, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const KICK = createKick({ pitchHz: 52, punchHz: 230, sweepMs: 65, decayMs: 300, clickGain: 0.35, driveDb: 6 })
const KNOCK_KICK = layerVoices(
  createKick({ pitchHz: 58, punchHz: 320, sweepMs: 45, decayMs: 240 }),
  playRecording('drum_bass_hard', { highPassHz: 180, gateMs: 90 }),
  -5,
  { driveDb: 5, curve: 'hard' },
)
const SNARE = layerVoices(
  createSnare({ pitchHz: 196, bodyGain: 1.1, wiresHz: 3600, decayMs: 230 }),
  playRecording('SD5075'),
  -4,
  { driveDb: 4 },
)
const CLAP = createClap({ toneHz: 1350, decayMs: 190 })
const RIM = playRecording('RS', { driveDb: 6, reverb: ROOM, isMono: true })
const HAT = createHat({ metalHz: 317, toneHz: 9400, noiseMix: 0.45, holdMs: 4, decayMs: 75 })
const CLASSIC_HAT = playRecording('CH', { highPassHz: 3000 })
const OPEN_HAT = playRecording('OH50', { highPassHz: 2500 })

export const ESSENTIALS_DRUMS: SampleRecipes = {
  kick: {
    'Kick Punch': KICK,
    'Kick Knock': KNOCK_KICK,
    'Kick Classic': playRecording('BD7525', { driveDb: 5 }),
    'Kick Club': playRecording('bd_haus'),
    'Kick Round': playRecording('bd_fat', { driveDb: 3 }),
  },
  snare: {
    'Snare Brick': SNARE,
    'Snare Classic': playRecording('SD2575', { pitchSemitones: 1, driveDb: 5 }),
    'Snare Crack': createSnare({
      pitchHz: 245,
      bodyGain: 0.9,
      wiresHz: 4300,
      decayMs: 170,
      ringGain: 0.25,
      driveDb: 9,
    }),
    'Snare Dub': playRecording('sn_dub', { highPassHz: 140 }),
  },
  clap: {
    'Clap Dry': CLAP,
    'Clap Classic': playRecording('CP', { gateMs: 420, driveDb: 4 }),
    'Clap Room': processVoice(createClap({ toneHz: 1700, decayMs: 150, handCount: 3, spreadMs: 12 }), { reverb: ROOM }),
  },
  rim: {
    'Rim Classic': RIM,
    'Snap Finger': playRecording('perc_snap', { highPassHz: 400, driveDb: 5 }),
  },
  closedHat: {
    'Hat Crisp': HAT,
    'Hat Classic': CLASSIC_HAT,
    'Hat Gem': playRecording('hat_gem', { gateMs: 110 }),
    'Hat Stick': playRecording('drum_cymbal_closed', { highPassHz: 1800, driveDb: 4 }),
  },
  openHat: {
    'Open Hat': OPEN_HAT,
    'Open Hat Silk': createHat({ metalHz: 289, toneHz: 8200, noiseMix: 0.55, decayMs: 430, curvature: 1.6 }),
  },
  percussion: {
    'Clave Classic': playRecording('CL', { driveDb: 4, reverb: ROOM }),
    'Perc Woodblock': createStruckObject({ material: 'wood', pitchHz: 1047, decayMs: 95, brightness: 0.45 }),
    'Perc Agogo': createStruckObject({ material: 'metal', pitchHz: 698, decayMs: 240, brightness: 0.55 }),
    'Conga Classic': playRecording('MC50'),
    'Tom Classic': playRecording('LT50'),
    'Maraca Classic': playRecording('MA', { driveDb: 4, reverb: ROOM }),
  },
  crash: { 'Crash Bright': playRecording('drum_splash_hard', { highPassHz: 400 }) },
  hatLoop: {
    'Hat Runner': playRhythm(HAT, 'xo xo xo x.oo | xo xoo xo oo-oox'),
    'Hat Triplets': mixParts([
      playRhythm(CLASSIC_HAT, 'xo xoo xo xo | xo xo ^^^ooo vvv'),
      playRhythm(OPEN_HAT, '. . . .o | . . . .', { gainDb: -4 }),
    ]),
  },
  drumLoop: {
    'Drums Bounce': mixParts([
      playRhythm(KICK, 'x ...o . .x'),
      playRhythm(SNARE, '. . x .', { gainDb: -2 }),
      playRhythm(HAT, 'xo xo xo x.oo', { gainDb: -9 }),
    ]),
    'Drums Parking Lot': mixParts([
      playRhythm(KNOCK_KICK, 'x .x . . | ..x. x .x .'),
      playRhythm(CLAP, '. . x .', { gainDb: -1 }),
      playRhythm(RIM, '. . . ...o | . ...o . .o.o', { gainDb: -5 }),
      playRhythm(CLASSIC_HAT, 'xo xo xo xoo | xo xo xo ooooxo', { gainDb: -9 }),
    ]),
  },
}
