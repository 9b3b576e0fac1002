import type { ReactElement } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import { Waveform } from '@/components/Waveform'
import { usePeaks } from '@/core/library/usePeaks'
import type { Sample } from '@/domain/sample'
import { getGlassStyle } from '@/theme/glass'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import type { DragPosition } from './sampleDrag'

const CHIP_WIDTH = 132
const CHIP_PADDING = 10
/** Keeps the chip above the finger. */
const CHIP_OFFSET_Y = -84

export function DraggedSampleChip({ sample, x, y }: DragPosition & { sample: Sample }): ReactElement {
  const styles = useStyles()
  const peaks = usePeaks(sample)
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }))
  return (
    <Animated.View aria-hidden style={[styles.chip, positionStyle]}>
      <Text variant="caption" color={sample.category} numberOfLines={1} maxFontScale={1.2}>
        {sample.name}
      </Text>
      <Waveform peaks={peaks} width={CHIP_WIDTH - 2 * CHIP_PADDING} height={24} color={sample.category} />
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    ...getGlassStyle(colors, 'high'),
    position: 'absolute',
    top: CHIP_OFFSET_Y,
    left: -CHIP_WIDTH / 2,
    width: CHIP_WIDTH,
    gap: 2,
    padding: CHIP_PADDING,
    borderRadius: RADII.cover,
    pointerEvents: 'none',
  },
}))
