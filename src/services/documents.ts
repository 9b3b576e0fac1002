// Versioned JSON documents in the key-value store, validated on load.
import { z } from 'zod'

import type { KeyValueStore } from './keyValueStore'

const CURRENT_FORMAT_VERSION = 1
const BACKUP_KEY_PREFIX = 'unreadable/'

interface VersionedDocument {
  formatVersion: number
}

export interface UnreadableDocument {
  key: string
  reason: 'corrupt' | 'newerVersion'
  /** The document's `name` field, if it has a legible one. */
  name: string | null
}

export interface DocumentList<Document> {
  documents: Document[]
  unreadableDocuments: UnreadableDocument[]
}

const headerSchema = z
  .object({ formatVersion: z.number().catch(CURRENT_FORMAT_VERSION), name: z.string().min(1).nullable().catch(null) })
  .catch({ formatVersion: CURRENT_FORMAT_VERSION, name: null })

/** Returns undefined, which no schema accepts, if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

function describeUnreadableDocument(key: string, json: unknown): UnreadableDocument {
  const { formatVersion, name } = headerSchema.parse(json)
  return { key, name, reason: formatVersion > CURRENT_FORMAT_VERSION ? 'newerVersion' : 'corrupt' }
}

/** Loads every document whose key starts with `keyPrefix`. One that fails `schema` is reported and left unchanged. */
export async function loadDocuments<Document extends VersionedDocument>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Document>,
): Promise<DocumentList<Document>> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
  const texts = await Promise.allSettled(keys.map((key) => store.getItem(key)))
  const list: DocumentList<Document> = { documents: [], unreadableDocuments: [] }
  keys.forEach((key, index) => {
    const text = texts[index]
    const json = text?.status === 'fulfilled' ? parseJson(text.value ?? '') : undefined
    const result = schema.safeParse(json)
    if (result.success) list.documents.push(result.data)
    else list.unreadableDocuments.push(describeUnreadableDocument(key, json))
  })
  return list
}

/**
 * Loads a document that has a fixed key, such as the settings. Returns null if it is absent or unreadable.
 * An unreadable value is copied to a backup key, because the next save replaces it.
 */
export async function loadDocument<Document extends VersionedDocument>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Document>,
): Promise<Document | null> {
  const text = await store.getItem(key)
  if (text === null) return null
  const result = schema.safeParse(parseJson(text))
  if (result.success) return result.data
  await store.setItem(BACKUP_KEY_PREFIX + key, text)
  return null
}

export function saveDocument(store: KeyValueStore, key: string, document: VersionedDocument): Promise<void> {
  return store.setItem(key, JSON.stringify(document))
}
