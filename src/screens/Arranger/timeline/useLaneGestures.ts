import { useState } from 'react'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'
import { useApp, useStoreState } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import type { Project } from '@/domain/project'
import type { Selection } from '@/store/editorStore'

import { findClipAtBeat } from '../clips/clipGeometry'
import { convertXToBeat } from '../viewport/timeAxis'
import type { ScrollGestures } from '../viewport/useScrollGestures'
import { useViewport } from '../viewport/viewport'
import { type ClipHold, useClipHold } from './useClipHold'

interface LaneGestures {
  gesture: ComposedGesture
  hold: ClipHold
  /** The position of the lane tap that made the current selection, or null if none did. */
  tappedBeat: number | null
}

interface LaneTap {
  selection: Selection | null
  beat: number
}

/** Combines scrolling with the tap that selects and the long press that holds a clip. */
export function useLaneGestures(project: Project, scroll: ScrollGestures): LaneGestures {
  const app = useApp()
  const { layout, timeAxis } = useViewport()
  const samples = useStoreState('library', (state) => state.samples)
  const selection = useStoreState('editor', (state) => state.selection)
  const [lastTap, setLastTap] = useState<LaneTap | null>(null)
  const tappedBeat = lastTap?.selection === selection ? lastTap.beat : null

  function findTarget({ x, y }: Point): Selection | null {
    const track = project.tracks[Math.floor(y / layout.rowHeight)]
    if (track === undefined) return null
    const axis = timeAxis.get()
    const scale = { samples, bpm: project.bpm, pointsPerBeat: axis.pointsPerBeat }
    return { trackId: track.id, clipId: findClipAtBeat(track.clips, convertXToBeat(x, axis), scale)?.id ?? null }
  }

  function handleTap(point: Point): void {
    const target = findTarget(point)
    const isDeselecting = target?.clipId === null && target.trackId === selection?.trackId
    setLastTap({ selection: target, beat: convertXToBeat(point.x, timeAxis.get()) })
    setSelection(app, isDeselecting ? null : target)
  }

  const hold = useClipHold(findTarget, scroll)
  const tap = Gesture.Tap().onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }))
  return { gesture: Gesture.Race(hold.drag, scroll.lanePan, ...hold.longPresses, tap), hold, tappedBeat }
}
