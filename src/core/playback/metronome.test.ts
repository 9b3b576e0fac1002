import { renderSpeaker, startAudioApp } from '../../../tests/support/playback'
import { findOnsetFrames, measurePeak } from '../../../tests/support/signal/measure'
import { startMetronome, stopMetronome } from './metronome'

const SETTINGS = { bpm: 143, beatsPerBar: 3, gain: 1 }
const BEAT_FRAMES = (60 * 44_100) / 143

/** Returns seven clicks from the first. A click is a sine, so it exceeds zero one frame after its beat. */
async function renderClicks() {
  const app = await startAudioApp()
  const startFrame = await startMetronome(app, SETTINGS)
  return renderSpeaker(app, 7 * Math.round(BEAT_FRAMES)).subarray(startFrame + 1)
}

test('clicks on the exact frame of each beat', async () => {
  const expectedFrames = Array.from({ length: 7 }, (_, beat) => Math.round(beat * BEAT_FRAMES))

  expect(findOnsetFrames(await renderClicks())).toEqual(expectedFrames)
})

test('accents the first beat of each bar', async () => {
  const output = await renderClicks()

  const peaks = findOnsetFrames(output).map((frame) => measurePeak(output.subarray(frame, frame + 1000)))

  expect(peaks.map((peak) => peak > 0.9 * peaks[0])).toEqual([true, false, false, true, false, false, true])
})

test('stays silent when it is stopped before it starts', async () => {
  const app = await startAudioApp()

  const start = startMetronome(app, SETTINGS)
  stopMetronome(app)
  await start

  expect(measurePeak(renderSpeaker(app, 8192))).toBe(0)
})
