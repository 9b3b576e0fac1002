// Songs refer to samples by id, so a released sample can neither disappear nor change.
import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'

import { z } from 'zod'

import { getFrameCount, type Sound } from '../dsp/signal'
import { readBundledSamples, readServerSamples } from './builtSamples'

type Fingerprint = readonly number[]

const FINGERPRINTS_PATH = 'samples/release/released.json'
const BUCKET_COUNT = 8
const FINGERPRINT_SCALE = 100_000
/** A prime, so that the signs do not repeat in step with the buckets or with a beat. */
const SIGN_COUNT = 65_521
const SIGNS = Int8Array.from(createHash('shake128', { outputLength: SIGN_COUNT }).digest(), (byte) =>
  byte < 128 ? 1 : -1,
)

/**
 * A count sketch: each frame is added to one bucket with a pseudo-random sign. The distance between two sketches
 * estimates the RMS difference between their sounds.
 */
export function createFingerprint(sound: Sound): Fingerprint {
  const buckets = new Float64Array(BUCKET_COUNT)
  for (const channel of sound) {
    for (let frame = 0; frame < channel.length; frame++) {
      const sign = SIGNS[frame % SIGNS.length] ?? 0
      buckets[frame % BUCKET_COUNT] = (buckets[frame % BUCKET_COUNT] ?? 0) + sign * (channel[frame] ?? 0)
    }
  }
  return Array.from(buckets, (sum) => Math.round((FINGERPRINT_SCALE * sum) / Math.sqrt(getFrameCount(sound))))
}

/** Returns the level of the difference between two sounds, relative to the level of `released`. */
export function measureChangeDb(released: Fingerprint, current: Fingerprint): number {
  const differences = released.map((value, index) => value - (current[index] ?? 0))
  return 20 * Math.log10(Math.hypot(...differences) / Math.hypot(...released))
}

export function readReleasedFingerprints(): Record<string, Fingerprint> {
  return z.record(z.string(), z.array(z.number())).parse(JSON.parse(readFileSync(FINGERPRINTS_PATH, 'utf8')))
}

/** Records the built samples that have no fingerprint, and returns their count. Existing entries never change. */
export function releaseNewSamples(): number {
  const fingerprints = readReleasedFingerprints()
  const newSamples = [...readBundledSamples(), ...readServerSamples()].filter(({ id }) => !(id in fingerprints))
  for (const { id, sound } of newSamples) fingerprints[id] = createFingerprint(sound)
  const lines = Object.entries(fingerprints).map(([id, fingerprint]) => `  "${id}": [${fingerprint.join(', ')}]`)
  writeFileSync(FINGERPRINTS_PATH, `{\n${lines.sort().join(',\n')}\n}\n`)
  return newSamples.length
}
