import { useEffect, useMemo } from 'react'
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated'

import { clampToRange } from '@/domain/range'

import { useViewport } from './viewport'
import { zoomAboutPoint } from './viewportGeometry'

const PAN_ACTIVATION_DISTANCE = 10

export interface ScrollGestures {
  pinch: PinchGesture
  lanePan: PanGesture
  /** Vertical only, which leaves horizontal movement to the volume sliders. */
  stripPan: PanGesture
  sectionPan: PanGesture
}

/** An offset beyond `maxOffset`, which edge scrolling and the playhead can produce, can only decrease. */
function scrollByDistance(offset: SharedValue<number>, distance: number, maxOffset: number): void {
  'worklet'
  offset.set(clampToRange(offset.get() + distance, { min: 0, max: Math.max(maxOffset, offset.get()) }))
}

/** Like the system's scroll views, it also applies with reduced motion. */
function startMomentum(offset: SharedValue<number>, velocity: number, maxOffset: number): void {
  'worklet'
  offset.set(withDecay({ velocity, clamp: [0, Math.max(maxOffset, offset.get())], reduceMotion: ReduceMotion.Never }))
}

export function useScrollGestures(contentSeconds: number, maxScrollY: number): ScrollGestures {
  const { layout, scrollX, scrollY, pointsPerSecond, isPinching, dragPointer } = useViewport()
  const panAxis = useSharedValue<'x' | 'y' | null>(null)
  const panOrigin = useSharedValue({ x: 0, y: 0 })

  useEffect(() => {
    if (scrollY.get() > maxScrollY) scrollY.set(withTiming(maxScrollY))
  }, [scrollY, maxScrollY])

  return useMemo(() => {
    function getMaxScrollX(): number {
      'worklet'
      return Math.max(0, contentSeconds * pointsPerSecond.get() - layout.laneWidth / 4)
    }

    const pinch = Gesture.Pinch()
      .onStart(() => {
        isPinching.set(true)
        panAxis.set(null)
      })
      .onChange((event) => {
        // The focal point jumps to the remaining finger when the other one lifts.
        if (event.numberOfPointers < 2) return
        const view = { scrollX: scrollX.get(), pointsPerSecond: pointsPerSecond.get() }
        const zoomedView = zoomAboutPoint(view, event.scaleChange, event.focalX - layout.laneLeft - layout.originX)
        scrollX.set(zoomedView.scrollX)
        pointsPerSecond.set(zoomedView.pointsPerSecond)
      })
      .onFinalize(() => isPinching.set(false))

    function createPan(): PanGesture {
      return Gesture.Pan()
        .maxPointers(1)
        .simultaneousWithExternalGesture(pinch)
        .onBegin((event) => {
          panOrigin.set({ x: event.absoluteX, y: event.absoluteY })
          cancelAnimation(scrollX)
          cancelAnimation(scrollY)
        })
        .onStart((event) => {
          const { x, y } = panOrigin.get()
          panAxis.set(Math.abs(event.absoluteX - x) > Math.abs(event.absoluteY - y) ? 'x' : 'y')
        })
        .onChange((event) => {
          // The same finger is moving a held clip.
          if (dragPointer.get() !== null) panAxis.set(null)
          if (panAxis.get() === 'x') scrollByDistance(scrollX, -event.changeX, getMaxScrollX())
          if (panAxis.get() === 'y') scrollByDistance(scrollY, -event.changeY, maxScrollY)
        })
        .onEnd((event, isCompleted) => {
          if (isCompleted && panAxis.get() === 'x') startMomentum(scrollX, -event.velocityX, getMaxScrollX())
          if (isCompleted && panAxis.get() === 'y') startMomentum(scrollY, -event.velocityY, maxScrollY)
        })
    }

    const activationRange: [number, number] = [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]
    return {
      pinch,
      lanePan: createPan().minDistance(PAN_ACTIVATION_DISTANCE),
      stripPan: createPan().activeOffsetY(activationRange).failOffsetX(activationRange),
      sectionPan: createPan().activeOffsetX(activationRange),
    }
  }, [
    contentSeconds,
    maxScrollY,
    layout,
    scrollX,
    scrollY,
    pointsPerSecond,
    isPinching,
    dragPointer,
    panAxis,
    panOrigin,
  ])
}
