import { useEffect, useEffectEvent } from 'react'
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import { useScreenHost } from './screenHost'

const POLL_INTERVAL_MS = 40
const RISE_DURATION_MS = 20
/** From full scale to zero. */
const FALL_DURATION_MS = 1200

/** Runs on the UI thread, so the meter falls smoothly even while JavaScript is busy. */
function animatePeak(position: SharedValue<number>, peakPosition: number): void {
  'worklet'
  if (peakPosition <= position.get()) return
  // The movement is the information, so the system's reduced-motion setting does not apply.
  const timing = { easing: Easing.linear, reduceMotion: ReduceMotion.Never }
  position.set(
    withSequence(
      ReduceMotion.Never,
      withTiming(peakPosition, { ...timing, duration: RISE_DURATION_MS }),
      withTiming(0, { ...timing, duration: peakPosition * FALL_DURATION_MS }),
    ),
  )
}

/** Returns a meter's position in [0, 1], which rises to each reported peak and then falls. */
export function useMeterPosition(): [SharedValue<number>, (peakPosition: number) => void] {
  const position = useSharedValue(0)

  function reportPeak(peakPosition: number): void {
    if (peakPosition > 0) scheduleOnUI(animatePeak, position, peakPosition)
  }

  return [position, reportPeak]
}

/** Passes a reading to `onReading` at the meters' rate while the screen is visible. */
export function useMeterPolling<Reading>(takeReading: () => Reading, onReading: (reading: Reading) => void): void {
  const { isVisible } = useScreenHost()
  const discardReading = useEffectEvent(takeReading)
  const pollMeter = useEffectEvent(() => onReading(takeReading()))

  useEffect(() => {
    if (!isVisible) return
    // The first reading holds the peak of all the time in which nothing was polling.
    discardReading()
    const timer = setInterval(() => pollMeter(), POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isVisible])
}
