import { useState } from 'react'

import { MAX_NAME_LENGTH } from '@/config/limits'
import { getNameLength, isValidName, normalizeName } from '@/domain/name'
import { commonText } from '@/lang/common'

export interface NameInput {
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
