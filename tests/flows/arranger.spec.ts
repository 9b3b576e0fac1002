import { buildProject } from '../support/factories'
import { createBlankSong, getButton, tapButton } from '../support/preview/actions'
import {
  addSampleTrack,
  closeSheet,
  getClip,
  getHandle,
  getWidth,
  openSeededProject,
  openTempoSheet,
  typeTempo,
} from '../support/preview/arranger'
import { readAudioCapture, startAudioCapture, waitForOnsets } from '../support/preview/audio'
import { expect, readOpenProject, restartApp, test } from '../support/preview/fixtures'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'
import { measureAmplitudeAt, measurePeak } from '../support/signal/measure'

function buildTwoTrackProject() {
  return buildProject({ tracks: [buildSampleTrack('Drums Bounce'), buildSampleTrack('808 Trunk')] })
}

async function readTrackNames(page) {
  return (await readOpenProject(page)).tracks.map((track) => track.name)
}

test('a new project opens empty at 140 BPM and is listed after a restart', async ({ page, topScreen }) => {
  await createBlankSong(topScreen, 'Beat 1')

  await expect(getButton(topScreen, 'Tempo, 140 BPM')).toBeVisible()
  await expect(topScreen.getByText('Start with a sound')).toBeVisible()
  await restartApp(page)
  await expect(getButton(topScreen, 'Open Beat 1').first()).toBeVisible()
})

test('an added kick appears at the playhead and sounds on Play', async ({ page, topScreen }) => {
  await createBlankSong(topScreen)
  await getHandle(topScreen, 'Playhead').tap({ position: { x: 160, y: 30 } })
  await expect(topScreen.getByText(/^Bar 3\.1 /)).toBeVisible()

  await addSampleTrack(topScreen, 'Kick Punch')

  const clipStart = await getPoint(getClip(topScreen, 'Kick Punch'), 0)
  expect(clipStart.x).toBeCloseTo((await getPoint(topScreen.getByTestId('playhead-line'))).x, 0)

  // If the page stalls for longer than the scheduling lead, playback enters the kick after its attack.
  await expect(async () => {
    await startAudioCapture(page)
    await tapButton(topScreen, 'Play')
    const [onsetFrame] = await waitForOnsets(page, 1)
    const [signal] = await readAudioCapture(page, onsetFrame + 4410)
    const kick = signal.subarray(onsetFrame, onsetFrame + 4410)
    expect(measurePeak(kick)).toBeGreaterThan(0.3)
    expect(measureAmplitudeAt(kick, 55)).toBeGreaterThan(10 * measureAmplitudeAt(kick, 1000))
  }).toPass()
})

test('halving the tempo doubles the width of a loop and the duration of the song', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildProject({ tracks: [buildSampleTrack('Drums Bounce')] }))
  const barWidth = await getWidth(getClip(topScreen, 'Drums Bounce'))
  await expect(topScreen.getByText('of 0:02')).toBeVisible()

  await typeTempo(topScreen, 70)

  await expect.poll(() => getWidth(getClip(topScreen, 'Drums Bounce'))).toBeCloseTo(2 * barWidth, 0)
  await expect(topScreen.getByText('of 0:03')).toBeVisible()
})

test('a typed tempo above 200 is refused with a message', async ({ page, topScreen }) => {
  await createBlankSong(topScreen)
  await openTempoSheet(topScreen)

  await topScreen.getByRole('textbox', { name: 'BPM' }).fill('250')

  await expect(topScreen.getByRole('alert')).toHaveText('Enter a whole number from 60 to 200.')
  expect((await readOpenProject(page)).bpm).toBe(140)
})

test('a drag on a volume slider is one undoable edit', async ({ page, topScreen, touch }) => {
  await openSeededProject(page, topScreen, buildTwoTrackProject())
  const slider = getHandle(topScreen, 'Volume of 808 Trunk')

  await touch.dragBy(slider, { x: -120 })
  await expect(slider).toHaveAttribute('aria-valuetext', '0%')
  await tapButton(topScreen, 'Undo')

  await expect(slider).toHaveAttribute('aria-valuetext', '80%')
})

test("a track's menu reorders it", async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildTwoTrackProject())
  await tapButton(topScreen, 'More for 808 Trunk')

  await tapButton(topScreen, 'Decrease Position')
  await closeSheet(topScreen)

  expect(await readTrackNames(page)).toEqual(['808 Trunk', 'Drums Bounce'])
})

test('a section is added and duplicated with its clips', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildTwoTrackProject())

  await tapButton(topScreen, 'Add section')
  await topScreen.getByRole('radio', { name: 'Verse' }).tap()
  await tapButton(topScreen, 'Duplicate with its clips')

  await expect(getButton(topScreen, 'Verse section, Bars 5–8')).toBeVisible()
  await expect(getButton(topScreen, 'Drums Bounce clip, Bar 5.1')).toBeVisible()
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 667, height: 375 },
]) {
  test(`a selected clip's buttons and Help are 44 points wide at ${viewport.width} points`, async ({
    page,
    topScreen,
  }) => {
    await page.setViewportSize(viewport)
    await openSeededProject(page, topScreen, buildTwoTrackProject())

    await getClip(topScreen, 'Drums Bounce').tap()

    for (const name of ['Edit', 'Split', 'Duplicate', 'Delete', 'Undo', 'Done', 'Help']) {
      expect(await getWidth(getButton(topScreen, name)), name).toBeGreaterThanOrEqual(44)
    }
  })
}
