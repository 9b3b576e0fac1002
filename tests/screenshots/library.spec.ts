import { buildAudioClip, buildProject, buildTrack } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { expect, seedProjects, seedStorage, setFaults, test } from '../support/preview/fixtures'
import { openTab, scrollSoundsToEnd, searchSounds, seedUserSamples } from '../support/preview/library'
import { saveScreenshot } from '../support/preview/screenshot'

const USER_SAMPLES = [
  { id: 'long', name: 'Dusty Upright Piano From My Grandmother’s Hallway Take No 12', copyOf: 'Glass Bells' },
  { id: 'lead', name: 'Rage Lead', source: 'synth', copyOf: '808 Trunk', category: 'synth' },
  { id: 'chop', name: 'Vocal Chop', copyOf: 'Hat Runner', category: 'other', rootNote: 65 },
]

test('pack grid and an opened pack @main', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Library')
  await saveScreenshot(page, 'library')
  await tapButton(topScreen, 'Open Essentials')
  await saveScreenshot(page, 'library-pack')
})

test('search, audition, favorites and adding to a song', async ({ page, topScreen }) => {
  await seedProjects(page, [buildProject({ name: 'Night Shift', tracks: [buildTrack({ clips: [buildAudioClip()] })] })])
  await tapButton(topScreen, 'Library')
  await topScreen.getByRole('switch', { name: 'Favorites' }).tap()
  await saveScreenshot(page, 'library-favorites-empty')
  await tapButton(topScreen, 'Show all')
  await searchSounds(topScreen, 'accordion')
  await saveScreenshot(page, 'library-search-empty')
  await searchSounds(topScreen, 'bell')
  await tapButton(topScreen, 'More for Glass Bells')
  await tapButton(topScreen, 'Add to favorites')
  await tapButton(topScreen, 'Play Glass Bells')
  await saveScreenshot(page, 'library-search')
  await tapButton(topScreen, 'Add Glass Bells')
  await saveScreenshot(page, 'library-add-to-song')
})

test('loading, error and empty states', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Library')
  await openTab(topScreen, 'My samples')
  await saveScreenshot(page, 'library-mine-empty')
  await openTab(topScreen, 'Imported')
  await saveScreenshot(page, 'library-imported-empty')
  for (const status of ['loading', 'failed']) {
    await page.evaluate((state) => window.previewApp.stores.library.setState(state), { status })
    await saveScreenshot(page, `library-${status}`)
  }
})

test("the user's samples @main", async ({ page, topScreen }) => {
  const tracks = [buildTrack({ clips: [buildAudioClip({ sampleId: 'chop' })] })]
  await seedUserSamples(page, USER_SAMPLES)
  await seedProjects(
    page,
    ['Night Shift', 'Cold Chain'].map((name) => buildProject({ name, tracks })),
  )
  await seedStorage(page, { 'sample/newer': '{"formatVersion":2,"name":"Tape Keys"}' })
  await tapButton(topScreen, 'Library')
  await openTab(topScreen, 'My samples')
  await saveScreenshot(page, 'library-mine')
  await tapButton(topScreen, 'More for Vocal Chop')
  await saveScreenshot(page, 'library-sample-menu')
  await tapButton(topScreen, 'Delete')
  await saveScreenshot(page, 'library-sample-delete')
  await tapButton(topScreen, 'Cancel')
  await tapButton(topScreen, 'More for Vocal Chop')
  await tapButton(topScreen, 'Edit tempo, category and note')
  await saveScreenshot(page, 'library-sample-details')
  await topScreen.getByRole('textbox', { name: 'Sample tempo' }).fill('300')
  await saveScreenshot(page, 'library-sample-details-invalid')
})

test('download states', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Library')
  await tapButton(topScreen, 'Download Drop Zone')
  await expect(getButton(topScreen, 'More for Drop Zone')).toBeVisible()
  await setFaults(page, { packDownload: 'dropped' })
  await tapButton(topScreen, 'Download 808 Vault')
  await expect(getButton(topScreen, 'Retry 808 Vault')).toBeVisible()
  await expect(topScreen.getByRole('status')).toBeHidden()
  await setFaults(page, { packDownload: 'slow' })
  await scrollSoundsToEnd(topScreen)
  await tapButton(topScreen, 'Download Cloud Nine')
  await expect(topScreen.getByText(/^[1-9]\d% of/)).toBeVisible()
  await saveScreenshot(page, 'library-downloads')
  await tapButton(topScreen, 'More for Drop Zone')
  await saveScreenshot(page, 'library-pack-sheet')
  await tapButton(topScreen, 'Remove pack')
  await saveScreenshot(page, 'library-pack-remove')
  await tapButton(topScreen, 'Cancel')
  await tapButton(topScreen, 'Open Cloud Nine')
  await saveScreenshot(page, 'library-pack-downloading')
  await tapButton(topScreen, 'Open 808 Vault')
  await saveScreenshot(page, 'library-pack-failed')
})

test('offline', async ({ page, topScreen }) => {
  await setFaults(page, { isOffline: true })
  await tapButton(topScreen, 'Library')
  await scrollSoundsToEnd(topScreen)
  await saveScreenshot(page, 'library-offline')
  await tapButton(topScreen, 'Open 808 Vault')
  await saveScreenshot(page, 'library-pack-offline')
})
