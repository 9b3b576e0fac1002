import { tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { expect, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildTrapBeat } from '../support/trapBeat'

test('metronome sheet @main', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildTrapBeat())
  await tapButton(topScreen, 'Metronome')
  await tapButton(topScreen, 'Hear the click')
  await saveScreenshot(page, 'metronome')
})

test('recording a take @main', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildTrapBeat({ bpm: 70 }))
  await tapButton(topScreen, 'Record')
  await saveScreenshot(page, 'recording-count-in')
  await expect(topScreen.getByText('Recording', { exact: true })).toBeVisible()
  await saveScreenshot(page, 'recording')
  await expect(topScreen.getByText('Saving your take…')).toBeVisible()
  await saveScreenshot(page, 'recording-saving')
  await expect(topScreen.getByText('Take saved to your exports')).toBeVisible()
  await saveScreenshot(page, 'recording-saved')
})
