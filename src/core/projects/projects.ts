import { createUniqueName } from '@/domain/name'
import { copyProject, type Project } from '@/domain/project'
import { songsText } from '@/lang/songs'
import { loadProjects } from '@/services/projectRepository'

import type { App } from '../app'
import { reportFailure } from '../toast'

export async function restoreProjects(app: App): Promise<void> {
  app.stores.projects.setState({ status: 'loading' })
  try {
    const { documents, unreadableDocuments } = await loadProjects(app.services.keyValueStore)
    const storedProjects = Object.fromEntries(documents.map((project) => [project.id, project]))
    app.stores.projects.setState((state) => ({
      status: 'ready',
      projects: { ...storedProjects, ...state.projects },
      unreadableProjects: unreadableDocuments,
    }))
  } catch (error) {
    app.services.logError(error)
    app.stores.projects.setState({ status: 'failed' })
  }
}

export function getProject(app: App, projectId: string): Project | undefined {
  return app.stores.projects.getState().projects[projectId]
}

export function listProjectNames(app: App): string[] {
  return Object.values(app.stores.projects.getState().projects).map((project) => project.name)
}

/** Inserts or replaces `project`, sets its `updatedAt` and schedules its save. Adds no undo entry. */
export function putProject(app: App, project: Project): void {
  app.stores.projects.setState(({ projects, unsavedProjectIds }) => ({
    projects: { ...projects, [project.id]: { ...project, updatedAt: new Date().toISOString() } },
    unsavedProjectIds: unsavedProjectIds.includes(project.id) ? unsavedProjectIds : [...unsavedProjectIds, project.id],
  }))
}

/** Inserts `project` and saves it without the autosave delay. */
export function addProject(app: App, project: Project): void {
  putProject(app, project)
  void app.autosave.flushProjects()
}

export function renameProject(app: App, project: Project, name: string): void {
  if (name !== project.name) putProject(app, { ...project, name })
}

export function duplicateProject(app: App, project: Project): void {
  const name = createUniqueName(songsText.getCopyName(project.name), listProjectNames(app))
  addProject(app, copyProject(project, name, new Date().toISOString()))
}

export async function deleteProject(app: App, projectId: string): Promise<void> {
  try {
    await app.autosave.deleteProject(projectId)
  } catch (error) {
    reportFailure(app, error, songsText.deleteFailed)
  }
}

export async function deleteUnreadableProject(app: App, key: string): Promise<void> {
  try {
    await app.services.keyValueStore.removeItem(key)
    app.stores.projects.setState((state) => ({
      unreadableProjects: state.unreadableProjects.filter((document) => document.key !== key),
    }))
  } catch (error) {
    reportFailure(app, error, songsText.deleteFailed)
  }
}
