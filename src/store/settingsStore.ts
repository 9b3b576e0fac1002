import { createStore, type StoreApi } from 'zustand'

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'

export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>(() => DEFAULT_SETTINGS)
}
