import { approveSignIn } from '../support/preview/accounts'
import { getButton, tapButton } from '../support/preview/actions'
import { exportSong, openExportScreen } from '../support/preview/exports'
import { expect, setFaults, test } from '../support/preview/fixtures'

test('sends a refused upload successfully on Retry', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await exportSong(topScreen)
  await setFaults(page, { upload: 'refused' })
  await tapButton(topScreen, 'Upload')
  await tapButton(topScreen, 'Connect and upload')
  await approveSignIn(topScreen)
  await expect(topScreen.getByText('Upload failed')).toBeVisible()
  await setFaults(page, { upload: 'normal' })

  await tapButton(topScreen, 'Retry')

  await expect(topScreen.getByText('On SoundCloud, private')).toBeVisible()
  await expect(getButton(topScreen, 'Open link to Beat 1.wav')).toBeVisible()
})
