import Plus from 'lucide-react-native/icons/plus'

import type { SheetAction } from '@/components/ActionSheet'
import { useApp } from '@/core/appContext'
import { addSectionAtBeat } from '@/core/editor/sectionEditing'
import type { Project } from '@/domain/project'
import { sectionText } from '@/lang/sections'

import { useSetOverlay } from '../overlays/overlayState'

export function useSongActions(project: Project): Record<'addSection', SheetAction> {
  const app = useApp()
  const setOverlay = useSetOverlay()
  return {
    addSection: {
      label: sectionText.add,
      icon: Plus,
      onPress: () => setOverlay({ kind: 'section', sectionId: addSectionAtBeat(app, project).id }),
    },
  }
}
