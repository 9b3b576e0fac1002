import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { App } from '@/core/app'

import { createEmitter, type Emitter } from '../emitter'
import { type FaultStore, NO_FAULTS } from '../faults'

/** The inputs of the simulated phone. The fault panel and the end-to-end tests operate them. */
export interface PreviewControls {
  faults: FaultStore
  interruptions: Emitter
  backgrounding: Emitter
}

declare global {
  interface Window {
    previewControls: PreviewControls
    previewApp: App
  }
}

export function createPreviewControls(): PreviewControls {
  return {
    // Faults survive a reload, as a phone's conditions survive a restart of the app.
    faults: createStore(persist(() => NO_FAULTS, { name: 'faults', storage: createJSONStorage(() => sessionStorage) })),
    interruptions: createEmitter(),
    backgrounding: createEmitter(),
  }
}
