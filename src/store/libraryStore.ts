import { LRUCache } from 'lru-cache'
import { createStore, type StoreApi } from 'zustand'

import type { SamplesById } from '@/domain/sample'
import type { UnreadableDocument } from '@/services/documents'

import type { LoadStatus } from './loadStatus'

/** The peaks of about three hours of audio. */
const PEAKS_CACHE_SIZE_BYTES = 4 * 1024 * 1024

/** Keyed by sample id. The context of a fetch reads the file, and concurrent fetches of one id share that read. */
type PeaksCache = LRUCache<string, Uint8Array, () => Promise<Uint8Array>>

function createPeaksCache(): PeaksCache {
  return new LRUCache({
    maxSize: PEAKS_CACHE_SIZE_BYTES,
    sizeCalculation: (peaks) => Math.max(1, peaks.length),
    fetchMethod: (_sampleId, _stalePeaks, { context: readPeaks }) => readPeaks(),
    ignoreFetchAbort: true,
  })
}

export interface LibraryState {
  status: LoadStatus
  /** In catalog order, followed by the user's samples from oldest to newest. */
  samples: SamplesById
  unreadableSamples: readonly UnreadableDocument[]
  favoriteIds: ReadonlySet<string>
  /** Changes without notifying subscribers. */
  peaksCache: PeaksCache
}

export function createLibraryStore(): StoreApi<LibraryState> {
  return createStore<LibraryState>(() => ({
    status: 'loading',
    samples: {},
    unreadableSamples: [],
    favoriteIds: new Set(),
    peaksCache: createPeaksCache(),
  }))
}
