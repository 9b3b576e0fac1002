import { type ReactElement, useState } from 'react'

import { Button } from '@/components/Button'
import { NameField } from '@/components/NameField'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { useNameInput } from '@/components/useNameInput'
import { useApp } from '@/core/appContext'
import { updateUserSample } from '@/core/library/userSamples'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { sampleDetailsText } from '@/lang/library'

import { CategoryControl } from './CategoryControl'
import { RootNoteField } from './RootNoteField'
import { TimingField, useTimingInput } from './TimingField'

/** Edits one of the user's own samples. */
export function SampleDetailsSheet({ sample, onClose }: { sample: Sample; onClose: () => void }): ReactElement {
  const app = useApp()
  const nameInput = useNameInput(sample.name)
  const timingInput = useTimingInput(sample)
  const [category, setCategory] = useState(sample.category)
  const [rootNote, setRootNote] = useState(sample.rootNote)
  const { originalBpm } = timingInput
  const hasChanges =
    nameInput.text !== sample.name ||
    category !== sample.category ||
    originalBpm !== sample.originalBpm ||
    rootNote !== sample.rootNote

  async function saveDetails(): Promise<void> {
    const name = nameInput.validateName()
    if (name === null || !timingInput.isValid) return
    if (await updateUserSample(app, sample.id, { name, category, originalBpm, rootNote })) onClose()
  }

  return (
    <Sheet
      title={sampleDetailsText.title}
      helpTopicId="my-samples"
      hasUnsavedInput={hasChanges}
      footer={<Button label={commonText.save} onPress={() => void saveDetails()} />}
      onClose={onClose}
    >
      <NameField label={commonText.name} input={nameInput} onSubmit={() => void saveDetails()} />
      <SectionLabel>{sampleDetailsText.timing}</SectionLabel>
      <TimingField input={timingInput} durationMs={sample.durationMs} />
      <SectionLabel>{sampleDetailsText.category}</SectionLabel>
      <CategoryControl value={category} onChange={setCategory} />
      <RootNoteField rootNote={rootNote} onChange={setRootNote} />
    </Sheet>
  )
}
