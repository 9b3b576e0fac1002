import { createBlankSong, getButton, tapButton } from './actions'
import { getPoint } from './touch'

export async function openSynthFromArranger(topScreen) {
  await tapButton(topScreen, 'Add track')
  await tapButton(topScreen.getByRole('dialog'), 'Synth')
  await getButton(topScreen, 'Record sample').waitFor()
}

export async function openSynth(topScreen) {
  await createBlankSong(topScreen)
  await openSynthFromArranger(topScreen)
}

export function tapTab(topScreen, name) {
  return topScreen.getByRole('tab', { name, exact: true }).tap()
}

export function tapOption(topScreen, groupName, name) {
  return topScreen.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name, exact: true }).tap()
}

/** Returns a point on the key that no other key covers. */
export function getKeyPoint(topScreen, noteName) {
  return getPoint(getButton(topScreen, noteName), 0.5, 0.8)
}

export async function selectOneBarTake(topScreen) {
  await tapButton(topScreen, 'Recording options, 2 bars')
  await tapButton(topScreen, 'Decrease Length')
  await tapButton(topScreen, 'Close')
}
