import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { getAdjustableProps } from '@/components/adjustableProps'
import type { SliderProps } from '@/components/Slider'
import { Text } from '@/components/Text'
import { useVerticalDrag } from '@/components/useVerticalDrag'
import { convertValueToPosition } from '@/components/valueScale'
import { createThemedStyles, useTheme } from '@/theme/theme'

const CAP_WIDTH = 38
const CAP_HEIGHT = 22
/** The top padding and the line that shows the value. */
const HEIGHT_AROUND_BODY = 30
const TICK_POSITIONS = [0, 0.2, 0.4, 0.6, 0.8, 1]

interface FaderProps extends SliderProps {
  height: number
  /** Drawn beside the fader's track. */
  meter: ReactNode
}

/** A vertical fader. A drag anywhere on it moves the cap by the same distance, so a touch never makes the level jump. */
export function Fader({ height, meter, color = 'accent', ...props }: FaderProps): ReactElement {
  const styles = useStyles()
  const backgroundColor = useTheme().colors[color]
  const travelLength = height - HEIGHT_AROUND_BODY - CAP_HEIGHT
  const { gesture, displayedValue } = useVerticalDrag(props, travelLength)
  const capBottom = convertValueToPosition(displayedValue, props.range) * travelLength
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View {...getAdjustableProps(props)} style={styles.target}>
        <View style={[styles.body, { height: travelLength + CAP_HEIGHT }]}>
          <View style={styles.column}>
            {TICK_POSITIONS.map((position) => (
              <View key={position} style={[styles.tick, { bottom: CAP_HEIGHT / 2 + position * travelLength }]} />
            ))}
            <View style={styles.track}>
              <View style={{ height: capBottom, backgroundColor }} />
            </View>
            <View style={[styles.cap, { bottom: capBottom, backgroundColor }]}>
              <View style={styles.capLine} />
            </View>
          </View>
          <View style={styles.meter}>{meter}</View>
        </View>
        <Text variant="label" isTabular maxFontScale={1.2}>
          {props.formatValue(displayedValue)}
        </Text>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', paddingTop: 6, paddingHorizontal: 5 },
  body: { flexDirection: 'row', gap: 8 },
  column: { width: CAP_WIDTH, alignItems: 'center', paddingVertical: CAP_HEIGHT / 2 },
  tick: { position: 'absolute', width: 22, height: 1, backgroundColor: colors.border },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    width: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  cap: {
    position: 'absolute',
    justifyContent: 'center',
    width: CAP_WIDTH,
    height: CAP_HEIGHT,
    paddingHorizontal: 9,
    borderRadius: 8,
  },
  capLine: { height: 2, borderRadius: 1, backgroundColor: colors.background },
  meter: { flexDirection: 'row', gap: 2, paddingVertical: CAP_HEIGHT / 2 },
}))
