import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { MAX_OVERLAY_WIDTH, SCREEN_MARGIN, SPRING_CONFIG, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { Button } from './Button'
import { useDockBottom, useDockClearance } from './Dock'
import { Icon } from './Icon'
import { Text } from './Text'
import { useIsShort } from './useIsShort'

const ENTRY_DISTANCE = 16

interface ToastProps {
  text: string
  tone: 'neutral' | 'error'
  action?: { label: string; onPress: () => void }
  /** The distance from the screen's bottom edge, in points. Null selects the default. */
  bottomOffset: number | null
}

/** Clears a sheet's footer, except in a short window, where that offset is near the center. */
function useDefaultOffset(): number {
  const dockBottom = useDockBottom()
  const dockClearance = useDockClearance()
  return useIsShort() ? dockBottom : dockClearance
}

/** A message near the screen's bottom edge. Only its action takes touches. */
export function Toast({ text, tone, action, bottomOffset }: ToastProps): ReactElement {
  const styles = useStyles()
  const defaultOffset = useDefaultOffset()
  const progress = useSharedValue(0)
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }))
  useEffect(() => progress.set(withSpring(1, SPRING_CONFIG)), [progress])
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])

  return (
    <View style={[styles.frame, { bottom: bottomOffset ?? defaultOffset }]}>
      <Animated.View role="status" pointerEvents="box-none" style={[styles.capsule, entryStyle]}>
        <View style={styles.message}>
          {tone === 'error' && <Icon source={CircleAlert} color="error" size={18} />}
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
        {action && <Button label={action.label} tone="tonal" size="small" onPress={action.onPress} />}
      </Animated.View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: MAX_OVERLAY_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 6,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}))
