import type { ReactElement } from 'react'

import { MAX_NAME_LENGTH } from '@/config/limits'
import { getNameLength, normalizeName } from '@/domain/name'

import { Text } from './Text'
import { TextField } from './TextField'
import type { NameInput } from './useNameInput'

interface NameFieldProps {
  label: string
  input: NameInput
  onSubmit: () => void
  autoFocus?: boolean
}

export function NameField({ label, input, onSubmit, autoFocus }: NameFieldProps): ReactElement {
  const counter = (
    <Text aria-hidden variant="secondary" isTabular color={input.errorText === null ? 'textSecondary' : 'error'}>
      {`${getNameLength(normalizeName(input.text))}/${MAX_NAME_LENGTH}`}
    </Text>
  )
  return (
    <TextField
      label={label}
      placeholder={label}
      value={input.text}
      onChangeText={input.setText}
      onSubmitEditing={onSubmit}
      errorText={input.errorText}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      trailing={counter}
    />
  )
}
