import { type ReactElement, useState } from 'react'
import { TextInput, View } from 'react-native'

import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { BPM_RANGE } from '@/config/limits'
import { projectSchema } from '@/domain/project'
import { tempoText } from '@/lang/arranger'
import { createThemedStyles, useTheme } from '@/theme/theme'
import { getTextStyle } from '@/theme/typography'

const MAX_DIGIT_COUNT = 3

/** Text that is not a valid tempo. It is shown for as long as the tempo stays at `bpm`. */
interface InvalidInput {
  text: string
  bpm: number
  isComplete: boolean
}

interface BpmFieldProps {
  bpm: number
  onChange: (bpm: number) => void
}

/** A valid tempo applies as it is typed, because the iOS number pad has no return key. None is a prefix of another. */
export function BpmField({ bpm, onChange }: BpmFieldProps): ReactElement {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const [invalidInput, setInvalidInput] = useState<InvalidInput | null>(null)
  if (invalidInput !== null && invalidInput.bpm !== bpm) setInvalidInput(null)
  const hasError = invalidInput?.isComplete === true

  function changeText(text: string): void {
    const { data: typedBpm } = projectSchema.shape.bpm.safeParse(Number(text))
    setInvalidInput(typedBpm === undefined ? { text, bpm, isComplete: text.length === MAX_DIGIT_COUNT } : null)
    if (typedBpm !== undefined) onChange(typedBpm)
  }

  return (
    <View>
      <Stepper label={tempoText.bpm} value={bpm} range={BPM_RANGE} onChange={onChange}>
        <TextInput
          aria-label={tempoText.bpm}
          value={invalidInput?.text ?? String(bpm)}
          inputMode="numeric"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          allowFontScaling={false}
          disableFullscreenUI
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accent}
          onChangeText={changeText}
          onBlur={() => setInvalidInput(invalidInput && { ...invalidInput, isComplete: true })}
          style={[styles.input, hasError && styles.invalidInput]}
        />
      </Stepper>
      <Text
        role={hasError ? 'alert' : undefined}
        variant="secondary"
        color={hasError ? 'error' : 'textSecondary'}
        style={styles.hint}
      >
        {hasError ? tempoText.invalid : tempoText.hint}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A lineHeight shifts the text of a single-line input downwards on iOS.
  input: {
    ...getTextStyle('numeral', 1),
    lineHeight: undefined,
    width: '100%',
    height: getTextStyle('numeral', 1).lineHeight,
    padding: 0,
    // Android's font padding would make the text taller than the input.
    includeFontPadding: false,
    color: colors.textPrimary,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalidInput: { color: colors.error },
  hint: { textAlign: 'center' },
}))
