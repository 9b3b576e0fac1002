import { createStore, type StoreApi } from 'zustand'

const LOW_FREE_BYTES = 400 * 1024

/** Failures that the stand-ins simulate. */
export interface Faults {
  isOffline: boolean
  isStorageFull: boolean
  isStorageLow: boolean
  isTokenExpired: boolean
  hasNoMailAccount: boolean
  upload: 'normal' | 'refused' | 'stalled'
  packDownload: 'normal' | 'slow' | 'dropped' | 'corrupt'
}

export const NO_FAULTS: Faults = {
  isOffline: false,
  isStorageFull: false,
  isStorageLow: false,
  isTokenExpired: false,
  hasNoMailAccount: false,
  upload: 'normal',
  packDownload: 'normal',
}

export type FaultStore = StoreApi<Faults>

export function createFaultStore(): FaultStore {
  return createStore<Faults>(() => NO_FAULTS)
}

export function assertStorageAvailable(faults: FaultStore): void {
  if (faults.getState().isStorageFull) throw new Error('ENOSPC: no space left on device')
}

export function limitFreeBytes(faults: FaultStore, freeBytes: number): number {
  const { isStorageFull, isStorageLow } = faults.getState()
  if (isStorageFull) return 0
  return isStorageLow ? LOW_FREE_BYTES : freeBytes
}
