import { SAMPLE_RATE } from '@/config/limits'

import { startLiveTrack } from '../support/engine'
import { generateImpulse, generateNoise, generateSine } from '../support/signal/generate'
import { findOnsetFrames, measureMaxDifference, measureMaxStep, measurePeak } from '../support/signal/measure'

const BASS = generateSine({ frequencyHz: 55 })
/** A block boundary at which BASS is within 1% of its peak. */
const PEAK_FRAME = 1408
const MAX_STEP = 0.01

function createLoopTransport(startFrame, endFrame) {
  return { contextFrame: 0, songFrame: startFrame, loop: { startFrame, endFrame } }
}

describe('a 55 Hz sine at its peak does not click at', () => {
  test.each([
    ['a stop', ({ track }) => track.setTransport(null)],
    ['a seek', ({ track }) => track.setTransport({ contextFrame: PEAK_FRAME + 5, songFrame: 200, loop: null })],
    ['its removal', ({ track, createSequence }) => track.setSequence(createSequence([]))],
    ['a move', ({ track, createSequence }) => track.setSequence(createSequence([{ startFrame: 400 }]))],
    ['a pitch change', ({ track, createSequence }) => track.setSequence(createSequence([{ rate: 0.7 }]))],
    ['a clip gain change', ({ track, createSequence }) => track.setSequence(createSequence([{ startGain: 0.1 }]))],
    ['a retrigger', ({ track, createSequence }) => track.triggerSequence(createSequence([{}]))],
    ['a mute', ({ track }) => track.setGain(0)],
    ['a pan change', ({ track }) => track.setPan(1)],
    ['a new gain envelope', ({ track }) => track.setGainEnvelope([{ frame: 0, gain: 0 }])],
    ['the disposal of its track', ({ track }) => track.dispose()],
  ])('%s', async (_, applyChange) => {
    const live = await startLiveTrack({ signal: BASS })
    live.renderLeft(PEAK_FRAME)

    applyChange(live)
    live.renderLeft(2048)

    expect(measureMaxStep(live.readOutput())).toBeLessThan(MAX_STEP)
  })

  test('a start', async () => {
    const transport = { contextFrame: 100, songFrame: PEAK_FRAME, loop: null }
    const { renderLeft } = await startLiveTrack({ signal: BASS, transport })

    expect(measureMaxStep(renderLeft(2048))).toBeLessThan(MAX_STEP)
  })

  test('a loop wrap', async () => {
    const { renderLeft } = await startLiveTrack({ signal: BASS, transport: createLoopTransport(1002, 2205) })

    expect(measureMaxStep(renderLeft(8192))).toBeLessThan(MAX_STEP)
  })

  test('a loop wrap where its clip is split', async () => {
    const { renderLeft } = await startLiveTrack({
      signal: BASS,
      events: [{ lengthFrames: PEAK_FRAME }, { startFrame: PEAK_FRAME, offsetFrames: PEAK_FRAME }],
      transport: createLoopTransport(0, PEAK_FRAME),
    })

    expect(measureMaxStep(renderLeft(4096))).toBeLessThan(MAX_STEP)
  })
})

test('a stopped track is silent after 6 ms', async () => {
  const { track, renderLeft } = await startLiveTrack({ signal: BASS })
  renderLeft(PEAK_FRAME)

  track.setTransport(null)

  expect(measurePeak(renderLeft(1024).subarray(0.006 * SAMPLE_RATE))).toBe(0)
})

test('an edit does not affect a voice that it leaves unchanged', async () => {
  const signal = generateNoise()
  const { track, createSequence, renderLeft, readOutput } = await startLiveTrack({ signal })
  renderLeft(1024)

  track.setSequence(createSequence([{}, { startFrame: 30_000 }]))
  renderLeft(1024)

  expect(measureMaxDifference(readOutput(), signal)).toBe(0)
})

test('a hit inside a clip keeps its full attack at the start and at each wrap', async () => {
  const signal = new Float32Array(8192)
  signal[2000] = 0.5
  const { renderLeft } = await startLiveTrack({ signal, transport: createLoopTransport(2000, 3000) })

  const left = renderLeft(2048)

  expect([left[0], left[1000], left[2000]]).toEqual([0.5, 0.5, 0.5])
})

describe('a loop', () => {
  test('plays a half-open range of events in each of 100 passes', async () => {
    const beatFramesAt110Bpm = 24_055
    const { renderLeft } = await startLiveTrack({
      signal: generateImpulse(),
      events: [{}, { startFrame: beatFramesAt110Bpm }],
      transport: createLoopTransport(0, beatFramesAt110Bpm),
    })

    const hits = renderLeft(100 * beatFramesAt110Bpm - 1000).filter((sample) => sample !== 0)

    expect([...hits]).toEqual(new Array(100).fill(0.5))
  })

  function startTailAcrossWrap(ringsAcrossLoop) {
    return startLiveTrack({
      signal: new Float32Array(3000).fill(0.25),
      events: [{ startFrame: 3000, ringsAcrossLoop }],
      transport: createLoopTransport(0, 4096),
    })
  }

  test('lets a tail ring across the wrap', async () => {
    const { renderLeft } = await startTailAcrossWrap(true)

    expect(new Set(renderLeft(6000).subarray(3000, 6000))).toEqual(new Set([0.25]))
  })

  test('ends any other event by the wrap', async () => {
    const { renderLeft } = await startTailAcrossWrap(false)

    expect(measurePeak(renderLeft(6000).subarray(4096))).toBe(0)
  })

  test('keeps a ringing tail through an edit', async () => {
    const { track, createSequence, renderLeft } = await startTailAcrossWrap(true)
    renderLeft(4608)

    track.setSequence(createSequence([{ startFrame: 2900 }, { startFrame: 3000, ringsAcrossLoop: true }]))

    expect(new Set(renderLeft(1024))).toEqual(new Set([0.25]))
  })
})

describe('a sequence with a future transport', () => {
  async function scheduleSwitch() {
    const live = await startLiveTrack({
      signal: generateImpulse(),
      events: [{ startFrame: 500 }, { startFrame: 1500 }],
    })
    live.track.setSequence(live.createSequence([{ startFrame: 3000 }]), {
      contextFrame: 1000,
      songFrame: 2000,
      loop: null,
    })
    return live
  }

  test('replaces the previous one at that frame', async () => {
    const { renderLeft } = await scheduleSwitch()

    expect(findOnsetFrames(renderLeft(4096))).toEqual([500, 2000])
  })

  test('receives an edit that is made before that frame', async () => {
    const { track, createSequence, renderLeft } = await scheduleSwitch()

    track.setSequence(createSequence([{ startFrame: 4000 }]))

    expect(findOnsetFrames(renderLeft(4096))).toEqual([500, 3000])
  })
})
