import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useViewport } from './viewport'
import type { RenderWindow } from './viewportGeometry'

const REFERENCE_POINTS_PER_SECOND = 50

interface TimeLayerProps {
  renderWindow: RenderWindow
  /** Positioned from beat 0 at the window's zoom. */
  children: ReactNode
}

/**
 * Scrolls and zooms `children` on the UI thread. The scale is split in two so that the factor that depends on the
 * rendered zoom changes in the same commit as the children; an animated style would follow a frame later.
 */
export function TimeLayer({ renderWindow, children }: TimeLayerProps): ReactElement {
  const { layout, scrollX, pointsPerSecond } = useViewport()
  const liveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: layout.originX - scrollX.get() },
      { scaleX: pointsPerSecond.get() / REFERENCE_POINTS_PER_SECOND },
    ],
  }))
  const scaleX = REFERENCE_POINTS_PER_SECOND / renderWindow.pointsPerSecond
  return (
    <Animated.View style={[styles.layer, { width: renderWindow.endX * scaleX }, liveStyle]}>
      <View style={[styles.layer, { width: renderWindow.endX, transform: [{ scaleX }] }]}>{children}</View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, transformOrigin: 'left' },
})
