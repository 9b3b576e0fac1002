import type { ReactElement } from 'react'
import { View } from 'react-native'

import { RADII } from '@/theme/metrics'
import { applyOpacity } from '@/theme/palette'
import { createThemedStyles } from '@/theme/theme'

import { TRIM_HANDLE_OUTSET } from './selectionGeometry'

const GRIP_WIDTH = 13

/** The grips are outside the clip, so that they cover none of its content. */
export function SelectionOutline(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.outline}>
      <View style={[styles.grip, styles.startGrip]}>
        <View style={styles.gripMark} />
      </View>
      <View style={styles.body} />
      <View style={[styles.grip, styles.endGrip]}>
        <View style={styles.gripMark} />
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    paddingHorizontal: TRIM_HANDLE_OUTSET - GRIP_WIDTH,
    pointerEvents: 'none',
  },
  body: {
    flex: 1,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: applyOpacity(colors.textPrimary, 0.05),
  },
  grip: { alignItems: 'center', justifyContent: 'center', width: GRIP_WIDTH, backgroundColor: colors.textPrimary },
  startGrip: { borderTopLeftRadius: RADII.clip, borderBottomLeftRadius: RADII.clip },
  endGrip: { borderTopRightRadius: RADII.clip, borderBottomRightRadius: RADII.clip },
  gripMark: { width: 2, height: 16, borderRadius: 1, backgroundColor: colors.background },
}))
