// Captures what the preview sends to the speaker. The capture advances only while the output is running.
import { expect } from '@playwright/test'

import { findOnsetFrames, measurePeak } from '../signal/measure'

/** Discards the previous capture. Call it before the gesture whose sound the test measures. */
export function startAudioCapture(page) {
  return page.evaluate(() => {
    window.previewOutputCapture.isRequested = true
    return window.previewOutputCapture.worklet?.startCapture()
  })
}

/** Waits until at least `minFrameCount` frames are captured and returns all of them as `[left, right]`. */
export async function readAudioCapture(page, minFrameCount = 1) {
  await expect
    .poll(() => page.evaluate(() => window.previewOutputCapture.worklet?.getCapturedFrameCount() ?? 0), {
      intervals: [50],
      timeout: 60_000,
    })
    .toBeGreaterThanOrEqual(minFrameCount)
  return page.evaluate(() => window.previewOutputCapture.worklet.getCapturedChannels())
}

/** Returns the next `frameCount` frames as `[left, right]`. */
export async function captureAudio(page, frameCount) {
  await startAudioCapture(page)
  return (await readAudioCapture(page, frameCount)).map((channel) => channel.subarray(0, frameCount))
}

/** Waits until the left channel of the capture peaks above −20 dBFS. */
export function expectAudibleCapture(page) {
  return expect.poll(async () => measurePeak((await readAudioCapture(page))[0])).toBeGreaterThan(0.1)
}

/** Waits until a channel of the capture has `onsetCount` onsets, and returns their frames. */
export async function waitForOnsets(page, onsetCount, channelIndex = 0) {
  const readOnsetFrames = async () =>
    findOnsetFrames((await readAudioCapture(page))[channelIndex], { minGapFrames: 2000 })
  await expect
    .poll(async () => (await readOnsetFrames()).length, { intervals: [200] })
    .toBeGreaterThanOrEqual(onsetCount)
  return (await readOnsetFrames()).slice(0, onsetCount)
}
