import { type ReactElement, type ReactNode, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { getTextStyle } from '@/theme/typography'

import { Text } from './Text'

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string
  errorText?: string | null
  leading?: ReactNode
  trailing?: ReactNode
}

export function TextField({
  label,
  errorText = null,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme()
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focusedBox, errorText !== null && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...props}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {errorText !== null && (
        <Text role="alert" variant="secondary" color="error">
          {errorText}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.controlFill,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  // A lineHeight shifts the text of a single-line input downwards on iOS.
  input: {
    ...getTextStyle('body', fontScale),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.textPrimary,
  },
}))
