import { type AudioEngine, createAudioEngine } from '@/audio/audioEngine'
import type { Services } from '@/services/services'
import { createStores, type Stores } from '@/store/stores'

import { type Autosave, createAutosave } from './projects/autosave'

/** The dependencies of the use cases, each of which takes it as its first argument. */
export interface App {
  services: Services
  stores: Stores
  audio: AudioEngine
  autosave: Autosave
}

export function createApp(services: Services): App {
  const stores = createStores()
  return { services, stores, audio: createAudioEngine(services), autosave: createAutosave(services, stores.projects) }
}
