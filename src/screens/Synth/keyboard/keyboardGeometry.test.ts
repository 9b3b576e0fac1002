import { getKeyRange, getPitchAt, listKeys, MIDDLE_C_WHITE_INDEX } from './keyboardGeometry'

const MIDDLE_OCTAVE = { firstWhiteIndex: MIDDLE_C_WHITE_INDEX, whiteKeyCount: 8 }

test('the whole keyboard has every pitch of five octaves', () => {
  const pitches = listKeys(getKeyRange(0, 10_000)).map(({ pitch }) => pitch)

  expect(pitches.sort((left, right) => left - right)).toEqual(Array.from({ length: 61 }, (_, index) => 24 + index))
})

test('a range stops at the highest key', () => {
  expect(getKeyRange(99, 8 * 44)).toEqual({ firstWhiteIndex: 28, whiteKeyCount: 8 })
})

test.each([
  ['the upper part between C and D', 1.1 / 8, 0.3, 61],
  ['the lower part at the same position', 1.1 / 8, 0.8, 62],
  ['the upper part between E and F', 3.1 / 8, 0.3, 65],
  ['a point beyond the right edge', 1.2, 0.8, 72],
])('%s plays its key', (_, xFraction, yFraction, expectedPitch) => {
  expect(getPitchAt(MIDDLE_OCTAVE, xFraction, yFraction)).toBe(expectedPitch)
})
