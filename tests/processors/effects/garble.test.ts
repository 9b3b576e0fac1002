import { SAMPLE_RATE } from '@/config/limits'
import { createEffectSlot } from '@/domain/effects/effectPresets'

import { renderEffect, startEffectTrack } from '../../support/effects'
import { generateNoise, generateSine } from '../../support/signal/generate'
import { measureAmplitudeAt, measureMaxStep } from '../../support/signal/measure'

const CONSTANT_SIGNAL = new Float32Array(2 * SAMPLE_RATE).fill(0.5)
const SIXTEENTH_FRAMES = 4725

/** Returns each frame at which the chopped CONSTANT_SIGNAL rises through half of its level. */
function findRisingFrames(signal) {
  return [...signal.keys()].filter((frame) => signal[frame - 1] < 0.249 && signal[frame] >= 0.249)
}

test('adds sidebands at the sum and the difference of the tone and the rate', async () => {
  const [left] = await renderEffect('garble', { rateHz: 300, shape: 0, depth: 1 }, generateSine({ frequencyHz: 1000 }))

  expect([700, 1300].map((frequencyHz) => measureAmplitudeAt(left, frequencyHz))).toEqual([
    expect.closeTo(0.125, 3),
    expect.closeTo(0.125, 3),
  ])
})

test('lowers the level by the depth', async () => {
  const [left] = await renderEffect('garble', { depth: 0.6 }, CONSTANT_SIGNAL, { frameCount: 4096 })

  expect(Math.min(...left)).toBeCloseTo(0.2, 4)
})

test('opens a synced chop on each sixteenth note', async () => {
  const [left] = await renderEffect('garble', 'sixteenthChop', CONSTANT_SIGNAL, { frameCount: 16_000 })

  expect(findRisingFrames(left)).toEqual([1, 2, 3].map((index) => index * SIXTEENTH_FRAMES))
})

test('moves a synced chop back onto the beat after a seek', async () => {
  const { track, renderLeft, readOutput } = await startEffectTrack(
    [createEffectSlot('garble', 'sixteenthChop')],
    CONSTANT_SIGNAL,
  )
  renderLeft(1024)

  track.setTransport({ contextFrame: 2000, songFrame: 0, loop: null })
  renderLeft(26_000)

  expect(findRisingFrames(readOutput()).at(-1)).toBe(2000 + 5 * SIXTEENTH_FRAMES)
})

test('chops a bass note without clicks', async () => {
  const [left] = await renderEffect('garble', 'sixteenthChop', generateSine({ frequencyHz: 55 }))

  expect(measureMaxStep(left)).toBeLessThan(0.01)
})

test('holds 6,300 distinct samples a second at a sample rate of 6,300 Hz', async () => {
  const [left] = await renderEffect('garble', { depth: 0, sampleRateHz: 6300 }, generateNoise())

  expect(left.subarray(1).filter((value, frame) => value !== left[frame])).toHaveLength(6300)
})
