import { buildAudioClip, buildProject, buildTrack } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { expectAudibleCapture, startAudioCapture } from '../support/preview/audio'
import { expect, readOpenProject, restartApp, seedProjects, setFaults, test } from '../support/preview/fixtures'
import { addSound, openTab, scrollSoundsToEnd, searchSounds, seedUserSamples } from '../support/preview/library'

const getAddButtons = (topScreen) => topScreen.getByRole('button', { name: /^Add / })

test('lists only the favorites when asked', async ({ topScreen }) => {
  await tapButton(topScreen, 'Library')
  await tapButton(topScreen, 'Open Essentials')
  await tapButton(topScreen, 'More for Kick Punch')
  await tapButton(topScreen, 'Add to favorites')

  await topScreen.getByRole('switch', { name: 'Favorites' }).tap()

  await expect(getAddButtons(topScreen)).toHaveCount(1)
  await expect(getButton(topScreen, 'Add Kick Punch')).toBeVisible()
})

test('adds a sound to a song that is not open', async ({ page, topScreen }) => {
  await seedProjects(page, [buildProject({ name: 'Night Shift' })])
  await tapButton(topScreen, 'Library')

  await addSound(topScreen, 'Glass Bells')
  await tapButton(topScreen, 'Night Shift')
  await tapButton(topScreen, 'Open')

  await expect
    .poll(() => readOpenProject(page))
    .toMatchObject({ name: 'Night Shift', tracks: [{ name: 'Glass Bells' }] })
})

test('saves a sound as a WAV file', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Library')
  await searchSounds(topScreen, 'Kick Punch')
  await tapButton(topScreen, 'More for Kick Punch')
  await tapButton(topScreen, 'Save or share')

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(topScreen, 'Save to phone')])

  expect(download.suggestedFilename()).toBe('Kick Punch.wav')
})

test('mounts only the rows near the view among 5,000 samples', async ({ page, topScreen }) => {
  await page.evaluate(() => {
    const { library } = window.previewApp.stores
    const kick = library.getState().samples['essentials/kick-punch']
    const copies = Array.from({ length: 5000 }, (_, index) => ({ ...kick, id: `copy-${index}`, name: `Copy ${index}` }))
    library.setState({ samples: Object.fromEntries(copies.map((sample) => [sample.id, sample])) })
  })
  await tapButton(topScreen, 'Library')
  await tapButton(topScreen, 'Open Essentials')
  await expect(getButton(topScreen, 'Add Copy 0')).toBeVisible()

  await scrollSoundsToEnd(topScreen)

  await expect(getButton(topScreen, 'Add Copy 4999')).toBeVisible()
  expect(await getAddButtons(topScreen).count()).toBeLessThan(60)
})

test('offers 200 songs with only the rows near the view mounted', async ({ page, topScreen }) => {
  const projects = Array.from({ length: 200 }, (_, index) => buildProject({ name: `Song ${index}` }))
  await seedProjects(page, projects)
  await tapButton(topScreen, 'Library')

  await addSound(topScreen, 'Glass Bells')

  const songRows = topScreen.getByRole('button', { name: /^Song \d+$/ })
  await expect(songRows.first()).toBeVisible()
  expect(await songRows.count()).toBeLessThan(60)
})

test("deletes the user's own sample after a confirmation that names its song", async ({ page, topScreen }) => {
  const tracks = [buildTrack({ clips: [buildAudioClip({ sampleId: 'chop' })] })]
  await seedProjects(page, [buildProject({ name: 'Night Shift', tracks })])
  await seedUserSamples(page, [{ id: 'chop', name: 'Vocal Chop', copyOf: 'Hat Runner' }])
  await tapButton(topScreen, 'Library')
  await openTab(topScreen, 'My samples')
  await tapButton(topScreen, 'More for Vocal Chop')

  await tapButton(topScreen, 'Delete')
  await expect(topScreen.getByRole('alertdialog')).toContainText('Its clips will be removed from “Night Shift”.')
  await tapButton(topScreen.getByRole('alertdialog'), 'Delete')

  await expect(topScreen.getByText('No samples of your own yet')).toBeVisible()
})

test.describe('a pack on the server', () => {
  test('says that its download needs a connection', async ({ page, topScreen }) => {
    await setFaults(page, { isOffline: true })
    await tapButton(topScreen, 'Library')

    await tapButton(topScreen, 'Download 808 Vault')

    await expect(topScreen.getByRole('status')).toHaveText('Download needs a connection')
    await expect(getButton(topScreen, 'Open 808 Vault')).toContainText('Download needs a connection')
  })

  test('plays after a dropped download was resumed in the next launch', async ({ page, topScreen }) => {
    await setFaults(page, { packDownload: 'dropped' })
    await tapButton(topScreen, 'Library')
    await tapButton(topScreen, 'Download 808 Vault')
    await expect(topScreen.getByRole('status')).toHaveText('The download stopped. Check your connection and retry.')
    await setFaults(page, { packDownload: 'normal' })
    await restartApp(page)

    await tapButton(topScreen, 'Library')
    await tapButton(topScreen, 'Resume 808 Vault')
    await tapButton(topScreen, 'Open 808 Vault')
    await expect(getAddButtons(topScreen).first()).toBeVisible({ timeout: 60_000 })
    await startAudioCapture(page)
    await topScreen
      .getByRole('button', { name: /^Play / })
      .first()
      .tap()

    await expectAudibleCapture(page)
  })
})
