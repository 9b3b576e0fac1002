import { getGridBeats, snapBeat } from './snap'

test.each([
  ['bar', 3],
  ['beat', 4],
  ['eighth', 3.5],
  ['sixteenth', 3.75],
  ['eighthTriplet', 11 / 3],
  ['sixteenthTriplet', 22 / 6],
  ['off', 3.7],
])('with three beats per bar, %s snaps beat 3.7 to %p', (mode, expectedBeat) => {
  expect(snapBeat(3.7, getGridBeats(mode, 3))).toBeCloseTo(expectedBeat)
})
