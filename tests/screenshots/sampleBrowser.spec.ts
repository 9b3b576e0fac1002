import { buildProject } from '../support/factories'
import { tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { test } from '../support/preview/fixtures'
import { liftSound } from '../support/preview/library'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildSampleTrack } from '../support/sampleTrack'

test.beforeEach(({ page, topScreen }) => {
  const tracks = [buildSampleTrack('Clap Dry'), buildSampleTrack('Glass Bells')]
  return openSeededProject(page, topScreen, buildProject({ name: 'Night Shift', tracks }))
})

test('adding a sound @main', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Add track')
  await saveScreenshot(page, 'browser')
  await tapButton(topScreen, 'Change track')
  await saveScreenshot(page, 'browser-track-picker')
  await tapButton(topScreen, 'New track')
  await tapButton(topScreen, 'Open the full library')
  await saveScreenshot(page, 'library-in-project')
})

test('dragging a sound', async ({ page, topScreen, touch }) => {
  await tapButton(topScreen, 'Add track')
  await liftSound(topScreen, touch, 'Kick Punch')
  await touch.moveTo({ x: 220, y: 300 })
  await saveScreenshot(page, 'browser-drag')
})

test("swapping a track's sound", async ({ page, topScreen }) => {
  await tapButton(topScreen, 'More for Clap Dry')
  await tapButton(topScreen, 'Swap sound')
  await saveScreenshot(page, 'browser-swap')
})
