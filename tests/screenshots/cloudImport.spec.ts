import {
  approveSignIn,
  connectDropbox,
  getCloudFile,
  getSignInPage,
  openImportScreen,
} from '../support/preview/accounts'
import { getButton, tapButton } from '../support/preview/actions'
import { expect, setFaults, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'

async function saveScreenshotWithText(page, topScreen, text, name) {
  await expect(topScreen.getByText(text).first()).toBeVisible()
  await saveScreenshot(page, name)
}

test('connecting and importing @main', async ({ page, topScreen }) => {
  await openImportScreen(page)
  await saveScreenshot(page, 'import-connect')
  await tapButton(topScreen, 'Connect Dropbox')
  await expect(getButton(getSignInPage(topScreen), 'Allow')).toBeVisible()
  await saveScreenshot(page, 'sign-in')
  await approveSignIn(topScreen)
  await saveScreenshotWithText(page, topScreen, 'Drum Kit', 'import-root')
  await tapButton(topScreen, 'Loops')
  await tapButton(topScreen, 'Select all')
  await tapButton(topScreen, 'Back')
  await tapButton(topScreen, 'Problem Files')
  await tapButton(topScreen, 'Select all')
  await getCloudFile(topScreen, 'Click.wav').tap()
  await saveScreenshot(page, 'import-selection')
  await tapButton(topScreen, 'Import 6 sounds')
  await saveScreenshotWithText(page, topScreen, 'Importing 6 of 6', 'import-progress')
  await tapButton(topScreen, 'Cancel')
  await saveScreenshotWithText(page, topScreen, '2 of 6 sounds imported', 'import-results')
})

test('a successful import and its tempo correction', async ({ page, topScreen }) => {
  await openImportScreen(page)
  await connectDropbox(topScreen)
  await tapButton(topScreen, 'Select all')
  await tapButton(topScreen, 'Import 3 sounds')
  await saveScreenshotWithText(page, topScreen, '3 sounds imported', 'import-done')
  await tapButton(topScreen, 'Edit Midnight Keys')
  await saveScreenshot(page, 'import-edit')
})

test('empty, offline and expired import states', async ({ page, topScreen }) => {
  await openImportScreen(page)
  await connectDropbox(topScreen)
  await tapButton(topScreen, 'Lyrics')
  await saveScreenshotWithText(page, topScreen, 'No sounds here', 'import-empty')
  await setFaults(page, { isOffline: true })
  await saveScreenshot(page, 'import-offline')
  await setFaults(page, { isOffline: false, isTokenExpired: true })
  await saveScreenshotWithText(page, topScreen, 'Sign in again', 'import-expired')
  await page.evaluate(() => window.previewApp.services.navigator.pushScreen('settings', {}))
  await saveScreenshot(page, 'settings-account-expired')
})

test('a folder that is loading and then fails', async ({ page, topScreen }) => {
  await page.evaluate(() => {
    window.previewApp.services.cloudFiles.listFolder = () => new Promise((_, reject) => (window.rejectListing = reject))
  })
  await openImportScreen(page)
  await connectDropbox(topScreen)
  await page.waitForFunction(() => window.rejectListing)
  await saveScreenshot(page, 'import-loading')
  await page.evaluate(() => window.rejectListing(new Error('Simulated failure')))
  await saveScreenshot(page, 'import-failed')
})

test('a sign-in page that fails to load', async ({ page, topScreen }) => {
  await page.evaluate(() => {
    window.previewApp.services.SignInView = ({ onError }) => void setTimeout(onError)
  })
  await openImportScreen(page)
  await tapButton(topScreen, 'Connect Dropbox')
  await saveScreenshotWithText(page, topScreen, "Couldn't load the page", 'sign-in-failed')
})

test('a build without client ids', async ({ page }) => {
  await page.evaluate(() => void Object.assign(window.previewApp.services, { cloudFiles: null, audioShare: null }))
  await openImportScreen(page)
  await saveScreenshot(page, 'import-unavailable')
})
