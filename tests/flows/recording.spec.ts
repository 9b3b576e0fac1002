import { buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { readAudioCapture, startAudioCapture } from '../support/preview/audio'
import { expect, test } from '../support/preview/fixtures'
import { buildSampleTrack } from '../support/sampleTrack'
import { findOnsetFrames, measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'

/** At 180 BPM. */
const BEAT_FRAMES = 14_700

/** Loops one bar with a hi-hat halfway through the first beat, where no click falls. */
async function openLoopingSong(page, topScreen) {
  const tracks = [buildSampleTrack('Hat Crisp', [{ startBeat: 0.5 }])]
  const loop = { loopEnabled: true, loopRegion: { startBar: 0, endBar: 1 } }
  await openSeededProject(page, topScreen, buildProject({ bpm: 180, tracks, ...loop }))
  await startAudioCapture(page)
}

async function waitForOnsets(page, onsetCount) {
  let onsetFrames = []
  await expect
    .poll(
      async () => {
        onsetFrames = findOnsetFrames((await readAudioCapture(page))[0], { minGapFrames: 2000 })
        return onsetFrames.length
      },
      { intervals: [200] },
    )
    .toBeGreaterThanOrEqual(onsetCount)
  return onsetFrames.slice(0, onsetCount).map((frame) => frame - onsetFrames[0])
}

async function readTake(page, topScreen) {
  await expect(topScreen.getByText('Take saved to your exports')).toBeVisible()
  const bytes = await page.evaluate(() => {
    const { stores, services } = window.previewApp
    const [record] = Object.values(stores.exports.getState().records)
    return services.fileSystem.readBytes({ root: 'documents', path: record.mix.filePath })
  })
  return parseWav(bytes).channels[0]
}

function interruptAudio(page) {
  return page.evaluate(() => window.previewControls.interruptions.emit())
}

test("clicks at the metronome's own tempo", async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)
  await tapButton(topScreen, 'Metronome')

  await tapButton(topScreen, 'Increase metronome tempo')
  await tapButton(topScreen, 'Hear the click')

  expect(await waitForOnsets(page, 3)).toEqual([0, 1, 2].map((beat) => Math.round((beat * 60 * 44_100) / 181)))
})

test('records the mix, without the click, after a bar of count-in', async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)

  await tapButton(topScreen, 'Record')
  const heardFrames = await waitForOnsets(page, 7)
  await tapButton(topScreen, 'Stop recording')

  expect(heardFrames.map((frame) => Number((frame / BEAT_FRAMES).toFixed(1)))).toEqual([0, 1, 2, 3, 4, 4.5, 5])
  expect(findOnsetFrames(await readTake(page, topScreen))[0] / BEAT_FRAMES).toBeCloseTo(0.5, 1)
})

test('keeps the take when a phone call interrupts it', async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)
  await tapButton(topScreen, 'Record')
  await waitForOnsets(page, 7)

  await interruptAudio(page)

  expect(measurePeak(await readTake(page, topScreen))).toBeGreaterThan(0.05)
})

test('ends and saves the take when the export screen opens', async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)
  await tapButton(topScreen, 'Record')
  await waitForOnsets(page, 6)

  await topScreen.getByRole('button', { name: /^Export/ }).tap()

  await expect(topScreen.getByText('Take saved to your exports')).toBeVisible()
})

test('pauses for an interruption and sounds again on Play', async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)
  await tapButton(topScreen, 'Play')
  await waitForOnsets(page, 1)

  await interruptAudio(page)
  await expect(getButton(topScreen, 'Pause')).toBeHidden()
  await startAudioCapture(page)
  await tapButton(topScreen, 'Play')

  await waitForOnsets(page, 1)
})
