import { buildProject, buildTrack } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { closeSheet, openSeededProject } from '../support/preview/arranger'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { addSound } from '../support/preview/library'

test.beforeEach(async ({ page, topScreen }) => {
  const tracks = [buildTrack({ name: 'Drums', clips: [] }), buildTrack({ name: 'Melody', clips: [] })]
  await openSeededProject(page, topScreen, buildProject({ tracks }))
  await tapButton(topScreen, 'More for Drums')
  await closeSheet(topScreen)
})

test('adds a sound to the selected track', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Add sound to the selected track')
  await addSound(topScreen, 'Kick Punch')

  await expect
    .poll(() => readOpenProject(page))
    .toMatchObject({ tracks: [{ clips: [{ sampleId: 'essentials/kick-punch' }] }, { clips: [] }] })
})

test('adds a sound to a new track while a track is selected', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Add sound to the selected track')
  await tapButton(topScreen, 'New track')
  await addSound(topScreen, 'Kick Punch')

  await expect
    .poll(() => readOpenProject(page))
    .toMatchObject({ tracks: [{ clips: [] }, { clips: [] }, { clips: [{ sampleId: 'essentials/kick-punch' }] }] })
})

test('deselects the track from its menu', async ({ topScreen }) => {
  await tapButton(topScreen, 'More for Drums')
  await tapButton(topScreen, 'Deselect track')

  await expect(getButton(topScreen, 'Add track')).toBeVisible()
})
