import { type ReactElement, useEffect } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { commonText } from '@/lang/common'
import { getGlassStyle } from '@/theme/glass'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { Button } from './Button'
import { useOverlayTapGuard } from './DoubleTapGuard'
import { Text } from './Text'
import { useBackHandler } from './useBackHandler'

const FADE_DURATION_MS = 140

interface DialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** Called after `onClose`. */
  onConfirm: () => void
  /** Must unmount the dialog. */
  onClose: () => void
}

/** A confirmation. Mount it in the `overlay` of a `Screen`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  isDestructive = false,
  onConfirm,
  onClose,
}: DialogProps): ReactElement {
  const styles = useStyles()
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity])
  useBackHandler(onClose)
  useOverlayTapGuard()

  function confirmAction(): void {
    onClose()
    onConfirm()
  }

  return (
    <Animated.View style={[styles.scrim, fadeStyle]}>
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        collapsable={false}
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.panel}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={cancelLabel} tone="neutral" onPress={onClose} style={styles.button} />
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'destructive' : 'primary'}
            onPress={confirmAction}
            style={styles.button}
          />
        </View>
      </View>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.scrim,
  },
  panel: {
    ...getGlassStyle(colors, 'high'),
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    gap: 20,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
}))
