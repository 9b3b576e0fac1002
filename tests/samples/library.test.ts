import { convertBeatToFrame, convertFramesToMs, convertMsToFrames } from '@/domain/time'

import { measureLoudnessDb } from '../../samples/dsp/loudness'
import { mixToMono } from '../../samples/dsp/signal'
import { readBundledSamples, readServerSamples } from '../../samples/release/builtSamples'
import { createFingerprint, measureChangeDb, readReleasedFingerprints } from '../../samples/release/fingerprints'
import { measureMaxDifference, measureMaxStep, measurePeak } from '../support/signal/measure'
import {
  findCorrelatedPairs,
  measureCentroidHz,
  measureDetuneCents,
  measureEnvelope,
  measureFundamentalHz,
  measureMean,
  measureUpperEnergyDb,
} from './sampleMeasures'

const SWELL_ROLES = ['pad', 'riser', 'texture']

const bundledSamples = readBundledSamples()
const serverSamples = readServerSamples()
const samples = [...bundledSamples, ...serverSamples].map((sample) => ({ ...sample, mono: mixToMono(sample.sound) }))
const oneShots = samples.filter((sample) => !isLoop(sample))
const loops = samples.filter(isLoop)

/** A riser has a tempo too, but does not repeat. */
function isLoop({ originalBpm, role }) {
  return originalBpm !== null && role !== 'riser'
}

function listIdsWhere(candidates, predicate) {
  return candidates.filter(predicate).map((sample) => sample.id)
}

function listByRole(role) {
  return samples.filter((sample) => sample.role === role)
}

function countDistinct(items, field) {
  return new Set(items.map((item) => item[field])).size
}

function getFractionInRange(values, [min, max]) {
  return values.filter((value) => value >= min && value <= max).length / values.length
}

/** Skips the attack, during which an 808's pitch is still falling. */
function getSustain(signal) {
  return signal.subarray(Math.min(signal.length / 4, convertMsToFrames(200)))
}

describe('contents', () => {
  test('bundles at least 360 samples', () => {
    expect(bundledSamples.length).toBeGreaterThanOrEqual(360)
  })

  test('bundles at least 6 packs', () => {
    expect(countDistinct(bundledSamples, 'packId')).toBeGreaterThanOrEqual(6)
  })

  test('bundles at most 80 MB', () => {
    expect(bundledSamples.reduce((sum, sample) => sum + sample.sizeBytes, 0)).toBeLessThanOrEqual(80_000_000)
  })

  test.each(['drums', 'bass', 'synth', 'sfx'])('bundles at least 40 samples in the %s category', (category) => {
    expect(bundledSamples.filter((sample) => sample.category === category).length).toBeGreaterThanOrEqual(40)
  })

  test('bundles at least 60 loops', () => {
    expect(bundledSamples.filter(isLoop).length).toBeGreaterThanOrEqual(60)
  })

  test('serves at least 120 more samples', () => {
    expect(serverSamples.length).toBeGreaterThanOrEqual(120)
  })

  test('serves at least 3 packs', () => {
    expect(countDistinct(serverSamples, 'packId')).toBeGreaterThanOrEqual(3)
  })

  test.each(['id', 'name'])('gives every sample its own %s', (field) => {
    expect(countDistinct(samples, field)).toBe(samples.length)
  })

  test('has no two samples correlated above 0.98', () => {
    // Every seventh frame is enough to estimate a correlation.
    const signals = samples.map(({ mono }) => new Float32Array(mono.length / 7).map((_, index) => mono[7 * index]))

    const pairs = findCorrelatedPairs(signals, 0.98)

    expect(pairs.map((pair) => pair.map((index) => samples[index].id))).toEqual([])
  })
})

describe('every sample', () => {
  test('stays below full scale', () => {
    expect(listIdsWhere(samples, ({ sound }) => sound.some((channel) => measurePeak(channel) > 0.98))).toEqual([])
  })

  test('has no DC offset above −66 dBFS', () => {
    expect(listIdsWhere(samples, ({ mono }) => Math.abs(measureMean(mono)) > 0.0005)).toEqual([])
  })

  test('lasts as long as its manifest states', () => {
    expect(listIdsWhere(samples, ({ mono, durationMs }) => convertFramesToMs(mono.length) !== durationMs)).toEqual([])
  })

  test('has one waveform peak for each 128 frames', () => {
    expect(listIdsWhere(samples, ({ mono, peaks }) => peaks.length !== Math.ceil(mono.length / 128))).toEqual([])
  })

  test('is within 1.5 dB of the loudest sample of its role', () => {
    const levels = samples.map(({ id, role, sound }) => ({ id, role, loudnessDb: measureLoudnessDb(sound) }))
    const isTooQuiet = ({ role, loudnessDb }) =>
      levels.some((other) => other.role === role && other.loudnessDb > loudnessDb + 1.5)

    expect(listIdsWhere(levels, isTooQuiet)).toEqual([])
  })
})

