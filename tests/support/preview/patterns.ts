import { tapButton } from './actions'
import { getClip, openSeededProject } from './arranger'
import { expect } from './fixtures'

/** Stores `project` and opens the editor on the first pattern of a track. */
export async function openPatternEditor(page, topScreen, project, trackIndex = 0) {
  await openSeededProject(page, topScreen, project)
  await getClip(topScreen, 'Pattern A').nth(trackIndex).tap()
  await tapButton(topScreen, 'Edit')
  await expect(topScreen.getByRole('tab', { name: 'Steps' })).toBeVisible()
}

export function getStepPad(scope, stepNumber) {
  return scope.getByRole('checkbox', { name: new RegExp(`^Step ${stepNumber}(,|$)`) })
}
