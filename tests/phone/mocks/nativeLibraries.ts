import { createEmitter } from '../../../dev/emitter'
import { createFaultStore } from '../../../dev/faults'
import { createMemoryTable } from '../../../dev/storage/table'
import { createTableKeyValueStore } from '../../../dev/storage/tableKeyValueStore'
import { base64Mock, createNativeFilesMock, deleteDeviceDirectories } from './nativeFiles'

afterAll(deleteDeviceDirectories)

function createKeychainMock() {
  const credentialsByService = new Map()
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getAllGenericPasswordServices: async () => [...credentialsByService.keys()],
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
    setGenericPassword: async (username, password, { service }) => {
      credentialsByService.set(service, { username, password })
      return { service }
    },
  }
}

/** Replaces the native libraries for the modules that are required afterwards, and returns the simulated phone. */
export function mockNativeLibraries(platform) {
  const audioEvents = { interruption: createEmitter(), routeChange: createEmitter(), becomingNoisy: createEmitter() }
  const phone = {
    audioEvents,
    files: createNativeFilesMock(platform),
    asyncStorage: createTableKeyValueStore(createMemoryTable(), createFaultStore()),
    keychain: createKeychainMock(),
    shareSheet: { open: jest.fn(async () => ({ success: true })) },
    mailer: { mail: jest.fn((_options, callback) => callback(null, 'sent')) },
    audioManager: {
      setAudioSessionOptions: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: (name, listener) => ({ remove: audioEvents[name].subscribe(listener) }),
    },
    mediaModule: {
      encodeM4a: jest.fn(async () => {}),
      saveDocuments: jest.fn(async () => true),
      setKeepAwake: jest.fn(),
      onAudioBecomingNoisy: (listener) => ({ remove: audioEvents.becomingNoisy.subscribe(listener) }),
    },
  }
  jest.doMock('react-native-fs', () => phone.files)
  jest.doMock('react-native-quick-base64', () => base64Mock)
  jest.doMock('react-native-keychain', () => phone.keychain)
  jest.doMock('react-native-share', () => phone.shareSheet)
  jest.doMock('react-native-mail', () => phone.mailer)
  jest.doMock('react-native-audio-api', () => ({ AudioManager: phone.audioManager }))
  jest.doMock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => phone.asyncStorage }))
  jest.doMock('../../../src/platform/specs/NativeTrunklineMedia', () => phone.mediaModule)
  return phone
}

/** Like `mockNativeLibraries`, for a test that runs without React Native. Reloads the modules under test. */
export function mockPlatform(platform) {
  jest.resetModules()
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }))
  return mockNativeLibraries(platform)
}
