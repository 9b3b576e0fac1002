import { createStore, type StoreApi } from 'zustand'

import type { ExportOptions } from '@/domain/exports/exportPlan'
import type { ExportRecord } from '@/domain/exports/exportRecord'
import type { Project } from '@/domain/project'
import type { UnreadableDocument } from '@/services/documents'

import type { LoadStatus } from './loadStatus'

export interface RunningTask {
  /** In [0, 1]. */
  progress: number
  controller: AbortController
}

export interface ExportJob extends RunningTask {
  /** The project as it was when the job started. */
  project: Project
  options: ExportOptions
  phase: 'rendering' | 'encoding' | 'canceling'
}

export type ExportOutcome = { status: 'completed'; record: ExportRecord } | { status: 'failed'; message: string }

export interface ExportsState {
  status: LoadStatus
  records: Readonly<Record<string, ExportRecord>>
  unreadableExports: readonly UnreadableDocument[]
  /** Records whose last write failed. */
  unsavedExportIds: readonly string[]
  /** One job runs at a time. */
  job: ExportJob | null
  /** The project whose export screen is open. */
  watchedProjectId: string | null
  /** The result of the latest job of the watched project. */
  outcome: ExportOutcome | null
  /** By export id. */
  uploads: Readonly<Record<string, RunningTask>>
}

export function createExportsStore(): StoreApi<ExportsState> {
  return createStore<ExportsState>(() => ({
    status: 'loading',
    records: {},
    unreadableExports: [],
    unsavedExportIds: [],
    job: null,
    watchedProjectId: null,
    outcome: null,
    uploads: {},
  }))
}
