import { createStore, type StoreApi } from 'zustand'

import type { SnapMode } from '@/domain/edits/snap'

export interface ArrangerState {
  snapMode: SnapMode
  /** Whether the timeline scrolls to keep the playhead in view during playback. */
  followsPlayhead: boolean
}

export function createArrangerStore(): StoreApi<ArrangerState> {
  return createStore<ArrangerState>(() => ({ snapMode: 'beat', followsPlayhead: true }))
}
