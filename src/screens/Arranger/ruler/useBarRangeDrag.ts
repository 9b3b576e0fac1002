import { useEffect } from 'react'
import type { PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useScreenHost } from '@/components/screenHost'
import type { BarRange } from '@/domain/project'
import { formatBarRange } from '@/lang/position'

import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'
import { type BarRangeHandle, getDraggedRange } from './barRangeDrag'

interface DraggableRange {
  range: BarRange
  draft: SharedValue<BarRange>
  beatsPerBar: number
  maxEndBar?: number
  onCommit: (range: BarRange) => void
}

interface BarRangeHandleProps {
  gesture: PanGesture
  valueText: string
  onStep: (direction: 1 | -1) => void
}

/** Returns the range to draw, which differs from the stored one during a drag. */
export function useDraftRange({ startBar, endBar }: BarRange): SharedValue<BarRange> {
  const draft = useSharedValue({ startBar, endBar })
  useEffect(() => draft.set({ startBar, endBar }), [draft, startBar, endBar])
  return draft
}

export function useBarRangeDrag(handle: BarRangeHandle, draggableRange: DraggableRange): BarRangeHandleProps {
  const { range, draft, beatsPerBar, maxEndBar = Infinity, onCommit } = draggableRange
  const { playHaptic } = useScreenHost()
  const { timeAxis, readoutText } = useViewport()

  const gesture = useTimelineDrag({
    onMove: (distance) => {
      'worklet'
      const distanceBars = distance.x / timeAxis.get().pointsPerBeat / beatsPerBar
      const dragged = getDraggedRange(range, handle, Math.min(distanceBars, maxEndBar - range.endBar))
      if (formatBarRange(dragged) !== formatBarRange(draft.get())) scheduleOnRN(playHaptic, 'selection')
      draft.set(dragged)
      readoutText.set(formatBarRange(dragged))
    },
    onEnd: (isCompleted) => {
      'worklet'
      if (isCompleted) scheduleOnRN(onCommit, draft.get())
      else draft.set(range)
    },
  })
  return {
    gesture,
    valueText: formatBarRange(range),
    onStep: (direction) => onCommit(getDraggedRange(range, handle, direction)),
  }
}
