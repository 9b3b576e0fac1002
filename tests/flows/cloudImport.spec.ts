import { approveSignIn, connectDropbox, getCloudFile, openImportScreen } from '../support/preview/accounts'
import { createBlankSong, getButton, tapButton } from '../support/preview/actions'
import { getClip } from '../support/preview/arranger'
import { expect, setFaults, test } from '../support/preview/fixtures'

test('an imported 3 MB WAV file is listed under Imported and can be placed on a track', async ({ topScreen }) => {
  await createBlankSong(topScreen)
  await tapButton(topScreen, 'Add track')
  await topScreen.getByText('Imported', { exact: true }).tap()
  await tapButton(topScreen, 'Import from cloud')
  await connectDropbox(topScreen)

  await getCloudFile(topScreen, 'Midnight Keys.wav').tap()
  await tapButton(topScreen, 'Import 1 sound')
  await tapButton(topScreen, 'Done')
  await tapButton(topScreen, 'Add Midnight Keys')

  await expect(getClip(topScreen, 'Midnight Keys')).toBeVisible()
})

test('the detected tempo can be corrected from the results', async ({ page, topScreen }) => {
  await openImportScreen(page)
  await connectDropbox(topScreen)
  await tapButton(topScreen, 'Loops')
  await getCloudFile(topScreen, 'Bounce 140bpm.wav').tap()
  await tapButton(topScreen, 'Import 1 sound')

  await tapButton(topScreen, 'Edit Bounce 140bpm')
  await topScreen.getByRole('textbox', { name: /tempo|BPM/i }).fill('70')
  await tapButton(topScreen, 'Save')

  await expect(topScreen.getByText(/· 70 BPM/)).toBeVisible()
})

test('reconnecting after the token expired returns to the open folder', async ({ page, topScreen }) => {
  await openImportScreen(page)
  await connectDropbox(topScreen)
  await expect(getButton(topScreen, 'Drum Kit')).toBeVisible()
  await setFaults(page, { isTokenExpired: true })
  await tapButton(topScreen, 'Drum Kit')

  await tapButton(topScreen, 'Reconnect Dropbox')
  await approveSignIn(topScreen)

  await expect(getCloudFile(topScreen, 'Snare.wav')).toBeVisible()
})

test('a sign-in in the browser connects the account', async ({ page, context, topScreen }) => {
  await openImportScreen(page)
  await tapButton(topScreen, 'Connect Dropbox')
  const browserTab = context.waitForEvent('page')

  await tapButton(topScreen, 'Open in browser')
  await tapButton(await browserTab, 'Allow')
  await page.bringToFront()

  await expect(getButton(topScreen, 'Drum Kit')).toBeVisible()
})
