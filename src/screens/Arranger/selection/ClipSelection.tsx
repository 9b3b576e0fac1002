import { type ReactElement, useEffect, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated'

import { useApp } from '@/core/appContext'
import { moveClipEdge, moveSelectedClip } from '@/core/editor/clipEditing'
import { useGridBeats } from '@/core/editor/snapping'
import { getRepeatLengthBeats } from '@/domain/timeline'
import { clipText } from '@/lang/clips'
import { formatLength, formatPosition } from '@/lang/position'

import { DragHandle } from '../viewport/DragHandle'
import { useViewport } from '../viewport/viewport'
import { LoopHandle } from './LoopHandle'
import { MovingClip } from './MovingClip'
import { getSelectionBounds, MIN_BODY_WIDTH, TRIM_HANDLE_OUTSET } from './selectionGeometry'
import { SelectionOutline } from './SelectionOutline'
import { type DraggableClip, useClipDrag, useHeldClipMove } from './useClipDrag'

/** The distance of one accessibility action while snapping is off. */
const UNSNAPPED_STEP_BEATS = 0.125
const MAX_TRIM_STEP_FRACTION = 0.25

/** The selected clip's frame with its move, trim and loop handles. */
export function ClipSelection(props: Omit<DraggableClip, 'placement' | 'draft'>): ReactElement {
  const { project, track, clip, address, sample } = props.details
  const app = useApp()
  const { layout, timeAxis } = useViewport()
  const { startBeat, loopCount } = clip
  const rowIndex = project.tracks.indexOf(track)
  const repeatBeats = getRepeatLengthBeats(clip, sample, project.bpm)
  const placement = useMemo(
    () => ({ rowIndex, startBeat, repeatBeats, loopCount }),
    [rowIndex, startBeat, repeatBeats, loopCount],
  )
  const draft = useSharedValue(placement)
  useEffect(() => draft.set(placement), [draft, placement])

  const bounds = useDerivedValue(() => ({
    ...getSelectionBounds(draft.get(), timeAxis.get(), layout.laneWidth),
    top: draft.get().rowIndex * layout.rowHeight + layout.clipTop,
  }))
  const frameStyle = useAnimatedStyle(() => {
    const { left, right, top } = bounds.get()
    return {
      width: right - left + 2 * TRIM_HANDLE_OUTSET,
      transform: [{ translateX: left - TRIM_HANDLE_OUTSET }, { translateY: top }],
    }
  })
  const loopHandleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: bounds.get().loopHandleX }, { translateY: bounds.get().top }],
  }))

  const draggableClip = { ...props, placement, draft }
  const startDrag = useClipDrag('start', draggableClip)
  const bodyDrag = useClipDrag('body', draggableClip)
  const endDrag = useClipDrag('end', draggableClip)
  useHeldClipMove(draggableClip)
  const moveStepBeats = useGridBeats(project.beatsPerBar) || UNSNAPPED_STEP_BEATS
  const trimStepBeats = Math.min(moveStepBeats, repeatBeats * MAX_TRIM_STEP_FRACTION)
  const lengthText = formatLength(repeatBeats, project.bpm, project.beatsPerBar)

  return (
    <>
      <MovingClip {...draggableClip} />
      <Animated.View style={[styles.frame, { height: layout.clipHeight }, frameStyle]}>
        <SelectionOutline />
        <DragHandle
          label={clipText.trimStart}
          valueText={lengthText}
          gesture={startDrag}
          onStep={(direction) => moveClipEdge(app, address, 'start', direction * trimStepBeats)}
          style={styles.trimHandle}
        />
        <DragHandle
          label={clipText.position}
          valueText={formatPosition(startBeat, project.beatsPerBar)}
          gesture={bodyDrag}
          onStep={(direction) =>
            moveSelectedClip(app, address, { trackId: track.id, startBeat: startBeat + direction * moveStepBeats })
          }
          style={styles.body}
        />
        <DragHandle
          label={clipText.trimEnd}
          valueText={lengthText}
          gesture={endDrag}
          onStep={(direction) => moveClipEdge(app, address, 'end', direction * trimStepBeats)}
          style={styles.trimHandle}
        />
      </Animated.View>
      <Animated.View style={[styles.loopHandle, { height: layout.clipHeight }, loopHandleStyle]}>
        <LoopHandle {...draggableClip} />
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, flexDirection: 'row' },
  trimHandle: { flexShrink: 1, width: TRIM_HANDLE_OUTSET + 14 },
  body: { flexGrow: 1, width: MIN_BODY_WIDTH },
  loopHandle: { position: 'absolute', top: 0, left: 0 },
})
