import { createStore, type StoreApi } from 'zustand'

export interface NetworkState {
  isOnline: boolean
}

export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>(() => ({ isOnline: true }))
}
