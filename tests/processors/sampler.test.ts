import { SAMPLE_RATE } from '@/config/limits'

import { addSignalTrack, createEngine, startLiveTrack } from '../support/engine'
import { generateImpulse, generateNoise, generateSine } from '../support/signal/generate'
import { findOnsetFrames, measureFrequencyHz, measureMaxDifference, measureMaxStep } from '../support/signal/measure'

describe('an event', () => {
  test('starts on its exact frame, minutes into a song', async () => {
    const { backend } = createEngine()
    const graph = await backend.createOfflineGraph()
    addSignalTrack(backend, graph, {
      signal: generateImpulse(),
      events: [{ startFrame: 6_508_605 }],
      transport: { contextFrame: 0, songFrame: 6_500_000, loop: null },
    })

    const [left] = backend.readChannels(await graph.renderFrames(20_000))

    expect(findOnsetFrames(left)).toEqual([8605])
  })

  test('copies its buffer unchanged at rate 1', async () => {
    const signal = generateNoise({ frameCount: 1024 })
    const { renderLeft } = await startLiveTrack({ signal })

    expect(measureMaxDifference(renderLeft(1024), signal)).toBe(0)
  })

  test('plays backwards at a negative rate', async () => {
    const signal = generateNoise({ frameCount: 1024 })
    const { renderLeft } = await startLiveTrack({ signal, events: [{ offsetFrames: 1023, rate: -1 }] })

    expect(measureMaxDifference(renderLeft(1024), signal.toReversed())).toBe(0)
  })

  test('resamples a 1 kHz sine with an error below -80 dBFS', async () => {
    const rate = 2 ** (5 / 12)
    const { renderLeft } = await startLiveTrack({ signal: generateSine({ frequencyHz: 1000 }), events: [{ rate }] })
    const expected = generateSine({ frequencyHz: 1000 * rate })

    expect(measureMaxDifference(renderLeft(4096), expected)).toBeLessThan(1e-4)
  })

  test('has no dip at the seam between two resampled repeats', async () => {
    const repeat = { rate: 0.5, lengthFrames: 512 }
    const { renderLeft } = await startLiveTrack({
      signal: new Float32Array(256).fill(0.5),
      events: [repeat, { ...repeat, startFrame: 512 }],
    })

    expect(measureMaxStep(renderLeft(1024))).toBe(0)
  })

  test('moves linearly from startGain to endGain', async () => {
    const signal = new Float32Array(1024).fill(1)
    const { renderLeft } = await startLiveTrack({ signal, events: [{ startGain: 0.2, endGain: 0.6 }] })

    expect(renderLeft(1024)[256]).toBeCloseTo(0.3)
  })

  test('is at half gain in the middle of each fade', async () => {
    const signal = new Float32Array(1024).fill(1)
    const { renderLeft } = await startLiveTrack({ signal, events: [{ fadeInFrames: 100, fadeOutFrames: 200 }] })

    const left = renderLeft(1024)

    expect([left[50], left[500], left[924]]).toEqual([0.5, 1, 0.5])
  })

  test('keeps playing after its buffer is released', async () => {
    const signal = generateNoise({ frameCount: 1024 })
    const { buffer, renderLeft } = await startLiveTrack({ signal })

    buffer.release()

    expect(measureMaxDifference(renderLeft(1024), signal)).toBe(0)
  })
})

describe('a glide of one octave', () => {
  async function renderGlide() {
    const { renderLeft } = await startLiveTrack({
      signal: generateSine({ frequencyHz: 440, frameCount: 2 * SAMPLE_RATE }),
      events: [{ glideStartRate: 1, rate: 2, glideFrames: 20_000 }],
    })
    return renderLeft(30_000)
  }

  test('is half an octave up at half time', async () => {
    expect(measureFrequencyHz((await renderGlide()).subarray(9800, 10_200)) / 440).toBeCloseTo(Math.SQRT2, 2)
  })

  test('ends at the target pitch', async () => {
    expect(measureFrequencyHz((await renderGlide()).subarray(20_000))).toBeCloseTo(880, 1)
  })
})

test('a triggered sequence starts with the next block', async () => {
  const { track, createSequence, renderLeft } = await startLiveTrack({ signal: generateImpulse(), transport: null })
  renderLeft(1024)

  track.triggerSequence(createSequence([{}]))

  expect(renderLeft(128)[0]).toBe(0.5)
})

test('300 tracks that each get 20 commands between two blocks all play their last sequence', async () => {
  const signal = generateImpulse({ amplitude: 1 / 512 })
  const { backend, graph, renderLeft } = await startLiveTrack({ signal, events: [] })
  const tracks = Array.from({ length: 300 }, () => addSignalTrack(backend, graph, { signal, events: [] }))
  renderLeft(128)

  for (const { track, createSequence } of tracks) {
    for (let startFrame = 181; startFrame <= 200; startFrame++) track.setSequence(createSequence([{ startFrame }]))
  }

  expect(renderLeft(128)[200 - 128]).toBe(300 / 512)
})

test.each([
  ['startFrame', { startFrame: 0.5 }],
  ['lengthFrames', { lengthFrames: -1 }],
  ['bufferIndex', { bufferIndex: 1 }],
  ['offsetFrames', { offsetFrames: Infinity }],
  ['rate', { rate: NaN }],
  ['glideStartRate', { glideStartRate: 0, glideFrames: 100 }],
  ['startGain', { startGain: -1 }],
])('an invalid %s is refused by name', async (name, event) => {
  const { track, createSequence } = await startLiveTrack({ signal: generateImpulse() })

  expect(() => track.setSequence(createSequence([event]))).toThrow(name)
})
