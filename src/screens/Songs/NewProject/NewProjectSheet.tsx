import Dices from 'lucide-react-native/icons/dices'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { NameField } from '@/components/NameField'
import { Sheet } from '@/components/Sheet'
import { useNameInput } from '@/components/useNameInput'
import { useApp } from '@/core/appContext'
import { addProject, listProjectNames } from '@/core/projects/projects'
import { createNumberedName } from '@/domain/name'
import { copyProject, createBlankProject } from '@/domain/project'
import { songsText } from '@/lang/songs'
import { stylesText } from '@/lang/styles'

import { StylePicker } from './StylePicker'
import { useStyleChoice } from './useStyleChoice'

export function NewProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp()
  const defaultName = createNumberedName(songsText.defaultName, listProjectNames(app))
  const nameInput = useNameInput(defaultName)
  const choice = useStyleChoice()
  const draft = choice.selectedStyleId && choice.drafts[choice.selectedStyleId]

  function submitProject(): void {
    const name = nameInput.validateName()
    if (name === null) return
    const createdAt = new Date().toISOString()
    const project = draft ? copyProject(draft, name, createdAt) : createBlankProject(name, createdAt)
    addProject(app, project)
    onClose()
    app.services.navigator.pushScreen('arranger', { projectId: project.id })
  }

  const footer = (
    <View style={styles.footer}>
      {draft && <Button label={stylesText.shuffle} icon={Dices} tone="neutral" onPress={choice.shuffleDraft} />}
      <Button label={songsText.create} onPress={submitProject} style={styles.createButton} />
    </View>
  )

  return (
    <Sheet
      title={songsText.newProject}
      helpTopicId="styles"
      hasUnsavedInput={nameInput.text !== defaultName}
      onClose={onClose}
      footer={footer}
    >
      <NameField label={songsText.nameLabel} input={nameInput} onSubmit={submitProject} />
      <StylePicker choice={choice} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ footer: { flexDirection: 'row', gap: 8 }, createButton: { flex: 1 } })
