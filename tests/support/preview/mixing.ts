import { buildProject } from '../factories'
import { tapButton } from './actions'
import { openSeededProject } from './arranger'
import { getPoint } from './touch'

export function getSheet(topScreen, name) {
  return topScreen.getByRole('dialog', { name, exact: true })
}

export function getSlider(scope, name) {
  return scope.getByRole('slider', { name, exact: true })
}

export async function getThumbPoint(slider) {
  return getPoint(slider, Number(await slider.getAttribute('aria-valuenow')) / 100)
}

/** Opens a project of `tracks` and returns the effects sheet of the first. */
export async function openEffectsSheet(page, topScreen, tracks) {
  await openSeededProject(page, topScreen, buildProject({ tracks }))
  await tapButton(topScreen, `Effects for ${tracks[0].name}`)
  return getSheet(topScreen, tracks[0].name)
}

export async function openMixer(page, topScreen, tracks) {
  await openSeededProject(page, topScreen, buildProject({ tracks }))
  await tapButton(topScreen, 'Mixer')
  return getSheet(topScreen, 'Mixer')
}
