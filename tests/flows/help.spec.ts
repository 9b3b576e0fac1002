import { tapButton } from '../support/preview/actions'
import { expect, test } from '../support/preview/fixtures'

test('opens the topic of the current screen', async ({ topScreen }) => {
  await tapButton(topScreen, 'Help')

  await expect(topScreen.getByRole('heading', { name: 'Your first beat' })).toBeVisible()
})

test('finds the trimming topic by searching for "loop"', async ({ topScreen }) => {
  await tapButton(topScreen, 'Help')
  await topScreen.getByRole('textbox', { name: 'Search help' }).fill('loop')
  await topScreen.getByRole('button', { name: /^Trim/ }).tap()

  await expect(topScreen.getByRole('heading', { name: /^Trim.* loop/ })).toBeVisible()
})
