import { SAMPLE_RATE } from '@/config/limits'
import { convertFramesToMs, convertMsToFrames } from '@/domain/time'

import { renderEffect } from '../../support/effects'
import { generateImpulse, generateNoise, generateSine } from '../../support/signal/generate'
import { convertToDb, findOnsetFrames, measurePeak, measureRms, measureSpectrum } from '../../support/signal/measure'

/** One period of 700 Hz, whose energy lies in the middle band that a decay time refers to. */
const MID_BAND_PULSE = generateSine({ frequencyHz: 700, frameCount: 63 })
const TREBLE_PULSE = generateSine({ frequencyHz: 8820, frameCount: 64 }).map(
  (value, frame) => value * Math.sin((Math.PI * frame) / 64) ** 2,
)

function renderWet(values, signal = generateImpulse(), frameCount = SAMPLE_RATE) {
  return renderEffect('reverb', { mix: 1, ...values }, signal, { frameCount })
}

/** Returns T30: twice the time in which the backward-integrated energy falls from -5 dB to -35 dB. */
function measureDecayMs(response) {
  const energies = new Float64Array(response.length + 1)
  for (let frame = response.length - 1; frame >= 0; frame--)
    energies[frame] = energies[frame + 1] + response[frame] ** 2
  const findFrame = (levelDb) => energies.findIndex((energy) => energy < energies[0] * 10 ** (levelDb / 10))
  return 2 * convertFramesToMs(findFrame(-35) - findFrame(-5))
}

test.each([
  { decayMs: 300, size: 0 },
  { decayMs: 500, size: 1 },
  { decayMs: 2000, size: 0.6 },
  { decayMs: 10_000, size: 0 },
  { decayMs: 10_000, size: 1 },
])('decays within 15% of $decayMs ms at size $size', async (values) => {
  const [left] = await renderWet(values, MID_BAND_PULSE, convertMsToFrames(values.decayMs + 200))

  expect(Math.abs(measureDecayMs(left) / values.decayMs - 1)).toBeLessThan(0.15)
})

test('damping shortens the decay of the treble', async () => {
  const [undamped] = await renderWet({ decayMs: 1000, damping: 0 }, TREBLE_PULSE)
  const [damped] = await renderWet({ decayMs: 1000, damping: 1 }, TREBLE_PULSE)

  expect(measureDecayMs(damped)).toBeLessThan(measureDecayMs(undamped) / 2)
})

test.each([0, 0.6, 1])('is as dense as noise after 150 ms at size %d', async (size) => {
  const [left] = await renderWet({ size })
  const window = left.subarray(convertMsToFrames(150), convertMsToFrames(200))
  const rms = measureRms(window)

  // 31.7% of Gaussian noise lies more than one standard deviation from zero.
  const echoDensity = window.filter((value) => Math.abs(value) > rms).length / window.length / 0.317

  expect(echoDensity).toBeGreaterThan(0.9)
})

test.each([0, 0.6, 1])('has no resonance 13 dB above the mean power of its tail at size %d', async (size) => {
  const [left] = await renderWet({ size, decayMs: 4000, damping: 0 }, generateImpulse(), 2 * SAMPLE_RATE)

  const spectrum = measureSpectrum(left.subarray(SAMPLE_RATE, SAMPLE_RATE + 16_384))

  // The largest of 8,192 bins of white noise is about 10 dB above their mean power.
  expect(convertToDb(measurePeak(spectrum) / measureRms(spectrum))).toBeLessThan(13)
})

test('has uncorrelated channels for a mono input', async () => {
  const [left, right] = await renderWet({})

  const meanProduct = left.reduce((sum, value, frame) => sum + value * right[frame], 0) / left.length

  expect(Math.abs(meanProduct / (measureRms(left) * measureRms(right)))).toBeLessThan(0.1)
})

test('starts after the pre-delay', async () => {
  const [left] = await renderWet({ preDelayMs: 120 })

  expect(Math.abs(convertFramesToMs(findOnsetFrames(left, { threshold: 1e-4 })[0]) - 120)).toBeLessThan(2)
})

test('keeps the bass below the low cut out of the tail', async () => {
  const [left] = await renderWet({ lowCutHz: 500 }, generateSine({ frequencyHz: 50 }))

  expect(convertToDb(measurePeak(left) / 0.5)).toBeLessThan(-30)
})

test.each([300, 3000])('keeps the level of a continuous signal at a decay of %d ms', async (decayMs) => {
  const noise = generateNoise({ amplitude: 0.2, frameCount: 2 * SAMPLE_RATE })

  const [left] = await renderWet({ decayMs, damping: 0 }, noise, noise.length)

  expect(Math.abs(convertToDb(measureRms(left.subarray(SAMPLE_RATE)) / measureRms(noise)))).toBeLessThan(1)
})
