import { useState } from 'react'
import { type ComposedGesture, Gesture, type LongPressGesture, type PanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { useScreenHost } from '@/components/screenHost'
import { useApp, useStoreState } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import type { Project } from '@/domain/project'
import type { Selection } from '@/store/editorStore'

import { findClipAtBeat } from '../clips/clipGeometry'
import { useSetOverlay } from '../overlays/overlayState'
import { convertXToBeat } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'

const LONG_PRESS_DURATION_MS = 450

interface LaneGestures {
  gesture: ComposedGesture
  longPress: LongPressGesture
  /** The position of the tap that selected an empty part of a lane. */
  tappedBeat: number
}

/** Combines `scrollPan` with the tap that selects and the long press that opens a clip's menu. */
export function useLaneGestures(project: Project, scrollPan: PanGesture): LaneGestures {
  const app = useApp()
  const setOverlay = useSetOverlay()
  const { playHaptic } = useScreenHost()
  const { layout, timeAxis } = useViewport()
  const samples = useStoreState('library', (state) => state.samples)
  const [tappedBeat, setTappedBeat] = useState(0)

  function findTarget(x: number, y: number): Selection | null {
    const track = project.tracks[Math.floor(y / layout.rowHeight)]
    if (track === undefined) return null
    const axis = timeAxis.get()
    const scale = { samples, bpm: project.bpm, pointsPerBeat: axis.pointsPerBeat }
    return { trackId: track.id, clipId: findClipAtBeat(track.clips, convertXToBeat(x, axis), scale)?.id ?? null }
  }

  function handleTap(x: number, y: number): void {
    const target = findTarget(x, y)
    const isDeselecting = target?.clipId === null && target.trackId === app.stores.editor.getState().selection?.trackId
    setTappedBeat(convertXToBeat(x, timeAxis.get()))
    setSelection(app, isDeselecting ? null : target)
  }

  function handleLongPress(x: number, y: number): void {
    const target = findTarget(x, y)
    if (target === null || target.clipId === null) return
    playHaptic('impact')
    setSelection(app, target)
    setOverlay({ kind: 'clipMenu', address: { trackId: target.trackId, clipId: target.clipId } })
  }

  const tap = Gesture.Tap().onStart((event) => scheduleOnRN(handleTap, event.x, event.y))
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart((event) => scheduleOnRN(handleLongPress, event.x, event.y))
  return { gesture: Gesture.Race(scrollPan, longPress, tap), longPress, tappedBeat }
}
