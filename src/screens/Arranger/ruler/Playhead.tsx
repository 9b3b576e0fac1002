import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '@/theme/theme'

import { convertBeatToX } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'

const MARKER_SIZE = 12

/** The playhead's marker on the ruler, or its line across the lanes. */
export const Playhead = memo(function Playhead({ part }: { part: 'marker' | 'line' }): ReactElement {
  const { accent } = useTheme().colors
  const { timeAxis, playheadBeat, scrubBeat } = useViewport()
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertBeatToX(scrubBeat.get() ?? playheadBeat.get(), timeAxis.get()) }],
  }))
  return (
    <Animated.View testID={`playhead-${part}`} pointerEvents="none" style={[styles.frame, positionStyle]}>
      {part === 'marker' ? (
        <Svg aria-hidden width={MARKER_SIZE} height={MARKER_SIZE}>
          <Path d="M0 0h12L7 8v4H5V8z" fill={accent} />
        </Svg>
      ) : (
        <View style={[styles.line, { backgroundColor: accent }]} />
      )}
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: MARKER_SIZE,
  },
  line: { flex: 1, width: 2 },
})
