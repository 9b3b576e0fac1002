import { renderEffect } from '../../support/effects'
import { generateNoise, generateSine } from '../../support/signal/generate'
import { convertToDb, measureAmplitudeAt, measureMaxDifference, measureRms } from '../../support/signal/measure'

const NOISE = generateNoise({ amplitude: 0.25 })

test.each([
  [0, false],
  [0.5, true],
])('at depth %d, a sideband at the distance of the rate is present: %s', async (depth, expectedPresence) => {
  const [left] = await renderEffect('chorus', { rateHz: 5, depth, mix: 1 }, generateSine({ frequencyHz: 500 }))

  expect(measureAmplitudeAt(left, 505) > 0.01).toBe(expectedPresence)
})

test('makes a mono signal stereo at full width', async () => {
  const [left, right] = await renderEffect('chorus', { width: 1 }, NOISE)

  expect(measureMaxDifference(left, right)).toBeGreaterThan(0.1)
})

test('keeps a mono signal mono at zero width', async () => {
  const [left, right] = await renderEffect('chorus', { width: 0 }, NOISE)

  expect(measureMaxDifference(left, right)).toBe(0)
})

test.each([
  ['noise', NOISE],
  ['a 35 Hz bass', generateSine({ frequencyHz: 35 })],
  ['a 55 Hz bass', generateSine({ frequencyHz: 55 })],
])('keeps the level of %s within 1.5 dB', async (_, signal) => {
  const [left] = await renderEffect('chorus', {}, signal)

  expect(Math.abs(convertToDb(measureRms(left) / measureRms(signal)))).toBeLessThan(1.5)
})
