// All-pass diffusers into a feedback delay network with a Householder matrix.
import { convertDbToGain } from '@/domain/decibels'
import { convertMsToFrames } from '@/domain/time'

import { DECAY_TAIL_RATIO, DECAY_TIME_CONSTANTS } from './envelope'
import { applyFilter } from './filter'
import { addSignal, getFrameCount, mixSounds, mixToMono, type Signal, type Sound } from './signal'

export interface Reverb {
  decayMs: number
  /** Energy of the reverberation relative to the input, before damping. */
  wetDb: number
}

const DIFFUSER_DELAY_FRAMES = [113, 211, 379, 587]
const DIFFUSION = 0.65
const LINE_DELAY_FRAMES = [1087, 1361, 1693, 1987, 2357, 2749, 3203, 3719]
const LEFT_TAP_SIGNS = [1, -1, 1, -1, 1, -1, 1, -1]
const RIGHT_TAP_SIGNS = [1, 1, -1, -1, 1, 1, -1, -1]
/** Coefficient of the one-pole low-pass filter in each line. 1 is no damping. */
const DAMPING_COEFFICIENT = 0.72
const INPUT_HIGH_PASS_HZ = 220
/** Shorter decays use proportionally shorter lines, as a smaller room does. */
const FULL_SIZE_DECAY_MS = 1200

function applyAllPass(signal: Signal, delayFrames: number): Signal {
  const output = new Float32Array(signal.length)
  addSignal(output, signal, -DIFFUSION)
  for (let frame = delayFrames; frame < signal.length; frame++) {
    const delayed = (signal[frame - delayFrames] ?? 0) + DIFFUSION * (output[frame - delayFrames] ?? 0)
    output[frame] = (output[frame] ?? 0) + delayed
  }
  return output
}

function runDelayNetwork(input: Signal, decayMs: number): Sound {
  const roomScale = Math.min(1, decayMs / FULL_SIZE_DECAY_MS)
  const lines = LINE_DELAY_FRAMES.map((fullDelayFrames, lineIndex) => {
    const buffer = new Float32Array(Math.round(fullDelayFrames * roomScale))
    const feedback = Math.exp((-DECAY_TIME_CONSTANTS * buffer.length) / convertMsToFrames(decayMs))
    // Makes the energy of the impulse response independent of the decay time.
    const tapGain = Math.sqrt((1 - feedback * feedback) / LINE_DELAY_FRAMES.length)
    const leftGain = tapGain * (LEFT_TAP_SIGNS[lineIndex] ?? 0)
    const rightGain = tapGain * (RIGHT_TAP_SIGNS[lineIndex] ?? 0)
    return { buffer, position: 0, output: 0, feedback, leftGain, rightGain }
  })
  const left = new Float32Array(input.length)
  const right = new Float32Array(input.length)
  for (let frame = 0; frame < input.length; frame++) {
    let outputSum = 0
    let leftSum = 0
    let rightSum = 0
    for (const line of lines) {
      line.output += DAMPING_COEFFICIENT * ((line.buffer[line.position] ?? 0) - line.output)
      outputSum += line.output
      leftSum += line.leftGain * line.output
      rightSum += line.rightGain * line.output
    }
    const reflection = (2 * outputSum) / lines.length
    for (const line of lines) {
      line.buffer[line.position] = (input[frame] ?? 0) + line.feedback * (line.output - reflection)
      line.position = line.position + 1 < line.buffer.length ? line.position + 1 : 0
    }
    left[frame] = leftSum
    right[frame] = rightSum
  }
  return [left, right]
}

/** The result is stereo and includes the tail. */
export function applyReverb(sound: Sound, { decayMs, wetDb }: Reverb): Sound {
  const input: Signal = new Float32Array(getFrameCount(sound) + convertMsToFrames(decayMs * DECAY_TAIL_RATIO))
  addSignal(input, applyFilter(mixToMono(sound), 'highPass', INPUT_HIGH_PASS_HZ))
  const wet = runDelayNetwork(DIFFUSER_DELAY_FRAMES.reduce(applyAllPass, input), decayMs)
  return mixSounds([{ sound }, { sound: wet, gain: convertDbToGain(wetDb) }])
}
