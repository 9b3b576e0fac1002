import { startLiveTrack } from '../support/engine'

const CONSTANT_SIGNAL = new Float32Array(4096).fill(0.5)

test('a gain that is set before the first block applies without a ramp', async () => {
  const { track, renderLeft } = await startLiveTrack({ signal: CONSTANT_SIGNAL })

  track.setGain(0.25)

  expect(renderLeft(128)[0]).toBe(0.125)
})

test.each([
  [-1, [0.5, 0]],
  [0, [0.5, 0.5]],
  [1, [0, 0.5]],
])('pan %d gives the levels %j', async (pan, expectedLevels) => {
  const { backend, track } = await startLiveTrack({ signal: CONSTANT_SIGNAL })

  track.setPan(pan)

  expect(backend.renderLiveFrames(128).map((channel) => channel[0])).toEqual(expectedLevels)
})

test('the gain envelope follows song frames', async () => {
  const transport = { contextFrame: 0, songFrame: 1000, loop: null }
  const { track, renderLeft } = await startLiveTrack({ signal: CONSTANT_SIGNAL, transport })

  track.setGainEnvelope([
    { frame: 1500, gain: 1 },
    { frame: 1756, gain: 0.5 },
  ])

  const left = renderLeft(1024)
  expect([left[400], left[628], left[900]]).toEqual([0.5, 0.375, 0.25])
})

test('the meter reports the peak after gain and pan', async () => {
  const { track, renderLeft } = await startLiveTrack({ signal: CONSTANT_SIGNAL })
  track.setGain(0.5)
  track.setPan(-1)

  renderLeft(128)

  expect(track.readMeter()).toEqual({ leftPeak: 0.25, rightPeak: 0 })
})

test('a meter reading resets the meter', async () => {
  const { track, renderLeft } = await startLiveTrack({ signal: CONSTANT_SIGNAL })
  renderLeft(128)

  track.readMeter()

  expect(track.readMeter()).toEqual({ leftPeak: 0, rightPeak: 0 })
})
