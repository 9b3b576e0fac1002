import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import type { ScrollView, ScrollViewProps } from 'react-native'

import { clampToRange } from '@/domain/range'

import { getEdgeScrollVelocity } from '../shared/edgeScroll'
import type { CardDrag } from './chainGeometry'

interface CardTouch extends CardDrag {
  /** Where the touch began, in the scroll view's content. */
  startY: number
}

export interface CardDragControl {
  /** Its translation includes the distance that the list has scrolled. */
  drag: CardDrag | null
  /** Null ends the drag. */
  setTouch: (touch: CardTouch | null) => void
  /** The distance that the list has scrolled during the drag. */
  scrollDistance: number
}

interface DragState {
  touch: CardTouch
  startScrollY: number
  scrollY: number
}

/** Tracks the drag of a card, and scrolls while the touch is near an edge. Spread `scrollViewProps` on `scrollView`. */
export function useCardDrag(
  scrollView: RefObject<ScrollView | null>,
): CardDragControl & { scrollViewProps: ScrollViewProps } {
  const metrics = useRef({ scrollY: 0, height: 0, contentHeight: 0 })
  // React state rather than a shared value, so that the offsets reset in the same commit that reorders the cards.
  const [state, setState] = useState<DragState | null>(null)

  const scrollAtEdge = useEffectEvent((elapsedMs: number) => {
    if (state === null) return
    const { height, contentHeight } = metrics.current
    const { startY, translationY } = state.touch
    const velocity = getEdgeScrollVelocity(startY - state.startScrollY + translationY, translationY, height)
    const scrollRange = { min: 0, max: Math.max(0, contentHeight - height) }
    const scrollY = clampToRange(state.scrollY + (velocity * elapsedMs) / 1000, scrollRange)
    if (scrollY === state.scrollY) return
    scrollView.current?.scrollTo({ y: scrollY, animated: false })
    setState((current) => current && { ...current, scrollY })
  })

  const isDragging = state !== null
  useEffect(() => {
    if (!isDragging) return
    let previousTimeMs: number | undefined
    let frameId = requestAnimationFrame(function handleFrame(timeMs) {
      scrollAtEdge(timeMs - (previousTimeMs ?? timeMs))
      previousTimeMs = timeMs
      frameId = requestAnimationFrame(handleFrame)
    })
    return () => cancelAnimationFrame(frameId)
  }, [isDragging])

  const scrollDistance = state === null ? 0 : state.scrollY - state.startScrollY
  return {
    scrollDistance,
    drag: state && { index: state.touch.index, translationY: state.touch.translationY + scrollDistance },
    setTouch: (touch) => {
      const { scrollY } = metrics.current
      setState((current) => touch && { startScrollY: scrollY, scrollY, ...current, touch })
    },
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => void (metrics.current.scrollY = event.nativeEvent.contentOffset.y),
      onLayout: (event) => void (metrics.current.height = event.nativeEvent.layout.height),
      onContentSizeChange: (_, height) => void (metrics.current.contentHeight = height),
    },
  }
}
