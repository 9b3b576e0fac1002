import { createStore, type StoreApi } from 'zustand'

import type { Project } from '@/domain/project'
import type { UnreadableDocument } from '@/services/documents'

import type { LoadStatus } from './loadStatus'

export interface ProjectsState {
  status: LoadStatus
  projects: Readonly<Record<string, Project>>
  unreadableProjects: readonly UnreadableDocument[]
  /** Projects whose value in `projects` is newer than the stored one. */
  unsavedProjectIds: readonly string[]
  hasSaveFailed: boolean
}

export function createProjectsStore(): StoreApi<ProjectsState> {
  return createStore<ProjectsState>(() => ({
    status: 'loading',
    projects: {},
    unreadableProjects: [],
    unsavedProjectIds: [],
    hasSaveFailed: false,
  }))
}
