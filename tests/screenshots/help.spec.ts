import { getButton, tapButton } from '../support/preview/actions'
import { expect, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'

test('help topic, index and search @main', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Help')
  await expect(getButton(topScreen, 'All topics')).toBeAttached()
  await saveScreenshot(page, 'help-topic')
  await tapButton(topScreen, 'All topics')
  await expect(topScreen.getByText('Start here')).toBeVisible()
  await saveScreenshot(page, 'help-index')
  await topScreen.getByRole('textbox').fill('loop')
  await saveScreenshot(page, 'help-search')
  await topScreen.getByRole('textbox').fill('xylophone')
  await saveScreenshot(page, 'help-no-matches')
})

test('help that fails to load', async ({ page, topScreen }) => {
  await page.route('**/help/*', (route) => route.abort())
  await tapButton(topScreen, 'Help')
  await expect(getButton(topScreen, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'help-error')
})
