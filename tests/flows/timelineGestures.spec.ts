import { buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { getHandle, getWidth, openSeededProject } from '../support/preview/arranger'
import { expect, readOpenProject, test } from '../support/preview/fixtures'
import { getPoint } from '../support/preview/touch'
import { buildSampleTrack } from '../support/sampleTrack'

function getBarClip(topScreen, barNumber) {
  return getButton(topScreen, `Drums Bounce clip, Bar ${barNumber}.1`)
}

/** Moves 160 points in 80 ms. The events carry their own timestamps, so the velocity does not depend on the load. */
async function swipeLeft(page, { x, y }) {
  const session = await page.context().newCDPSession(page)
  const startSeconds = Date.now() / 1000
  const types = ['touchStart', ...Array(10).fill('touchMove'), 'touchEnd']
  for (const [index, type] of types.entries()) {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: x - 16 * index, y }]
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: startSeconds + 0.008 * index })
  }
}

test.beforeEach(async ({ page, topScreen }) => {
  const barClips = Array.from({ length: 64 }, (_, barIndex) => ({ startBeat: barIndex * 4 }))
  const emptyTracks = Array.from({ length: 30 }, (_, index) =>
    buildSampleTrack('Clap Dry', [], { name: `Clap ${index + 1}` }),
  )
  const tracks = [buildSampleTrack('Drums Bounce', barClips), ...emptyTracks]
  const sections = [{ id: 'hook', kind: 'hook', startBar: 0, endBar: 4 }]
  await openSeededProject(page, topScreen, buildProject({ tracks, sections, loopRegion: { startBar: 1, endBar: 4 } }))
})

test('a pinch zooms about the fingers', async ({ topScreen, touch }) => {
  const clip = getBarClip(topScreen, 5)
  const originalWidth = await getWidth(clip)
  const { x, y } = await getPoint(clip, 0)

  await touch.pressAt({ x: x - 40, y }, { x: x + 40, y })
  await touch.moveTo({ x: x - 160, y }, { x: x + 160, y })
  await touch.releaseTouches()

  await expect.poll(() => getWidth(clip)).toBeGreaterThan(2 * originalWidth)
  expect(Math.abs((await getPoint(clip, 0)).x - x)).toBeLessThan(12)
})

test('a swipe keeps scrolling after the finger lifts', async ({ page, topScreen }) => {
  const clip = getBarClip(topScreen, 8)
  const { x, y } = await getPoint(clip)

  // On the empty lane below the clip, a delayed first move cannot start a clip drag.
  await swipeLeft(page, { x, y: y + 100 })

  await expect(clip).not.toBeInViewport()
})

test('scrolling down mounts the rows that come into view and unmounts the others', async ({ topScreen, touch }) => {
  await expect(getButton(topScreen, 'More for Clap 8')).toHaveCount(0)

  await touch.dragBy(getButton(topScreen, 'More for Clap 3'), { y: -500 })

  await expect(getButton(topScreen, 'More for Clap 8')).toBeVisible()
  await expect(getButton(topScreen, 'More for Drums Bounce')).toHaveCount(0)
})

test('a drag on the ruler seeks', async ({ topScreen, touch }) => {
  const { y } = await getPoint(getHandle(topScreen, 'Playhead'))

  await touch.dragBetween({ x: 60, y }, { x: (await getPoint(getBarClip(topScreen, 6), 0)).x, y })

  await expect(topScreen.getByText(/^Bar 6\.1 /)).toBeVisible()
})

test('the view follows the playhead past the right edge', async ({ topScreen }) => {
  await getHandle(topScreen, 'Playhead').tap({ position: { x: 360, y: 30 } })

  await tapButton(topScreen, 'Play')

  await expect(getBarClip(topScreen, 12)).toBeInViewport()
})

test('the loop region is resized by its edge and moved by its bar', async ({ page, topScreen, touch }) => {
  const barWidth = await getWidth(getBarClip(topScreen, 1))
  await topScreen.getByRole('switch', { name: 'Loop' }).tap()

  await touch.dragBy(getHandle(topScreen, 'Loop end'), { x: barWidth })
  await touch.dragBy(getHandle(topScreen, 'Loop region'), { x: 2 * barWidth })

  await expect.poll(async () => (await readOpenProject(page)).loopRegion).toEqual({ startBar: 3, endBar: 7 })
})

test('a section is resized by its end', async ({ topScreen, touch }) => {
  const barWidth = await getWidth(getBarClip(topScreen, 1))

  await touch.dragBy(getHandle(topScreen, 'End of Hook'), { x: 2 * barWidth })

  await expect(getButton(topScreen, 'Hook section, Bars 1–6')).toBeVisible()
})
