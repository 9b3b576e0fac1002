import { createStore, type StoreApi } from 'zustand'

import type { LocalPack } from '@/domain/library/packSamples'

export interface PacksState {
  localPacks: readonly LocalPack[]
}

export function createPacksStore(): StoreApi<PacksState> {
  return createStore<PacksState>(() => ({ localPacks: [] }))
}
