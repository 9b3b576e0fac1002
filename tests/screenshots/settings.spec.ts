import { getButton, tapButton } from '../support/preview/actions'
import { expect, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'

const FILES = [
  { root: 'documents', path: 'exports/mix.wav', sizeBytes: 7_800_000 },
  { root: 'documents', path: 'packs/pack/sound.wav', sizeBytes: 6_100_000 },
  { root: 'documents', path: 'samples/take.wav', sizeBytes: 2_700_000 },
  { root: 'cache', path: 'mix.wav', sizeBytes: 1_800_000 },
]

test('settings @main', async ({ page, topScreen }) => {
  await page.evaluate(
    (files) =>
      Promise.all(
        files.map((file) => window.previewApp.services.fileSystem.writeBytes(file, new Uint8Array(file.sizeBytes))),
      ),
    FILES,
  )
  await tapButton(topScreen, 'Settings')
  await expect(topScreen.getByText('18 MB used')).toBeVisible()
  await saveScreenshot(page, 'settings')
  await topScreen.getByRole('button', { name: /^Credits/ }).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'settings-about')
  await topScreen.getByRole('button', { name: /^Cache/ }).tap()
  await saveScreenshot(page, 'settings-clear-cache')
})

test('storage that is being measured or cannot be measured', async ({ page, topScreen }) => {
  const freeBytes = await page.evaluateHandle(() => {
    const deferred = Promise.withResolvers()
    window.previewApp.services.fileSystem.getFreeBytes = () => deferred.promise
    return deferred
  })
  await tapButton(topScreen, 'Settings')
  await saveScreenshot(page, 'settings-measuring')
  await freeBytes.evaluate(({ reject }) => reject(new Error('getFreeBytes failed')))
  await expect(getButton(topScreen, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'settings-measure-failed')
})
