import { createContext, use, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { type DerivedValue, type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated'

import { useSafeBounds } from '@/components/useSafeBounds'
import { convertBeatsToSeconds } from '@/domain/time'

import { usePlayheadBeat } from '../../shared/usePlayheadBeat'
import { type InteractionState, useInteractionState } from './interactionState'
import type { TimeAxis } from './timeAxis'
import { createTimelineLayout, type TimelineLayout } from './timelineLayout'
import { fitTimeRange, getPointsPerBeat } from './viewportGeometry'

/**
 * The timeline's state on the UI thread. An animated style or a reaction must capture single members: one that
 * captures the whole object runs whenever any member changes.
 */
export interface Viewport extends InteractionState {
  layout: TimelineLayout
  scrollX: SharedValue<number>
  scrollY: SharedValue<number>
  pointsPerSecond: SharedValue<number>
  timeAxis: DerivedValue<TimeAxis>
  playheadBeat: SharedValue<number>
}

export const ViewportContext = createContext<Viewport | null>(null)

export function useViewport(): Viewport {
  const viewport = use(ViewportContext)
  if (viewport === null) throw new Error('useViewport requires a ViewportContext provider')
  return viewport
}

export function useViewportState(bpm: number, initialVisibleBeats: number): Viewport {
  const { width, height } = useWindowDimensions()
  const bounds = useSafeBounds()
  const isLandscape = width > height
  const layout = useMemo(
    () => createTimelineLayout(bounds.left, bounds.width, isLandscape),
    [bounds.left, bounds.width, isLandscape],
  )
  const scrollX = useSharedValue(0)
  const scrollY = useSharedValue(0)
  const pointsPerSecond = useSharedValue(
    fitTimeRange(0, convertBeatsToSeconds(initialVisibleBeats, bpm), layout).pointsPerSecond,
  )
  const timeAxis = useDerivedValue(() => ({
    zeroX: layout.originX - scrollX.get(),
    pointsPerBeat: getPointsPerBeat(pointsPerSecond.get(), bpm),
  }))
  const playheadBeat = usePlayheadBeat()
  const interaction = useInteractionState()
  return useMemo(
    () => ({ layout, scrollX, scrollY, pointsPerSecond, timeAxis, playheadBeat, ...interaction }),
    [layout, scrollX, scrollY, pointsPerSecond, timeAxis, playheadBeat, interaction],
  )
}
