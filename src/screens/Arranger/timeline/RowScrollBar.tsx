import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { getSteppableProps } from '@/components/adjustableProps'
import { clampToRange } from '@/domain/range'
import { arrangerText } from '@/lang/arranger'
import { createThemedStyles } from '@/theme/theme'

import { useViewport } from '../viewport/viewport'

const MIN_THUMB_HEIGHT = 28

interface RowScrollBarProps {
  height: number
  maxScrollY: number
  trackCount: number
}

/** Shows the vertical position, and lets a screen reader scroll by pages. */
export const RowScrollBar = memo(function RowScrollBar(props: RowScrollBarProps): ReactElement {
  const { height, maxScrollY, trackCount } = props
  const styles = useStyles()
  const { scrollY } = useViewport()
  const thumbHeight = Math.max(MIN_THUMB_HEIGHT, (height * height) / (height + maxScrollY))
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (scrollY.get() / maxScrollY) * (height - thumbHeight) }],
  }))
  const steppableProps = getSteppableProps({
    label: arrangerText.scrollTracks,
    valueText: arrangerText.getTrackCountText(trackCount),
    onStep: (direction) => scrollY.set(clampToRange(scrollY.get() + direction * height, { min: 0, max: maxScrollY })),
  })
  return (
    <View {...steppableProps} style={[styles.bar, { height }]}>
      <Animated.View style={[styles.thumb, { height: thumbHeight }, thumbStyle]} />
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 2, right: 2, width: 3 },
  thumb: { borderRadius: 2, backgroundColor: colors.border },
}))
