import { useCallback, useEffect } from 'react'
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated'

import { useScreenHost } from '@/components/screenHost'
import { SAMPLE_RATE } from '@/config/limits'
import { useApp } from '@/core/appContext'
import { getContextFrame } from '@/core/playback/transport'
import { convertFramesToMs } from '@/domain/time'
import { getTransportBeat, type SongTransport } from '@/domain/transport'
import type { PlaybackState } from '@/store/playbackStore'

const CLOCK_SYNC_INTERVAL_MS = 250
/** The audio clock advances in bursts; following smaller differences than this would make the playhead jitter. */
const MAX_CLOCK_DRIFT_MS = 40

type PositionSelector = (state: PlaybackState) => SongTransport | number

/**
 * Returns the beat of the selected transport, advanced on the UI thread without rendering the component.
 * `selectPosition` must be a stable function; it returns a fixed beat while nothing plays.
 */
export function useTransportBeat(selectPosition: PositionSelector): SharedValue<number> {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const initialPosition = selectPosition(app.stores.playback.getState())
  const beat = useSharedValue(
    typeof initialPosition === 'number' ? initialPosition : getTransportBeat(initialPosition, getContextFrame(app)),
  )
  // `originMs` is the wall-clock time of context frame 0, since the UI thread cannot read the audio clock.
  const clock = useSharedValue<{ transport: SongTransport; originMs: number } | null>(null)

  const advanceBeat = useCallback(() => {
    'worklet'
    const value = clock.get()
    if (value !== null)
      beat.set(getTransportBeat(value.transport, ((Date.now() - value.originMs) * SAMPLE_RATE) / 1000))
  }, [beat, clock])
  const { setActive } = useFrameCallback(advanceBeat, false)

  useEffect(() => {
    if (!isVisible) return undefined
    let timer: ReturnType<typeof setTimeout> | undefined
    let originMs = -Infinity

    function syncClock(): void {
      const position = selectPosition(app.stores.playback.getState())
      clearTimeout(timer)
      setActive(typeof position !== 'number')
      if (typeof position === 'number') {
        clock.set(null)
        beat.set(position)
        return
      }
      const measuredOriginMs = Date.now() - convertFramesToMs(getContextFrame(app))
      if (Math.abs(measuredOriginMs - originMs) > MAX_CLOCK_DRIFT_MS) originMs = measuredOriginMs
      clock.set({ transport: position, originMs })
      timer = setTimeout(syncClock, CLOCK_SYNC_INTERVAL_MS)
    }

    syncClock()
    const unsubscribe = app.stores.playback.subscribe((state, previous) => {
      if (selectPosition(state) !== selectPosition(previous)) syncClock()
    })
    return () => {
      unsubscribe()
      clearTimeout(timer)
      setActive(false)
    }
  }, [app, isVisible, selectPosition, setActive, beat, clock])

  return beat
}
