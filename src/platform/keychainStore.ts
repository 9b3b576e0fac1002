import * as keychain from 'react-native-keychain'

import type { ErrorLogger } from '@/services/device'
import type { KeyValueStore, SecureStore } from '@/services/keyValueStore'

const INSTALLATION_KEY = 'keychainInitialized'

/** iOS keeps keychain items after the app is deleted, so a new installation would inherit the previous accounts. */
async function resetOnFirstLaunch(keyValueStore: KeyValueStore): Promise<void> {
  if ((await keyValueStore.getItem(INSTALLATION_KEY)) !== null) return
  for (const service of await keychain.getAllGenericPasswordServices()) {
    await keychain.resetGenericPassword({ service })
  }
  await keyValueStore.setItem(INSTALLATION_KEY, 'true')
}

/** Stores each value as the password of the keychain service named by its key. */
export function createKeychainStore(keyValueStore: KeyValueStore, logError: ErrorLogger): SecureStore {
  const initialization = resetOnFirstLaunch(keyValueStore).catch(logError)
  return {
    getItem: async (key) => {
      await initialization
      const credentials = await keychain.getGenericPassword({ service: key })
      return credentials === false ? null : credentials.password
    },
    setItem: async (key, value) => {
      await initialization
      const result = await keychain.setGenericPassword(key, value, {
        service: key,
        // A token can be refreshed while the screen is locked, and must not be restored to another phone.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      if (result === false) throw new Error(`The keychain did not store service "${key}"`)
    },
    removeItem: async (key) => {
      await initialization
      await keychain.resetGenericPassword({ service: key })
    },
  }
}
