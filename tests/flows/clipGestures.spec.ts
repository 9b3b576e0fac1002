import { buildProject } from '../support/factories'
import { tapButton } from '../support/preview/actions'
import {
  dragLoopHandle,
  getClip,
  getHandle,
  getWidth,
  openSeededProject,
  readClips,
  tapLane,
} from '../support/preview/arranger'
import { expect, test } from '../support/preview/fixtures'
import { liftSound, searchSounds } from '../support/preview/library'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'

const BEAT_DURATION_MS = 60_000 / 140
/** Longer than a long press. */
const HOLD_DURATION_MS = 600

let loopClip
let beatWidth

async function startSampleDrag(topScreen, touch, sampleName) {
  await tapButton(topScreen, 'Add track')
  await searchSounds(topScreen, sampleName)
  await liftSound(topScreen, touch, sampleName)
}

test.beforeEach(async ({ page, topScreen }) => {
  const tracks = [buildSampleTrack('Drums Bounce'), buildSampleTrack('Hat Crisp', [{ startBeat: 8 }])]
  await openSeededProject(page, topScreen, buildProject({ tracks }))
  loopClip = getClip(topScreen, 'Drums Bounce')
  beatWidth = (await getWidth(loopClip)) / 4
})

test('a drag moves the selected clip to a snapped beat on another track', async ({ page, topScreen, touch }) => {
  await loopClip.tap()

  await touch.dragBy(getHandle(topScreen, 'Move clip'), { x: 3.2 * beatWidth, y: 100 })

  await expect.poll(() => readClips(page, 1)).toMatchObject([{ startBeat: 8 }, { startBeat: 3 }])
})

test('a clip that is not selected is moved by holding and dragging it', async ({ page, topScreen, touch }) => {
  const { x, y } = await getPoint(loopClip)

  await touch.pressAt({ x, y })
  await expect(topScreen.getByLabel('Move clip')).toBeAttached()
  await touch.moveTo({ x: x + 3 * beatWidth, y: y + 100 })
  await touch.releaseTouches()

  await expect.poll(() => readClips(page, 1)).toMatchObject([{ startBeat: 8 }, { startBeat: 3 }])
  await expect(topScreen.getByRole('dialog')).toBeHidden()
})

test('a clip held at the edge scrolls past the bars that were in view', async ({ page, topScreen, touch }) => {
  await loopClip.tap()
  const startPoint = await getPoint(getHandle(topScreen, 'Move clip'))

  await touch.pressAt(startPoint)
  // Gesture Handler's web build ignores a move that crosses the handle's bounds, so the last steps are small.
  await touch.moveTo({ x: 370, y: startPoint.y })
  await touch.moveTo({ x: 385, y: startPoint.y })
  await expect(topScreen.getByTestId('drag-readout')).toHaveValue(/^Bar \d\d/)
  await touch.releaseTouches()

  await expect.poll(async () => (await readClips(page))[0].startBeat).toBeGreaterThanOrEqual(36)
})

test('a canceled drag leaves the clip where it was', async ({ page, topScreen, touch }) => {
  await loopClip.tap()
  const startPoint = await getPoint(getHandle(topScreen, 'Move clip'))

  await touch.pressAt(startPoint)
  await touch.moveTo({ x: 200, y: startPoint.y })
  await touch.cancelTouches()

  await expect.poll(() => getPoint(getHandle(topScreen, 'Move clip'))).toEqual(startPoint)
  expect(await readClips(page)).toMatchObject([{ startBeat: 0 }])
})

test('dragging the edges trims the clip', async ({ page, topScreen, touch }) => {
  await loopClip.tap()

  await touch.dragBy(getHandle(topScreen, 'Trim start'), { x: beatWidth })
  await touch.dragBy(getHandle(topScreen, 'Trim end'), { x: -beatWidth })

  const trims = { trimStartMs: expect.closeTo(BEAT_DURATION_MS), trimEndMs: expect.closeTo(3 * BEAT_DURATION_MS) }
  await expect.poll(() => readClips(page)).toMatchObject([{ startBeat: 1, ...trims }])
})

