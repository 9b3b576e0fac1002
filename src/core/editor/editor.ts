// The open project: its edits, undo history and selection.
import { MAX_UNDO_DEPTH } from '@/config/limits'
import type { Project } from '@/domain/project'
import { findTrack } from '@/domain/projectTree'
import { CLOSED_EDITOR_STATE, type Selection } from '@/store/editorStore'

import type { App } from '../app'
import { getProject, putProject } from '../projects/projects'

/** The arranger opens its project when it mounts and closes it when it unmounts, however the user leaves. */
export function openProject(app: App, projectId: string): void {
  app.stores.editor.setState({ ...CLOSED_EDITOR_STATE, projectId })
}

export function closeProject(app: App): void {
  app.stores.editor.setState(CLOSED_EDITOR_STATE)
  void app.autosave.flushProjects()
}

export function getOpenProject(app: App): Project | undefined {
  const { projectId } = app.stores.editor.getState()
  return projectId === null ? undefined : getProject(app, projectId)
}

export function setSelection(app: App, selection: Selection | null): void {
  app.stores.editor.setState({ selection })
}

/** Returns `selection`, or null if `project` no longer contains it. */
function validateSelection(project: Project, selection: Selection | null): Selection | null {
  if (selection === null) return null
  const track = findTrack(project, selection.trackId)
  if (track === undefined) return null
  return selection.clipId === null || track.clips.some((clip) => clip.id === selection.clipId) ? selection : null
}

function commitProject(app: App, project: Project, undoStack: readonly Project[], redoStack: readonly Project[]): void {
  putProject(app, project)
  app.stores.editor.setState((state) => ({
    undoStack,
    redoStack,
    selection: validateSelection(project, state.selection),
  }))
}

/** Applies `edit` to the open project as one undo entry. An `edit` that returns its argument adds none. */
export function editProject(app: App, edit: (project: Project) => Project): void {
  const project = getOpenProject(app)
  if (project === undefined) return
  const editedProject = edit(project)
  if (editedProject === project) return
  const { undoStack } = app.stores.editor.getState()
  commitProject(app, editedProject, [...undoStack, project].slice(-MAX_UNDO_DEPTH), [])
}

export function undoEdit(app: App): void {
  const { undoStack, redoStack } = app.stores.editor.getState()
  const project = getOpenProject(app)
  const previousProject = undoStack.at(-1)
  if (project === undefined || previousProject === undefined) return
  commitProject(app, previousProject, undoStack.slice(0, -1), [...redoStack, project])
}

export function redoEdit(app: App): void {
  const { undoStack, redoStack } = app.stores.editor.getState()
  const project = getOpenProject(app)
  const nextProject = redoStack.at(-1)
  if (project === undefined || nextProject === undefined) return
  commitProject(app, nextProject, [...undoStack, project], redoStack.slice(0, -1))
}

export function clearUndoHistory(app: App): void {
  app.stores.editor.setState({ undoStack: [], redoStack: [] })
}
