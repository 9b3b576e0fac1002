import { buildNote, buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { dragLoopHandle, getClip, openSeededProject, readClips } from '../support/preview/arranger'
import { readAudioCapture, startAudioCapture } from '../support/preview/audio'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { searchSounds } from '../support/preview/library'
import { getStepPad, openPatternEditor } from '../support/preview/patterns'
import { getPoint } from '../support/preview/touch'
import { measurePeak } from '../support/signal/measure'
import { buildPatternTrack } from '../support/trapBeat'

const F1 = 29

async function readNotes(page, trackIndex = 0) {
  return (await readClips(page, trackIndex))[0].pattern.notes
}

function openBassNote(page, topScreen) {
  const tracks = [buildPatternTrack('808 Trunk', [buildNote({ startBeat: 1, lengthBeats: 1, pitch: F1 })])]
  return openPatternEditor(page, topScreen, buildProject({ tracks }))
}

/** Counts each first finger on the screen, and each entry of text. */
function startCountingGestures(page) {
  return page.evaluate(() => {
    window.gestureCount = 0
    window.addEventListener('touchstart', (event) => event.touches.length === 1 && window.gestureCount++, true)
    window.addEventListener('input', () => window.gestureCount++, true)
  })
}

test('builds four bars of kick, clap, rolling hats and a gliding 808 in at most 40 gestures', async ({
  page,
  topScreen,
  touch,
}) => {
  async function findSound({ name, category }) {
    if (category) return topScreen.getByRole('radio', { name: category }).tap()
    await topScreen.getByRole('textbox').tap()
    await searchSounds(topScreen, name)
  }
  async function addPatternTrack(sound, writePattern) {
    await topScreen
      .getByRole('button', { name: /^Add (another )?track$/ })
      .last()
      .tap()
    await findSound(sound)
    await tapButton(topScreen, `Add ${sound.name}`)
    await getClip(topScreen, sound.name).tap()
    await tapButton(topScreen, 'Edit')
    await writePattern()
    await tapButton(topScreen, 'Back')
    await dragLoopHandle(topScreen, touch, getClip(topScreen, 'Pattern A').last(), 4)
  }
  await openSeededProject(page, topScreen, buildProject())
  await startCountingGestures(page)

  await addPatternTrack({ name: 'Kick Punch', category: 'Drums' }, () => getStepPad(topScreen, 11).tap())
  await addPatternTrack({ name: 'Clap Dry' }, async () => {
    await getStepPad(topScreen, 1).tap()
    await getStepPad(topScreen, 9).tap()
  })
  await addPatternTrack({ name: 'Hat Crisp' }, async () => {
    await tapButton(topScreen, 'Fill')
    await tapButton(topScreen, 'Every 2 steps')
    await getStepPad(topScreen, 16).tap()
    await topScreen.getByRole('radio', { name: '×3' }).tap()
  })
  await addPatternTrack({ name: '808 Trunk', category: 'Bass' }, async () => {
    const { y } = await getPoint(getButton(topScreen, 'Hear F2'))
    await page.touchscreen.tap(260, y)
    await topScreen.getByRole('switch', { name: 'Glide' }).tap()
  })

  const clips = (await readOpenProject(page)).tracks.map((track) => track.clips[0])
  const [kick, clap, hats, bass] = clips.map((clip) => clip.pattern.notes)
  expect(clips.map((clip) => clip.loopCount * clip.pattern.lengthBeats)).toEqual([16, 16, 16, 16])
  expect(kick).toMatchObject([{ startBeat: 0 }, { startBeat: 2.5 }])
  expect(clap).toMatchObject([{ startBeat: 2 }])
  expect(hats.map((note) => note.roll?.hitCount ?? 1)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 3])
  expect(bass).toMatchObject([{ pitch: F1 }, { pitch: F1 + 12, startBeat: 2.5, glide: true }])
  expect(await page.evaluate(() => window.gestureCount)).toBeLessThanOrEqual(40)
})

test('sounds a pad as it is tapped', async ({ page, topScreen }) => {
  await openPatternEditor(page, topScreen, buildProject({ tracks: [buildPatternTrack('Kick Punch', [])] }))
  await tapButton(topScreen, 'Pause')
  await startAudioCapture(page)

  await getStepPad(topScreen, 5).tap()

  await expect.poll(async () => measurePeak((await readAudioCapture(page))[0])).toBeGreaterThan(0.1)
})

test('edits another pattern after one tap in the overview', async ({ page, topScreen }) => {
  const tracks = [buildPatternTrack('Kick Punch', []), buildPatternTrack('Clap Dry', [])]
  await openPatternEditor(page, topScreen, buildProject({ tracks }))

  await topScreen.getByRole('radio', { name: 'Clap Dry' }).tap()
  await tapButton(topScreen, 'Roll the dice')

  expect((await readNotes(page, 1)).map((note) => note.startBeat)).toEqual(expect.arrayContaining([2, 6]))
})

test('moves a note to the next row of the scale and a later beat', async ({ page, topScreen, touch }) => {
  await openBassNote(page, topScreen)

  await touch.dragBy(getButton(topScreen, 'F1 at beat 2'), { x: 80, y: -44 })

  await expect(getButton(topScreen, 'G1 at beat 3')).toBeVisible()
})

test('resizes a note by its end', async ({ page, topScreen, touch }) => {
  await openBassNote(page, topScreen)
  const endPoint = await getPoint(getButton(topScreen, 'F1 at beat 2'), 0.95)

  await touch.dragBetween(endPoint, { ...endPoint, x: endPoint.x + 80 })

  await expect.poll(() => readNotes(page)).toMatchObject([{ startBeat: 1, lengthBeats: 2 }])
})

test('deletes the selected note', async ({ page, topScreen }) => {
  await openBassNote(page, topScreen)

  await getButton(topScreen, 'F1 at beat 2').tap()
  await tapButton(topScreen, 'Delete note')

  expect(await readNotes(page)).toEqual([])
})

test('zooms the note grid with a pinch', async ({ page, topScreen, touch }) => {
  await openBassNote(page, topScreen)
  const note = getButton(topScreen, 'F1 at beat 2')
  const { x, y } = await getPoint(note, 1)
  const initialWidth = (await note.boundingBox()).width

  await touch.pressAt({ x: x - 30, y }, { x: x + 30, y })
  await touch.moveTo({ x: x - 120, y }, { x: x + 120, y })
  await touch.releaseTouches()

  await expect.poll(async () => (await note.boundingBox()).width).toBeGreaterThan(2 * initialWidth)
})

test('moves the notes with the key of the song', async ({ page, topScreen }) => {
  await openBassNote(page, topScreen)

  await tapButton(topScreen, 'Key and swing')
  await topScreen.getByRole('radio', { name: 'G', exact: true }).tap()

  expect(await readNotes(page)).toMatchObject([{ pitch: F1 + 2 }])
})
