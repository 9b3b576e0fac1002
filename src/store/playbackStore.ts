import { createStore, type StoreApi } from 'zustand'

import type { LoadStatus } from './loadStatus'

export interface PlaybackState {
  status: LoadStatus
}

export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({ status: 'loading' }))
}
