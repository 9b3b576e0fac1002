// Installs `crypto.getRandomValues`, which Hermes lacks and which ids and sign-in need.
import 'react-native-get-random-values'

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import type { ErrorLogger } from '@/services/device'
import type { DiskFileSystem } from '@/services/fileSystem'
import type { Navigator } from '@/services/navigator'
import type { DeviceServices } from '@/services/services'

import { createNativeAudioBackend } from './audio/nativeAudioBackend'
import { createChunkedKeyValueStore } from './chunkedKeyValueStore'
import { createKeychainStore } from './keychainStore'
import { bindOutputToSystem, createPhoneAudioSession } from './phoneAudioSession'
import { createPhoneNetworkMonitor, phoneDisplay, phoneHaptics, phoneLifecycle, phoneLinks } from './phoneDevice'
import { phoneFileSystem } from './phoneFileSystem'
import { createPhoneM4aEncoder } from './phoneM4aEncoder'
import { createPhoneSystemShare } from './phoneSystemShare'

/** Writes to Logcat and to the iOS system log. */
export const logError: ErrorLogger = (error) => console.warn(error)

export function createPhoneDeviceServices(navigator: Navigator): DeviceServices & { fileSystem: DiskFileSystem } {
  const keyValueStore = createChunkedKeyValueStore(createAsyncStorage('trunkline'))
  return {
    keyValueStore,
    secureStore: createKeychainStore(keyValueStore, logError),
    fileSystem: phoneFileSystem,
    audioBackend: bindOutputToSystem(createNativeAudioBackend(phoneFileSystem)),
    audioSession: createPhoneAudioSession(),
    m4aEncoder: createPhoneM4aEncoder(phoneFileSystem),
    systemShare: createPhoneSystemShare(phoneFileSystem, logError),
    navigator,
    lifecycle: phoneLifecycle,
    network: createPhoneNetworkMonitor(),
    haptics: phoneHaptics,
    links: phoneLinks,
    display: phoneDisplay,
    logError,
  }
}
