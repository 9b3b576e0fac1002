import { createStore, type StoreApi } from 'zustand'

import type { CloudFile } from '@/services/accounts/cloudFiles'

export type ImportPhase =
  | { status: 'queued' | 'converting' }
  | { status: 'downloading'; progress: number }
  | { status: 'imported'; sampleId: string }
  /** A failed import can be retried, and a refused one cannot. */
  | { status: 'failed' | 'refused'; message: string }

export interface ImportTask {
  file: CloudFile
  phase: ImportPhase
  controller: AbortController
}

export interface ImportsState {
  /** In processing order. A finished task stays until the user dismisses the results. */
  tasks: readonly ImportTask[]
  isRunning: boolean
  isScreenOpen: boolean
}

export function createImportsStore(): StoreApi<ImportsState> {
  return createStore<ImportsState>(() => ({ tasks: [], isRunning: false, isScreenOpen: false }))
}
