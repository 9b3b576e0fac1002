import type { ReactElement } from 'react'

import { ActionSheet } from '@/components/ActionSheet'

import { useHistoryActions } from '../dock/useHistoryActions'
import { useSongActions } from '../ruler/useSongActions'
import type { ProjectSheetProps } from './sheetProps'

/** The actions for which the landscape header has no room. */
export function ProjectMenu({ project, onClose }: ProjectSheetProps): ReactElement {
  const { redo } = useHistoryActions()
  const { addSection } = useSongActions(project)
  return <ActionSheet title={project.name} helpTopicId="arranger" actions={[addSection, redo]} onClose={onClose} />
}
