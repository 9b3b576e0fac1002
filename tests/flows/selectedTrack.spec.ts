import { buildProject, buildTrack } from '../support/factories'
import { tapButton } from '../support/preview/actions'
import { closeSheet, openSeededProject } from '../support/preview/arranger'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { addSound } from '../support/preview/library'

test('adds a sound to the selected track', async ({ page, topScreen }) => {
  const tracks = [buildTrack({ name: 'Drums', clips: [] }), buildTrack({ name: 'Melody', clips: [] })]
  await openSeededProject(page, topScreen, buildProject({ tracks }))
  await tapButton(topScreen, 'More for Drums')
  await closeSheet(topScreen)

  await tapButton(topScreen, 'Add sound to the selected track')
  await addSound(topScreen, 'Kick Punch')

  await expect
    .poll(() => readOpenProject(page))
    .toMatchObject({ tracks: [{ clips: [{ sampleId: 'essentials/kick-punch' }] }, { clips: [] }] })
})
