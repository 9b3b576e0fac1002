import { getCardOffset, getDropIndex } from './chainGeometry'

/** With 8-point gaps, the cards start at 0, 308 and 372. */
const HEIGHTS = [300, 56, 56]

test.each([
  [{ index: 0, translationY: 35 }, 0],
  [{ index: 0, translationY: 37 }, 1],
  [{ index: 2, translationY: -37 }, 1],
  [{ index: 2, translationY: -223 }, 0],
])('the drag %j drops at index %d', (drag, expectedIndex) => {
  expect(getDropIndex(HEIGHTS, drag)).toBe(expectedIndex)
})

test('a drag offsets only the dragged card and the cards that it passed', () => {
  expect(HEIGHTS.map((_, index) => getCardOffset(HEIGHTS, { index: 0, translationY: 40 }, index))).toEqual([
    40, -308, 0,
  ])
})

test('the dragged card stays inside the list', () => {
  expect(getCardOffset(HEIGHTS, { index: 1, translationY: 500 }, 1)).toBe(64)
})
