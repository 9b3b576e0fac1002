import { getDraggedRange } from './barRangeDrag'

const RANGE = { startBar: 2, endBar: 6 }

test('an edge snaps to bars', () => {
  expect(getDraggedRange(RANGE, 'end', 1.6)).toEqual({ startBar: 2, endBar: 8 })
})

test('an edge stops one bar before the other', () => {
  expect(getDraggedRange(RANGE, 'start', 9)).toEqual({ startBar: 5, endBar: 6 })
})

test('a range moved against the start keeps its length', () => {
  expect(getDraggedRange(RANGE, 'body', -9)).toEqual({ startBar: 0, endBar: 4 })
})
