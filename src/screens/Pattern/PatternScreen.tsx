import { type ReactElement, useState } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { findOpenPattern } from '@/core/pattern/editPattern'
import type { ClipAddress } from '@/domain/projectTree'

import { createEditorView, type EditorView } from './editorView'
import { PatternEditor } from './PatternEditor'

export function PatternScreen({ trackId, clipId }: ClipAddress): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const samples = useStoreState('library', (state) => state.samples)
  const [view, setView] = useState(() => {
    const firstPattern = project && findOpenPattern(project, { trackId, clipId }, samples)
    const undoLimit = app.stores.editor.getState().undoStack.at(-1)
    return createEditorView({ trackId, clipId }, firstPattern?.voicing.isPitched ?? false, undoLimit)
  })
  const openPattern = project && findOpenPattern(project, view.address, samples, view.songBeat)

  function updateView(changes: Partial<EditorView>): void {
    setView((currentView) => ({ ...currentView, ...changes }))
  }

  if (openPattern === undefined) return null
  return <PatternEditor openPattern={openPattern} view={view} updateView={updateView} />
}
