import { withTiming } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { clampToRange } from '@/domain/range'
import { convertBeatsToSeconds } from '@/domain/time'

import { convertBeatToX } from './timeAxis'
import type { Viewport } from './viewport'
import { fitTimeRange, type HorizontalView, zoomAboutPoint } from './viewportGeometry'

/** Sets both values in one UI-thread task, so that no frame shows only one of them. */
function setHorizontalView({ scrollX, pointsPerSecond }: Viewport, view: HorizontalView): void {
  scheduleOnUI(() => {
    'worklet'
    scrollX.set(view.scrollX)
    pointsPerSecond.set(view.pointsPerSecond)
  })
}

export function zoomToBeats(viewport: Viewport, startBeat: number, endBeat: number, bpm: number): void {
  setHorizontalView(
    viewport,
    fitTimeRange(convertBeatsToSeconds(startBeat, bpm), convertBeatsToSeconds(endBeat, bpm), viewport.layout),
  )
}

/** Keeps the time at the lane's left edge. */
export function zoomByFactor(viewport: Viewport, factor: number): void {
  const view = { scrollX: viewport.scrollX.get(), pointsPerSecond: viewport.pointsPerSecond.get() }
  setHorizontalView(viewport, zoomAboutPoint(view, factor, 0))
}

/** Scrolls by the least distance that shows the whole row. */
export function revealRow({ layout, scrollY, rowArea }: Viewport, rowIndex: number): void {
  const top = rowIndex * layout.rowHeight
  const offset = clampToRange(scrollY.get(), { min: top + layout.rowHeight - rowArea.get().height, max: top })
  if (offset !== scrollY.get()) scrollY.set(withTiming(offset))
}

/** Scrolls `startBeat` to the first quarter of the lane, unless part of the range is already in view. */
export function revealBeats({ layout, scrollX, timeAxis }: Viewport, startBeat: number, endBeat = startBeat): void {
  const axis = timeAxis.get()
  if (convertBeatToX(endBeat, axis) > 0 && convertBeatToX(startBeat, axis) < layout.laneWidth - layout.originX - 1)
    return
  scrollX.set(withTiming(Math.max(0, startBeat * axis.pointsPerBeat - layout.laneWidth / 4)))
}
