import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { NameField, useNameInput } from '@/components/NameField'
import { Sheet } from '@/components/Sheet'
import { useApp } from '@/core/appContext'
import { addProject, listProjectNames } from '@/core/projects/projects'
import { createNumberedName } from '@/domain/name'
import { createBlankProject } from '@/domain/project'
import { songsText } from '@/lang/songs'

export function NewProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp()
  const defaultName = createNumberedName(songsText.defaultName, listProjectNames(app))
  const nameInput = useNameInput(defaultName)

  function submitProject(): void {
    const name = nameInput.validateName()
    if (name === null) return
    const project = createBlankProject(name, new Date().toISOString())
    addProject(app, project)
    onClose()
    app.services.navigator.pushScreen('arranger', { projectId: project.id })
  }

  return (
    <Sheet
      title={songsText.newProject}
      helpTopicId="first-beat"
      hasUnsavedInput={nameInput.text !== defaultName}
      onClose={onClose}
      footer={<Button label={songsText.create} onPress={submitProject} />}
    >
      <NameField label={songsText.nameLabel} input={nameInput} onSubmit={submitProject} />
    </Sheet>
  )
}
