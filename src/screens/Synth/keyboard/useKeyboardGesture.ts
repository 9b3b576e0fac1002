import { useMemo, useRef } from 'react'
import { Gesture, type GestureTouchEvent, type ManualGesture, type TouchData } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { useApp } from '@/core/appContext'
import { setTouchedKeys } from '@/core/synth/playing'

import { getPitchAt, type KeyRange } from './keyboardGeometry'

/** Tracks every finger on the keyboard. It never activates, so the other hand can still change the sound. */
export function useKeyboardGesture(
  { firstWhiteIndex, whiteKeyCount }: KeyRange,
  width: number,
  height: number,
): ManualGesture {
  const app = useApp()
  const pitchesByTouchId = useRef(new Map<number, number>()).current

  return useMemo(() => {
    const publishKeys = (): void => setTouchedKeys(app, [...new Set(pitchesByTouchId.values())])

    function moveTouches(touches: TouchData[]): void {
      let hasChanged = false
      for (const { id, x, y } of touches) {
        const pitch = getPitchAt({ firstWhiteIndex, whiteKeyCount }, x / width, y / height)
        hasChanged ||= pitchesByTouchId.get(id) !== pitch
        pitchesByTouchId.set(id, pitch)
      }
      if (hasChanged) publishKeys()
    }

    function endTouches(touches: TouchData[]): void {
      for (const { id } of touches) pitchesByTouchId.delete(id)
      publishKeys()
    }

    function endAllTouches(): void {
      pitchesByTouchId.clear()
      publishKeys()
    }

    function handleMove(event: GestureTouchEvent): void {
      'worklet'
      scheduleOnRN(moveTouches, event.changedTouches)
    }

    return Gesture.Manual()
      .shouldCancelWhenOutside(false)
      .onTouchesDown(handleMove)
      .onTouchesMove(handleMove)
      .onTouchesUp((event, stateManager) => {
        scheduleOnRN(endTouches, event.changedTouches)
        if (event.numberOfTouches === 0) stateManager.fail()
      })
      .onTouchesCancelled(() => scheduleOnRN(endAllTouches))
      .onFinalize(() => scheduleOnRN(endAllTouches))
  }, [app, pitchesByTouchId, firstWhiteIndex, whiteKeyCount, width, height])
}
