import { getSelectionBounds, LOOP_HANDLE_WIDTH, MIN_BODY_WIDTH } from './selectionGeometry'

const LANE_WIDTH = 400

function getBounds(repeatBeats) {
  const placement = { rowIndex: 0, startBeat: 2, repeatBeats, loopCount: 1 }
  return getSelectionBounds(placement, { zeroX: 0, pointsPerBeat: 20 }, LANE_WIDTH)
}

test('the frame of a narrow clip starts at the clip', () => {
  expect(getBounds(0.1).left).toBe(40)
})

test('the frame of a narrow clip has the minimum width between its handles', () => {
  expect(getBounds(0.1).right).toBe(40 + MIN_BODY_WIDTH)
})

test('the loop handle stays in view when the end of the clip is not', () => {
  expect(getBounds(1000).loopHandleX + LOOP_HANDLE_WIDTH).toBeLessThan(LANE_WIDTH)
})

test('the frame of a long clip is not much wider than the lane', () => {
  expect(getBounds(1000).right).toBeLessThan(1.5 * LANE_WIDTH)
})
