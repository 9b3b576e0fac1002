import Plus from 'lucide-react-native/icons/plus'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'

import type { SheetAction } from '@/components/ActionSheet'
import { useApp } from '@/core/appContext'
import { addSectionAtBeat } from '@/core/editor/sectionEditing'
import { arrangeSong, findLoopToConfirm } from '@/core/styles/styles'
import type { BarRange, Project } from '@/domain/project'
import { sectionText } from '@/lang/sections'
import { stylesText } from '@/lang/styles'

import { useSetOverlay } from '../overlays/overlayState'

/** `makeSong` builds from `sourceBars`, or else from the current loop. */
export function useSongActions(
  project: Project,
  sourceBars?: BarRange,
): Record<'addSection' | 'makeSong', SheetAction> {
  const app = useApp()
  const setOverlay = useSetOverlay()

  function makeSong(): void {
    const loopBars = findLoopToConfirm(app, project, sourceBars)
    if (loopBars === null) arrangeSong(app, sourceBars)
    else setOverlay({ kind: 'arrangeSong', loopBars })
  }

  return {
    makeSong: { label: stylesText.arrangeSong, icon: WandSparkles, onPress: makeSong },
    addSection: {
      label: sectionText.add,
      icon: Plus,
      onPress: () => setOverlay({ kind: 'section', sectionId: addSectionAtBeat(app, project).id }),
    },
  }
}
