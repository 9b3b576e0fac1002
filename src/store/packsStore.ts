import { createStore, type StoreApi } from 'zustand'

import type { LocalPack } from '@/domain/library/packSamples'
import type { PackDownload } from '@/domain/library/samplePack'
import type { PackIndexEntry } from '@/domain/packManifest'

interface DownloadTask {
  controller: AbortController
  completion: Promise<void>
}

export interface PacksState {
  localPacks: readonly LocalPack[]
  /** The latest known list of the server's packs. */
  index: readonly PackIndexEntry[]
  /** The running and the failed downloads, by pack id. */
  downloads: Readonly<Record<string, PackDownload>>
  /** The running downloads, by pack id. Changes without notifying subscribers. */
  tasks: Map<string, DownloadTask>
}

export function createPacksStore(): StoreApi<PacksState> {
  return createStore<PacksState>(() => ({ localPacks: [], index: [], downloads: {}, tasks: new Map() }))
}
