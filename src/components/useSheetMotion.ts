import { useEffect } from 'react'
import { Keyboard, useWindowDimensions, type ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { SPRING_CONFIG } from '@/theme/metrics'

const DISMISS_DISTANCE = 110
const DISMISS_VELOCITY = 900
const EXIT_DURATION_MS = 170

interface SheetMotionOptions {
  isRetracted: boolean
  isDraggable: boolean
  onClose: () => void
}

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>
  scrimStyle: AnimatedStyle<ViewStyle>
  dragGesture: PanGesture
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void
}

export function useSheetMotion({ isRetracted, isDraggable, onClose }: SheetMotionOptions): SheetMotion {
  const hiddenOffset = useWindowDimensions().height
  const offset = useSharedValue(hiddenOffset)

  useEffect(() => {
    offset.set(withSpring(isRetracted ? hiddenOffset : 0, SPRING_CONFIG))
  }, [offset, isRetracted, hiddenOffset])

  function dismissSheet(): void {
    Keyboard.dismiss()
    offset.set(
      withTiming(hiddenOffset, { duration: EXIT_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose)
      }),
    )
  }

  const dragGesture = Gesture.Pan()
    .enabled(isDraggable)
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(dismissSheet)
      else offset.set(withSpring(0, SPRING_CONFIG))
    })

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 1 - offset.get() / hiddenOffset) }))
  return { panelStyle, scrimStyle, dragGesture, dismissSheet }
}
