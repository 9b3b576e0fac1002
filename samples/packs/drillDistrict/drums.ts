import { mixParts, playRhythm } from '../../loops/loop'
import { createHat } from '../../voices/cymbals'
import { createClap, createKick, createMembrane, createSnare } from '../../voices/drums'
import { createStruckObject } from '../../voices/percussion'
import { layerVoices, playRecording, processVoice } from '../../voices/processing'
import type { SampleRecipes } from '../packRecipe'

const CONCRETE_KICK = createKick({
  pitchHz: 62,
  punchHz: 280,
  sweepMs: 38,
  decayMs: 175,
  clickGain: 0.5,
  driveDb: 7,
  curve: 'hard',
})
const BOOT_KICK = playRecording('bd_tek', { eq: { frequencyHz: 3000, gainDb: 5 } })
const TIN_SNARE = createSnare({ pitchHz: 330, bodyGain: 1.2, wiresHz: 3900, decayMs: 140, ringGain: 0.7, driveDb: 9 })
const COUNTER_SNARE = layerVoices(playRecording('elec_hi_snare'), playRecording('RS'), -2, { driveDb: 7 })
const RIMSHOT = createStruckObject({ material: 'rim', pitchHz: 510, decayMs: 110, brightness: 1, stickGain: 0.9 })
const SKIP_HAT = playRecording('hat_zan', { gateMs: 95, highPassHz: 2600 })
const FROST_HAT = createHat({ metalHz: 540, toneHz: 7400, noiseMix: 0.6, attackMs: 2, decayMs: 90 })

export const DRILL_DISTRICT_DRUMS: SampleRecipes = {
  kick: {
    'Kick Concrete': CONCRETE_KICK,
    'Kick Boot': BOOT_KICK,
    'Kick Jab': layerVoices(playRecording('bd_ada'), playRecording('BD1025', { gateMs: 200 }), -5, { driveDb: 4 }),
    'Kick Stairwell': playRecording('drum_bass_hard', {
      pitchSemitones: 2,
      gateMs: 290,
      driveDb: 6,
      eq: { frequencyHz: 2800, gainDb: 8 },
    }),
  },
  snare: {
    'Snare Tin': TIN_SNARE,
    'Snare Counter': COUNTER_SNARE,
    'Snare Piccolo': playRecording('drum_snare_hard', { pitchSemitones: 5, gateMs: 170, driveDb: 5 }),
    'Snare Sleet': playRecording('SD1050', { pitchSemitones: 6, driveDb: 9 }),
    'Snare Ghost': playRecording('drum_snare_soft', { pitchSemitones: 2, driveDb: 10, highPassHz: 180 }),
  },
  clap: {
    'Clap Tight': createClap({ toneHz: 1900, decayMs: 115, handCount: 3, spreadMs: 6 }),
    'Clap Underpass': processVoice(createClap({ toneHz: 1250, decayMs: 140, q: 2.6 }), {
      reverb: { decayMs: 450, wetDb: -8 },
    }),
  },
  rim: {
    'Rim Shot': RIMSHOT,
    'Rim Railing': playRecording('RS', { pitchSemitones: 4, driveDb: 10, reverb: { decayMs: 260, wetDb: -7 } }),
  },
  closedHat: {
    'Hat Skip': SKIP_HAT,
    'Hat Frost': FROST_HAT,
    'Hat Pedal': playRecording('drum_cymbal_pedal', { gateMs: 130, highPassHz: 2400 }),
    'Hat Tap': playRecording('hat_tap', { gateMs: 100, highPassHz: 2000 }),
  },
  openHat: {
    'Open Hat Choke': playRecording('drum_cymbal_open', { gateMs: 300, highPassHz: 2500 }),
    'Open Hat Steam': playRecording('hat_psych', { highPassHz: 1500 }),
  },
  percussion: {
    'Perc Casing': createStruckObject({ material: 'glass', pitchHz: 2350, decayMs: 210 }),
    'Perc Latch': playRecording('tbd_perc_tap_2', { driveDb: 6 }),
    'Perc Scaffold': createStruckObject({ material: 'metal', pitchHz: 392, decayMs: 260 }),
    'Bongo Courtyard': createMembrane({ pitchHz: 392, decayMs: 130, tension: 1.15, slapGain: 0.7 }),
  },
  crash: { 'Crash Cold': playRecording('drum_cymbal_hard', { highPassHz: 700 }) },
  hatLoop: {
    'Hat Skipper': playRhythm(SKIP_HAT, 'x..x ..x. x..x ..x. | x..x ..x. x..x .oxo'),
    'Hat Sidestep': playRhythm(FROST_HAT, 'x..x ..x- x..x ..x. | x.-x ..x. x..x ...^ov'),
  },
  drumLoop: {
    'Drums Postcode': mixParts([
      playRhythm(CONCRETE_KICK, 'x . . .x | ...x .x . .'),
      playRhythm(TIN_SNARE, '. . x . | . . . x', { gainDb: -2 }),
      playRhythm(SKIP_HAT, 'x..x ..x. x..x ..x.', { gainDb: -9 }),
    ]),
    'Drums Night Bus': mixParts([
      playRhythm(BOOT_KICK, 'x .o . . | x . .x .'),
      playRhythm(COUNTER_SNARE, '. . x ...- | . ...- . x..o', { gainDb: -2 }),
      playRhythm(RIMSHOT, '...o . . . | .o . . .', { gainDb: -6 }),
      playRhythm(FROST_HAT, 'x..x ..x. x..x ..x. | x..x ..x. x..x ...ooo', { gainDb: -7 }),
    ]),
  },
}
