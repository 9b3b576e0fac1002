import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface ImportsState {
  status: LoadStatus
}

export function createImportsStore(): StoreApi<ImportsState> {
  return createStore<ImportsState>(() => ({ status: 'loading' }))
}
