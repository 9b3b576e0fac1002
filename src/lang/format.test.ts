import { formatBytes, formatDuration, formatPastTime, formatSigned } from './format'

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [128_000, '2:08'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})

test.each([
  [1, '1 KB'],
  [1.5 * 2 ** 20, '1.5 MB'],
  [184 * 2 ** 20, '184 MB'],
  [2 * 2 ** 30, '2.0 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected)
})

test('omits the sign of a value that rounds to zero', () => {
  expect(formatSigned(-0.01, 1)).toBe('0.0')
})

describe('at noon on 20 March 2027', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-20T12:00') }))
  afterEach(() => jest.useRealTimers())

  test.each([
    ['2027-03-20T11:59:30', 'just now'],
    ['2027-03-20T11:55', '5 minutes ago'],
    ['2027-01-02T12:00', 'Jan 2'],
    ['2026-12-28T12:00', 'Dec 28, 2026'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatPastTime(time)).toBe(expected)
  })
})
