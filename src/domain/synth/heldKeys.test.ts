import { applyTouches, NO_HELD_KEYS } from './heldKeys'

function getActivePitches(touchSequence, isLatched) {
  return touchSequence.reduce((keys, pitches) => applyTouches(keys, pitches, isLatched), NO_HELD_KEYS).activePitches
}

test('without the latch, only touched keys sound', () => {
  expect(getActivePitches([[60], [60, 63], [63]], false)).toEqual([63])
})

test('the latch keeps a chord whose keys are released one by one', () => {
  expect(getActivePitches([[60], [60, 63], [63], []], true)).toEqual([60, 63])
})

test('a new key replaces the latched chord', () => {
  expect(getActivePitches([[60, 63], [], [65], []], true)).toEqual([65])
})
