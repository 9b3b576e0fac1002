import { createStore, type StoreApi } from 'zustand'

import type { ExportRecord } from '@/domain/exports/exportRecord'
import type { UnreadableDocument } from '@/services/documents'

import type { LoadStatus } from './loadStatus'

export interface ExportsState {
  status: LoadStatus
  records: Readonly<Record<string, ExportRecord>>
  unreadableExports: readonly UnreadableDocument[]
  /** Records whose last write failed. */
  unsavedExportIds: readonly string[]
}

export function createExportsStore(): StoreApi<ExportsState> {
  return createStore<ExportsState>(() => ({
    status: 'loading',
    records: {},
    unreadableExports: [],
    unsavedExportIds: [],
  }))
}
