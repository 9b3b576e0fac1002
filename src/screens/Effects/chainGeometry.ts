// The layout of the effect cards while one is dragged. `heights` holds each card's height in chain order.
import { clampToRange } from '@/domain/range'

export const COLLAPSED_CARD_HEIGHT = 56
export const CARD_GAP = 8

export interface CardDrag {
  index: number
  translationY: number
}

export function getCardTop(heights: readonly number[], index: number): number {
  return heights.slice(0, index).reduce((top, height) => top + height + CARD_GAP, 0)
}

/** The dragged card takes the index of another once its leading edge has passed that card's center. */
export function getDropIndex(heights: readonly number[], drag: CardDrag): number {
  const draggedTop = getCardTop(heights, drag.index) + drag.translationY
  const draggedBottom = draggedTop + (heights[drag.index] ?? 0)
  const cardsAbove = heights.filter((height, index) => {
    const leadingEdge = index < drag.index ? draggedTop : draggedBottom
    return index !== drag.index && getCardTop(heights, index) + height / 2 < leadingEdge
  })
  return cardsAbove.length
}

/** Returns the offset of card `index`: the dragged card follows the touch, and those it passes make room for it. */
export function getCardOffset(heights: readonly number[], drag: CardDrag, index: number): number {
  const draggedTop = getCardTop(heights, drag.index)
  const nextTop = getCardTop(heights, drag.index + 1)
  if (index === drag.index) {
    return clampToRange(drag.translationY, { min: -draggedTop, max: getCardTop(heights, heights.length) - nextTop })
  }
  const dropIndex = getDropIndex(heights, drag)
  if (index > drag.index && index <= dropIndex) return draggedTop - nextTop
  if (index < drag.index && index >= dropIndex) return nextTop - draggedTop
  return 0
}
