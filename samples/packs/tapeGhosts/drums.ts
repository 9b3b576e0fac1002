import { mixParts, playRhythm } from '../../loops/loop'
import { createHat } from '../../voices/cymbals'
import { createClap, createKick, createSnare } from '../../voices/drums'
import { layerVoices, playRecording, processVoice, ROOM, SAMPLER_8_BIT, SAMPLER_12_BIT } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const CASSETTE = { driveDb: 8, crush: SAMPLER_12_BIT, lowPassHz: 8500 }

const DUSTY_KICK = playRecording('BD5010', { ...CASSETTE, pitchSemitones: 3, gateMs: 340, driveDb: 13 })
const DRIFT_KICK = layerVoices(
  playRecording('bd_klub', { gateMs: 280 }),
  playRecording('elec_wood', { gateMs: 60 }),
  -7,
  CASSETTE,
)
const MEMPHIS_SNARE = playRecording('SD7575', { ...CASSETTE, pitchSemitones: -1 })
const TAPE_CLAP = playRecording('CP', { ...CASSETTE, pitchSemitones: -1, gateMs: 300 })
const TAPE_HAT = playRecording('CH', {
  pitchSemitones: -2,
  driveDb: 5,
  crush: SAMPLER_12_BIT,
  highPassHz: 2500,
  lowPassHz: 11_000,
})
const RUST_HAT = playRecording('hat_metal', { gateMs: 120, crush: SAMPLER_12_BIT, highPassHz: 3200 })
const OPEN_HAT = playRecording('OH50', { pitchSemitones: -3, crush: SAMPLER_12_BIT, highPassHz: 2500 })

export const TAPE_GHOSTS_DRUMS: SampleRecipes = {
  kick: {
    'Kick Dusty': DUSTY_KICK,
    'Kick Drift': DRIFT_KICK,
    'Kick Basement': playRecording('bd_mehackit', { ...CASSETTE, pitchSemitones: 3, gateMs: 350 }),
    'Kick Cardboard': processVoice(
      createKick({ pitchHz: 66, punchHz: 175, sweepMs: 50, decayMs: 190, clickGain: 0.6, curve: 'tube' }),
      { crush: SAMPLER_8_BIT, lowPassHz: 4500 },
    ),
  },
  snare: {
    'Snare Memphis': MEMPHIS_SNARE,
    'Snare Crate': playRecording('drum_snare_hard', { ...CASSETTE, pitchSemitones: -2, gateMs: 280 }),
    'Snare Dubbed': processVoice(
      createSnare({ pitchHz: 180, bodyGain: 1, wiresHz: 2800, decayMs: 250, ringGain: 0.2 }),
      { crush: SAMPLER_8_BIT, lowPassHz: 7000 },
    ),
    'Snare Pawn Shop': playRecording('elec_mid_snare', { ...CASSETTE, gateMs: 260, driveDb: 13, highPassHz: 160 }),
  },
  clap: {
    'Clap Tape': TAPE_CLAP,
    'Clap Garage': processVoice(createClap({ toneHz: 1100, decayMs: 280, spreadMs: 13 }), {
      crush: SAMPLER_8_BIT,
      lowPassHz: 7000,
      reverb: ROOM,
    }),
  },
  rim: { 'Rim Worn': playRecording('RS', { ...CASSETTE, pitchSemitones: -5, reverb: ROOM, isMono: true }) },
  closedHat: {
    'Hat Tape': TAPE_HAT,
    'Hat Rust': RUST_HAT,
    'Hat Lint': playRecording('hat_gnu', { pitchSemitones: -5, gateMs: 110, highPassHz: 2200 }),
    'Hat Tin Foil': processVoice(createHat({ metalHz: 245, toneHz: 6600, noiseMix: 0.3, decayMs: 115 }), {
      crush: SAMPLER_12_BIT,
    }),
  },
  openHat: {
    'Open Hat Warped': OPEN_HAT,
    'Open Hat Static': playRecording('hat_noiz', { highPassHz: 3800 }),
  },
  percussion: {
    'Cowbell Classic': playRecording('CB'),
    'Cowbell Barn': playRecording('drum_cowbell', { pitchSemitones: -2, gateMs: 240, crush: SAMPLER_12_BIT }),
    'Tom Low Rider': playRecording('LT00', CASSETTE),
    'Tom Mid Tape': playRecording('MT50', CASSETTE),
    'Clave Dusty': playRecording('CL', { ...CASSETTE, pitchSemitones: -6, reverb: ROOM }),
    'Maraca Dusty': playRecording('MA', { ...CASSETTE, pitchSemitones: -7, reverb: ROOM }),
  },
  crash: { 'Crash Classic': playRecording('CY5050', { crush: SAMPLER_12_BIT }) },
  hatLoop: {
    'Hat Memphis': playRhythm(TAPE_HAT, 'xoxo xoxo xoxo xoxo | xoxo xoxo xoxo xooxoo'),
    'Hat Lowrider': mixParts([
      playRhythm(RUST_HAT, 'xo x.oo xo x. | xo x.oo xoo x.'),
      playRhythm(OPEN_HAT, '. . . .o', { gainDb: -2 }),
    ]),
  },
  drumLoop: {
    'Drums Side B': mixParts([
      playRhythm(DUSTY_KICK, 'x..o .x . .x | x .x .o.o .'),
      playRhythm(MEMPHIS_SNARE, '. . x . | . . x .o-o', { gainDb: -1 }),
      playRhythm(TAPE_HAT, 'xoxo xoxo xoxo xoxo', { gainDb: -10 }),
    ]),
    'Drums Burnout': mixParts([
      playRhythm(DRIFT_KICK, 'x .x . x | .x .x . x.o.'),
      playRhythm(TAPE_CLAP, '. . x .'),
      playRhythm(RUST_HAT, 'xo xo xo xooo', { gainDb: -8 }),
      playRhythm(OPEN_HAT, '.o . .o .', { gainDb: -10 }),
    ]),
  },
}
