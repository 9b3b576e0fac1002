import { measureLoudnessDb } from '../../samples/dsp/loudness'
import { generateNoise, generateSine } from '../support/signal/generate'
import {
  findCorrelatedPairs,
  measureCentroidHz,
  measureDetuneCents,
  measureEnvelope,
  measureFundamentalHz,
  measureUpperEnergyDb,
} from './sampleMeasures'

test('measures a sine 8 cents above A1', () => {
  expect(measureDetuneCents(generateSine({ frequencyHz: 55 * 2 ** (8 / 1200) }), 33)).toBeCloseTo(8, 0)
})

test('measures the centroid of a sine at its frequency', () => {
  expect(measureCentroidHz(generateSine({ frequencyHz: 1000 }))).toBeCloseTo(1000, -1)
})

test('measures an overtone with a tenth of the amplitude at −20 dB', () => {
  const overtone = generateSine({ frequencyHz: 500, amplitude: 0.05 })
  const signal = generateSine({ frequencyHz: 50 }).map((value, frame) => value + overtone[frame])

  expect(measureUpperEnergyDb(signal, 200)).toBeCloseTo(-20, 0)
})

test('measures a fundamental that is 3 dB below its overtone', () => {
  const overtone = generateSine({ frequencyHz: 110, amplitude: 0.7 })
  const signal = generateSine({ frequencyHz: 55, amplitude: 0.5 }).map((value, frame) => value + overtone[frame])

  expect(measureFundamentalHz(signal)).toBeCloseTo(55, 0)
})

test('measures the time in which an exponential decay falls by 40 dB', () => {
  const decay = Float32Array.from({ length: 44_100 }, (_, frame) => 0.01 ** (frame / 22_050))

  expect(measureEnvelope(decay).decayMs).toBeCloseTo(500, 0)
})

test('measures a full-scale 997 Hz sine at the reference level of BS.1770', () => {
  expect(measureLoudnessDb([generateSine({ frequencyHz: 997, amplitude: 1 })])).toBeCloseTo(-3.01 + 0.691, 1)
})

test('pairs a signal with its scaled copy and not with other noise', () => {
  const signals = [generateNoise({ seed: 1 }), generateNoise({ seed: 77 }), generateNoise({ seed: 1, amplitude: 0.1 })]

  expect(findCorrelatedPairs(signals, 0.98)).toEqual([[0, 2]])
})
