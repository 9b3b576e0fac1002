import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { createThemedStyles } from '@/theme/theme'

import { MultiTouchTarget } from './MultiTouchTarget'
import { Text } from './Text'

export interface SegmentOption<Value> {
  value: Value
  label: string
  /** Draws a glyph in place of the label, which remains the accessible name. */
  renderGlyph?: (color: ColorRole) => ReactNode
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string
  options: readonly SegmentOption<Value>[]
  value: Value
  onChange: (value: Value) => void
  /** `tabs` switches between views; `choice` sets a value. */
  kind?: 'tabs' | 'choice'
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  kind = 'choice',
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  const isTabs = kind === 'tabs'
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? 'onAccent' : 'textSecondary'
        return (
          <MultiTouchTarget
            key={option.label}
            role={isTabs ? 'tab' : 'radio'}
            aria-label={option.label}
            aria-selected={isTabs ? isSelected : undefined}
            aria-checked={isTabs ? undefined : isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length === 2 && styles.halfTarget]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {option.renderGlyph?.(color) ?? (
                <Text variant="label" color={color} numberOfLines={1} maxFontScale={1.3}>
                  {option.label}
                </Text>
              )}
            </View>
          </MultiTouchTarget>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlFill,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, paddingVertical: 4 },
  halfTarget: { flexBasis: '50%' },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.capsule,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accent },
}))
