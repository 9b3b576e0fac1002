import { SAMPLE_RATE } from '@/config/limits'
import { convertFramesToMs } from '@/domain/time'

import { renderEffect } from '../../support/effects'
import { generateImpulse, generateNoise, generateSine } from '../../support/signal/generate'
import { convertToDb, findOnsetFrames, measureRms } from '../../support/signal/measure'

test('cancels a tone that its delay shifts by half a period', async () => {
  const tone = generateSine({ frequencyHz: 2500 })

  const [left] = await renderEffect('flanger', { depth: 0, delayMs: 1, feedback: 0, mix: 0.5 }, tone)

  expect(convertToDb(measureRms(left) / measureRms(tone))).toBeLessThan(-20)
})

test.each([0.6, -0.6])('scales each repeat by a feedback of %d', async (feedback) => {
  const values = { depth: 0, delayMs: convertFramesToMs(200), feedback, mix: 1 }

  const [left] = await renderEffect('flanger', values, generateImpulse())

  expect(left[400] / left[200]).toBeCloseTo(feedback, 2)
})

test('sweeps its delay over a ratio of 16 within one period of the rate', async () => {
  const startFrames = [SAMPLE_RATE / 4, (3 * SAMPLE_RATE) / 4]
  const options = { events: startFrames.map((startFrame) => ({ startFrame })), frameCount: SAMPLE_RATE }

  const [left] = await renderEffect(
    'flanger',
    { rateHz: 1, depth: 1, delayMs: 5, feedback: 0, mix: 1 },
    generateImpulse(),
    options,
  )
  const [longestDelay, shortestDelay] = findOnsetFrames(left, { threshold: 0.2 }).map(
    (frame, index) => frame - startFrames[index],
  )

  expect(longestDelay / shortestDelay).toBeCloseTo(16, 0)
})

test('keeps the level of noise within 2 dB at maximum feedback', async () => {
  const noise = generateNoise({ amplitude: 0.25 })

  const [left] = await renderEffect('flanger', { feedback: 0.9 }, noise)

  expect(Math.abs(convertToDb(measureRms(left) / measureRms(noise)))).toBeLessThan(2)
})
