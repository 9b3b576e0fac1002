import { SAMPLE_RATE } from '@/config/limits'

import { createEngine } from '../support/engine'
import { generateNoise, generateSine } from '../support/signal/generate'
import {
  convertToDb,
  findOnsetFrames,
  measureAmplitudeAt,
  measureFrequencyHz,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  measureRms,
} from '../support/signal/measure'

const USUAL_RATIOS = [0.5, 0.7, 1.17, 2]
const ALL_RATIOS = [0.1, ...USUAL_RATIOS, 10]
const EDGE_FRAMES = 4410
const TWO_MS_FRAMES = 88
const HIT_FRAMES = [0, 9450, 14_175, 16_538, 18_900, 20_081, 21_263, 28_350]
/** The threshold, 26 dB below a hit, is above the level of a stretched tail. */
const HIT_DETECTION = { threshold: 0.025, minGapFrames: 100 }

const { backend } = createEngine()

async function stretchChannels(channels, ratio, isLoop = false) {
  const frameCount = channels[0].length
  const request = {
    range: { startFrame: 0, endFrame: frameCount },
    outputFrameCount: Math.round(frameCount * ratio),
    isLoop,
  }
  return backend.readChannels(
    await backend.stretchBuffer(backend.createBuffer(channels), request, new AbortController().signal),
  )
}

async function stretchMono(signal, ratio, isLoop) {
  return (await stretchChannels([signal], ratio, isLoop))[0]
}

function trimEdges(signal) {
  return signal.subarray(EDGE_FRAMES, -EDGE_FRAMES)
}

function mixSignals(...signals) {
  return signals[0].map((_, frame) => signals.reduce((sum, signal) => sum + signal[frame], 0))
}

function repeatTwice(signal) {
  return Float32Array.from([...signal, ...signal])
}

/** Hi-hats at `HIT_FRAMES`, which include rolls of 1/32 and 1/64 notes at 140 BPM. */
function generateHits() {
  const hit = generateNoise({ frameCount: 2000 }).map((value, frame) => value * Math.exp(-frame / 130))
  const signal = new Float32Array(37_800)
  for (const frame of HIT_FRAMES) signal.set(hit, frame)
  return signal
}

/** A sine that glides from 45 Hz to 90 Hz in 100 ms. */
function generateGlide() {
  let phase = 0
  return new Float32Array(SAMPLE_RATE).map((_, frame) => {
    const octaves = Math.min(1, Math.max(0, (frame / SAMPLE_RATE - 0.45) / 0.1))
    phase += (2 * Math.PI * 45 * 2 ** octaves) / SAMPLE_RATE
    return 0.5 * Math.sin(phase)
  })
}

/** Returns the range of `measureLevel` over half-overlapping windows. */
function measureRippleDb(signal, windowFrames, measureLevel) {
  const levels = []
  for (let start = 0; start + windowFrames <= signal.length; start += windowFrames / 2) {
    levels.push(measureLevel(signal.subarray(start, start + windowFrames)))
  }
  return convertToDb(Math.max(...levels) / Math.min(...levels))
}

describe.each(ALL_RATIOS)('a 45 Hz bass stretched by %p to one second', (ratio) => {
  let output

  beforeAll(async () => {
    output = await stretchMono(generateSine({ frequencyHz: 45, frameCount: Math.round(SAMPLE_RATE / ratio) }), ratio)
  })

  test('has exactly that length', () => {
    expect(output).toHaveLength(SAMPLE_RATE)
  })

  test('keeps its pitch within 1 cent', () => {
    expect(Math.abs(1200 * Math.log2(measureFrequencyHz(trimEdges(output)) / 45))).toBeLessThan(1)
  })

  test('varies in level by less than 0.3 dB', () => {
    expect(measureRippleDb(trimEdges(output), 980, measurePeak)).toBeLessThan(0.3)
  })
})

