import { generateNoise, generateSine } from '../../tests/support/signal/generate'
import { createFingerprint, measureChangeDb } from './fingerprints'

const RELEASED_SIGNAL = generateSine({ frequencyHz: 440 })

function measureChangeFromReleaseDb(signal) {
  return measureChangeDb(createFingerprint([RELEASED_SIGNAL]), createFingerprint([signal]))
}

test.each([
  ['a gain change of 0.5 dB', generateSine({ frequencyHz: 440, amplitude: 0.53 })],
  ['a pitch change of 1 cent', generateSine({ frequencyHz: 440.25 })],
  ['a muted 50 ms', RELEASED_SIGNAL.slice().fill(0, 10_000, 12_205)],
])('reports %s above −40 dB', (_, signal) => {
  expect(measureChangeFromReleaseDb(signal)).toBeGreaterThan(-40)
})

test('reports rounding errors of 16-bit audio below −40 dB', () => {
  const errors = generateNoise({ amplitude: 1 / 32_768 })

  expect(measureChangeFromReleaseDb(RELEASED_SIGNAL.map((value, frame) => value + errors[frame]))).toBeLessThan(-40)
})
