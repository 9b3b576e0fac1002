import { type RefObject, useEffect, useRef, useState } from 'react'
import { useWindowDimensions, type View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useDockClearance } from '@/components/Dock'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { useViewport } from '../viewport/viewport'

interface RowArea {
  height: number
  /** The height above the dock. */
  unobscuredHeight: number
  viewProps: ViewProps & { ref: RefObject<View | null> }
}

/** Returns the height that the dock covers, or in landscape the home indicator. */
export function useBottomClearance(): number {
  const dockClearance = useDockClearance()
  const { bottom } = useSafeAreaInsets()
  return useViewport().layout.isLandscape ? Math.max(bottom, SCREEN_MARGIN) : dockClearance
}

/** Measures the view that contains the rows, and publishes the result for gestures in window coordinates. */
export function useRowArea(): RowArea {
  const { rowArea } = useViewport()
  const ref = useRef<View>(null)
  const [height, setHeight] = useState(useWindowDimensions().height)
  const unobscuredHeight = height - useBottomClearance()

  useEffect(() => {
    ref.current?.measure((_x, _y, _width, _height, _pageX, top) => rowArea.set({ top, height: unobscuredHeight }))
  }, [rowArea, unobscuredHeight])

  return {
    height,
    unobscuredHeight,
    viewProps: { ref, onLayout: (event) => setHeight(event.nativeEvent.layout.height) },
  }
}