describe('every one-shot', () => {
  test('starts its attack within 2 ms, unless it is a swell', () => {
    const hits = oneShots.filter(({ role }) => !SWELL_ROLES.includes(role))

    expect(listIdsWhere(hits, ({ mono }) => measureEnvelope(mono).onsetMs > 2)).toEqual([])
  })

  test('ends without a click', () => {
    expect(listIdsWhere(oneShots, ({ mono }) => measurePeak(mono.subarray(-8)) > 0.001)).toEqual([])
  })

  test('has a root note if it is a bass or a synth', () => {
    const pitched = oneShots.filter(({ category }) => category === 'bass' || category === 'synth')

    expect(listIdsWhere(pitched, ({ rootNote }) => rootNote === null)).toEqual([])
  })

  test('has a root note of at most C2 (65 Hz) if it is a bass', () => {
    expect(listIdsWhere(oneShots, ({ category, rootNote }) => category === 'bass' && rootNote > 36)).toEqual([])
  })

  test('is within 5 cents of its root note', () => {
    const pitched = oneShots.filter(({ rootNote }) => rootNote !== null)
    const isDetuned = ({ mono, rootNote }) => Math.abs(measureDetuneCents(getSustain(mono), rootNote)) > 5

    expect(listIdsWhere(pitched, isDetuned)).toEqual([])
  })
})

test('every 808 sustains harmonics above 200 Hz, for phone speakers, within 22 dB of its total energy', () => {
  expect(listIdsWhere(listByRole('bass808'), ({ mono }) => measureUpperEnergyDb(getSustain(mono), 200) < -22)).toEqual(
    [],
  )
})

test('every riser lasts an even number of beats at its tempo', () => {
  const isOffBeat = ({ mono, originalBpm }) =>
    originalBpm === null || mono.length % convertBeatToFrame(2, originalBpm) !== 0

  expect(listIdsWhere(listByRole('riser'), isOffBeat)).toEqual([])
})

describe('every loop', () => {
  test('is a whole number of bars', () => {
    const hasPartialBar = ({ mono, originalBpm }) => mono.length % convertBeatToFrame(4, originalBpm) !== 0

    expect(listIdsWhere(loops, hasPartialBar)).toEqual([])
  })

  test('repeats with no larger step than those beside its boundary', () => {
    const hasDiscontinuity = (channel) =>
      Math.abs(channel[0] - channel.at(-1)) >
      Math.max(measureMaxStep(channel.subarray(0, 256)), measureMaxStep(channel.subarray(-256)))

    expect(listIdsWhere(loops, ({ sound }) => sound.some(hasDiscontinuity))).toEqual([])
  })

  test('has a key unless it is a drum loop', () => {
    expect(listIdsWhere(loops, ({ category, key }) => (category === 'drums') !== (key === null))).toEqual([])
  })

  test('has stereo width if it is a melody', () => {
    const isNarrow = ({ sound: [left, right = left] }) => measureMaxDifference(left, right) < 0.1

    expect(listIdsWhere(listByRole('melodyLoop'), isNarrow)).toEqual([])
  })
})

// Each range spans the 10th to the 90th percentile of published samples. No attack is too fast.
describe.each([
  ['kick', { attackMs: [0, 15], decayMs: [158, 737], centroidHz: [59, 177], crestDb: [6, 14] }],
  ['bass808', { attackMs: [0, 13], decayMs: [696, 2350], centroidHz: [53, 137], crestDb: [4, 14] }],
  ['snare', { attackMs: [0, 5], decayMs: [126, 575], centroidHz: [520, 4026], crestDb: [12, 19] }],
  ['clap', { attackMs: [0, 16], decayMs: [106, 707], centroidHz: [1676, 3412], crestDb: [13, 23] }],
  ['closedHat', { attackMs: [0, 5], decayMs: [57, 210], centroidHz: [5183, 13_908], crestDb: [13, 22] }],
  ['openHat', { attackMs: [0, 16], decayMs: [147, 1023], centroidHz: [7242, 13_300], crestDb: [14, 21] }],
  ['rim', { attackMs: [0, 4], decayMs: [30, 512], centroidHz: [372, 4987], crestDb: [11, 20] }],
  ['percussion', { attackMs: [0, 4], decayMs: [30, 512], centroidHz: [372, 4987], crestDb: [11, 20] }],
  ['crash', { attackMs: [0, 115], decayMs: [955, 3137], centroidHz: [3547, 7589], crestDb: [16, 24] }],
])('most %s samples', (role, ranges) => {
  const measurements = listByRole(role).map(({ mono }) => ({
    ...measureEnvelope(mono),
    centroidHz: measureCentroidHz(mono),
  }))

  test.each(Object.entries(ranges))('have %s in %j', (metric, range) => {
    const values = measurements.map((measurement) => measurement[metric])

    expect(getFractionInRange(values, range)).toBeGreaterThan(0.5)
  })
})

test.each([
  ['kick', [42, 69]],
  ['bass808', [50, 66]],
  ['snare', [92, 258]],
  ['rim', [87, 2435]],
  ['percussion', [87, 2435]],
])('most %s samples have a fundamental in %j Hz', (role, range) => {
  const fundamentalsHz = listByRole(role).map(({ mono }) => measureFundamentalHz(mono))

  expect(getFractionInRange(fundamentalsHz, range)).toBeGreaterThan(0.5)
})

describe('released samples', () => {
  const fingerprints = readReleasedFingerprints()

  test('keep their ids', () => {
    const builtIds = new Set(samples.map((sample) => sample.id))

    expect(Object.keys(fingerprints).filter((id) => !builtIds.has(id))).toEqual([])
  })

  test('keep their sound within −40 dB', () => {
    const hasChanged = ({ id, sound }) =>
      id in fingerprints && measureChangeDb(fingerprints[id], createFingerprint(sound)) > -40

    expect(listIdsWhere(samples, hasChanged)).toEqual([])
  })

  test('include every built sample, as recorded by `npm run build:samples -- --release`', () => {
    expect(listIdsWhere(samples, ({ id }) => !(id in fingerprints))).toEqual([])
  })
})
