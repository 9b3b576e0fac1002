import { getKeyShiftSemitones, getScalePitch, isInKey } from './key'

const A_MINOR = { tonic: 9, scale: 'minor' }

test('has the white keys in A minor', () => {
  const octave = Array.from({ length: 12 }, (_, index) => 60 + index)

  expect(octave.filter((pitch) => isInKey(pitch, A_MINOR))).toEqual([60, 62, 64, 65, 67, 69, 71])
})

test('counts scale degrees below the tonic and into the next octave', () => {
  expect([-1, 0, 2, 7].map((degree) => getScalePitch(A_MINOR, 57, degree))).toEqual([55, 57, 60, 69])
})

test('shifts audio to another key by the shorter way', () => {
  expect(getKeyShiftSemitones(A_MINOR, { tonic: 0, scale: 'minor' })).toBe(3)
})

test('does not shift minor audio into its relative major', () => {
  expect(getKeyShiftSemitones(A_MINOR, { tonic: 0, scale: 'major' })).toBe(0)
})
