import { generateSine } from './generate'
import { measureLufs } from './loudness'

const SINE = generateSine({ frequencyHz: 997, amplitude: 10 ** (-23 / 20), frameCount: 441_000 })

test('measures a stereo 997 Hz sine at −23 dBFS as −23 LUFS', () => {
  expect(measureLufs([SINE, SINE])).toBeCloseTo(-23, 1)
})

test('gates out a half that is 30 dB quieter', () => {
  const signal = SINE.map((value, frame) => (frame < SINE.length / 2 ? value : value / 31.6))

  expect(measureLufs([signal, signal])).toBeCloseTo(-23, 0)
})
