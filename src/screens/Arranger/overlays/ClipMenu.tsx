import type { ReactElement } from 'react'

import { ActionSheet } from '@/components/ActionSheet'
import { getClipName } from '@/lang/clips'
import { formatPosition } from '@/lang/position'

import { useClipActions } from '../selection/useClipActions'
import type { ClipSheetProps } from './sheetProps'

export function ClipMenu({ details, onClose }: ClipSheetProps): ReactElement {
  const { project, clip, sample } = details
  const { download, pattern, duplicate, split, effects, sound, zoom, delete: deletion } = useClipActions(details)
  return (
    <ActionSheet
      title={getClipName(clip, sample)}
      subtitle={formatPosition(clip.startBeat, project.beatsPerBar)}
      helpTopicId="trimming"
      actions={[download, pattern, duplicate, split, effects, sound, zoom, deletion].filter(
        (action) => action !== null,
      )}
      onClose={onClose}
    />
  )
}
