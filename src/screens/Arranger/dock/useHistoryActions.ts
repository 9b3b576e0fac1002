import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'

import type { SheetAction } from '@/components/ActionSheet'
import { useApp, useStoreState } from '@/core/appContext'
import { redoEdit, undoEdit } from '@/core/editor/editor'
import { arrangerText } from '@/lang/arranger'
import { commonText } from '@/lang/common'

export function useHistoryActions(): Record<'undo' | 'redo', SheetAction> {
  const app = useApp()
  const canUndo = useStoreState('editor', (state) => state.undoStack.length > 0)
  const canRedo = useStoreState('editor', (state) => state.redoStack.length > 0)
  return {
    undo: { label: commonText.undo, icon: Undo2, disabled: !canUndo, onPress: () => undoEdit(app) },
    redo: { label: arrangerText.redo, icon: Redo2, disabled: !canRedo, onPress: () => redoEdit(app) },
  }
}
