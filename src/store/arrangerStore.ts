import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface ArrangerState {
  status: LoadStatus
}

export function createArrangerStore(): StoreApi<ArrangerState> {
  return createStore<ArrangerState>(() => ({ status: 'loading' }))
}
