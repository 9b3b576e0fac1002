import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { DeleteDialog } from '@/components/DeleteDialog'
import { NameSheet } from '@/components/NameSheet'
import { useApp } from '@/core/appContext'
import { deleteProject, deleteUnreadableProject, duplicateProject, renameProject } from '@/core/projects/projects'
import type { Project } from '@/domain/project'
import { commonText } from '@/lang/common'
import { songsText } from '@/lang/songs'
import type { UnreadableDocument } from '@/services/documents'

import { NewProjectSheet } from './NewProject/NewProjectSheet'

export type SongsOverlayState =
  | { kind: 'newProject' }
  | { kind: 'menu' | 'rename' | 'delete'; project: Project }
  | { kind: 'deleteUnreadable'; document: UnreadableDocument }

interface SongsOverlayProps {
  overlay: SongsOverlayState
  onChange: (overlay: SongsOverlayState | null) => void
}

export function SongsOverlay({ overlay, onChange }: SongsOverlayProps): ReactElement {
  const app = useApp()

  function closeOverlay(): void {
    onChange(null)
  }

  function listMenuActions(project: Project): SheetAction[] {
    return [
      {
        label: songsText.export,
        icon: Share,
        onPress: () => app.services.navigator.pushScreen('export', { projectId: project.id }),
      },
      { label: commonText.rename, icon: Pencil, onPress: () => onChange({ kind: 'rename', project }) },
      { label: commonText.duplicate, icon: Copy, onPress: () => duplicateProject(app, project) },
      {
        label: commonText.delete,
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange({ kind: 'delete', project }),
      },
    ]
  }

  function renderDeleteDialog(name: string, deleteSong: () => Promise<void>): ReactElement {
    return (
      <DeleteDialog
        name={name}
        message={songsText.deleteMessage}
        onConfirm={() => void deleteSong()}
        onClose={closeOverlay}
      />
    )
  }

  switch (overlay.kind) {
    case 'newProject':
      return <NewProjectSheet onClose={closeOverlay} />
    case 'menu':
      return (
        <ActionSheet
          title={overlay.project.name}
          helpTopicId="songs"
          actions={listMenuActions(overlay.project)}
          onClose={closeOverlay}
        />
      )
    case 'rename':
      return (
        <NameSheet
          title={songsText.renameTitle}
          helpTopicId="songs"
          initialName={overlay.project.name}
          onSubmit={(name) => renameProject(app, overlay.project, name)}
          onClose={closeOverlay}
        />
      )
    case 'delete':
      return renderDeleteDialog(overlay.project.name, () => deleteProject(app, overlay.project.id))
    case 'deleteUnreadable':
      return renderDeleteDialog(overlay.document.name ?? songsText.unreadableName, () =>
        deleteUnreadableProject(app, overlay.document.key),
      )
  }
}
