import type { ReactElement } from 'react'

import { NameSheet } from '@/components/NameSheet'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { renameTrack } from '@/domain/edits/trackEdits'
import { trackText } from '@/lang/tracks'

import type { TrackSheetProps } from './sheetProps'

export function RenameTrackSheet({ track, onClose }: TrackSheetProps): ReactElement {
  const app = useApp()
  return (
    <NameSheet
      title={trackText.renameTitle}
      helpTopicId="tracks"
      initialName={track.name}
      onSubmit={(name) => editProject(app, (project) => renameTrack(project, track.id, name))}
      onClose={onClose}
    />
  )
}
