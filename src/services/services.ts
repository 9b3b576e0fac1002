import type { AccountServices } from './accounts/accountServices'
import type { AudioBackend, AudioSession } from './audio/audioBackend'
import type { AppLifecycle, Display, ErrorLogger, ExternalLinks, Haptics, NetworkMonitor } from './device'
import type { FileSystem } from './fileSystem'
import type { KeyValueStore, SecureStore } from './keyValueStore'
import type { M4aEncoder } from './m4aEncoder'
import type { Navigator } from './navigator'
import type { SystemShare } from './systemShare'

/** The facilities of the device. The account adapters are built on them. */
export interface DeviceServices {
  keyValueStore: KeyValueStore
  secureStore: SecureStore
  fileSystem: FileSystem
  audioBackend: AudioBackend
  audioSession: AudioSession
  m4aEncoder: M4aEncoder
  systemShare: SystemShare
  navigator: Navigator
  lifecycle: AppLifecycle
  network: NetworkMonitor
  haptics: Haptics
  links: ExternalLinks
  display: Display
  logError: ErrorLogger
}

export type StorageServices = Pick<DeviceServices, 'fileSystem' | 'keyValueStore'>

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices, AccountServices {
  /** Null when the build configuration names no pack server. */
  packServerUrl: string | null
}
