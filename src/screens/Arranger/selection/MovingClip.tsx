import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useStoreState } from '@/core/appContext'

import { listVisibleClips } from '../clips/clipGeometry'
import { ClipView } from '../clips/ClipView'
import { convertBeatToX, type TimeAxis } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'
import type { DraggableClip } from './useClipDrag'

/** A copy of the clip that follows `draft` during a move. It is rendered once, when the move starts. */
export function MovingClip({ details, placement, draft }: DraggableClip): ReactElement {
  const { project, track, clip, sample } = details
  const { layout, timeAxis } = useViewport()
  const samples = useStoreState('library', (state) => state.samples)
  const [startAxis, setStartAxis] = useState<TimeAxis | null>(null)

  useAnimatedReaction(
    () => {
      const { rowIndex, startBeat, repeatBeats } = draft.get()
      return (
        repeatBeats === placement.repeatBeats && (startBeat !== placement.startBeat || rowIndex !== placement.rowIndex)
      )
    },
    (isMoving, wasMoving) => {
      if (isMoving !== wasMoving) scheduleOnRN(setStartAxis, isMoving ? timeAxis.get() : null)
    },
  )
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: convertBeatToX(draft.get().startBeat - placement.startBeat, timeAxis.get()) },
      { translateY: draft.get().rowIndex * layout.rowHeight + layout.clipTop },
    ],
  }))

  function renderCopy({ zeroX, pointsPerBeat }: TimeAxis): ReactElement[] {
    const { bpm, beatsPerBar } = project
    // The finger can bring at most one lane width from either side into view.
    const startX = -zeroX - layout.laneWidth
    const endX = -zeroX + 2 * layout.laneWidth
    return listVisibleClips([clip], startX, endX, { samples, bpm, pointsPerBeat }).map((visibleClip) => (
      <ClipView
        key={clip.id}
        {...visibleClip}
        trackId={track.id}
        sample={sample}
        category={track.category}
        isAudible
        bpm={bpm}
        beatsPerBar={beatsPerBar}
        pointsPerBeat={pointsPerBeat}
        height={layout.clipHeight}
      />
    ))
  }

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[styles.layer, positionStyle]}>
      {startAxis && renderCopy(startAxis)}
    </Animated.View>
  )
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0 } })
