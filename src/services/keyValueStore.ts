/** Persistent strings. A write replaces the whole value or fails and leaves the previous one. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
  getAllKeys: () => Promise<string[]>
}

/** The Keychain on iOS and the Keystore on Android. */
export type SecureStore = Omit<KeyValueStore, 'getAllKeys'>
