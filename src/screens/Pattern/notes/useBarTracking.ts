import { useEffect, useEffectEvent } from 'react'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

import { type EditorProps, getShownBarIndex } from '../editorView'
import type { GridViewport } from './useGridViewport'

/** Scrolls to the selected bar when `barPressCount` changes, and selects the bar to which the user scrolls. */
export function useBarTracking(props: EditorProps, viewport: GridViewport, barPressCount: number): void {
  const { scrollX, beatWidth, size, getMaxScrollX } = viewport
  const { updateView } = props
  const { beatsPerBar } = props.openPattern.project
  const barIndex = getShownBarIndex(props)
  const trackedBarIndex = useSharedValue(0)

  const scrollToSelectedBar = useEffectEvent(() => {
    scheduleOnUI(() => {
      'worklet'
      trackedBarIndex.set(barIndex)
      scrollX.set(Math.min(barIndex * beatsPerBar * beatWidth.get(), getMaxScrollX()))
    })
  })
  useEffect(() => scrollToSelectedBar(), [barPressCount])

  useAnimatedReaction(
    () => {
      const barWidth = beatsPerBar * beatWidth.get()
      const barX = Math.round(trackedBarIndex.get() * barWidth - scrollX.get())
      const isAtEnd = scrollX.get() >= getMaxScrollX()
      const isFullyVisible = barX >= 0 && (isAtEnd || barX + barWidth <= size.width)
      return isFullyVisible ? trackedBarIndex.get() : Math.floor((scrollX.get() + size.width / 2) / barWidth)
    },
    (visibleBarIndex) => {
      if (visibleBarIndex === trackedBarIndex.get()) return
      trackedBarIndex.set(visibleBarIndex)
      scheduleOnRN(updateView, { barIndex: visibleBarIndex })
    },
  )
}
