import { useAnimatedReaction, useFrameCallback } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getEdgeScrollVelocity } from '../../shared/edgeScroll'
import { useViewport } from './viewport'

/** Scrolls while `dragPointer` is near an edge. To the right there is no limit, so that a song can grow. */
export function useEdgeScroll(maxScrollY: number): void {
  const { layout, scrollX, scrollY, dragPointer, rowArea } = useViewport()

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const pointer = dragPointer.get()
    if (pointer === null) return
    const { position, translation } = pointer
    const elapsedSeconds = (timeSincePreviousFrame ?? 0) / 1000
    const velocityX = getEdgeScrollVelocity(position.x - layout.laneWindowX, translation.x, layout.laneWidth)
    const velocityY = getEdgeScrollVelocity(position.y - rowArea.get().top, translation.y, rowArea.get().height)
    scrollX.set(Math.max(0, scrollX.get() + velocityX * elapsedSeconds))
    scrollY.set(Math.max(0, Math.min(maxScrollY, scrollY.get() + velocityY * elapsedSeconds)))
  }, false)

  useAnimatedReaction(
    () => dragPointer.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) scheduleOnRN(setActive, isDragging)
    },
  )
}
