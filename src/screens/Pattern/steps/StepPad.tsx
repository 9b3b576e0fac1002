import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'

import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { Note } from '@/domain/pattern/pattern'
import type { SampleCategory } from '@/domain/sample'
import { stepsText } from '@/lang/pattern'
import { DISABLED_OPACITY, RADII, TINT_OPACITY } from '@/theme/metrics'
import { applyOpacity, getFillColor } from '@/theme/palette'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { HitBars } from './HitBars'

/** The space around a pad, which is part of its touch target and holds the selection ring. */
export const PAD_MARGIN = 4
const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: stepsText.selectStep }]

interface StepPadProps {
  /** Counted from 1 in each bar. */
  stepNumber: number
  stepIndex: number
  playingStep: DerivedValue<number | null>
  note: Note | undefined
  category: SampleCategory
  isSelected: boolean
  /** Whether `note` starts after the step does. */
  isOffGrid: boolean
  isInsideRoll: boolean
  isTrimmedOff: boolean
  onToggle: () => void
  onSelect: () => void
}

export function StepPad(props: StepPadProps): ReactElement {
  const { stepNumber, stepIndex, playingStep, note, category, isSelected, isOffGrid, onToggle, onSelect } = props
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const isOn = note !== undefined && !isOffGrid
  const isColored = note !== undefined || props.isInsideRoll
  const backgroundColor = getFillColor(category, isOn ? 1 : TINT_OPACITY)
  const coloredStyle = { backgroundColor, borderColor: colors[isOn ? category : 'border'] }
  const onFillColor = isDark ? 'background' : 'textPrimary'
  const playheadStyle = useAnimatedStyle(() => ({ opacity: playingStep.get() === stepIndex ? 1 : 0 }))
  return (
    <Touchable
      role="checkbox"
      aria-label={stepsText.getStepLabel(stepNumber, note?.roll ?? null)}
      aria-checked={isOffGrid ? 'mixed' : isOn}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onSelect}
      onPress={onToggle}
      onLongPress={onSelect}
      style={styles.target}
    >
      {isSelected && <View style={styles.selectionRing} />}
      <View style={[styles.pad, isColored && coloredStyle, props.isTrimmedOff && styles.trimmedOff]}>
        <Animated.View style={[styles.playhead, playheadStyle]} />
        <Text variant="caption" color={isOn ? onFillColor : 'textSecondary'} maxFontScale={1.2} style={styles.number}>
          {stepNumber}
        </Text>
        {note && <HitBars roll={note.roll} velocity={note.velocity} color={isOn ? onFillColor : category} />}
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, padding: PAD_MARGIN },
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    borderRadius: RADII.input,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  trimmedOff: { opacity: DISABLED_OPACITY },
  number: { position: 'absolute', top: 4, left: 7 },
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.input + PAD_MARGIN,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  playhead: {
    position: 'absolute',
    inset: -StyleSheet.hairlineWidth,
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.surface, 0.3),
  },
}))
