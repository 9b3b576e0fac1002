import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactElement, useState } from 'react'

import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useApp, useStoreState } from '@/core/appContext'
import { redoEdit } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { findOpenPattern } from '@/core/pattern/editPattern'
import type { ClipAddress } from '@/domain/projectTree'
import { patternText } from '@/lang/pattern'

import { createEditorView, type EditorView } from './editorView'
import { PatternEditor } from './PatternEditor'

export function PatternScreen({ trackId, clipId }: ClipAddress): ReactElement {
  const app = useApp()
  const project = useOpenProject()
  const samples = useStoreState('library', (state) => state.samples)
  const [view, setView] = useState(() => {
    const firstPattern = project && findOpenPattern(project, { trackId, clipId }, samples)
    return createEditorView({ trackId, clipId }, firstPattern?.voicing.isPitched ?? false)
  })
  const openPattern = project && findOpenPattern(project, view.address, samples)

  function updateView(changes: Partial<EditorView>): void {
    setView((currentView) => ({ ...currentView, ...changes }))
  }

  if (openPattern !== undefined) return <PatternEditor openPattern={openPattern} view={view} updateView={updateView} />
  return (
    <Screen>
      <ScreenHeader title={patternText.title} helpTopicId="steps" />
      <ListState
        status="empty"
        icon={Undo2}
        title={patternText.goneTitle}
        message={patternText.goneMessage}
        action={{ label: patternText.redo, icon: Redo2, onPress: () => redoEdit(app) }}
      />
    </Screen>
  )
}
