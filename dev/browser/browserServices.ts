import type { ExternalLinks } from '@/services/device'
import type { FileLocation } from '@/services/fileSystem'
import type { DeviceServices, Services } from '@/services/services'

import { createFakeNetworkMonitor } from '../fakeNetworkMonitor'
import { createTableFileSystem } from '../storage/tableFileSystem'
import { createTableKeyValueStore } from '../storage/tableKeyValueStore'
import { createBrowserAccountServices, URL_CHANNEL_NAME } from './accounts/browserAccountServices'
import { createBrowserAudioBackend } from './audio/browserAudioBackend'
import { createBrowserDisplay } from './browserDisplay'
import { createIndexedDbTable } from './indexedDbTable'
import { getPackServerUrl } from './packs/packServerUrl'
import type { PreviewControls } from './previewControls'
import { createBrowserSharingServices } from './sharing/browserSharingServices'
import { createStackNavigator } from './stackNavigator'

async function fetchAsset({ root, path }: FileLocation): Promise<Uint8Array> {
  const response = await fetch(`/${root}/${path}`)
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`)
  return new Uint8Array(await response.arrayBuffer())
}

const browserLinks: ExternalLinks = {
  openUrl: (url) => {
    window.open(url, '_blank', 'noopener')
    return Promise.resolve()
  },
  subscribeToUrls: (listener) => {
    const channel = new BroadcastChannel(URL_CHANNEL_NAME)
    channel.addEventListener('message', (event: MessageEvent<string>) => listener(event.data))
    return () => channel.close()
  },
}

export function createBrowserServices(
  container: HTMLElement,
  { faults, interruptions, backgrounding }: PreviewControls,
): Services {
  const fileSystem = createTableFileSystem(createIndexedDbTable('files'), fetchAsset, faults)
  const device: DeviceServices = {
    keyValueStore: createTableKeyValueStore(createIndexedDbTable('keyValues'), faults),
    secureStore: createTableKeyValueStore(createIndexedDbTable('keychain'), faults),
    fileSystem,
    audioBackend: createBrowserAudioBackend(fileSystem),
    audioSession: { subscribeToInterruptions: interruptions.subscribe },
    ...createBrowserSharingServices(fileSystem, faults),
    navigator: createStackNavigator(container),
    lifecycle: { subscribeToBackground: backgrounding.subscribe },
    network: createFakeNetworkMonitor(faults),
    // A desktop browser has no haptic engine.
    haptics: { playFeedback: () => undefined },
    links: browserLinks,
    display: createBrowserDisplay(new URLSearchParams(location.search)),
    logError: console.warn,
  }
  return { ...device, ...createBrowserAccountServices(device, faults), packServerUrl: getPackServerUrl(faults) }
}
