import type { ReactElement } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import type { Sample } from '@/domain/sample'
import { getGlassStyle } from '@/theme/glass'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import type { DragPosition } from './sampleDrag'

const CHIP_WIDTH = 132
/** Keeps the chip above the finger. */
const CHIP_OFFSET_Y = -68

export function DraggedSampleChip({ sample, x, y }: DragPosition & { sample: Sample }): ReactElement {
  const styles = useStyles()
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }))
  return (
    <Animated.View aria-hidden style={[styles.chip, positionStyle]}>
      <Text variant="label" color={sample.category} numberOfLines={1} maxFontScale={1.2}>
        {sample.name}
      </Text>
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
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.capsule,
    pointerEvents: 'none',
  },
}))
