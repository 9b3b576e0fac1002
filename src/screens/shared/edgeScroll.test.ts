import { getEdgeScrollVelocity, getRecentTranslation } from './edgeScroll'

describe('getEdgeScrollVelocity', () => {
  test('is zero away from the edges', () => {
    expect(getEdgeScrollVelocity(200, 100, 400)).toBe(0)
  })

  test('is negative at the leading edge', () => {
    expect(getEdgeScrollVelocity(5, -100, 400)).toBeLessThan(0)
  })

  test('is zero for a drag that has only just started at an edge', () => {
    expect(getEdgeScrollVelocity(395, 6, 400)).toBe(0)
  })
})

test('getRecentTranslation changes sign when a long drag turns back', () => {
  expect(getRecentTranslation(getRecentTranslation(0, -300), 60)).toBeGreaterThan(0)
})
