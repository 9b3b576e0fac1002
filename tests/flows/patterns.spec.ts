import { buildNote, buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { dragLoopHandle, getClip, openSampleBrowser, openSeededProject, readClips } from '../support/preview/arranger'
import { expectAudibleCapture, startAudioCapture } from '../support/preview/audio'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { getStepPad, openPatternEditor } from '../support/preview/patterns'
import { getPoint, startGestureCounter } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'
import { buildPatternTrack } from '../support/trapBeat'

const F1 = 29

async function readNotes(page, trackIndex = 0) {
  return (await readClips(page, trackIndex))[0].pattern.notes
}

function openBassNote(page, topScreen) {
  const tracks = [buildPatternTrack('808 Trunk', [buildNote({ startBeat: 1, lengthBeats: 1, pitch: F1 })])]
  return openPatternEditor(page, topScreen, buildProject({ tracks }))
}

test('builds four bars of kick, clap, rolling hats and a gliding 808 in at most 40 gestures', async ({
  page,
  topScreen,
  touch,
}) => {
  /** Scrolls by touch, because the scrolling that precedes a tap of Playwright's would not be counted. */
  async function findSound({ name, category, scrollCount = 0 }) {
    await topScreen
      .getByRole('button', { name: /^Play ./ })
      .first()
      .waitFor()
    const listTop = await getPoint(topScreen.getByRole('textbox'), 0.4, 1)
    if (category) await topScreen.getByRole('radio', { name: category }).tap()
    for (let index = 0; index < scrollCount; index++) {
      await touch.scrollDown({ ...listTop, y: listTop.y + 450 }, 450)
    }
    await expect(getButton(topScreen, `Add ${name}`)).toBeInViewport({ ratio: 0.99 })
  }
  async function addPatternTrack(sound, writePattern) {
    await openSampleBrowser(topScreen)
    await findSound(sound)
    await tapButton(topScreen, `Add ${sound.name}`)
    await getClip(topScreen, sound.name).tap()
    await tapButton(topScreen, 'Edit')
    await writePattern()
    await tapButton(topScreen, 'Back')
    await dragLoopHandle(topScreen, touch, getClip(topScreen, 'Pattern A').last(), 4)
  }
  await openSeededProject(page, topScreen, buildProject())
  const readGestureCount = await startGestureCounter(page)

  await addPatternTrack({ name: 'Kick Punch' }, () => getStepPad(topScreen, 11).tap())
  await addPatternTrack({ name: 'Clap Dry', scrollCount: 1 }, async () => {
    await getStepPad(topScreen, 1).tap()
    await getStepPad(topScreen, 9).tap()
  })
  await addPatternTrack({ name: 'Hat Crisp', scrollCount: 2 }, async () => {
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

  await expect.poll(() => readClips(page, 3)).toMatchObject([{ loopCount: 4 }])
  const clips = (await readOpenProject(page)).tracks.map((track) => track.clips[0])
  const [kick, clap, hats, bass] = clips.map((clip) => clip.pattern.notes)
  expect(clips.map((clip) => clip.loopCount * clip.pattern.lengthBeats)).toEqual([16, 16, 16, 16])
  expect(kick).toMatchObject([{ startBeat: 0 }, { startBeat: 2.5 }])
  expect(clap).toMatchObject([{ startBeat: 2 }])
  expect(hats.map((note) => note.roll?.hitCount ?? 1)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 3])
  expect(bass).toMatchObject([{ pitch: F1 }, { pitch: F1 + 12, startBeat: 2.5, glide: true }])
  expect(await readGestureCount()).toBeLessThanOrEqual(40)
})

test('sounds a pad as it is tapped', async ({ page, topScreen }) => {
  await openPatternEditor(page, topScreen, buildProject({ tracks: [buildPatternTrack('Kick Punch', [])] }))
  await tapButton(topScreen, 'Pause')
  await startAudioCapture(page)

  await getStepPad(topScreen, 5).tap()

  await expectAudibleCapture(page)
})

test('cannot undo the creation of the pattern that it edits', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildProject({ tracks: [buildSampleTrack('808 Trunk')] }))

  await getClip(topScreen, '808 Trunk').tap()
  await tapButton(topScreen, 'Edit')

  await expect(topScreen.getByRole('tab', { name: 'Steps' })).toBeVisible()
  await expect(getButton(topScreen, 'Undo')).toBeDisabled()
})

test('edits another pattern after one tap in the overview', async ({ page, topScreen }) => {
  const tracks = [buildPatternTrack('Kick Punch', []), buildPatternTrack('Clap Dry', [])]
  await openPatternEditor(page, topScreen, buildProject({ tracks }))

  await topScreen.getByRole('radio', { name: 'Clap Dry' }).tap()
  await tapButton(topScreen, 'Roll the dice')

  await expect
    .poll(async () => (await readNotes(page, 1)).map((note) => note.startBeat))
    .toEqual(expect.arrayContaining([2, 6]))
})

test('stays at the same bar of the song when the overview switches to a looped pattern', async ({
  page,
  topScreen,
}) => {
  const tracks = [
    buildPatternTrack('Kick Punch', [], { startBeat: 12, lengthBeats: 4 }),
    buildPatternTrack('Hat Crisp', [], { loopCount: 4 }),
  ]
  await openPatternEditor(page, topScreen, buildProject({ tracks }))

  await topScreen.getByRole('radio', { name: 'Hat Crisp' }).tap()

  await expect(topScreen.getByRole('radio', { name: 'Bar 2' })).toBeChecked()
  await expect(topScreen.getByRole('radio', { name: 'Kick Punch' })).toBeVisible()
})

test('scrolls to the next bar while a note is held at the edge', async ({ page, topScreen, touch }) => {
  await openBassNote(page, topScreen)
  const startPoint = await getPoint(getButton(topScreen, 'F1 at beat 2'))

  await touch.pressAt(startPoint)
  await touch.moveTo({ ...startPoint, x: 380 })
  await expect(getButton(topScreen, 'F1 at beat 8.75')).toBeVisible()
  await touch.releaseTouches()

  await expect.poll(() => readNotes(page)).toMatchObject([{ startBeat: 7.75 }])
})

test('shows a bar that is added in the note editor', async ({ page, topScreen }) => {
  const tracks = [buildPatternTrack('808 Trunk', [buildNote({ startBeat: 5, pitch: F1 })])]
  await openPatternEditor(page, topScreen, buildProject({ tracks }))

  await tapButton(topScreen, 'Add a bar')

  await expect(getButton(topScreen, 'F1 at beat 10')).toBeInViewport()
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

  await expect.poll(() => readNotes(page)).toEqual([])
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

  await expect.poll(() => readNotes(page)).toMatchObject([{ pitch: F1 + 2 }])
})