test('a hat is selected by a tap beside it and trimmed down to 10 ms', async ({ page, topScreen, touch }) => {
  const { x, y } = await getPoint(getClip(topScreen, 'Hat Crisp'))
  await page.touchscreen.tap(x + 15, y)

  await touch.dragBy(getHandle(topScreen, 'Trim end'), { x: -100 })

  await expect.poll(() => readClips(page, 1)).toMatchObject([{ trimStartMs: 0, trimEndMs: expect.closeTo(10) }])
})

test('a loop count of 4 makes the clip span four times its length', async ({ page, topScreen, touch }) => {
  await loopClip.tap()

  await dragLoopHandle(topScreen, touch, loopClip, 4)

  await expect.poll(() => readClips(page)).toMatchObject([{ loopCount: 4 }])
  await expect.poll(() => getWidth(loopClip)).toBeCloseTo(16 * beatWidth, 0)
})

test('a handle can be dragged after it was held still', async ({ page, topScreen, touch }) => {
  await loopClip.tap()
  const { x, y } = await getPoint(getHandle(topScreen, 'Repeats'))

  await touch.pressAt({ x, y })
  await page.waitForTimeout(HOLD_DURATION_MS)
  await touch.moveTo({ x: x + 4 * beatWidth, y })
  await touch.releaseTouches()

  await expect.poll(() => readClips(page)).toMatchObject([{ loopCount: 2 }])
})

test('Split cuts the selected clip at the playhead', async ({ page, topScreen }) => {
  await getHandle(topScreen, 'Playhead').tap({ position: { x: (await getPoint(loopClip)).x, y: 30 } })
  await loopClip.tap()

  await tapButton(topScreen, 'Split')

  await expect.poll(() => readClips(page)).toMatchObject([{ startBeat: 0 }, { startBeat: 2 }])
})

test("a long press opens the clip's menu", async ({ page, topScreen, touch }) => {
  await touch.pressAt(await getPoint(loopClip))
  await expect(topScreen.getByRole('dialog')).toBeVisible()
  await touch.releaseTouches()

  await tapButton(topScreen.getByRole('dialog'), 'Duplicate')

  await expect.poll(() => readClips(page)).toMatchObject([{ startBeat: 0 }, { startBeat: 4 }])
})

test('a tap on an empty lane offers a pattern in that bar', async ({ page, topScreen }) => {
  await tapLane(page, topScreen, 'Hat Crisp', (await getPoint(loopClip, 0)).x + 14 * beatWidth)

  await tapButton(topScreen, 'Add a pattern here')

  await expect.poll(() => readClips(page, 1)).toMatchObject([{ kind: 'audio' }, { kind: 'pattern', startBeat: 12 }])
})

test('a sound dragged from the browser is added where it is dropped', async ({ page, topScreen, touch }) => {
  const dropPoint = await getPoint(loopClip, 3)
  await startSampleDrag(topScreen, touch, 'Clap Dry')

  await touch.moveTo(dropPoint)
  await touch.releaseTouches()

  await expect.poll(() => readClips(page)).toMatchObject([{}, { sampleId: 'essentials/clap-dry', startBeat: 12 }])
})

test('a sound dragged from the browser scrolls the timeline at its edge', async ({ page, topScreen, touch }) => {
  const { y } = await getPoint(loopClip)
  await startSampleDrag(topScreen, touch, 'Clap Dry')

  await touch.moveTo({ x: 385, y })
  await expect(topScreen.getByTestId('drag-readout')).toHaveValue(/^Bar \d\d/)
  await touch.releaseTouches()

  await expect.poll(async () => (await readClips(page))[1]?.startBeat).toBeGreaterThanOrEqual(36)
})
