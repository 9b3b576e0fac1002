import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Copy from 'lucide-react-native/icons/copy'
import Dices from 'lucide-react-native/icons/dices'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import SquareDashed from 'lucide-react-native/icons/square-dashed'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { RowGroup } from '@/components/RowGroup'
import { StepperRow } from '@/components/StepperRow'
import { useApp, useStoreState } from '@/core/appContext'
import { editProject, setSelection } from '@/core/editor/editor'
import { showUndoToast } from '@/core/editor/undoToast'
import { regenerateProjectTrack } from '@/core/styles/styles'
import { deleteTrack, duplicateTrack, moveTrack } from '@/domain/edits/trackEdits'
import { canRegenerateTrack } from '@/domain/styles/regenerateTrack'
import { commonText } from '@/lang/common'
import { formatListPosition } from '@/lang/format'
import { stylesText } from '@/lang/styles'
import { trackText } from '@/lang/tracks'

import { useSetOverlay } from './overlayState'
import type { TrackSheetProps } from './sheetProps'

export function TrackMenu({ project: { tracks }, track, onClose }: TrackSheetProps): ReactElement {
  const app = useApp()
  const setOverlay = useSetOverlay()
  const samples = useStoreState('library', (state) => state.samples)
  const trackId = track.id

  function deleteWithUndo(): void {
    editProject(app, (project) => deleteTrack(project, trackId))
    showUndoToast(app, trackText.getDeletedText(track.name))
  }

  const regenerate: SheetAction = {
    label: stylesText.regenerateTrack,
    icon: Dices,
    onPress: () => regenerateProjectTrack(app, trackId),
  }
  const actions: SheetAction[] = [
    ...(canRegenerateTrack(track, samples) ? [regenerate] : []),
    { label: trackText.swapSound, icon: ArrowLeftRight, onPress: () => setOverlay({ kind: 'swapSample', trackId }) },
    { label: trackText.addSound, icon: Plus, onPress: () => setOverlay({ kind: 'sampleBrowser', trackId }) },
    { label: commonText.rename, icon: Pencil, onPress: () => setOverlay({ kind: 'renameTrack', trackId }) },
    {
      label: commonText.duplicate,
      icon: Copy,
      onPress: () => editProject(app, (project) => duplicateTrack(project, trackId)),
    },
    { label: trackText.deselect, icon: SquareDashed, onPress: () => setSelection(app, null) },
    { label: commonText.delete, icon: Trash, isDestructive: true, onPress: deleteWithUndo },
  ]

  return (
    <ActionSheet
      title={track.name}
      subtitle={trackText.getSummary(track.clips.length)}
      helpTopicId="tracks"
      actions={actions}
      onClose={onClose}
    >
      {tracks.length > 1 && (
        <RowGroup tone="inset">
          <StepperRow
            label={trackText.position}
            value={tracks.indexOf(track) + 1}
            range={{ min: 1, max: tracks.length }}
            formatValue={(position) => formatListPosition(position, tracks.length)}
            onChange={(position) => editProject(app, (project) => moveTrack(project, trackId, position - 1))}
          />
        </RowGroup>
      )}
    </ActionSheet>
  )
}
