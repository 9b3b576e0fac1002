import type { StoreApi } from 'zustand'

import { AUTOSAVE_DELAY_MS } from '@/config/limits'
import { removeProject, saveProject } from '@/services/projectRepository'
import { createSerialQueue } from '@/services/serialQueue'
import type { Services } from '@/services/services'
import type { ProjectsState } from '@/store/projectsStore'

/** The only writer of stored projects. Writes run one at a time, so an older one never completes after a newer one. */
export interface Autosave {
  /** Saves every unsaved project now. Never rejects: a failure sets `hasSaveFailed` and is retried. */
  flushProjects: () => Promise<void>
  /** Removes the project from storage and then from the store. */
  deleteProject: (projectId: string) => Promise<void>
}

export function createAutosave(services: Services, store: StoreApi<ProjectsState>): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined
  const enqueueWrite = createSerialQueue()

  /** A running timer is not restarted, so continuous editing cannot postpone the save. */
  function scheduleFlush(): void {
    if (store.getState().unsavedProjectIds.length === 0) return
    timer ??= setTimeout(() => void flushProjects(), AUTOSAVE_DELAY_MS)
  }

  function markSaved(projectId: string): void {
    store.setState((state) => ({ unsavedProjectIds: state.unsavedProjectIds.filter((id) => id !== projectId) }))
  }

  async function saveUnsavedProjects(): Promise<void> {
    let hasSaveFailed = false
    for (const projectId of store.getState().unsavedProjectIds) {
      const project = store.getState().projects[projectId]
      try {
        if (project !== undefined) await saveProject(services.keyValueStore, project)
        // A project that was edited during the write stays unsaved.
        if (store.getState().projects[projectId] === project) markSaved(projectId)
      } catch (error) {
        services.logError(error)
        hasSaveFailed = true
      }
    }
    store.setState({ hasSaveFailed })
  }

  function flushProjects(): Promise<void> {
    clearTimeout(timer)
    timer = undefined
    return enqueueWrite(saveUnsavedProjects)
  }

  function deleteProject(projectId: string): Promise<void> {
    return enqueueWrite(async () => {
      await removeProject(services.keyValueStore, projectId)
      store.setState((state) => {
        const { [projectId]: _deletedProject, ...projects } = state.projects
        return { projects }
      })
    })
  }

  store.subscribe(scheduleFlush)
  services.lifecycle.subscribeToBackground(() => void flushProjects())
  return { flushProjects, deleteProject }
}
