import { getDraggedPlacement } from './clipDrag'

const BAR_CLIP = { rowIndex: 1, startBeat: 4, repeatBeats: 4, loopCount: 1 }
const HAT_CLIP = { ...BAR_CLIP, repeatBeats: 0.22 }

function dragHandle(placement, handle, { x = 0, y = 0 }, overrides = {}) {
  const reductionBeats = placement.repeatBeats - 0.02
  const trimRanges = { start: { min: 0, max: reductionBeats }, end: { min: -reductionBeats, max: 0 } }
  const constraints = { gridBeats: 1, pointsPerBeat: 20, rowHeight: 100, rowCount: 3, trimRanges, ...overrides }
  return getDraggedPlacement(placement, handle, { x, y }, constraints)
}

test('a move snaps to the grid', () => {
  expect(dragHandle(BAR_CLIP, 'body', { x: 45 }).startBeat).toBe(6)
})

test('a move with snapping off follows the touch position', () => {
  expect(dragHandle(BAR_CLIP, 'body', { x: 45 }, { gridBeats: 0 }).startBeat).toBe(6.25)
})

test('a move stops at beat 0', () => {
  expect(dragHandle(BAR_CLIP, 'body', { x: -900 }).startBeat).toBe(0)
})

test('a move stops at the last row', () => {
  expect(dragHandle(BAR_CLIP, 'body', { y: 900 }).rowIndex).toBe(2)
})

test('a vertical move keeps an off-grid start', () => {
  expect(dragHandle({ ...BAR_CLIP, startBeat: 4.3 }, 'body', { x: 2, y: -100 }).startBeat).toBe(4.3)
})

test('the end of a looped clip follows the touch position', () => {
  expect(dragHandle({ ...BAR_CLIP, loopCount: 4 }, 'end', { x: -80 }).repeatBeats).toBe(3)
})

test('a one-bar clip is trimmed by beats on a bar grid', () => {
  expect(dragHandle(BAR_CLIP, 'start', { x: 24 }, { gridBeats: 4 })).toMatchObject({ startBeat: 5, repeatBeats: 3 })
})

test('the trim range of a clip four points wide takes 44 points of travel', () => {
  expect(dragHandle(HAT_CLIP, 'end', { x: -22 }).repeatBeats).toBeCloseTo(0.12)
})

test('each repeat of a clip four points wide takes 14 points of travel', () => {
  expect(dragHandle(HAT_CLIP, 'loop', { x: 42 }).loopCount).toBe(4)
})

test('the loop count stops at 64', () => {
  expect(dragHandle(BAR_CLIP, 'loop', { x: 99_999 }).loopCount).toBe(64)
})
