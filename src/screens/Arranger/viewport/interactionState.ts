import { useMemo } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'

import type { Point } from '@/components/geometry'

import type { ClipPlacement } from '../selection/clipDrag'

interface DragPointer {
  /** In window coordinates. */
  position: Point
  /** An axis whose translation is 0 does not scroll at the edges. */
  translation: Point
}

/** What the timeline's gestures share with each other and with the views that show their progress. */
export interface InteractionState {
  isPinching: SharedValue<boolean>
  /** Whether the finger that selected a clip by a long press is still down. */
  isClipHeld: SharedValue<boolean>
  /** The finger that is dragging something over the timeline. */
  dragPointer: SharedValue<DragPointer | null>
  /** The value that the current drag would commit; empty when there is none. */
  readoutText: SharedValue<string>
  /** Replaces the drawn playhead position during a drag on the ruler. */
  scrubBeat: SharedValue<number | null>
  /** Where a sample that is dragged from the browser would be added. */
  dropPlacement: SharedValue<ClipPlacement | null>
  /** The part of the window between the ruler and the dock. */
  rowArea: SharedValue<{ top: number; height: number }>
}

export function useInteractionState(): InteractionState {
  const isPinching = useSharedValue(false)
  const isClipHeld = useSharedValue(false)
  const dragPointer = useSharedValue<DragPointer | null>(null)
  const readoutText = useSharedValue('')
  const scrubBeat = useSharedValue<number | null>(null)
  const dropPlacement = useSharedValue<ClipPlacement | null>(null)
  const rowArea = useSharedValue({ top: 0, height: 0 })
  return useMemo(
    () => ({ isPinching, isClipHeld, dragPointer, readoutText, scrubBeat, dropPlacement, rowArea }),
    [isPinching, isClipHeld, dragPointer, readoutText, scrubBeat, dropPlacement, rowArea],
  )
}
