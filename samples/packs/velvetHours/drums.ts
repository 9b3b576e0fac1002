import { mixParts, playRhythm } from '../../loops/loop'
import { createHat } from '../../voices/cymbals'
import { createClap, createKick, createMembrane, createSnare } from '../../voices/drums'
import { createNoiseHit, createStruckObject } from '../../voices/percussion'
import { layerVoices, playRecording, processVoice, ROOM } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const PILLOW_KICK = createKick({ pitchHz: 55, punchHz: 150, sweepMs: 70, decayMs: 280, clickGain: 0.08, driveDb: 1 })
const SUEDE_KICK = playRecording('bd_jazz', { pitchSemitones: 3, gateMs: 360, driveDb: 11 })
const SATIN_SNARE = processVoice(
  createSnare({ pitchHz: 208, bodyGain: 1.2, wiresHz: 3100, decayMs: 190, driveDb: 2 }),
  { reverb: ROOM },
)
const SOFT_CLAP = processVoice(createClap({ toneHz: 1450, decayMs: 210, spreadMs: 11, q: 1.1 }), {
  lowPassHz: 7500,
  reverb: { decayMs: 620, wetDb: -12 },
})
const SIDE_STICK = createStruckObject({ material: 'wood', pitchHz: 740, decayMs: 70, brightness: 0.9, stickGain: 0.8 })
const SNAP = processVoice(createNoiseHit({ centerHz: 2300, q: 4, holdMs: 3, decayMs: 60 }), {
  driveDb: 5,
  reverb: ROOM,
})
const FEATHER_HAT = createHat({ metalHz: 365, toneHz: 10_500, noiseMix: 0.85, attackMs: 1.5, decayMs: 85 })
const SEQUIN_HAT = playRecording('hat_star', { highPassHz: 2500 })
const SHAKER = createNoiseHit({ centerHz: 6200, q: 1.8, attackMs: 14, decayMs: 95 })

export const VELVET_HOURS_DRUMS: SampleRecipes = {
  kick: {
    'Kick Pillow': PILLOW_KICK,
    'Kick Suede': SUEDE_KICK,
    'Kick Pulse': layerVoices(playRecording('bd_pure', { gateMs: 330 }), playRecording('elec_tick'), -12),
    'Kick Felt': playRecording('drum_bass_soft', { pitchSemitones: 4, gateMs: 300, driveDb: 12 }),
  },
  snare: {
    'Snare Satin': SATIN_SNARE,
    'Snare Paper': playRecording('SD5050', { pitchSemitones: 4, driveDb: 7, highPassHz: 220 }),
    'Snare Studio': playRecording('sn_generic', { gateMs: 320, driveDb: 7 }),
  },
  clap: {
    'Clap Soft': SOFT_CLAP,
    'Clap Porch': createClap({ toneHz: 1150, decayMs: 120, handCount: 6, spreadMs: 6, q: 2.2 }),
    'Clap Champagne': playRecording('CP', { pitchSemitones: 3, gateMs: 260, driveDb: 5, chorusGain: 0.5 }),
  },
  rim: { 'Rim Side Stick': SIDE_STICK, 'Snap Velvet': SNAP },
  closedHat: {
    'Hat Feather': FEATHER_HAT,
    'Hat Sequin': SEQUIN_HAT,
    'Hat Air': playRecording('hat_yosh', { highPassHz: 2500 }),
    'Hat Brushed': playRecording('hat_zild', { gateMs: 140, highPassHz: 3000 }),
  },
  openHat: {
    'Open Hat Breath': createHat({ metalHz: 340, toneHz: 8800, noiseMix: 0.9, attackMs: 6, decayMs: 520 }),
    'Open Hat Short': playRecording('OH25', { pitchSemitones: 1, highPassHz: 3000 }),
  },
  percussion: {
    'Shaker Sugar': SHAKER,
    'Perc Triangle': playRecording('elec_triangle'),
    'Conga Palm': createMembrane({ pitchHz: 247, decayMs: 240, tension: 1.1, slapGain: 0.4 }),
    'Perc Droplet': playRecording('elec_plip', { driveDb: 6, highPassHz: 200 }),
    'Perc Wine Glass': createStruckObject({ material: 'glass', pitchHz: 1480, decayMs: 420, brightness: 0.4 }),
    'Conga High': playRecording('HC50'),
  },
  crash: { 'Crash Shimmer': playRecording('drum_splash_soft', { pitchSemitones: -2, highPassHz: 500 }) },
  hatLoop: {
    'Hat Daydream': playRhythm(FEATHER_HAT, 'xo xo xo x.o- | xo xo x-o- xoo'),
    'Shaker Sway': mixParts([
      playRhythm(SHAKER, 'x-o- x-o- x-o- x-oo | x-o- x-o- x-o- xoxo', { gainDb: -2 }),
      playRhythm(SEQUIN_HAT, '.x .x .x .x'),
    ]),
  },
  drumLoop: {
    'Drums Slow Dance': mixParts([
      playRhythm(PILLOW_KICK, 'x . .o . | x ...o .x .'),
      playRhythm(SOFT_CLAP, '. . x .', { gainDb: -2 }),
      playRhythm(FEATHER_HAT, 'xo xo xo xo | xo xo xo xooo', { gainDb: -10 }),
    ]),
    'Drums Rooftop': mixParts([
      playRhythm(SUEDE_KICK, 'x .x . . | .x . .o x'),
      playRhythm(SIDE_STICK, '. . x ...- | . ...- x .', { gainDb: -1 }),
      playRhythm(SEQUIN_HAT, 'xo xo xo xoo', { gainDb: -10 }),
      playRhythm(SHAKER, '.o .o .o .o', { gainDb: -13 }),
    ]),
  },
}
