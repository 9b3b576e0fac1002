import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface ConnectionsState {
  status: LoadStatus
}

export function createConnectionsStore(): StoreApi<ConnectionsState> {
  return createStore<ConnectionsState>(() => ({ status: 'loading' }))
}
