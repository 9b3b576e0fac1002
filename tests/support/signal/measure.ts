import FFT from 'fft.js'

import { SAMPLE_RATE } from '@/config/limits'

export function convertToDb(amplitude) {
  return 20 * Math.log10(amplitude)
}

export function measurePeak(signal) {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0)
}

export function measureRms(signal) {
  return Math.sqrt(signal.reduce((sum, value) => sum + value * value, 0) / signal.length)
}

/** Returns the largest difference between two signals at the same frame. */
export function measureMaxDifference(left, right) {
  return left.reduce((difference, value, frame) => Math.max(difference, Math.abs(value - right[frame])), 0)
}

/** Returns the largest difference between consecutive samples. A click shows as a large step. */
export function measureMaxStep(signal) {
  return measureMaxDifference(signal.subarray(1), signal)
}

/** Returns each frame that exceeds `threshold` after at least `minGapFrames` frames that do not. */
export function findOnsetFrames(signal, { threshold = 0.01, minGapFrames = 200 } = {}) {
  const onsetFrames = []
  let lastLoudFrame = -Infinity
  signal.forEach((value, frame) => {
    if (Math.abs(value) <= threshold) return
    if (frame - lastLoudFrame > minGapFrames) onsetFrames.push(frame)
    lastLoudFrame = frame
  })
  return onsetFrames
}

/** Returns the frequency of a waveform that has one rising zero crossing per period. */
export function measureFrequencyHz(signal) {
  const crossingFrames = []
  for (let frame = 1; frame < signal.length; frame++) {
    if (signal[frame - 1] < 0 && signal[frame] >= 0)
      crossingFrames.push(frame - signal[frame] / (signal[frame] - signal[frame - 1]))
  }
  return (SAMPLE_RATE * (crossingFrames.length - 1)) / (crossingFrames.at(-1) - crossingFrames[0])
}

function applyHannWindow(signal) {
  return signal.map((value, frame) => value * (0.5 - 0.5 * Math.cos((2 * Math.PI * frame) / signal.length)))
}

/** Returns the amplitude of the sinusoidal component at `frequencyHz`. */
export function measureAmplitudeAt(signal, frequencyHz) {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / SAMPLE_RATE
  let real = 0
  let imaginary = 0
  applyHannWindow(signal).forEach((value, frame) => {
    real += value * Math.cos(radiansPerFrame * frame)
    imaginary += value * Math.sin(radiansPerFrame * frame)
  })
  return (4 * Math.hypot(real, imaginary)) / signal.length
}

/** Returns the amplitude in each bin up to the Nyquist frequency. `signal.length` must be a power of two. */
export function measureSpectrum(signal) {
  const fft = new FFT(signal.length)
  const bins = fft.createComplexArray()
  fft.realTransform(bins, applyHannWindow(signal))
  return new Float64Array(signal.length / 2).map(
    (_, bin) => (4 * Math.hypot(bins[2 * bin], bins[2 * bin + 1])) / signal.length,
  )
}
