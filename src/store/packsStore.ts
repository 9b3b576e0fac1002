import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface PacksState {
  status: LoadStatus
}

export function createPacksStore(): StoreApi<PacksState> {
  return createStore<PacksState>(() => ({ status: 'loading' }))
}
