import Plus from 'lucide-react-native/icons/plus'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'

import type { SheetAction } from '@/components/ActionSheet'
import { useApp } from '@/core/appContext'
import { addSectionAtBeat } from '@/core/editor/sectionEditing'
import { arrangeSong, wouldDiscardClips } from '@/core/styles/styles'
import type { Project } from '@/domain/project'
import { sectionText } from '@/lang/sections'
import { stylesText } from '@/lang/styles'

import { useSetOverlay } from '../overlays/overlayState'

export function useSongActions(project: Project): Record<'addSection' | 'makeSong', SheetAction> {
  const app = useApp()
  const setOverlay = useSetOverlay()
  return {
    makeSong: {
      label: stylesText.arrangeSong,
      icon: WandSparkles,
      onPress: () => (wouldDiscardClips(app, project) ? setOverlay({ kind: 'arrangeSong' }) : arrangeSong(app)),
    },
    addSection: {
      label: sectionText.add,
      icon: Plus,
      onPress: () => setOverlay({ kind: 'section', sectionId: addSectionAtBeat(app, project).id }),
    },
  }
}
