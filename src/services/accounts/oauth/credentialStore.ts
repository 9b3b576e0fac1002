import { z } from 'zod'

import { parseJson } from '../../documents'
import type { SecureStore } from '../../keyValueStore'

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  expiresAtMs: z.number(),
})
export type Tokens = z.infer<typeof tokensSchema>

const credentialsSchema = z.object({
  formatVersion: z.literal(1),
  connection: z.object({ accountLabel: z.string(), connectedAt: z.iso.datetime() }),
  tokens: tokensSchema,
})
export type Credentials = z.infer<typeof credentialsSchema>

interface CredentialStore {
  /** Returns null if the credentials are absent or unreadable. */
  loadCredentials: () => Promise<Credentials | null>
  /** If the write fails, the credentials still apply until the app ends. */
  saveCredentials: (credentials: Credentials) => Promise<void>
  deleteCredentials: () => Promise<void>
}

export function createCredentialStore(secureStore: SecureStore, key: string): CredentialStore {
  let unsavedCredentials: Credentials | null = null
  return {
    loadCredentials: async () => {
      const text = await secureStore.getItem(key)
      return unsavedCredentials ?? credentialsSchema.safeParse(parseJson(text ?? '')).data ?? null
    },
    saveCredentials: async (credentials) => {
      unsavedCredentials = credentials
      await secureStore.setItem(key, JSON.stringify(credentials))
      unsavedCredentials = null
    },
    deleteCredentials: async () => {
      await secureStore.removeItem(key)
      unsavedCredentials = null
    },
  }
}
