import type { Signal } from './signal'

const ZERO_CROSSING_COUNT = 16
const KERNEL_STEPS_PER_CROSSING = 4096

/** One side of a Blackman-windowed sinc. */
const SINC_KERNEL = Float32Array.from({ length: ZERO_CROSSING_COUNT * KERNEL_STEPS_PER_CROSSING + 1 }, (_, index) => {
  const angle = (Math.PI * index) / KERNEL_STEPS_PER_CROSSING
  const windowAngle = angle / ZERO_CROSSING_COUNT
  const windowGain = 0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle)
  return index === 0 ? 1 : (windowGain * Math.sin(angle)) / angle
})

/** Band-limited resampling. `rate` is the number of input frames per output frame. */
export function resampleSignal(signal: Signal, rate: number): Signal {
  if (rate === 1) return signal
  const bandwidth = Math.min(1, 1 / rate)
  const radiusFrames = ZERO_CROSSING_COUNT / bandwidth
  const output = new Float32Array(Math.round(signal.length / rate))
  for (let outputFrame = 0; outputFrame < output.length; outputFrame++) {
    const position = outputFrame * rate
    const lastFrame = Math.min(signal.length - 1, Math.floor(position + radiusFrames))
    let sum = 0
    for (let frame = Math.max(0, Math.ceil(position - radiusFrames)); frame <= lastFrame; frame++) {
      const kernelIndex = Math.trunc(Math.abs(frame - position) * bandwidth * KERNEL_STEPS_PER_CROSSING)
      sum += (signal[frame] ?? 0) * (SINC_KERNEL[kernelIndex] ?? 0)
    }
    output[outputFrame] = sum * bandwidth
  }
  return output
}

/** Reads `signal` behind a varying delay, with cubic interpolation. The output is as long as `delayFrames`. */
export function applyVariableDelay(signal: Signal, delayFrames: Signal): Signal {
  const output = new Float32Array(delayFrames.length)
  for (let frame = 0; frame < output.length; frame++) {
    const position = frame - (delayFrames[frame] ?? 0)
    const index = Math.floor(position)
    if (index < 1 || index + 2 >= signal.length) continue
    const fraction = position - index
    const before = signal[index - 1] ?? 0
    const start = signal[index] ?? 0
    const end = signal[index + 1] ?? 0
    const after = signal[index + 2] ?? 0
    const quadratic = before - 2.5 * start + 2 * end - 0.5 * after
    const cubic = 0.5 * (after - before) + 1.5 * (start - end)
    output[frame] = start + fraction * (0.5 * (end - before) + fraction * (quadratic + fraction * cubic))
  }
  return output
}
