import { useState } from 'react'

import { useWorkletState } from './useWorkletState'
import { useViewport } from './viewport'
import { getRenderWindow, type RenderWindow } from './viewportGeometry'

export function useRenderWindow(height: number): RenderWindow {
  const { layout, scrollX, scrollY, pointsPerSecond, isPinching } = useViewport()

  function selectWindow(): RenderWindow {
    'worklet'
    const view = {
      scrollX: scrollX.get(),
      scrollY: scrollY.get(),
      pointsPerSecond: pointsPerSecond.get(),
      isPinching: isPinching.get(),
      height,
    }
    return getRenderWindow(view, layout)
  }

  const [initialWindow] = useState(selectWindow)
  return useWorkletState(selectWindow, initialWindow)
}
