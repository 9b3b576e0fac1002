import { createTimelineLayout } from './timelineLayout'
import { fitTimeRange, getRenderWindow, zoomAboutPoint } from './viewportGeometry'

const LAYOUT = createTimelineLayout(0, 392, false)
const VIEW = {
  scrollX: 3000,
  scrollY: 10 * LAYOUT.rowHeight,
  height: 5 * LAYOUT.rowHeight,
  pointsPerSecond: 32,
  isPinching: false,
}

describe('getRenderWindow', () => {
  test('covers the view with at most one further tile on each side', () => {
    expect(getRenderWindow(VIEW, LAYOUT)).toMatchObject({ startX: 2700, endX: 3600 })
  })

  test('covers the visible rows and one more on each side', () => {
    expect(getRenderWindow(VIEW, LAYOUT)).toMatchObject({ startRowIndex: 9, endRowIndex: 16 })
  })

  test('does not change for a small scroll', () => {
    expect(getRenderWindow({ ...VIEW, scrollX: 3040 }, LAYOUT)).toEqual(getRenderWindow(VIEW, LAYOUT))
  })

  test('keeps its zoom for a small pinch', () => {
    expect(getRenderWindow({ ...VIEW, pointsPerSecond: 35, isPinching: true }, LAYOUT).pointsPerSecond).toBe(32)
  })
})

describe('zoomAboutPoint', () => {
  test('keeps the time at the focal point', () => {
    expect(zoomAboutPoint({ scrollX: 100, pointsPerSecond: 20 }, 2, 100)).toEqual({ scrollX: 300, pointsPerSecond: 40 })
  })

  test('does not scroll before the start', () => {
    expect(zoomAboutPoint({ scrollX: 0, pointsPerSecond: 20 }, 0.5, 100).scrollX).toBe(0)
  })

  test('does not scroll at the zoom limit', () => {
    const view = { scrollX: 700, pointsPerSecond: 1600 }

    expect(zoomAboutPoint(view, 2, 100)).toEqual(view)
  })
})

test('fitTimeRange fills the lane between its margins', () => {
  expect(fitTimeRange(10, 20, LAYOUT)).toEqual({ pointsPerSecond: 36, scrollX: 360 })
})
