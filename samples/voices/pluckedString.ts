// Karplus-Strong synthesis: one period of a pluck circulates in a delay line with a low-pass filter.
import { SAMPLE_RATE } from '@/config/limits'

import { createNoteEnvelope, getDecayGain } from '../dsp/envelope'
import { applyEqBand, applyFilter, type EqBand } from '../dsp/filter'
import { createNoise } from '../dsp/oscillator'
import { addSignal, multiplySignals, type Random, type Signal } from '../dsp/signal'
import { convertNoteToHz, type Voice } from './voice'

const BODY_RESONANCES = {
  guitar: [
    { frequencyHz: 110, gainDb: 5, q: 3 },
    { frequencyHz: 215, gainDb: 6, q: 3 },
    { frequencyHz: 2600, gainDb: 4 },
  ],
  pickup: [{ frequencyHz: 2900, gainDb: 9, q: 1.6 }],
  zither: [
    { frequencyHz: 620, gainDb: 6, q: 2.5 },
    { frequencyHz: 1750, gainDb: 8, q: 2.5 },
  ],
  harp: [{ frequencyHz: 330, gainDb: 4 }],
} satisfies Record<string, readonly EqBand[]>

interface PluckedString {
  body: keyof typeof BODY_RESONANCES
  decayMs: number
  /** Bandwidth of the pluck: low for a fingertip, high for a pick. */
  pickHz: number
  /** Distance of the pluck from the bridge, as a fraction of the string's length. */
  pickPosition: number
  /** In (0, 0.5]. Larger values make the overtones decay faster. */
  damping?: number
  releaseMs?: number
}

const PICK_NOISE_GAIN = 0.3

/** One period of the force on the bridge: a pulse without DC whose width is the pick position. */
function createPluck(periodFrames: number, { pickHz, pickPosition }: PluckedString, random: Random): Signal {
  const pulseFrames = Math.round(periodFrames * pickPosition)
  const pluck = new Float32Array(2 * periodFrames)
  pluck.fill(-pulseFrames / periodFrames, 0, periodFrames).fill(1 - pulseFrames / periodFrames, 0, pulseFrames)
  addSignal(pluck, createNoise(periodFrames, random), PICK_NOISE_GAIN)
  return applyFilter(pluck, 'lowPass', pickHz)
}

function runStringLoop(excitation: Signal, frequencyHz: number, { decayMs, damping = 0.3 }: PluckedString): Signal {
  // The damping filter delays by `damping` frames, and an all-pass filter supplies the rest of the fractional period.
  const loopFrames = SAMPLE_RATE / frequencyHz - damping
  const delayFrames = Math.floor(loopFrames - 0.5)
  const fraction = loopFrames - delayFrames
  const allPassCoefficient = (1 - fraction) / (1 + fraction)
  const feedback = getDecayGain(1000 / frequencyHz, decayMs)
  const output = excitation.slice()
  let previousDelayed = 0
  let previousDamped = 0
  let tuned = 0
  for (let frame = delayFrames; frame < output.length; frame++) {
    const delayed = output[frame - delayFrames] ?? 0
    const damped = (1 - damping) * delayed + damping * previousDelayed
    tuned = allPassCoefficient * (damped - tuned) + previousDamped
    previousDelayed = delayed
    previousDamped = damped
    output[frame] = (output[frame] ?? 0) + feedback * tuned
  }
  return output
}

export function createString(string: PluckedString): Voice {
  return ({ note, random }) => {
    const frequencyHz = convertNoteToHz(note.midiNote)
    const envelope = createNoteEnvelope({ releaseMs: string.releaseMs ?? 450 }, note.gateMs)
    const excitation = new Float32Array(envelope.length)
    addSignal(excitation, createPluck(Math.round(SAMPLE_RATE / frequencyHz), string, random))
    const vibration = applyFilter(runStringLoop(excitation, frequencyHz, string), 'highPass', frequencyHz / 3)
    const resonances: readonly EqBand[] = BODY_RESONANCES[string.body]
    return [multiplySignals(resonances.reduce(applyEqBand, vibration), envelope)]
  }
}
