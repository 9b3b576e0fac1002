import { buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { liftSound } from '../support/preview/library'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'

async function readClipSampleIds(page) {
  return (await readOpenProject(page)).tracks.map((track) => track.clips.map((clip) => clip.sampleId))
}

test.beforeEach(({ page, topScreen }) => {
  const tracks = [buildSampleTrack('Kick Knock')]
  return openSeededProject(
    page,
    topScreen,
    buildProject({ tracks, loopRegion: { startBar: 0, endBar: 1 }, loopEnabled: true }),
  )
})

test('adds to the track that the user picks', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Add track')
  await tapButton(topScreen, 'Change track')
  await tapButton(topScreen, 'Kick Knock')
  await expect(topScreen.getByText('Adding to Kick Knock at bar 1')).toBeVisible()

  await tapButton(topScreen, 'Add Kick Punch')

  await expect.poll(() => readClipSampleIds(page)).toEqual([['essentials/kick-knock', 'essentials/kick-punch']])
})

test('leads to the full library, which stays open for several sounds', async ({ page, topScreen }) => {
  await tapButton(topScreen, 'Add track')
  await tapButton(topScreen, 'Open the full library')
  await tapButton(topScreen, 'Open Essentials')

  await tapButton(topScreen, 'Add Kick Punch')
  await tapButton(topScreen, 'Add Kick Classic')

  await expect
    .poll(async () => (await readClipSampleIds(page)).slice(1))
    .toEqual([['essentials/kick-punch'], ['essentials/kick-classic']])
})

test('keeps the picked track in the full library', async ({ topScreen }) => {
  await tapButton(topScreen, 'Add track')
  await tapButton(topScreen, 'Change track')
  await tapButton(topScreen, 'Kick Knock')

  await tapButton(topScreen, 'Open the full library')

  await expect(topScreen.getByRole('heading', { name: 'Library' })).toBeVisible()
  await expect(topScreen.getByText('Adding to Kick Knock at bar 1')).toBeVisible()
})

test("swaps a track's sound while the song keeps playing", async ({ page, topScreen }) => {
  await tapButton(topScreen, 'More for Kick Knock')
  await tapButton(topScreen, 'Swap sound')
  await tapButton(topScreen, 'Play song')

  await tapButton(topScreen, 'Use Kick Punch')

  await expect.poll(() => readClipSampleIds(page)).toEqual([['essentials/kick-punch']])
  await expect(getButton(topScreen, 'Pause song')).toBeVisible()
})

test('reopens when a drag is canceled', async ({ page, topScreen, touch }) => {
  await tapButton(topScreen, 'Add track')
  await liftSound(topScreen, touch, 'Kick Punch')

  await touch.cancelTouches()

  await expect(getButton(topScreen, 'Play Kick Punch')).toBeInViewport()
  await expect.poll(() => readClipSampleIds(page)).toEqual([['essentials/kick-knock']])
})

test('scrolls when a finger swipes over a sound', async ({ topScreen, touch }) => {
  await tapButton(topScreen, 'Add track')

  await touch.scrollDown(await getPoint(getButton(topScreen, 'Play Kick Round')), 450)

  await expect(getButton(topScreen, 'Add Clap Dry')).toBeInViewport()
})
