import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'

import { RADII } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { type Adjustable, getAdjustableProps } from './adjustableProps'
import type { Size } from './geometry'
import { type PointDrag, usePointDrag } from './usePointDrag'

const TARGET_SIZE = 44

export interface GraphHandleSpec extends PointDrag {
  /** The one value that a screen reader adjusts. Its label must be unique within the graph. */
  adjustable: Adjustable
  isSelected?: boolean
  /** Called when a touch begins. */
  onSelect?: () => void
}

interface GraphHandleProps extends GraphHandleSpec {
  graphSize: Size
  color: ColorRole
}

export function GraphHandle({
  adjustable,
  isSelected,
  onSelect,
  graphSize,
  color,
  ...drag
}: GraphHandleProps): ReactElement {
  const { colors } = useTheme()
  const gesture = usePointDrag(drag, graphSize)
    // Activates before an enclosing scroll view can.
    .minDistance(3)
    .onBegin(() => {
      'worklet'
      if (onSelect) scheduleOnRN(onSelect)
    })
  const position = {
    left: drag.point.x * graphSize.width - TARGET_SIZE / 2,
    top: (1 - drag.point.y) * graphSize.height - TARGET_SIZE / 2,
  }
  return (
    <GestureDetector gesture={gesture}>
      <View {...getAdjustableProps(adjustable)} style={[styles.target, position]}>
        <View
          style={[
            styles.ring,
            { borderColor: colors[color], backgroundColor: colors[isSelected ? color : 'surfaceInset'] },
          ]}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { width: 16, height: 16, borderWidth: 2.5, borderRadius: RADII.capsule },
})
