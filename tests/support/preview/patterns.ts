import { seedProjects } from './fixtures'

function pushScreen(page, name, params) {
  return page.evaluate((route) => window.previewApp.services.navigator.pushScreen(...route), [name, params])
}

export async function openSeededProject(page, project) {
  await seedProjects(page, [project])
  await page.getByRole('button', { name: `Open ${project.name}` }).first().tap()
  await page.waitForFunction(() => window.previewApp.stores.editor.getState().projectId !== null)
}

export async function openPatternEditor(page, project, trackId) {
  await openSeededProject(page, project)
  await page.waitForTimeout(600)
  await pushScreen(page, 'pattern', { trackId, clipId: trackId })
}

export function getStepPad(scope, stepNumber) {
  return scope.getByRole('checkbox', { name: new RegExp(`^Step ${stepNumber}(,|$)`) })
}
