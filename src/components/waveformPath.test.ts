import { createWaveformPath, getMaxPeak } from './waveformPath'

test('returns the largest peak of a half-open range', () => {
  expect(getMaxPeak(Uint8Array.of(255, 10, 51, 255), 1, 3)).toBe(0.2)
})

test('reads one peak for a range that is narrower than a peak', () => {
  expect(getMaxPeak(Uint8Array.of(0, 255), 1.2, 1.4)).toBe(1)
})

test('draws one bar for every 3 points of width', () => {
  expect(createWaveformPath(30, 20, () => 1).match(/M/g)).toHaveLength(10)
})
