import type { LongPressGesture, PanGesture } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { changeLoopCount, moveClipEdge, moveSelectedClip } from '@/core/editor/clipEditing'
import { useGridBeats } from '@/core/editor/snapping'
import { getTrimRange } from '@/domain/edits/trimClip'
import { formatLength, formatLoopCount, formatPosition } from '@/lang/position'

import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'
import type { ClipDetails } from './clipDetails'
import { type ClipHandle, type ClipPlacement, getDraggedPlacement } from './clipDrag'

export interface DraggableClip {
  details: ClipDetails
  placement: ClipPlacement
  /** The placement that is drawn, which differs from `placement` during a drag. */
  draft: SharedValue<ClipPlacement>
  /** The lanes' gestures, which must take neither a fast drag on a handle nor one that starts after a pause. */
  scrollPan: PanGesture
  longPress: LongPressGesture
}

/** Returns the gesture of `handle`. It updates `draft` on the UI thread and commits one edit on release. */
export function useClipDrag(handle: ClipHandle, draggableClip: DraggableClip): PanGesture {
  const { details, placement, draft, scrollPan, longPress } = draggableClip
  const { project, clip, address, sample } = details
  const app = useApp()
  const { playHaptic } = useScreenHost()
  const { layout, timeAxis, readoutText } = useViewport()
  const { bpm, beatsPerBar } = project
  const constraints = {
    gridBeats: useGridBeats(beatsPerBar),
    rowHeight: layout.rowHeight,
    rowCount: project.tracks.length,
    trimRanges: { start: getTrimRange(clip, 'start', sample, bpm), end: getTrimRange(clip, 'end', sample, bpm) },
  }

  function commitPlacement({ rowIndex, startBeat, repeatBeats, loopCount }: ClipPlacement): void {
    const trackId = project.tracks[rowIndex]?.id ?? address.trackId
    if (handle === 'body') moveSelectedClip(app, address, { trackId, startBeat })
    else if (handle === 'start') moveClipEdge(app, address, 'start', startBeat - placement.startBeat)
    else if (handle === 'end') moveClipEdge(app, address, 'end', repeatBeats - placement.repeatBeats)
    else changeLoopCount(app, address, loopCount)
  }

  function formatReadout({ startBeat, repeatBeats, loopCount }: ClipPlacement): string {
    'worklet'
    if (handle === 'body') return formatPosition(startBeat, beatsPerBar)
    return handle === 'loop' ? formatLoopCount(loopCount) : formatLength(repeatBeats, bpm, beatsPerBar)
  }

  const blockedGestures = handle === 'body' ? [scrollPan] : [scrollPan, longPress]
  return useTimelineDrag({
    scrollsVertically: handle === 'body',
    onMove: (distance) => {
      'worklet'
      const { pointsPerBeat } = timeAxis.get()
      const dragged = getDraggedPlacement(placement, handle, distance, { ...constraints, pointsPerBeat })
      const isStepped = handle === 'loop' || constraints.gridBeats > 0
      const hasStepped = isStepped && formatReadout(dragged) !== formatReadout(draft.get())
      if (hasStepped || dragged.rowIndex !== draft.get().rowIndex) scheduleOnRN(playHaptic, 'selection')
      draft.set(dragged)
      readoutText.set(formatReadout(dragged))
    },
    onEnd: (isCompleted) => {
      'worklet'
      if (isCompleted) scheduleOnRN(commitPlacement, draft.get())
      else draft.set(placement)
    },
  }).blocksExternalGesture(...blockedGestures)
}
