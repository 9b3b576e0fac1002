import { createStore, type StoreApi } from 'zustand'

import type { SamplesById } from '@/domain/sample'

import type { LoadStatus } from './loadStatus'

export interface LibraryState {
  status: LoadStatus
  samples: SamplesById
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({ status: 'loading', samples: {} }))
}
