import { createStore, type StoreApi } from 'zustand'

/** Shared by all screens, because the first tap of a double tap can replace the screen. */
export interface DoubleTapState {
  /** The page position that currently ignores touches. */
  blockedPoint: { x: number; y: number } | null
}

export function createDoubleTapStore(): StoreApi<DoubleTapState> {
  return createStore<DoubleTapState>(() => ({ blockedPoint: null }))
}
