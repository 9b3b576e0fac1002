import { createStore, type StoreApi } from 'zustand'

import type { Project } from '@/domain/project'

/** A track, and optionally one of its clips. */
export interface Selection {
  trackId: string
  clipId: string | null
}

export interface EditorState {
  projectId: string | null
  selection: Selection | null
  undoStack: readonly Project[]
  redoStack: readonly Project[]
}

export const CLOSED_EDITOR_STATE: EditorState = { projectId: null, selection: null, undoStack: [], redoStack: [] }

export function createEditorStore(): StoreApi<EditorState> {
  return createStore<EditorState>(() => CLOSED_EDITOR_STATE)
}
