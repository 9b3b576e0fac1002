import { createContext, use } from 'react'
import { type ExtractState, useStore } from 'zustand'

import type { Stores } from '@/store/stores'

import type { App } from './app'

export const AppContext = createContext<App | null>(null)

export function useApp(): App {
  const app = use(AppContext)
  if (app === null) throw new Error('useApp requires an AppContext provider')
  return app
}

/** Subscribes to a store. `selector` must return a primitive or an object that is already in the state. */
export function useStoreState<Name extends keyof Stores, Selected>(
  storeName: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selected,
): Selected {
  return useStore(useApp().stores[storeName], selector)
}
