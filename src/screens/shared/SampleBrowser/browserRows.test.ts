import { SCREEN_MARGIN } from '@/theme/metrics'

import { getWaveformWidth } from './browserRows'

const SMALL_PHONE_ROW_WIDTH = 320 - 2 * SCREEN_MARGIN

test('keeps the waveform on a 320-point screen', () => {
  expect(getWaveformWidth(SMALL_PHONE_ROW_WIDTH, 1)).toBeGreaterThan(0)
})

test('omits the waveform on a 320-point screen at font scale 1.3', () => {
  expect(getWaveformWidth(SMALL_PHONE_ROW_WIDTH, 1.3)).toBe(0)
})
