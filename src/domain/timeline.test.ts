import { roundUpToBars } from './timeline'

const MS_PER_BEAT_AT_60_BPM = 1000

test.each([
  { overshootMs: 0.9, expected: 2 },
  { overshootMs: 1.1, expected: 3 },
])('rounds two bars and $overshootMs ms up to $expected bars', ({ overshootMs, expected }) => {
  const endBeat = 8 + overshootMs / MS_PER_BEAT_AT_60_BPM

  expect(roundUpToBars(endBeat, { bpm: 60, beatsPerBar: 4 })).toBe(expected)
})
