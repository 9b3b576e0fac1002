import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Svg, { Circle, G, Line, Path } from 'react-native-svg'

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

import { getAdjustableProps } from './adjustableProps'
import { createArcPath } from './arcPath'
import type { SliderProps } from './Slider'
import { Text } from './Text'
import { useVerticalDrag } from './useVerticalDrag'
import { convertValueToPosition, type ValueScale } from './valueScale'

const TRAVEL_LENGTH = 160
const SWEEP_TURNS = 0.75
const ARC_RADIUS = 23
const MAX_FONT_SCALE = 1.2

interface KnobProps extends SliderProps {
  /** Shown below the value. */
  title?: string
  diameter?: number
}

function convertValueToTurns(value: number, range: ValueScale): number {
  return (convertValueToPosition(value, range) - 0.5) * SWEEP_TURNS
}

/** A rotary control that is dragged vertically. The arc of a range with negative values starts at zero. */
export function Knob({ title, diameter = 52, color = 'accent', style, ...props }: KnobProps): ReactElement {
  const { colors } = useTheme()
  const { gesture, displayedValue } = useVerticalDrag(props, TRAVEL_LENGTH)
  const valueTurns = convertValueToTurns(displayedValue, props.range)
  const originTurns = convertValueToTurns(Math.max(0, props.range.min), props.range)
  const valueArc = createArcPath(ARC_RADIUS, Math.min(originTurns, valueTurns), Math.max(originTurns, valueTurns))
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View
        {...getAdjustableProps(props)}
        aria-disabled={props.disabled}
        style={[styles.target, props.disabled && styles.disabled, style]}
      >
        <Svg width={diameter} height={diameter} viewBox="-26 -26 52 52">
          <G fill="none" strokeWidth={3.6} strokeLinecap="round">
            <Path d={createArcPath(ARC_RADIUS, -SWEEP_TURNS / 2, SWEEP_TURNS / 2)} stroke={colors.border} />
            <Path d={valueArc} stroke={colors[color]} />
            <Circle r={15.5} fill={colors.controlFill} />
            <Line
              y1={-7}
              y2={-13}
              stroke={colors.textPrimary}
              strokeWidth={2.4}
              transform={`rotate(${valueTurns * 360})`}
            />
          </G>
        </Svg>
        <Text variant="label" isTabular numberOfLines={1} maxFontScale={MAX_FONT_SCALE} style={styles.value}>
          {props.formatValue(displayedValue)}
        </Text>
        {title !== undefined && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1} maxFontScale={MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
  value: { marginTop: -3 },
  disabled: { opacity: DISABLED_OPACITY },
})
