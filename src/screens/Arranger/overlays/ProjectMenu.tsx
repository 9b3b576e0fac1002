import type { ReactElement } from 'react'

import { ActionSheet } from '@/components/ActionSheet'

import { useSongActions } from '../header/useSongActions'
import type { ProjectSheetProps } from './sheetProps'

/** The actions for which the landscape header has no room. */
export function ProjectMenu({ project, onClose }: ProjectSheetProps): ReactElement {
  const { addSection, makeSong } = useSongActions(project)
  return <ActionSheet title={project.name} helpTopicId="arranger" actions={[makeSong, addSection]} onClose={onClose} />
}
