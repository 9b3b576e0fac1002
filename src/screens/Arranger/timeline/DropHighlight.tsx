import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import { arrangerText } from '@/lang/arranger'
import { RADII, SCREEN_MARGIN } from '@/theme/metrics'
import { applyOpacity } from '@/theme/palette'
import { createThemedStyles } from '@/theme/theme'

import { getSelectionBounds } from '../selection/selectionGeometry'
import { useViewport } from '../viewport/viewport'

/** Marks the row and the beats that a sample dragged from the browser would take. */
export const DropHighlight = memo(function DropHighlight({ trackCount }: { trackCount: number }): ReactElement {
  const styles = useStyles()
  const { layout, scrollY, timeAxis, dropPlacement } = useViewport()

  const rowStyle = useAnimatedStyle(() => {
    const placement = dropPlacement.get()
    const translateY = placement === null ? 0 : placement.rowIndex * layout.rowHeight - scrollY.get()
    return { opacity: placement === null ? 0 : 1, transform: [{ translateY }] }
  })
  const newTrackStyle = useAnimatedStyle(() => ({ opacity: dropPlacement.get()?.rowIndex === trackCount ? 1 : 0 }))
  const clipStyle = useAnimatedStyle(() => {
    const placement = dropPlacement.get()
    const { left, right } = placement
      ? getSelectionBounds(placement, timeAxis.get(), layout.laneWidth)
      : { left: 0, right: 0 }
    return { width: right - left, transform: [{ translateX: left }] }
  })

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[styles.row, { height: layout.rowHeight }, rowStyle]}>
      <Animated.View style={[styles.newTrack, newTrackStyle]}>
        <Text variant="label" color="accent" maxFontScale={1.15}>
          {arrangerText.newTrack}
        </Text>
      </Animated.View>
      <View style={{ marginLeft: layout.laneLeft, marginTop: layout.clipTop }}>
        <Animated.View style={[styles.clip, { height: layout.clipHeight }, clipStyle]} />
      </View>
    </Animated.View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: applyOpacity(colors.accent, 0.07) },
  newTrack: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 13,
    backgroundColor: colors.surface,
  },
  clip: {
    borderRadius: RADII.clip,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.25),
  },
}))
