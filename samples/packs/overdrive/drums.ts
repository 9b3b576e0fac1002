import { mixParts, playRhythm } from '../../loops/loop'
import { createCrash, createHat } from '../../voices/cymbals'
import { createClap, createKick, createMembrane, createSnare } from '../../voices/drums'
import { createNoiseHit, createStruckObject } from '../../voices/percussion'
import { playRecording, processVoice } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const REDLINE_KICK = createKick({
  pitchHz: 50,
  punchHz: 340,
  sweepMs: 60,
  decayMs: 230,
  clickGain: 0.5,
  driveDb: 14,
  curve: 'hard',
})
const STOMP_KICK = playRecording('bd_sone', { gateMs: 330 })
const STATIC_SNARE = processVoice(
  createSnare({ pitchHz: 220, bodyGain: 1.5, wiresHz: 3300, decayMs: 180, driveDb: 12 }),
  { crush: { bitDepth: 6, sampleRateHz: 22_050 } },
)
const MOSH_CLAP = processVoice(createClap({ toneHz: 1300, decayMs: 210, spreadMs: 8, q: 1.9 }), {
  driveDb: 9,
  curve: 'hard',
})
const RAZOR_HAT = processVoice(createHat({ metalHz: 470, toneHz: 8600, noiseMix: 0.15, decayMs: 70 }), {
  driveDb: 6,
  highPassHz: 4000,
})
const ZAP_HAT = playRecording('hat_zap', { gateMs: 100, highPassHz: 2000 })
const OPEN_HAT = playRecording('hat_cats', { highPassHz: 2000 })

export const OVERDRIVE_DRUMS: SampleRecipes = {
  kick: {
    'Kick Redline': REDLINE_KICK,
    'Kick Stomp': STOMP_KICK,
    'Kick Piston': playRecording('bd_zome', { gateMs: 300, driveDb: 7 }),
    'Kick Rubber': createKick({ pitchHz: 58, punchHz: 210, sweepMs: 120, decayMs: 260, driveDb: 8, curve: 'fold' }),
  },
  snare: {
    'Snare Static': STATIC_SNARE,
    'Snare Riot': playRecording('sn_dolf', {
      pitchSemitones: 2,
      gateMs: 260,
      highPassHz: 150,
      eq: { frequencyHz: 3500, gainDb: 5 },
    }),
    'Snare Clipped': playRecording('SD2510', { pitchSemitones: 2, driveDb: 13, curve: 'hard' }),
    'Snare Circuit': playRecording('elec_snare', { pitchSemitones: 4, driveDb: 8 }),
  },
  clap: {
    'Clap Mosh': MOSH_CLAP,
    'Clap Pixel': processVoice(createClap({ toneHz: 1500, decayMs: 170, handCount: 3 }), {
      crush: { bitDepth: 5, sampleRateHz: 14_700 },
    }),
    'Clap Strobe': playRecording('CP', { pitchSemitones: 1, gateMs: 190, driveDb: 14, curve: 'hard' }),
  },
  rim: {
    'Rim Spark': processVoice(createStruckObject({ material: 'rim', pitchHz: 620, decayMs: 60 }), {
      driveDb: 10,
      curve: 'fold',
    }),
  },
  closedHat: {
    'Hat Razor': RAZOR_HAT,
    'Hat Zap': ZAP_HAT,
    'Hat Raw': playRecording('hat_raw', { gateMs: 115, highPassHz: 2000 }),
    'Hat Chip': processVoice(createNoiseHit({ centerHz: 9000, holdMs: 12, decayMs: 85 }), {
      crush: { bitDepth: 5, sampleRateHz: 22_050 },
      highPassHz: 4000,
    }),
  },
  openHat: {
    'Open Hat Nitro': OPEN_HAT,
    'Open Hat Fuzz': playRecording('OH10', { gateMs: 460, driveDb: 12, highPassHz: 3500 }),
  },
  percussion: {
    'Perc Blip': playRecording('elec_blip', { driveDb: 9 }),
    'Tom Fuzz': playRecording('elec_fuzz_tom'),
    'Perc Twip': playRecording('elec_twip', { driveDb: 5 }),
    'Tom Laser': createMembrane({ pitchHz: 175, decayMs: 280, tension: 3.5 }),
    'Tom Hot': playRecording('HT75', { driveDb: 12 }),
  },
  crash: { 'Crash Shrapnel': processVoice(createCrash({ toneHz: 4600, decayMs: 1700 }), { driveDb: 6 }) },
  hatLoop: {
    'Hat Strobe': playRhythm(RAZOR_HAT, 'xx xx xx xoxo | xx xx xx oooo^^^^'),
    'Hat Sprint': mixParts([
      playRhythm(ZAP_HAT, 'xoxo xo xoxo xo | xoxo xo xoo vvvvvv'),
      playRhythm(OPEN_HAT, '. .o . .', { gainDb: -2 }),
    ]),
  },
  drumLoop: {
    'Drums Mosh Pit': mixParts([
      playRhythm(REDLINE_KICK, 'x .x . .x | . x .x .'),
      playRhythm(MOSH_CLAP, '. . x .', { gainDb: -2 }),
      playRhythm(RAZOR_HAT, 'xx xx xx xx | xx xx xx xoxo', { gainDb: -10 }),
      playRhythm(OPEN_HAT, 'o . . .', { gainDb: -7 }),
    ]),
    'Drums Stage Dive': mixParts([
      playRhythm(STOMP_KICK, 'x..x . . x | x..x .x . .'),
      playRhythm(STATIC_SNARE, '. . x . | . . x .ooo', { gainDb: -2 }),
      playRhythm(ZAP_HAT, 'xo xo xo xoo', { gainDb: -10 }),
    ]),
  },
}
