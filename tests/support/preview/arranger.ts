import { getButton, tapButton } from './actions'
import { expect, readOpenProject, seedProjects } from './fixtures'
import { addSound } from './library'
import { getPoint } from './touch'

export async function openSeededProject(page, topScreen, project) {
  await seedProjects(page, [project])
  await getButton(topScreen, `Open ${project.name}`).first().tap()
  await expect(getHandle(topScreen, 'Playhead')).toBeVisible()
}

/** Also works while a clip is selected. */
export function openSampleBrowser(topScreen) {
  return topScreen
    .getByRole('button', { name: /^Add (another )?track$/ })
    .last()
    .tap()
}

export async function addSampleTrack(topScreen, sampleName) {
  await openSampleBrowser(topScreen)
  await addSound(topScreen, sampleName)
}

/** `name` is the sample's name, or the pattern's for a pattern clip. */
export function getClip(topScreen, name) {
  return topScreen.getByRole('button', { name: `${name} clip, ` })
}

/** `name` is Playhead, Move clip, Trim start, Trim end, Repeats, Loop start, Loop region or Loop end. */
export function getHandle(topScreen, name) {
  return topScreen.getByRole('slider', { name, exact: true })
}

export async function getWidth(locator) {
  return (await locator.boundingBox()).width
}

export async function readClips(page, trackIndex = 0) {
  return (await readOpenProject(page)).tracks[trackIndex].clips
}

/** Drags the loop handle of the selected `clip`, which plays once so far, until it plays `loopCount` times. */
export async function dragLoopHandle(topScreen, touch, clip, loopCount) {
  await touch.dragBy(getHandle(topScreen, 'Repeats'), { x: (loopCount - 1) * (await getWidth(clip)) })
}

/** Taps the lane of the track `trackName` at `x`, in the portrait layout. */
export async function tapLane(page, topScreen, trackName, x) {
  const stripBottom = await getPoint(getButton(topScreen, `More for ${trackName}`), 0, 1)
  await page.touchscreen.tap(x, stripBottom.y + 28)
}

export function openTempoSheet(topScreen) {
  return topScreen.getByRole('button', { name: /^Tempo, / }).tap()
}

export async function closeSheet(topScreen) {
  await tapButton(topScreen, 'Close')
  await expect(topScreen.getByRole('dialog')).toBeHidden()
}

export async function typeTempo(topScreen, bpm) {
  await openTempoSheet(topScreen)
  await topScreen.getByRole('textbox', { name: 'BPM' }).fill(String(bpm))
  await closeSheet(topScreen)
}
