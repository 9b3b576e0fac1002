import { appendTap, getTappedBpm } from './tapTempo'

function tapAtTimes(timesMs) {
  return getTappedBpm(timesMs.reduce(appendTap, []))
}

test('one tap gives no tempo', () => {
  expect(tapAtTimes([1000])).toBeNull()
})

test('uneven taps give the tempo of their mean interval', () => {
  expect(tapAtTimes([0, 380, 810, 1200])).toBe(150)
})

test('a pause starts a new measurement', () => {
  expect(tapAtTimes([0, 400, 5000, 5500])).toBe(120)
})

test('faster taps are limited to 200 BPM', () => {
  expect(tapAtTimes([0, 100])).toBe(200)
})
