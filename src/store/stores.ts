import type { StoreApi } from 'zustand'

import type { Settings } from '@/domain/settings'

import { type ArrangerState, createArrangerStore } from './arrangerStore'
import { type ConnectionsState, createConnectionsStore } from './connectionsStore'
import { createDoubleTapStore, type DoubleTapState } from './doubleTapStore'
import { createEditorStore, type EditorState } from './editorStore'
import { createExportsStore, type ExportsState } from './exportsStore'
import { createImportsStore, type ImportsState } from './importsStore'
import { createLibraryStore, type LibraryState } from './libraryStore'
import { createNetworkStore, type NetworkState } from './networkStore'
import { createPacksStore, type PacksState } from './packsStore'
import { createPlaybackStore, type PlaybackState } from './playbackStore'
import { createProjectsStore, type ProjectsState } from './projectsStore'
import { createSettingsStore } from './settingsStore'
import { createSynthStore, type SynthState } from './synthStore'
import { createToastStore, type ToastState } from './toastStore'

export interface Stores {
  arranger: StoreApi<ArrangerState>
  connections: StoreApi<ConnectionsState>
  doubleTap: StoreApi<DoubleTapState>
  editor: StoreApi<EditorState>
  exports: StoreApi<ExportsState>
  imports: StoreApi<ImportsState>
  library: StoreApi<LibraryState>
  network: StoreApi<NetworkState>
  packs: StoreApi<PacksState>
  playback: StoreApi<PlaybackState>
  projects: StoreApi<ProjectsState>
  settings: StoreApi<Settings>
  synth: StoreApi<SynthState>
  toast: StoreApi<ToastState>
}

export function createStores(): Stores {
  return {
    arranger: createArrangerStore(),
    connections: createConnectionsStore(),
    doubleTap: createDoubleTapStore(),
    editor: createEditorStore(),
    exports: createExportsStore(),
    imports: createImportsStore(),
    library: createLibraryStore(),
    network: createNetworkStore(),
    packs: createPacksStore(),
    playback: createPlaybackStore(),
    projects: createProjectsStore(),
    settings: createSettingsStore(),
    synth: createSynthStore(),
    toast: createToastStore(),
  }
}
