import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import type { ReactElement } from 'react'

import { ActionSheet } from '@/components/ActionSheet'
import { arrangerText } from '@/lang/arranger'

import { useHistoryActions } from '../dock/useHistoryActions'
import { useSongActions } from '../header/useSongActions'
import { useSetOverlay } from './overlayState'
import type { ProjectSheetProps } from './sheetProps'

/** The actions for which the landscape header has no room. */
export function ProjectMenu({ project, onClose }: ProjectSheetProps): ReactElement {
  const setOverlay = useSetOverlay()
  const { redo } = useHistoryActions()
  const { addSection, makeSong } = useSongActions(project)
  const mixer = { label: arrangerText.mixer, icon: SlidersVertical, onPress: (): void => setOverlay({ kind: 'mixer' }) }
  return (
    <ActionSheet
      title={project.name}
      helpTopicId="arranger"
      actions={[makeSong, addSection, mixer, redo]}
      onClose={onClose}
    />
  )
}
