import { type ReactElement, useState } from 'react'

import { MAX_NAME_LENGTH } from '@/config/limits'
import { getNameLength, isValidName, normalizeName } from '@/domain/name'
import { commonText } from '@/lang/common'

import { Text } from './Text'
import { TextField } from './TextField'

interface NameInput {
  text: string
  errorText: string | null
  setText: (text: string) => void
  /** Returns the normalized name, or null after showing why it is invalid. */
  validateName: () => string | null
}

export function useNameInput(initialName: string): NameInput {
  const [text, setText] = useState(initialName)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const name = normalizeName(text)

  function getErrorText(): string | null {
    if (getNameLength(name) > MAX_NAME_LENGTH) return commonText.nameTooLong
    return name === '' && wasSubmitted ? commonText.nameMissing : null
  }

  function validateName(): string | null {
    setWasSubmitted(true)
    return isValidName(name) ? name : null
  }

  return { text, errorText: getErrorText(), setText, validateName }
}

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
