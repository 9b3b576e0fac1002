import { formatLength, formatPosition } from './position'

test.each([
  [0, 'Bar 1.1'],
  [13, 'Bar 4.2'],
  [13.5, 'Bar 4.2.3'],
  [3.99999, 'Bar 2.1'],
])('beat %p is %p', (beat, expectedText) => {
  expect(formatPosition(beat, 4)).toBe(expectedText)
})

test.each([
  [8, '2 bars'],
  [1, '1 beat'],
  [0.2, '100 ms'],
  [2.5, '1.25 s'],
])('%p beats at 120 BPM are %p', (beats, expectedText) => {
  expect(formatLength(beats, 120, 4)).toBe(expectedText)
})
