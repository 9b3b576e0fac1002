import { adjustValue, convertPositionToValue, convertValueToPosition } from './valueScale'

const FREQUENCY_RANGE = { min: 20, max: 2000, scale: 'logarithmic' }

test('maps the middle of a logarithmic scale to the geometric mean', () => {
  expect(convertPositionToValue(0.5, FREQUENCY_RANGE)).toBeCloseTo(200)
})

test('maps the geometric mean to the middle of a logarithmic scale', () => {
  expect(convertValueToPosition(200, FREQUENCY_RANGE)).toBeCloseTo(0.5)
})

test('rounds to an exact multiple of the step', () => {
  expect(convertPositionToValue(0.31, { min: 0, max: 1, step: 0.1 })).toBe(0.3)
})

test('adjusts a coarse control by at least one step', () => {
  expect(adjustValue(0, 1, { min: -2, max: 2, step: 1 })).toBe(1)
})

test('does not adjust beyond the range', () => {
  expect(adjustValue(2, 1, { min: -2, max: 2, step: 1 })).toBe(2)
})
