import { SAMPLE_RATE } from '@/config/limits'
import { createEffectSlot, listPresets } from '@/domain/effects/effectPresets'
import { convertMsToFrames } from '@/domain/time'

import { renderEffect, startEffectTrack } from '../../support/effects'
import { generateSine } from '../../support/signal/generate'
import { convertToDb, measureAmplitudeAt, measurePeak } from '../../support/signal/measure'

const VALUES = { thresholdDb: -24, ratio: 4, makeupDb: 0 }
const SETTLED_FRAME = SAMPLE_RATE / 2

function generateTone(levelDb, frequencyHz = 1000) {
  return generateSine({ frequencyHz, amplitude: 10 ** (levelDb / 20) })
}

test.each([
  { inputDb: -40, ratio: 4, expectedDb: -40 },
  { inputDb: -24, ratio: 4, expectedDb: -24 },
  { inputDb: -24, ratio: 20, expectedDb: -24 },
  { inputDb: -16, ratio: 4, expectedDb: -22 },
  { inputDb: -4, ratio: 1, expectedDb: -4 },
  { inputDb: -4, ratio: 2, expectedDb: -14 },
  { inputDb: -4, ratio: 20, expectedDb: -23 },
])('maps $inputDb dB to $expectedDb dB at $ratio:1, within 0.5 dB', async ({ inputDb, ratio, expectedDb }) => {
  const [left] = await renderEffect('compressor', { ...VALUES, ratio }, generateTone(inputDb))

  expect(convertToDb(measurePeak(left.subarray(SETTLED_FRAME)))).toBeCloseTo(expectedDb, 0)
})

test('adds the makeup gain', async () => {
  const [left] = await renderEffect('compressor', { ...VALUES, makeupDb: 9 }, generateTone(-40))

  expect(convertToDb(measurePeak(left))).toBeCloseTo(-31, 1)
})

test('reaches 63% of its gain reduction after the attack time', async () => {
  const signal = new Float32Array(4096).fill(10 ** (-4 / 20))

  const [left] = await renderEffect('compressor', { ...VALUES, attackMs: 20 }, signal)

  expect(convertToDb(left[convertMsToFrames(20)])).toBeCloseTo(-4 - 0.632 * 15, 1)
})

test('lowers its detected level by 8.7 dB per release time', async () => {
  const signal = new Float32Array(SAMPLE_RATE).fill(0.01).fill(0.9, 0, convertMsToFrames(100))

  const [left] = await renderEffect('compressor', { ...VALUES, releaseMs: 200 }, signal)

  expect(convertToDb(left[convertMsToFrames(350)] / left[convertMsToFrames(150)])).toBeCloseTo(8.686 * (1 - 1 / 4), 1)
})

test('does not distort a 40 Hz bass at its fastest settings', async () => {
  const [left] = await renderEffect('compressor', { ...VALUES, attackMs: 0.1, releaseMs: 10 }, generateTone(-4, 40))
  const settled = left.subarray(SETTLED_FRAME)

  expect(convertToDb(measureAmplitudeAt(settled, 120) / measureAmplitudeAt(settled, 40))).toBeLessThan(-60)
})

test.each(listPresets('compressor'))(
  'keeps a loud onset at or below full scale with the preset $id',
  async (preset) => {
    const { track, renderLeft } = await startEffectTrack([createEffectSlot('compressor', preset.id)], generateTone(-1))

    renderLeft(4096)

    expect(convertToDb(track.readMeter().leftPeak)).toBeLessThan(0.01)
  },
)

test('reports its gain reduction', async () => {
  const slot = createEffectSlot('compressor', VALUES)
  const { track, renderLeft } = await startEffectTrack([slot], generateTone(-4))

  renderLeft(SETTLED_FRAME)

  expect(track.readGainReductionDb(slot.id)).toBeCloseTo(15, 1)
})
