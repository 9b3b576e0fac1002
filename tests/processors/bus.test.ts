import { LIMITER_CEILING_DBFS, SAMPLE_RATE } from '@/config/limits'

import { startLiveTrack } from '../support/engine'
import { generateImpulse, generateNoise, generateSine } from '../support/signal/generate'
import {
  convertToDb,
  findOnsetFrames,
  measureAmplitudeAt,
  measureMaxDifference,
  measurePeak,
} from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'

const FILE = { root: 'documents', path: 'takes/take.wav' }

describe('the limiter', () => {
  test('only delays a signal below the ceiling', async () => {
    const signal = generateNoise({ amplitude: 0.96 })
    const { bus, renderLeft } = await startLiveTrack({ signal, hasBus: true })

    expect(measureMaxDifference(renderLeft(8192).subarray(bus.latencyFrames), signal)).toBe(0)
  })

  test('holds a mix 12 dB over full scale at the ceiling, after 16-bit rounding', async () => {
    const { bus, fileSystem, renderLeft } = await startLiveTrack({
      signal: generateNoise({ amplitude: 4 }),
      hasBus: true,
    })
    const recording = await bus.startRecording(FILE, { startFrame: 0, endFrame: 20_000 })

    renderLeft(SAMPLE_RATE)
    await recording.completion

    const peakDb = convertToDb(measurePeak(parseWav(await fileSystem.readBytes(FILE)).channels[0]))
    expect(peakDb).toBeLessThanOrEqual(LIMITER_CEILING_DBFS)
    expect(peakDb).toBeGreaterThan(LIMITER_CEILING_DBFS - 0.01)
  })

  test('adds no third harmonic above -80 dBFS to a 30 Hz sine that it reduces by 6 dB', async () => {
    const { renderLeft } = await startLiveTrack({
      signal: generateSine({ frequencyHz: 30, amplitude: 2 }),
      hasBus: true,
    })

    const steadyPart = renderLeft(40_000).subarray(4000)

    expect(convertToDb(measureAmplitudeAt(steadyPart, 90))).toBeLessThan(-80)
  })

  test('is back within 0.1 dB of unity gain 300 ms after a peak', async () => {
    const signal = new Float32Array(SAMPLE_RATE).fill(0.5)
    signal[0] = 2
    const { renderLeft } = await startLiveTrack({ signal, hasBus: true })

    expect(convertToDb(renderLeft(SAMPLE_RATE)[0.3 * SAMPLE_RATE] / 0.5)).toBeGreaterThan(-0.1)
  })

  test('reports its gain reduction', async () => {
    const { bus, renderLeft } = await startLiveTrack({ signal: generateImpulse({ amplitude: 2 }), hasBus: true })

    renderLeft(1024)

    expect(bus.readGainReductionDb()).toBeCloseTo(convertToDb(2) - LIMITER_CEILING_DBFS, 2)
  })
})

describe('a recording', () => {
  const startImpulseAt = (startFrame) =>
    startLiveTrack({ signal: generateImpulse(), events: [{ startFrame }], hasBus: true })

  async function recordRange({ bus, fileSystem, renderLeft }, range) {
    const recording = await bus.startRecording(FILE, range)
    renderLeft(range.endFrame + bus.latencyFrames)
    await recording.completion
    return parseWav(await fileSystem.readBytes(FILE))
  }

  test('is a 16-bit WAV file with the length of its range', async () => {
    const wav = await recordRange(await startImpulseAt(0), { startFrame: 1001, endFrame: 5000 })

    expect(wav).toMatchObject({ frameCount: 3999, bitsPerSample: 16, sampleRate: SAMPLE_RATE })
  })

  test('is compensated for the latency of the limiter', async () => {
    const wav = await recordRange(await startImpulseAt(1001), { startFrame: 1001, endFrame: 5000 })

    expect(findOnsetFrames(wav.channels[0])).toEqual([0])
  })

  test('keeps its alignment when it starts late', async () => {
    const live = await startImpulseAt(3000)
    live.renderLeft(2048)

    const wav = await recordRange(live, { startFrame: 1000, endFrame: 5000 })

    expect(findOnsetFrames(wav.channels[0])).toEqual([2000])
  })

  test('is taken before the gain of the bus', async () => {
    const live = await startImpulseAt(0)
    live.bus.setGain(0.1)

    const wav = await recordRange(live, { startFrame: 0, endFrame: 1000 })

    expect(wav.channels[0][0]).toBe(0.5)
  })

  test('can be stopped while the output is suspended', async () => {
    const { bus, graph, renderLeft } = await startImpulseAt(0)
    const recording = await bus.startRecording(FILE, { startFrame: 0, endFrame: 900 * SAMPLE_RATE })
    renderLeft(2048)
    await graph.suspendOutput()

    recording.stop()

    expect(await recording.completion).toBe(2048 - bus.latencyFrames)
  })
})
