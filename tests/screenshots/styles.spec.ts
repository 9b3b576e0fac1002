import { tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { expect, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildStyledProject } from '../support/styledProject'

function setLibraryStatus(page, status) {
  return page.evaluate((state) => window.previewApp.stores.library.setState(state), { status })
}

test('style picker @main', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'New project')
  await expect(topScreen.getByRole('radio', { name: 'Drill' })).toBeEnabled()
  await saveScreenshot(page, 'new-project')
  await topScreen.getByRole('radio', { name: 'Drill' }).tap()
  await saveScreenshot(page, 'new-project-style')
})

test('style picker without the library, and without a name', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'New project')
  await expect(topScreen.getByRole('radio', { name: 'Drill' })).toBeEnabled()
  await setLibraryStatus(page, 'loading')
  await saveScreenshot(page, 'new-project-loading')
  await setLibraryStatus(page, 'failed')
  await topScreen.getByRole('textbox', { name: 'Song name' }).fill('')
  await tapButton(topScreen, 'Create')
  await saveScreenshot(page, 'new-project-errors')
})

test('making a song', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, {
    ...buildStyledProject('darkTrap'),
    loopRegion: { startBar: 0, endBar: 4 },
  })
  await tapButton(topScreen, 'Make it a song')
  await saveScreenshot(page, 'make-song-confirm')
  await tapButton(topScreen, 'Replace')
  await saveScreenshot(page, 'make-song-done')
})
