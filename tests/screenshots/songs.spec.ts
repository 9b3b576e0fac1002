import { buildNote, buildPatternClip, buildProject, buildTrack } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { expect, seedProjects, seedStorage, setFaults, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'

const SONG_NAMES = [
  'Night Shift',
  'Cold Chain',
  'Peach Fuzz',
  'A Very Long Drive Home Through The City With No Signal At All'.slice(0, 60),
  'Late Checkout',
  'Beat 1',
]
const MINUTES_SINCE_EDIT = [5, 1500, 4400, 12_000, 19_000, 21_000]

function buildSong(name, songIndex) {
  const tracks = [5, 4, 3, 2].map((period) => {
    const steps = Array.from({ length: 16 }, (_, step) => step).filter(
      (step) => (step * (songIndex + 7)) % 11 < 14 / period,
    )
    const notes = steps.map((step) => buildNote({ startBeat: step / 2 }))
    return buildTrack({ clips: [buildPatternClip({ notes, lengthBeats: 8, loopCount: 44 - 7 * songIndex })] })
  })
  const updatedAt = new Date(Date.now() - MINUTES_SINCE_EDIT[songIndex] * 60_000).toISOString()
  return buildProject({ id: name, name, bpm: 142 + 3 * songIndex, tracks, updatedAt })
}

function setProjectsState(page, changes) {
  return page.evaluate((state) => window.previewApp.stores.projects.setState(state), changes)
}

test('empty song list @main', async ({ page, topScreen }) => {
  await expect(topScreen.getByText('No songs yet')).toBeVisible()
  await saveScreenshot(page, 'songs-empty')
})

test('song list and its menus @main', async ({ page, topScreen }) => {
  await seedProjects(page, SONG_NAMES.map(buildSong))
  await saveScreenshot(page, 'songs')
  await tapButton(topScreen, 'More for Night Shift')
  await saveScreenshot(page, 'songs-menu')
  await tapButton(topScreen, 'Delete')
  await saveScreenshot(page, 'songs-delete')
  await tapButton(topScreen, 'Cancel')
  await tapButton(topScreen, 'More for Night Shift')
  await tapButton(topScreen, 'Rename')
  await topScreen.getByRole('textbox').fill(' ')
  await tapButton(topScreen, 'Save')
  await expect(topScreen.getByText('Give it a name.')).toBeVisible()
  await saveScreenshot(page, 'songs-rename-invalid')
})

test('unreadable songs and a failed save', async ({ page, topScreen }) => {
  await seedProjects(page, SONG_NAMES.slice(0, 1).map(buildSong))
  await seedStorage(page, { 'project/corrupt': '{"name":', 'project/newer': '{"formatVersion":2,"name":"Next Year"}' })
  await setFaults(page, { isStorageFull: true })
  await tapButton(topScreen, 'More for Night Shift')
  await tapButton(topScreen, 'Duplicate')
  await expect(topScreen.getByRole('alert')).toBeVisible()
  await saveScreenshot(page, 'songs-errors')
})

test('song list that is loading or failed to load', async ({ page, topScreen }) => {
  await setProjectsState(page, { status: 'loading' })
  await saveScreenshot(page, 'songs-loading')
  await setProjectsState(page, { status: 'failed' })
  await expect(getButton(topScreen, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'songs-failed')
})

test('recovery from a render error', async ({ page, topScreen }) => {
  await setProjectsState(page, { unreadableProjects: null })
  await expect(topScreen.getByText('Something skipped')).toBeVisible()
  await saveScreenshot(page, 'recovery')
})
