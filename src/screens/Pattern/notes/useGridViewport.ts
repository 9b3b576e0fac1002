import { useCallback, useEffect } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import type { Point, Size } from '@/components/geometry'
import { SEMITONES_PER_OCTAVE } from '@/domain/key'
import type { Voicing } from '@/domain/pattern/voicing'
import { clampToRange } from '@/domain/range'

import { getRowTop, type GridModel, HANDLE_WIDTH, ROW_HEIGHT } from './noteGeometry'

const MAX_BEAT_WIDTH = 360
/** Slightly more than a bar of four, which shows that a longer pattern scrolls. */
const INITIAL_VISIBLE_BEATS = 4.25
const MAX_INITIAL_BEAT_WIDTH = 100

export interface GridViewport {
  size: Size
  scrollX: SharedValue<number>
  scrollY: SharedValue<number>
  beatWidth: SharedValue<number>
  maxScrollY: number
  getMaxScrollX: () => number
  /** Converts a point in the viewport to one in the content. */
  getContentPoint: (point: Point) => Point
  scrollBy: (offset: Point) => void
  /** Keeps the beat at `focalX` of the viewport in place. */
  zoomTo: (beatWidth: number, focalX: number) => void
}

/** Centers the notes, with at least an octave for a pitched sound. If they do not fit, the lowest row stays in view. */
function getInitialScrollY({ notes, pitches }: GridModel, voicing: Voicing, height: number): number {
  const notePitches = notes.length === 0 ? [voicing.pitch] : notes.map((note) => note.pitch)
  const minPitch = Math.min(...notePitches)
  const top = getRowTop(pitches, Math.max(...notePitches, minPitch + (voicing.isPitched ? SEMITONES_PER_OCTAVE : 0)))
  const bottom = getRowTop(pitches, minPitch) + ROW_HEIGHT
  return Math.max((top + bottom - height) / 2, bottom - height)
}

export function useGridViewport(model: GridModel, size: Size, voicing: Voicing): GridViewport {
  const { width, height } = size
  const { lengthBeats } = model
  const minBeatWidth = (width - HANDLE_WIDTH) / lengthBeats
  const maxBeatWidth = Math.max(minBeatWidth, MAX_BEAT_WIDTH)
  const maxScrollY = Math.max(0, model.pitches.length * ROW_HEIGHT - height)
  const scrollX = useSharedValue(0)
  const scrollY = useSharedValue(clampToRange(getInitialScrollY(model, voicing, height), { min: 0, max: maxScrollY }))
  const beatWidth = useSharedValue(
    Math.max(minBeatWidth, Math.min(MAX_INITIAL_BEAT_WIDTH, width / INITIAL_VISIBLE_BEATS)),
  )

  const getMaxScrollX = useCallback(() => {
    'worklet'
    return Math.max(0, lengthBeats * beatWidth.get() + HANDLE_WIDTH - width)
  }, [lengthBeats, beatWidth, width])

  function getContentPoint({ x, y }: Point): Point {
    'worklet'
    return { x: x + scrollX.get(), y: y + scrollY.get() }
  }

  function scrollBy({ x, y }: Point): void {
    'worklet'
    scrollX.set(clampToRange(scrollX.get() + x, { min: 0, max: getMaxScrollX() }))
    scrollY.set(clampToRange(scrollY.get() + y, { min: 0, max: maxScrollY }))
  }

  const zoomTo = useCallback(
    (requestedBeatWidth: number, focalX: number) => {
      'worklet'
      const focalBeat = (scrollX.get() + focalX) / beatWidth.get()
      beatWidth.set(clampToRange(requestedBeatWidth, { min: minBeatWidth, max: maxBeatWidth }))
      scrollX.set(clampToRange(focalBeat * beatWidth.get() - focalX, { min: 0, max: getMaxScrollX() }))
    },
    [scrollX, beatWidth, minBeatWidth, maxBeatWidth, getMaxScrollX],
  )

  // The limits change with the pattern's length, the rows and the window.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet'
      zoomTo(beatWidth.get(), 0)
      scrollY.set(Math.min(scrollY.get(), maxScrollY))
    })
  }, [zoomTo, beatWidth, scrollY, maxScrollY])

  return { size, scrollX, scrollY, beatWidth, maxScrollY, getMaxScrollX, getContentPoint, scrollBy, zoomTo }
}
