import type { ReactElement } from 'react'

import { MeterBar } from '@/components/MeterBar'
import { useMeterPolling, useMeterPosition } from '@/components/useMeter'
import type { MeterReading } from '@/services/audio/audioGraph'
import type { ColorRole } from '@/theme/palette'

import { convertPeakToPosition } from './meterScale'

interface StereoMeterProps {
  origin: 'left' | 'bottom'
  color: ColorRole
  readMeter: () => MeterReading
  /** Called with the peak of both channels in each reading. */
  onPeak?: (peak: number) => void
}

/** The left and the right bar of a level meter. */
export function StereoMeter({ readMeter, onPeak, ...barProps }: StereoMeterProps): ReactElement {
  const [leftPosition, reportLeftPeak] = useMeterPosition()
  const [rightPosition, reportRightPeak] = useMeterPosition()
  useMeterPolling(readMeter, ({ leftPeak, rightPeak }) => {
    reportLeftPeak(convertPeakToPosition(leftPeak))
    reportRightPeak(convertPeakToPosition(rightPeak))
    onPeak?.(Math.max(leftPeak, rightPeak))
  })
  return (
    <>
      <MeterBar {...barProps} position={leftPosition} />
      <MeterBar {...barProps} position={rightPosition} />
    </>
  )
}
