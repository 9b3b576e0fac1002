import { getDraggedRegion } from './loopDrag'

const REGION = { startBar: 2, endBar: 6 }

test('an edge snaps to bars', () => {
  expect(getDraggedRegion(REGION, 'end', 1.6)).toEqual({ startBar: 2, endBar: 8 })
})

test('an edge stops one bar before the other', () => {
  expect(getDraggedRegion(REGION, 'start', 9)).toEqual({ startBar: 5, endBar: 6 })
})

test('a region moved against the start keeps its length', () => {
  expect(getDraggedRegion(REGION, 'body', -9)).toEqual({ startBar: 0, endBar: 4 })
})
