import { getResponseDb } from './biquad'

test.each([
  [{ type: 'lowpass', q: 10 }, 20],
  [{ type: 'highpass', q: Math.SQRT1_2 }, -3.01],
  [{ type: 'bandpass', q: 5 }, 0],
  [{ type: 'peaking', q: 2, gainDb: -9 }, -9],
  [{ type: 'highshelf', q: 1, gainDb: 12 }, 6],
])('the response of %j at its own frequency is %d dB', (filter, expectedDb) => {
  expect(getResponseDb([{ ...filter, frequencyHz: 5000 }], 5000)).toBeCloseTo(expectedDb, 2)
})

test('the responses of filters in series add up in dB', () => {
  const filter = { type: 'peaking', frequencyHz: 100, q: 1, gainDb: 4 }

  expect(getResponseDb([filter, filter], 100)).toBeCloseTo(8, 6)
})
