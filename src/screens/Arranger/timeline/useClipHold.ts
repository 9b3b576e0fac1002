import { Gesture, type GestureType, type PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/components/geometry'
import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import type { Selection } from '@/store/editorStore'

import { useSetOverlay } from '../overlays/overlayState'
import type { ScrollGestures } from '../viewport/useScrollGestures'
import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'

const HOLD_DURATION_MS = 350
const MENU_DELAY_MS = 750
/** Below the distance at which the lanes start to scroll. */
const MAX_HOLD_DISTANCE = 8

interface HeldMove {
  distance: Point
  status: 'active' | 'completed' | 'canceled'
}

export interface ClipHold {
  longPresses: GestureType[]
  drag: PanGesture
  /** The progress of `drag`. The selection applies it, because its own handles mount after the touch began. */
  move: SharedValue<HeldMove | null>
}

/**
 * A long press selects the clip that `findTarget` returns, and the same finger can then move it. Without a move, the
 * clip's menu opens on release or after `MENU_DELAY_MS`.
 */
export function useClipHold(findTarget: (point: Point) => Selection | null, scroll: ScrollGestures): ClipHold {
  const app = useApp()
  const setOverlay = useSetOverlay()
  const { playHaptic } = useScreenHost()
  const { isClipHeld } = useViewport()
  const holdPoint = useSharedValue({ x: 0, y: 0 })
  const move = useSharedValue<HeldMove | null>(null)

  function holdClip(point: Point): void {
    const target = findTarget(point)
    if (target === null || target.clipId === null) return
    isClipHeld.set(true)
    playHaptic('impact')
    setSelection(app, target)
  }

  function openMenu(point: Point): void {
    const target = findTarget(point)
    if (target === null || target.clipId === null) return
    setOverlay({ kind: 'clipMenu', address: { trackId: target.trackId, clipId: target.clipId } })
  }

  function requestMenu(): void {
    'worklet'
    scheduleOnRN(openMenu, holdPoint.get())
  }

  const holdPress = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .onBegin(() => {
      isClipHeld.set(false)
      move.set(null)
    })
    .onStart(({ x, y }) => {
      holdPoint.set({ x, y })
      scheduleOnRN(holdClip, { x, y })
    })
    .onEnd((_event, isReleased) => {
      if (isReleased) requestMenu()
    })
  const menuPress = Gesture.LongPress()
    .minDuration(MENU_DELAY_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .simultaneousWithExternalGesture(holdPress)
    .onStart(requestMenu)
  const drag = useTimelineDrag({
    scrollsVertically: true,
    isEnabled: isClipHeld,
    onMove: (distance) => {
      'worklet'
      if (move.get() === null) scheduleOnRN(setOverlay, null)
      move.set({ distance, status: 'active' })
    },
    onEnd: (isCompleted) => {
      'worklet'
      const lastMove = move.get()
      if (lastMove !== null) move.set({ ...lastMove, status: isCompleted ? 'completed' : 'canceled' })
    },
  })
    .minDistance(MAX_HOLD_DISTANCE)
    .simultaneousWithExternalGesture(holdPress, menuPress)
    .onFinalize(() => {
      'worklet'
      isClipHeld.set(false)
    })

  // The clip is found on the JavaScript thread, so these also activate on an empty lane, where scrolling must go on.
  for (const gesture of [holdPress, menuPress, drag]) {
    gesture.simultaneousWithExternalGesture(scroll.lanePan, scroll.pinch)
  }
  return { longPresses: [holdPress, menuPress], drag, move }
}
