import { SAMPLE_RATE } from '@/config/limits'
import { convertMsToFrames } from '@/domain/time'

import { createDecayEnvelope, DECAY_TAIL_RATIO, DECAY_TIME_CONSTANTS, type DecayShape } from './envelope'
import { applyFilter } from './filter'
import { multiplySignals, normalizeSignal, type Random, type Signal } from './signal'

export type Waveform = 'sine' | 'triangle' | 'saw' | 'square' | 'pulse'

export interface Mode {
  frequencyHz: number
  gain: number
  decayMs: number
}

const SECONDS_PER_FRAME = 1 / SAMPLE_RATE
const MAX_MODE_HZ = 18_000
const NARROW_PULSE_WIDTH = 0.22
/** A mode is rendered to −80 dB, which takes this multiple of its `decayMs`. */
const MODE_TAIL_RATIO = 2

/** A sawtooth whose discontinuity is smoothed by a polynomial band-limited step. */
function getSawValue(phase: number, increment: number): number {
  const ramp = 2 * phase - 1
  if (phase < increment) return ramp + (phase / increment - 1) ** 2
  if (phase > 1 - increment) return ramp - ((phase - 1) / increment + 1) ** 2
  return ramp
}

function getPulseValue(phase: number, increment: number, width: number): number {
  const shiftedPhase = phase + width < 1 ? phase + width : phase + width - 1
  return getSawValue(phase, increment) - getSawValue(shiftedPhase, increment)
}

function getWaveValue(waveform: Waveform, phase: number, increment: number): number {
  switch (waveform) {
    case 'saw':
      return getSawValue(phase, increment)
    case 'sine':
      return Math.sin(2 * Math.PI * phase)
    case 'triangle':
      return 1 - 4 * Math.abs(phase - 0.5)
    case 'square':
      return getPulseValue(phase, increment, 0.5)
    case 'pulse':
      return getPulseValue(phase, increment, NARROW_PULSE_WIDTH)
  }
}

/** Oscillates at `ratio` times `pitchHz`. `startPhase` is in [0, 1). */
export function createWave(waveform: Waveform, pitchHz: Signal, ratio = 1, startPhase = 0): Signal {
  const output = new Float32Array(pitchHz.length)
  let phase = startPhase
  for (let frame = 0; frame < output.length; frame++) {
    const increment = (pitchHz[frame] ?? 0) * ratio * SECONDS_PER_FRAME
    output[frame] = getWaveValue(waveform, phase, increment)
    phase += increment
    if (phase >= 1) phase -= 1
  }
  return output
}

/** A sine at `ratio` times `pitchHz`, with `modulation` added to its phase in radians. */
export function createModulatedSine(pitchHz: Signal, ratio: number, modulation: Signal): Signal {
  const output = new Float32Array(pitchHz.length)
  let phase = 0
  for (let frame = 0; frame < output.length; frame++) {
    output[frame] = Math.sin(2 * Math.PI * phase + (modulation[frame] ?? 0))
    phase += (pitchHz[frame] ?? 0) * ratio * SECONDS_PER_FRAME
    if (phase >= 1) phase -= 1
  }
  return output
}

export function createNoise(frameCount: number, random: Random): Signal {
  const output = new Float32Array(frameCount)
  for (let frame = 0; frame < frameCount; frame++) output[frame] = 2 * random() - 1
  return output
}

export interface NoiseBurst extends DecayShape {
  centerHz: number
  q?: number
}

/** Decaying band-passed noise with a peak of 1. */
export function createNoiseBurst({ centerHz, q, ...shape }: NoiseBurst, random: Random): Signal {
  const envelope = createDecayEnvelope(shape)
  const noise = applyFilter(createNoise(envelope.length, random), 'bandPass', centerHz, q)
  return normalizeSignal(multiplySignals(noise, envelope))
}

function addMode(output: Signal, { frequencyHz, gain, decayMs }: Mode): void {
  const angle = 2 * Math.PI * frequencyHz * SECONDS_PER_FRAME
  const radius = Math.exp(-DECAY_TIME_CONSTANTS / convertMsToFrames(decayMs))
  const currentWeight = 2 * radius * Math.cos(angle)
  const previousWeight = radius * radius
  const endFrame = Math.min(output.length, convertMsToFrames(decayMs * MODE_TAIL_RATIO))
  let previous = 0
  let current = gain * Math.sin(angle)
  for (let frame = 1; frame < endFrame; frame++) {
    output[frame] = (output[frame] ?? 0) + current
    const next = currentWeight * current - previousWeight * previous
    previous = current
    current = next
  }
}

/** Modal synthesis: the sum of decaying sinusoids that a struck object radiates. */
export function renderModes(modes: readonly Mode[], maxFrameCount = Infinity): Signal {
  const durationMs = Math.max(...modes.map((mode) => mode.decayMs)) * DECAY_TAIL_RATIO
  const output = new Float32Array(Math.min(maxFrameCount, convertMsToFrames(durationMs)))
  for (const mode of modes) if (mode.frequencyHz < MAX_MODE_HZ) addMode(output, mode)
  return output
}
