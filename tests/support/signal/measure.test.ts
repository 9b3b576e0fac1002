import { generateSine } from './generate'
import {
  findOnsetFrames,
  measureAmplitudeAt,
  measureFrequencyHz,
  measureMaxStep,
  measurePeak,
  measureRms,
  measureSpectrum,
} from './measure'
import { encodeWav, parseWav } from './wav'

test('measures the peak of a negative sample', () => {
  expect(measurePeak(Float32Array.of(0.25, -0.5))).toBe(0.5)
})

test('measures the RMS of a sine as its amplitude over the square root of 2', () => {
  expect(measureRms(generateSine({ frequencyHz: 100, amplitude: 1 }))).toBeCloseTo(Math.SQRT1_2, 5)
})

test('measures the largest step between samples', () => {
  expect(measureMaxStep(Float32Array.of(0, 0.25, -0.5, -0.5))).toBe(0.75)
})

test('finds one onset for each burst', () => {
  const signal = new Float32Array(2000).fill(1, 10, 50).fill(-1, 1000, 1100)

  expect(findOnsetFrames(signal)).toEqual([10, 1000])
})

test('measures the frequency of a sine', () => {
  expect(measureFrequencyHz(generateSine({ frequencyHz: 55.3 }))).toBeCloseTo(55.3, 3)
})

test('measures the amplitude of a component', () => {
  expect(measureAmplitudeAt(generateSine({ frequencyHz: 997, amplitude: 0.3 }), 997)).toBeCloseTo(0.3, 4)
})

test('measures the amplitude of a sine in its spectrum bin', () => {
  const signal = generateSine({ frequencyHz: (44_100 * 100) / 4096, amplitude: 0.3, frameCount: 4096 })

  expect(measureSpectrum(signal)[100]).toBeCloseTo(0.3, 4)
})

test('parses the channels of an encoded WAV file', () => {
  const channels = [Float32Array.of(0.5, -0.25), Float32Array.of(0, 0.125)]

  expect(parseWav(encodeWav(channels)).channels).toEqual(channels)
})
