import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getGlassStyle } from '@/theme/glass'
import { MAX_OVERLAY_WIDTH, RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useOverlayTapGuard } from './DoubleTapGuard'
import { useToastOffset } from './toastOffset'

const DOCK_HEIGHT = 68
const DOCK_MARGIN = 12

export function useDockBottom(): number {
  return Math.max(DOCK_MARGIN, useSafeAreaInsets().bottom)
}

/** Returns the bottom padding that keeps scrolling content clear of the dock. */
export function useDockClearance(): number {
  return useDockBottom() + DOCK_HEIGHT + DOCK_MARGIN
}

/** The floating capsule that holds a screen's main actions. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  useOverlayTapGuard()
  useToastOffset(useDockClearance())
  const bottom = useDockBottom()
  return (
    <View style={[styles.frame, { bottom }]}>
      <View style={styles.capsule}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: DOCK_MARGIN,
    right: DOCK_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    ...getGlassStyle(colors, 'high'),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    height: DOCK_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADII.capsule,
  },
}))
