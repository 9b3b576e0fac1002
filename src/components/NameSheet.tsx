import type { ReactElement } from 'react'

import type { HelpTopicId } from '@/domain/helpTopic'
import { commonText } from '@/lang/common'

import { Button } from './Button'
import { NameField } from './NameField'
import { Sheet } from './Sheet'
import { useNameInput } from './useNameInput'

interface NameSheetProps {
  title: string
  helpTopicId: HelpTopicId
  initialName: string
  /** Called with a valid, normalized name, after `onClose`. */
  onSubmit: (name: string) => void
  onClose: () => void
}

export function NameSheet({ title, helpTopicId, initialName, onSubmit, onClose }: NameSheetProps): ReactElement {
  const input = useNameInput(initialName)

  function submitName(): void {
    const name = input.validateName()
    if (name === null) return
    onClose()
    onSubmit(name)
  }

  return (
    <Sheet title={title} helpTopicId={helpTopicId} hasUnsavedInput={input.text !== initialName} onClose={onClose}>
      <NameField label={commonText.name} input={input} onSubmit={submitName} autoFocus />
      <Button label={commonText.save} onPress={submitName} />
    </Sheet>
  )
}
