import { expect, test as baseTest } from '@playwright/test'

import { projectSchema } from '@/domain/project'

import { createTouch } from './touch'

export const test = baseTest.extend({
  previewQuery: ['', { option: true }],

  /** The app after a fresh install. An uncaught error fails the test. */
  page: async ({ page, previewQuery }, provide) => {
    const uncaughtErrors = []
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack))
    await page.goto(`/?${previewQuery}`)
    await waitForStartup(page)
    await provide(page)
    expect(uncaughtErrors).toEqual([])
  },

  /** The top screen of the stack. Covered screens stay mounted, so a text query on `page` would match them too. */
  topScreen: ({ page }, provide) => provide(page.locator('.screen:not([inert])')),

  touch: async ({ page }, provide) => provide(await createTouch(page)),
})

export { expect }

function waitForStartup(page) {
  return page.waitForFunction(
    () => window.previewApp && window.previewApp.stores.projects.getState().status !== 'loading',
  )
}

function waitUntilSaved(page) {
  return page.waitForFunction(() => window.previewApp.stores.projects.getState().unsavedProjectIds.length === 0)
}

/** Sends the app to the background, as a phone does before ending it, and launches it again. */
export async function restartApp(page) {
  await page.evaluate(() => window.previewControls.backgrounding.emit())
  await waitUntilSaved(page)
  await page.reload()
  await waitForStartup(page)
}

export function setFaults(page, faults) {
  return page.evaluate((changes) => window.previewControls.faults.setState(changes), faults)
}

/** Writes `textsByKey` to the key-value store and restarts the app. */
export async function seedStorage(page, textsByKey) {
  await page.evaluate(
    (entries) => Promise.all(entries.map(([key, text]) => window.previewApp.services.keyValueStore.setItem(key, text))),
    Object.entries(textsByKey),
  )
  await restartApp(page)
}

/** Adds `projects` to the running app and saves them. */
export function seedProjects(page, projects) {
  const projectsById = Object.fromEntries(projects.map((project) => [project.id, projectSchema.parse(project)]))
  return page.evaluate((addedProjects) => {
    window.previewApp.stores.projects.setState((state) => ({
      projects: { ...state.projects, ...addedProjects },
      unsavedProjectIds: [...state.unsavedProjectIds, ...Object.keys(addedProjects)],
    }))
    return window.previewApp.autosave.flushProjects()
  }, projectsById)
}

export function readOpenProject(page) {
  return page.evaluate(() => {
    const { editor, projects } = window.previewApp.stores
    return projects.getState().projects[editor.getState().projectId]
  })
}

export function readPlaybackState(page) {
  return page.evaluate(() => window.previewApp.stores.playback.getState())
}
