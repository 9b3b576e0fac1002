import { type RefObject, useEffect, useRef, useState } from 'react'
import { useWindowDimensions, type View, type ViewProps } from 'react-native'

import { useDockClearance } from '@/components/Dock'

import { useViewport } from '../viewport/viewport'

interface RowArea {
  height: number
  /** The height above the dock. */
  unobscuredHeight: number
  viewProps: ViewProps & { ref: RefObject<View | null> }
}

/** Measures the view that contains the rows, and publishes the result for gestures in window coordinates. */
export function useRowArea(): RowArea {
  const { rowArea } = useViewport()
  const ref = useRef<View>(null)
  const [height, setHeight] = useState(useWindowDimensions().height)
  const unobscuredHeight = height - useDockClearance()

  useEffect(() => {
    ref.current?.measure((_x, _y, _width, _height, _pageX, top) => rowArea.set({ top, height: unobscuredHeight }))
  }, [rowArea, unobscuredHeight])

  return {
    height,
    unobscuredHeight,
    viewProps: { ref, onLayout: (event) => setHeight(event.nativeEvent.layout.height) },
  }
}
