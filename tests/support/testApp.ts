import { readFile } from 'node:fs/promises'

import { createApp } from '@/core/app'
import { initializeApp } from '@/core/initializeApp'

import { createFakeAccountServices } from '../../dev/accounts/fakeAccountServices'
import { ASSET_DIRECTORIES } from '../../dev/assetDirectories'
import { createEmitter } from '../../dev/emitter'
import { createFakeNetworkMonitor } from '../../dev/fakeNetworkMonitor'
import { createFaultStore } from '../../dev/faults'
import { createFakeSharingServices } from '../../dev/sharing/fakeSharingServices'
import { createMemoryTable } from '../../dev/storage/table'
import { createTableFileSystem } from '../../dev/storage/tableFileSystem'
import { createTableKeyValueStore } from '../../dev/storage/tableKeyValueStore'
import { createWasmAudioBackend } from '../../dev/wasm/wasmAudioBackend'

async function readAsset({ root, path }) {
  return new Uint8Array(await readFile(`${ASSET_DIRECTORIES[root]}/${path}`))
}

/** Returns in-memory services, and in `controls` the inputs that simulate faults and system events. */
export function createTestServices(overrides = {}) {
  const controls = {
    faults: createFaultStore(),
    interruptions: createEmitter(),
    backgrounding: createEmitter(),
    urls: createEmitter(),
  }
  const { faults } = controls
  const fileSystem = overrides.fileSystem ?? createTableFileSystem(createMemoryTable(), readAsset, faults)
  const device = {
    keyValueStore: createTableKeyValueStore(createMemoryTable(), faults),
    secureStore: createTableKeyValueStore(createMemoryTable(), faults),
    fileSystem,
    audioBackend: overrides.audioBackend ?? createWasmAudioBackend(fileSystem),
    audioSession: { subscribeToInterruptions: controls.interruptions.subscribe },
    ...createFakeSharingServices(fileSystem, faults),
    navigator: { pushScreen: jest.fn(), popScreen: jest.fn() },
    lifecycle: { subscribeToBackground: controls.backgrounding.subscribe },
    network: createFakeNetworkMonitor(faults),
    haptics: { playFeedback: jest.fn() },
    links: { openUrl: jest.fn(async () => {}), subscribeToUrls: controls.urls.subscribe },
    logError: jest.fn(),
    ...overrides,
  }
  return { ...device, ...createFakeAccountServices(device, faults), packServerUrl: null, ...overrides, controls }
}

/** Starts the app without screens. Passing the `services` of another app simulates a restart. */
export async function startTestApp(services = createTestServices()) {
  const app = createApp(services)
  await initializeApp(app)
  return app
}
