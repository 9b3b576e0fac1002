import { useCallback, useEffect } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { SEMITONES_PER_OCTAVE } from '@/domain/key'
import { clampToRange } from '@/domain/range'

import { getRowTop, type GridModel, HANDLE_WIDTH, ROW_HEIGHT } from './noteGeometry'

const MAX_BEAT_WIDTH = 360
/** Slightly more than a bar of four, which shows that a longer pattern scrolls. */
const INITIAL_VISIBLE_BEATS = 4.25
const MAX_INITIAL_BEAT_WIDTH = 100

export interface GridSize {
  width: number
  height: number
}

export interface GridViewport {
  scrollX: SharedValue<number>
  scrollY: SharedValue<number>
  beatWidth: SharedValue<number>
  maxScrollY: number
  getMaxScrollX: () => number
  /** Keeps the beat at `focalX` of the viewport in place. */
  zoomTo: (beatWidth: number, focalX: number) => void
}

/** Centers the notes, or else the octave above `homePitch`. If they do not fit, the lowest row stays in view. */
function getInitialScrollY({ notes, pitches }: GridModel, homePitch: number, height: number): number {
  const notePitches = notes.length === 0 ? [homePitch] : notes.map((note) => note.pitch)
  const minPitch = Math.min(...notePitches)
  const top = getRowTop(pitches, Math.max(...notePitches, minPitch + SEMITONES_PER_OCTAVE))
  const bottom = getRowTop(pitches, minPitch) + ROW_HEIGHT
  return Math.max((top + bottom - height) / 2, bottom - height)
}

export function useGridViewport(model: GridModel, { width, height }: GridSize, homePitch: number): GridViewport {
  const { lengthBeats } = model
  const minBeatWidth = (width - HANDLE_WIDTH) / lengthBeats
  const maxBeatWidth = Math.max(minBeatWidth, MAX_BEAT_WIDTH)
  const maxScrollY = Math.max(0, model.pitches.length * ROW_HEIGHT - height)
  const scrollX = useSharedValue(0)
  const scrollY = useSharedValue(clampToRange(getInitialScrollY(model, homePitch, height), { min: 0, max: maxScrollY }))
  const beatWidth = useSharedValue(
    Math.max(minBeatWidth, Math.min(MAX_INITIAL_BEAT_WIDTH, width / INITIAL_VISIBLE_BEATS)),
  )

  const getMaxScrollX = useCallback(() => {
    'worklet'
    return Math.max(0, lengthBeats * beatWidth.get() + HANDLE_WIDTH - width)
  }, [lengthBeats, beatWidth, width])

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

  return { scrollX, scrollY, beatWidth, maxScrollY, getMaxScrollX, zoomTo }
}