describe.each([...USUAL_RATIOS, 10])('hi-hats stretched by %p', (ratio) => {
  let onsetFrames

  beforeAll(async () => {
    onsetFrames = findOnsetFrames(await stretchMono(generateHits(), ratio), HIT_DETECTION)
  })

  test('are neither doubled nor lost', () => {
    expect(onsetFrames).toHaveLength(HIT_FRAMES.length)
  })

  test('start within 2 ms of their scaled positions', () => {
    const expectedFrames = HIT_FRAMES.map((frame) => frame * ratio)

    expect(measureMaxDifference(onsetFrames, expectedFrames)).toBeLessThan(TWO_MS_FRAMES)
  })
})

describe.each(USUAL_RATIOS)('at ratio %p', (ratio) => {
  test('a note inside a chord varies in level by less than 0.3 dB', async () => {
    const chord = mixSignals(
      ...[220, 261.63, 329.63].map((frequencyHz) => generateSine({ frequencyHz, amplitude: 0.2 })),
    )

    const output = trimEdges(await stretchMono(chord, ratio))

    expect(measureRippleDb(output, 6000, (window) => measureAmplitudeAt(window, 261.63))).toBeLessThan(0.3)
  })

  test('a bass under hi-hats varies in level by less than 0.3 dB', async () => {
    const mix = mixSignals(generateHits(), generateSine({ frequencyHz: 45 }))

    const output = trimEdges(await stretchMono(mix, ratio))

    expect(measureRippleDb(output, 1960, (window) => measureAmplitudeAt(window, 45))).toBeLessThan(0.3)
  })

  test('a gliding bass varies in level by less than 1 dB', async () => {
    const output = trimEdges(await stretchMono(generateGlide(), ratio))

    expect(measureRippleDb(output, 980, measurePeak)).toBeLessThan(1)
  })

  test('noise keeps its level within 1.5 dB', async () => {
    const noise = generateNoise()

    const output = await stretchMono(noise, ratio)

    expect(Math.abs(convertToDb(measureRms(output) / measureRms(noise)))).toBeLessThan(1.5)
  })
})

describe('a sustained loop whose new length is not a whole number of cycles', () => {
  const loop = generateSine({ frequencyHz: 250 })
  let repeats

  beforeAll(async () => {
    // 292.5 cycles.
    repeats = repeatTwice(await stretchMono(loop, 1.17, true))
  })

  test('repeats without a click', () => {
    expect(measureMaxStep(repeats)).toBeLessThan(1.05 * measureMaxStep(loop))
  })

  test('repeats without a dip in level', () => {
    expect(measureRippleDb(repeats, 200, measurePeak)).toBeLessThan(0.3)
  })
})

test('keeps the level and phase difference between the channels', async () => {
  const source = mixSignals(generateHits(), generateSine({ frequencyHz: 330, amplitude: 0.3 }))
  const deriveRight = (left) => left.map((value) => -0.5 * value)

  const [left, right] = await stretchChannels([source, deriveRight(source)], 1.3)

  expect(measureMaxDifference(right, deriveRight(left))).toBeLessThan(1e-4)
})

test('returns the input unchanged at ratio 1', async () => {
  const noise = generateNoise()

  expect(measureMaxDifference(await stretchMono(noise, 1), noise)).toBe(0)
})

test('keeps silence silent', async () => {
  expect(measurePeak(await stretchMono(new Float32Array(10_000), 2))).toBe(0)
})

test.each([
  [1, 10, false],
  [10, 0.1, true],
  [441, 0.1, false],
  [441, 10, false],
  [441, 10, true],
])('gives audible, bounded output for %p frames at ratio %p with isLoop=%p', async (frameCount, ratio, isLoop) => {
  const peak = measurePeak(await stretchMono(generateNoise({ frameCount }), ratio, isLoop))

  expect(peak).toBeGreaterThan(0.01)
  expect(peak).toBeLessThan(1.5)
})
