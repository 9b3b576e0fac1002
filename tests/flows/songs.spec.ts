import { buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { expect, restartApp, seedProjects, setFaults, test } from '../support/preview/fixtures'

const getMenuButtons = (topScreen) => topScreen.getByRole('button', { name: /^More for / })

async function runMenuAction(topScreen, songName, actionName) {
  await tapButton(topScreen, `More for ${songName}`)
  await tapButton(topScreen, actionName)
}

async function renameSong(topScreen, songName, newName) {
  await runMenuAction(topScreen, songName, 'Rename')
  await topScreen.getByRole('textbox').fill(newName)
  await tapButton(topScreen, 'Save')
}

test('shows the empty state after a fresh install', async ({ topScreen }) => {
  await expect(topScreen.getByText('No songs yet')).toBeVisible()
})

test.describe('with two songs', () => {
  test.beforeEach(({ page }) =>
    seedProjects(page, [
      buildProject({ id: 'a', name: 'Older', updatedAt: '2026-01-01T00:00:00.000Z' }),
      buildProject({ id: 'b', name: 'Newer', updatedAt: '2026-02-01T00:00:00.000Z' }),
    ]),
  )

  test('lists a duplicate first, above the others by age', async ({ topScreen }) => {
    await runMenuAction(topScreen, 'Older', 'Duplicate')

    const listLabelsFromTop = () =>
      getMenuButtons(topScreen).evaluateAll((buttons) =>
        buttons
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((button) => button.ariaLabel),
      )
    await expect.poll(listLabelsFromTop).toEqual(['More for Older copy', 'More for Newer', 'More for Older'])
  })

  test('rejects a name of 61 characters', async ({ topScreen }) => {
    await renameSong(topScreen, 'Older', 'a'.repeat(61))

    await expect(topScreen.getByText('Keep the name to 60 characters.')).toBeVisible()
  })

  test('deletes a song after confirmation', async ({ topScreen }) => {
    await runMenuAction(topScreen, 'Older', 'Delete')
    await tapButton(topScreen.getByRole('alertdialog'), 'Delete')

    await expect(getMenuButtons(topScreen)).toHaveAccessibleName('More for Newer')
  })

  test('keeps a song when the back button closes the confirmation', async ({ page, topScreen }) => {
    await runMenuAction(topScreen, 'Older', 'Delete')
    await expect(topScreen.getByRole('alertdialog')).toBeVisible()
    await page.keyboard.press('Escape')

    await expect(topScreen.getByRole('alertdialog')).toBeHidden()
    await expect(getMenuButtons(topScreen)).toHaveCount(2)
  })

  test('saves a rename once a full storage has space again', async ({ page, topScreen }) => {
    const banner = topScreen.getByText("Couldn't save — storage full?")
    await setFaults(page, { isStorageFull: true })
    await renameSong(topScreen, 'Older', '  Night  Shift ')
    await expect(banner).toBeVisible()
    await setFaults(page, { isStorageFull: false })
    await expect(banner).toBeHidden()
    await restartApp(page)

    await expect(getButton(topScreen, 'More for Night Shift')).toBeVisible()
  })

  test('recovers from a render error', async ({ page, topScreen }) => {
    const setUnreadableProjects = (value) =>
      page.evaluate((unreadableProjects) => window.previewApp.stores.projects.setState({ unreadableProjects }), value)
    await setUnreadableProjects(null)
    await expect(topScreen.getByText('Something skipped')).toBeVisible()
    await setUnreadableProjects([])
    await tapButton(topScreen, 'Try again')

    await expect(getMenuButtons(topScreen)).toHaveCount(2)
  })
})
