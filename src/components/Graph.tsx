import { type ReactElement, useState } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { RADII } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { createThemedStyles, useTheme } from '@/theme/theme'

import type { Size } from './geometry'
import { GraphHandle, type GraphHandleSpec } from './GraphHandle'
import { Text } from './Text'
import type { UnitPoint } from './usePointDrag'

export interface GraphProps {
  /** From left to right. The parts above and below the graph are clipped. */
  curve: readonly UnitPoint[]
  gridLines?: readonly { x: number; label?: string }[]
  handles?: readonly GraphHandleSpec[]
  color?: ColorRole
  /** Must give the graph a height. */
  style: StyleProp<ViewStyle>
}

function createCurvePath(curve: readonly UnitPoint[], { width, height }: Size): string {
  return `M${curve.map(({ x, y }) => `${(x * width).toFixed(1)} ${((1 - y) * height).toFixed(1)}`).join('L')}`
}

/** A filled curve with draggable handles. */
export function Graph({ curve, gridLines = [], handles = [], color = 'accent', style }: GraphProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const [size, setSize] = useState<Size>({ width: 0, height: 0 })
  const curvePath = createCurvePath(curve, size)
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={style}>
      <View aria-hidden style={styles.plot}>
        {gridLines.map(({ x, label }) => (
          <View key={x} style={[styles.gridLine, { left: x * size.width }]}>
            <Text variant="caption" color="textSecondary" maxFontScale={1}>
              {label}
            </Text>
          </View>
        ))}
        <Svg width={size.width} height={size.height}>
          <Path d={`${curvePath}V${size.height}H0Z`} fill={colors[color]} fillOpacity={0.13} />
          <Path d={curvePath} fill="none" stroke={colors[color]} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
      {size.width > 0 &&
        handles.map((handle) => (
          <GraphHandle key={handle.adjustable.label} {...handle} graphSize={size} color={color} />
        ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  plot: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.cover,
    backgroundColor: isDark ? colors.surfaceInset : colors.background,
    overflow: 'hidden',
  },
  gridLine: {
    position: 'absolute',
    height: '100%',
    justifyContent: 'flex-end',
    padding: 3,
    borderLeftWidth: 1,
    borderColor: colors.controlFill,
  },
}))
