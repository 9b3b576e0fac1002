import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface ExportsState {
  status: LoadStatus
}

export function createExportsStore(): StoreApi<ExportsState> {
  return createStore<ExportsState>(() => ({ status: 'loading' }))
}
