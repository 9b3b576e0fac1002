// Every operation processes a whole signal, which keeps recipes declarative and calls out of the per-sample loops.
import { SAMPLE_RATE } from '@/config/limits'

/** One channel at `SAMPLE_RATE`. */
export type Signal = Float32Array
/** One or two channels of equal length. */
export type Sound = readonly Signal[]
/** Returns a value in [0, 1). */
export type Random = () => number

export interface MixInput {
  sound: Sound
  gain?: number
  /** −1 is left and 1 is right. */
  pan?: number
  startFrame?: number
}

const CURVE_STEP_FRAMES = 16
const MS_PER_FRAME = 1000 / SAMPLE_RATE

export function convertSemitonesToRatio(semitones: number): number {
  return Math.exp((Math.LN2 * semitones) / 12)
}

export function getFrameCount(sound: Sound): number {
  return sound[0]?.length ?? 0
}

/** Creates a control signal by interpolating between values of `getValue`. */
export function createCurve(frameCount: number, getValue: (timeMs: number) => number): Signal {
  const curve = new Float32Array(frameCount)
  let startValue = getValue(0)
  for (let startFrame = 0; startFrame < frameCount; startFrame += CURVE_STEP_FRAMES) {
    const endValue = getValue((startFrame + CURVE_STEP_FRAMES) * MS_PER_FRAME)
    const slope = (endValue - startValue) / CURVE_STEP_FRAMES
    const stepFrameCount = Math.min(CURVE_STEP_FRAMES, frameCount - startFrame)
    for (let offset = 0; offset < stepFrameCount; offset++) curve[startFrame + offset] = startValue + slope * offset
    startValue = endValue
  }
  return curve
}

export function multiplySignals(signal: Signal, gains: Signal): Signal {
  const output = new Float32Array(Math.min(signal.length, gains.length))
  for (let frame = 0; frame < output.length; frame++) output[frame] = (signal[frame] ?? 0) * (gains[frame] ?? 0)
  return output
}

/** Adds `source` to `target` in place. Frames past the end of `target` are dropped. */
export function addSignal(target: Signal, source: Signal, gain = 1, startFrame = 0): void {
  const endFrame = Math.min(target.length, startFrame + source.length)
  for (let frame = startFrame; frame < endFrame; frame++) {
    target[frame] = (target[frame] ?? 0) + gain * (source[frame - startFrame] ?? 0)
  }
}

export function mixSignals(inputs: readonly (readonly [signal: Signal, gain: number])[]): Signal {
  const output = new Float32Array(Math.max(...inputs.map(([signal]) => signal.length)))
  for (const [signal, gain] of inputs) addSignal(output, signal, gain)
  return output
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  const output = new Float32Array(signal.length)
  for (let frame = 0; frame < output.length; frame++) output[frame] = gain * (signal[frame] ?? 0)
  return output
}

/** The result is stereo if any input is stereo or panned. */
export function mixSounds(inputs: readonly MixInput[]): Sound {
  const frameCount = Math.max(...inputs.map(({ sound, startFrame = 0 }) => startFrame + getFrameCount(sound)))
  const isStereo = inputs.some(({ sound, pan = 0 }) => sound.length > 1 || pan !== 0)
  return (isStereo ? [-1, 1] : [0]).map((side, channelIndex) => {
    const output = new Float32Array(frameCount)
    for (const { sound, gain = 1, pan = 0, startFrame = 0 } of inputs) {
      const channel = sound[channelIndex] ?? sound[0]
      if (channel) addSignal(output, channel, gain * Math.sqrt(1 + side * pan), startFrame)
    }
    return output
  })
}

export function mixToMono(sound: Sound): Signal {
  if (sound.length === 1 && sound[0]) return sound[0]
  return mixSignals(sound.map((channel) => [channel, 1 / sound.length]))
}

export function measurePeak(sound: Sound): number {
  let peak = 0
  for (const channel of sound) {
    for (let frame = 0; frame < channel.length; frame++) {
      const level = Math.abs(channel[frame] ?? 0)
      if (level > peak) peak = level
    }
  }
  return peak
}

export function normalizeSignal(signal: Signal): Signal {
  return scaleSignal(signal, 1 / measurePeak([signal]))
}

export function normalizeSound(sound: Sound): Sound {
  const gain = 1 / measurePeak(sound)
  return sound.map((channel) => scaleSignal(channel, gain))
}
