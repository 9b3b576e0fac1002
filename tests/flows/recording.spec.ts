import { SAMPLE_RATE } from '@/config/limits'

import { buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { startAudioCapture, waitForOnsets } from '../support/preview/audio'
import { expect, test } from '../support/preview/fixtures'
import { buildSampleTrack } from '../support/sampleTrack'
import { findOnsetFrames } from '../support/signal/measure'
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

async function readTake(page, topScreen) {
  await expect(topScreen.getByText('Take saved to your exports')).toBeVisible()
  const bytes = await page.evaluate(() => {
    const { stores, services } = window.previewApp
    const [record] = Object.values(stores.exports.getState().records)
    return services.fileSystem.readBytes({ root: 'documents', path: record.mix.filePath })
  })
  return parseWav(bytes).channels[0]
}

test("clicks at the metronome's own tempo", async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)
  await tapButton(topScreen, 'Metronome')

  await tapButton(topScreen, 'Increase metronome tempo')
  await tapButton(topScreen, 'Hear the click')

  // A stall of the page at the start can shorten the first click.
  const [, secondFrame, thirdFrame] = await waitForOnsets(page, 3)
  expect((60 * SAMPLE_RATE) / (thirdFrame - secondFrame)).toBeCloseTo(181, 1)
})

test('records the mix from its first beat, without the count-in or the click', async ({ page, topScreen }) => {
  await openLoopingSong(page, topScreen)

  await tapButton(topScreen, 'Record')
  await waitForOnsets(page, 7)
  await tapButton(topScreen, 'Stop recording')

  expect(findOnsetFrames(await readTake(page, topScreen))[0] / BEAT_FRAMES).toBeCloseTo(0.5, 1)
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

  await page.evaluate(() => window.previewControls.interruptions.emit())
  await expect(getButton(topScreen, 'Pause')).toBeHidden()
  await startAudioCapture(page)
  await tapButton(topScreen, 'Play')

  await waitForOnsets(page, 1)
})
