import FFT from 'fft.js'

import { SAMPLE_RATE } from '@/config/limits'
import { convertFramesToMs } from '@/domain/time'

import { convertToDb, measurePeak, measureRms } from '../support/signal/measure'

const SEMITONE_RATIO = 2 ** (1 / 12)
const transformsBySize = new Map()

function computePowerSpectrum(signal) {
  const size = 2 ** Math.ceil(Math.log2(signal.length))
  if (!transformsBySize.has(size)) transformsBySize.set(size, new FFT(size))
  const input = new Float64Array(size)
  input.set(signal)
  const bins = new Float64Array(2 * size)
  transformsBySize.get(size).realTransform(bins, input)
  const powers = new Float64Array(size / 2).map((_, bin) => bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2)
  return { powers, binWidthHz: SAMPLE_RATE / size }
}

/** Returns the energy and the power-weighted mean frequency of each band, given as [minHz, maxHz]. */
function measureBands(signal, bands) {
  const { powers, binWidthHz } = computePowerSpectrum(signal)
  return bands.map(([minHz, maxHz]) => {
    let energy = 0
    let weightedSum = 0
    for (let bin = Math.ceil(minHz / binWidthHz); bin * binWidthHz <= maxHz; bin++) {
      energy += powers[bin]
      weightedSum += powers[bin] * bin * binWidthHz
    }
    return { energy, centroidHz: weightedSum / energy }
  })
}

/** Returns the frequency of the lowest spectral peak within 6 dB of the strongest. */
export function measureFundamentalHz(signal) {
  const { powers, binWidthHz } = computePowerSpectrum(signal)
  const minPower = measurePeak(powers) / 4
  const peakBin = powers.findIndex((power, bin) => power >= minPower && power >= powers[bin + 1])
  return peakBin * binWidthHz
}

/** Returns the offset of the spectral peak within a semitone of `midiNote`. */
export function measureDetuneCents(signal, midiNote) {
  const expectedHz = 440 * SEMITONE_RATIO ** (midiNote - 69)
  const windowed = signal.map((value, frame) => value * Math.sin((Math.PI * frame) / signal.length) ** 2)
  const [band] = measureBands(windowed, [[expectedHz / SEMITONE_RATIO, expectedHz * SEMITONE_RATIO]])
  return 1200 * Math.log2(band.centroidHz / expectedHz)
}

/** Returns the energy above `minHz` relative to the total. */
export function measureUpperEnergyDb(signal, minHz) {
  const [upper, total] = measureBands(signal, [
    [minHz, 20_000],
    [20, 20_000],
  ])
  return 10 * Math.log10(upper.energy / total.energy)
}

export function measureMean(signal) {
  let sum = 0
  for (let frame = 0; frame < signal.length; frame++) sum += signal[frame]
  return sum / signal.length
}

/** The onset is at 10% of the peak, the attack ends at 90% and the decay at 1%. */
export function measureEnvelope(signal) {
  const peak = measurePeak(signal)
  const onsetFrame = signal.findIndex((value) => Math.abs(value) >= 0.1 * peak)
  const attackEndFrame = signal.findIndex((value) => Math.abs(value) >= 0.9 * peak)
  const decayEndFrame = signal.findLastIndex((value) => Math.abs(value) >= 0.01 * peak)
  return {
    onsetMs: convertFramesToMs(onsetFrame),
    attackMs: convertFramesToMs(attackEndFrame - onsetFrame),
    decayMs: convertFramesToMs(decayEndFrame - attackEndFrame),
    crestDb: convertToDb(peak / measureRms(signal.subarray(onsetFrame, decayEndFrame + 1))),
  }
}

export function measureCentroidHz(signal) {
  return measureBands(signal, [[20, 20_000]])[0].centroidHz
}

function computeDotProduct(left, right) {
  const frameCount = Math.min(left.length, right.length)
  let sum = 0
  for (let frame = 0; frame < frameCount; frame++) sum += left[frame] * right[frame]
  return sum
}

/** Returns the index pairs of the signals whose correlation, aligned at their starts, exceeds `threshold`. */
export function findCorrelatedPairs(signals, threshold) {
  const norms = signals.map((signal) => Math.sqrt(computeDotProduct(signal, signal)))
  const pairs = []
  for (let first = 0; first < signals.length; first++) {
    for (let second = first + 1; second < signals.length; second++) {
      const correlation = computeDotProduct(signals[first], signals[second]) / (norms[first] * norms[second])
      if (Math.abs(correlation) > threshold) pairs.push([first, second])
    }
  }
  return pairs
}
