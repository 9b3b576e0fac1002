import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { useApp } from '@/core/appContext'
import { useGridBeats } from '@/core/editor/snapping'
import { seekToBeat } from '@/core/playback/transport'
import { snapBeat } from '@/domain/edits/snap'
import { formatPosition } from '@/lang/position'

import { convertXToBeat } from '../viewport/timeAxis'
import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'

/** A tap seeks at once. A drag moves the drawn playhead and seeks on release. */
export function useSeekGestures(beatsPerBar: number): { tap: TapGesture; drag: PanGesture } {
  const app = useApp()
  const gridBeats = useGridBeats(beatsPerBar)
  const { layout, timeAxis, scrubBeat, readoutText } = useViewport()

  function commitSeek(beat: number): void {
    seekToBeat(app, beat)
    scrubBeat.set(null)
  }

  function getSnappedBeat(windowX: number): number {
    'worklet'
    return snapBeat(convertXToBeat(windowX - layout.laneWindowX, timeAxis.get()), gridBeats)
  }

  const drag = useTimelineDrag({
    onMove: (_distance, windowPosition) => {
      'worklet'
      const beat = getSnappedBeat(windowPosition.x)
      scrubBeat.set(beat)
      readoutText.set(formatPosition(beat, beatsPerBar))
    },
    onEnd: (isCompleted) => {
      'worklet'
      const beat = scrubBeat.get()
      if (isCompleted && beat !== null) scheduleOnRN(commitSeek, beat)
      else scrubBeat.set(null)
    },
  })
  const tap = Gesture.Tap().onStart((event) => scheduleOnRN(commitSeek, getSnappedBeat(event.absoluteX)))
  return { tap, drag }
}
