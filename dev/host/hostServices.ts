import type { DeviceServices, Services } from '@/services/services'

import { createFakeAccountServices } from '../accounts/fakeAccountServices'
import { createEmitter } from '../emitter'
import { createFakeNetworkMonitor } from '../fakeNetworkMonitor'
import { createFaultStore } from '../faults'
import { createFakeSharingServices } from '../sharing/fakeSharingServices'
import { createMemoryTable } from '../storage/table'
import { createTableKeyValueStore } from '../storage/tableKeyValueStore'
import { createHostEngine, type HostEngine } from './hostEngine'

function throwNoScreen(): never {
  throw new Error('The Linux host has no screen')
}

/** Services for running the app's use cases on the phone's audio engine, without screens. */
export function createHostServices(): Services & HostEngine {
  const engine = createHostEngine()
  const faults = createFaultStore()
  const { subscribe: subscribeToNothing } = createEmitter()
  const device: DeviceServices & HostEngine = {
    ...engine,
    ...createFakeSharingServices(engine.fileSystem, faults),
    keyValueStore: createTableKeyValueStore(createMemoryTable(), faults),
    secureStore: createTableKeyValueStore(createMemoryTable(), faults),
    audioSession: { subscribeToInterruptions: subscribeToNothing },
    lifecycle: { subscribeToBackground: subscribeToNothing },
    network: createFakeNetworkMonitor(faults),
    haptics: { playFeedback: () => undefined },
    links: { openUrl: throwNoScreen, subscribeToUrls: createEmitter<[url: string]>().subscribe },
    display: { SafeAreaProvider: throwNoScreen, getFontScale: throwNoScreen },
    navigator: {
      showRoot: throwNoScreen,
      interceptBack: throwNoScreen,
      setWindowStyle: throwNoScreen,
      // Use cases navigate as a side effect.
      pushScreen: () => undefined,
      popScreen: () => undefined,
    },
    logError: console.error,
  }
  return { ...device, ...createFakeAccountServices(device, faults), packServerUrl: null }
}
