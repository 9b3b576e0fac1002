import { useCallback, useEffect } from 'react'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'

import type { Point } from '@/components/geometry'
import { useApp } from '@/core/appContext'
import { addSampleToProject } from '@/core/editor/sampleEditing'
import { useGridBeats } from '@/core/editor/snapping'
import { snapBeat } from '@/domain/edits/snap'
import type { Project } from '@/domain/project'
import { convertMsToBeats } from '@/domain/time'
import { formatPosition } from '@/lang/position'

import { getRecentTranslation } from '../../shared/edgeScroll'
import type { SampleDrag } from '../../shared/SampleBrowser/sampleDrag'
import { convertXToBeat } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'

/** Returns the timeline's side of a drag from the sample browser. A drop below the last track creates a track. */
export function useSampleDrop({ tracks, bpm, beatsPerBar }: Project): SampleDrag {
  const app = useApp()
  const gridBeats = useGridBeats(beatsPerBar)
  const { layout, scrollY, timeAxis, rowArea, dragPointer, dropPlacement, readoutText } = useViewport()
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const draggedBeats = useSharedValue<number | null>(null)
  const trackCount = tracks.length

  function findDropPosition(point: Point): { rowIndex: number; startBeat: number } | null {
    'worklet'
    const areaY = point.y - rowArea.get().top
    if (areaY < 0) return null
    return {
      rowIndex: Math.min(trackCount, Math.floor((areaY + scrollY.get()) / layout.rowHeight)),
      startBeat: snapBeat(convertXToBeat(point.x - layout.laneWindowX, timeAxis.get()), gridBeats),
    }
  }

  useAnimatedReaction(
    () => (draggedBeats.get() === null ? null : { x: x.get(), y: y.get() }),
    (position) => {
      if (position === null) return
      const previous = dragPointer.get() ?? { position, translation: { x: 0, y: 0 } }
      const translation = {
        x: getRecentTranslation(previous.translation.x, position.x - previous.position.x),
        y: getRecentTranslation(previous.translation.y, position.y - previous.position.y),
      }
      dragPointer.set({ position, translation })
    },
  )

  // A reaction runs only for the shared values that its first argument captures, so that names the scroll position.
  useAnimatedReaction(
    () => ({ pointer: dragPointer.get(), scroll: [timeAxis.get(), scrollY.get()] }),
    ({ pointer }) => {
      const position = pointer && findDropPosition(pointer.position)
      const repeatBeats = draggedBeats.get()
      const placement = position === null || repeatBeats === null ? null : { ...position, repeatBeats, loopCount: 1 }
      dropPlacement.set(placement)
      readoutText.set(placement === null ? '' : formatPosition(placement.startBeat, beatsPerBar))
    },
  )

  const endDrag = useCallback(() => {
    draggedBeats.set(null)
    dragPointer.set(null)
    dropPlacement.set(null)
    readoutText.set('')
  }, [draggedBeats, dragPointer, dropPlacement, readoutText])
  // The back button can close the browser during a drag.
  useEffect(() => endDrag, [endDrag])

  return {
    x,
    y,
    onStart: (sample) => draggedBeats.set(convertMsToBeats(sample.durationMs, sample.originalBpm ?? bpm)),
    onDrop: (sample, point) => {
      const position = findDropPosition(point)
      if (position === null) return false
      addSampleToProject(app, sample, { trackId: tracks[position.rowIndex]?.id ?? null, startBeat: position.startBeat })
      return true
    },
    onEnd: endDrag,
  }
}
