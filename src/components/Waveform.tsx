import { type ReactElement, useMemo } from 'react'
import Svg, { Path } from 'react-native-svg'

import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { createWaveformPath, getMaxPeak, WAVEFORM_BAR_WIDTH } from './waveformPath'

interface WaveformProps {
  /** The contents of a peaks file. Null draws a flat line, for peaks that are loading. */
  peaks: Uint8Array | null
  width: number
  height: number
  color: ColorRole
}

export function Waveform({ peaks, width, height, color }: WaveformProps): ReactElement {
  const { colors } = useTheme()
  const path = useMemo(() => {
    if (peaks === null) return createWaveformPath(width, height, () => 0)
    const peaksPerPoint = peaks.length / width
    return createWaveformPath(width, height, (startX, endX) =>
      getMaxPeak(peaks, startX * peaksPerPoint, endX * peaksPerPoint),
    )
  }, [peaks, width, height])
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={path} stroke={colors[color]} strokeWidth={WAVEFORM_BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  )
}
