import { tapButton } from '../support/preview/actions'
import { expect, restartApp, test } from '../support/preview/fixtures'

const DARK_TEXT_COLOR = 'rgb(239, 244, 233)'

test('keeps the chosen appearance after a restart', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Settings')
  await topScreen.getByRole('radio', { name: 'Dark' }).tap()
  await expect
    .poll(() => page.evaluate(() => window.previewApp.services.keyValueStore.getItem('settings')))
    .toContain('dark')
  await restartApp(page)

  await expect(topScreen.getByRole('heading', { name: 'Songs', exact: true })).toHaveCSS('color', DARK_TEXT_COLOR)
})
