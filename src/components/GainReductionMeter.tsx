import type { ReactElement } from 'react'

import { formatDecibels } from '@/lang/audioUnits'
import type { ColorRole } from '@/theme/palette'

import { MeterBar } from './MeterBar'
import { MeterRow } from './MeterRow'
import { useMeterPolling, useMeterPosition } from './useMeter'
import { usePeakHold } from './usePeakHold'

/** A smaller reduction is displayed as 0.0 dB. */
const MIN_VISIBLE_REDUCTION_DB = 0.05

interface GainReductionMeterProps {
  title: string
  color: ColorRole
  fullScaleDb: number
  readReductionDb: () => number
}

export function GainReductionMeter({
  title,
  color,
  fullScaleDb,
  readReductionDb,
}: GainReductionMeterProps): ReactElement {
  const [position, reportPeak] = useMeterPosition()
  const [heldReductionDb, reportReductionDb] = usePeakHold()
  useMeterPolling(readReductionDb, (reductionDb) => {
    reportPeak(Math.min(1, reductionDb / fullScaleDb))
    reportReductionDb(reductionDb)
  })
  const valueColor = heldReductionDb < MIN_VISIBLE_REDUCTION_DB ? 'textSecondary' : color
  return (
    <MeterRow title={title} valueText={formatDecibels(-heldReductionDb)} valueColor={valueColor}>
      <MeterBar position={position} origin="right" color={color} />
    </MeterRow>
  )
}
