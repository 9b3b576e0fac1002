import { parseBpm } from './parseBpm'

test.each([
  ['60', 60],
  ['200', 200],
  [' 131.25 ', 131.25],
  ['131,25', 131.25],
])('parses "%s"', (text, expectedBpm) => {
  expect(parseBpm(text)).toBe(expectedBpm)
})

test.each(['', '59.9', '201', 'fast', '1.4.0'])('rejects "%s"', (text) => {
  expect(parseBpm(text)).toBeNull()
})
