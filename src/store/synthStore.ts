import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface SynthState {
  status: LoadStatus
}

export function createSynthStore(): StoreApi<SynthState> {
  return createStore<SynthState>(() => ({ status: 'loading' }))
}
