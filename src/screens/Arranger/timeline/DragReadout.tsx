import { memo, type ReactElement } from 'react'
import { TextInput } from 'react-native'
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated'

import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/typography'

import { useViewport } from '../viewport/viewport'

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

/** Shows a drag's value away from the finger. It is a text input because only that can change without a render. */
export const DragReadout = memo(function DragReadout(): ReactElement {
  const styles = useStyles()
  const { readoutText } = useViewport()
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: readoutText.get() === '' ? 0 : 1 }))
  const textProps = useAnimatedProps(() => ({ text: readoutText.get(), defaultValue: '' }))
  return (
    <Animated.View aria-hidden pointerEvents="none" style={[styles.capsule, visibilityStyle]}>
      <AnimatedTextInput
        testID="drag-readout"
        readOnly
        allowFontScaling={false}
        animatedProps={textProps}
        style={styles.text}
      />
    </Animated.View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  capsule: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  text: {
    width: 124,
    height: 32,
    padding: 0,
    color: colors.background,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}))
