// Android's SQLite cursor cannot read a row above 2 MB, although it writes one without an error.
import { createId } from '@/domain/id'
import type { KeyValueStore } from '@/services/keyValueStore'
import { createSerialQueue } from '@/services/serialQueue'

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk takes at most 1.5 MB. */
const MAX_CHUNK_LENGTH = 500_000
const CHUNK_KEY_PREFIX = 'chunk/'
/** A stored value with this prefix is an index: the JSON list of its chunks' keys follows. */
const INDEX_PREFIX = 'chunks:'

function getChunkKeyPrefix(key: string): string {
  return `${CHUNK_KEY_PREFIX}${encodeURIComponent(key)}/`
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff
}

/** Keeps each surrogate pair in one chunk, because half of a pair has no UTF-8 encoding. */
function splitIntoChunks(value: string): string[] {
  const chunks: string[] = []
  let startIndex = 0
  while (startIndex < value.length) {
    const maxEndIndex = startIndex + MAX_CHUNK_LENGTH
    const endIndex = isHighSurrogate(value.charCodeAt(maxEndIndex - 1)) ? maxEndIndex - 1 : maxEndIndex
    chunks.push(value.slice(startIndex, endIndex))
    startIndex = endIndex
  }
  return chunks
}

function parseIndex(storedValue: string | null): string[] | null {
  return storedValue?.startsWith(INDEX_PREFIX) ? (JSON.parse(storedValue.slice(INDEX_PREFIX.length)) as string[]) : null
}

async function readValue(store: KeyValueStore, key: string): Promise<string | null> {
  const storedValue = await store.getItem(key)
  const chunkKeys = parseIndex(storedValue)
  if (chunkKeys === null) return storedValue
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => store.getItem(chunkKey)))
  if (chunks.includes(null)) throw new Error(`Chunk ${chunks.indexOf(null)} of key "${key}" is missing`)
  return chunks.join('')
}

/** The chunks get new keys and the index is written last, so a failure leaves the previous value intact. */
async function writeValue(store: KeyValueStore, key: string, value: string): Promise<void> {
  if (value.length <= MAX_CHUNK_LENGTH && !value.startsWith(INDEX_PREFIX)) return store.setItem(key, value)
  const chunkKeys: string[] = []
  for (const chunk of splitIntoChunks(value)) {
    const chunkKey = getChunkKeyPrefix(key) + createId()
    await store.setItem(chunkKey, chunk)
    chunkKeys.push(chunkKey)
  }
  await store.setItem(key, INDEX_PREFIX + JSON.stringify(chunkKeys))
}

/** Removes the chunks of earlier values of `key`, and those of a write that failed or was interrupted. */
async function removeUnreferencedChunks(store: KeyValueStore, key: string): Promise<void> {
  const chunkKeyPrefix = getChunkKeyPrefix(key)
  const chunkKeys = (await store.getAllKeys()).filter((storedKey) => storedKey.startsWith(chunkKeyPrefix))
  if (chunkKeys.length === 0) return
  const referencedKeys = parseIndex(await store.getItem(key)) ?? []
  for (const chunkKey of chunkKeys) {
    if (!referencedKeys.includes(chunkKey)) await store.removeItem(chunkKey)
  }
}

/** Returns a store that keeps a large value in several rows of `store`. */
export function createChunkedKeyValueStore(store: KeyValueStore): KeyValueStore {
  // No operation may remove the chunks that another is reading or writing.
  const enqueueOperation = createSerialQueue()

  function enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    // A failed cleanup does not change the outcome of the write, and the next write of `key` repeats it.
    return enqueueOperation(() => write().finally(() => Promise.allSettled([removeUnreferencedChunks(store, key)])))
  }

  return {
    getItem: (key) => enqueueOperation(() => readValue(store, key)),
    setItem: (key, value) => enqueueWrite(key, () => writeValue(store, key, value)),
    removeItem: (key) => enqueueWrite(key, () => store.removeItem(key)),
    getAllKeys: () =>
      enqueueOperation(async () => (await store.getAllKeys()).filter((key) => !key.startsWith(CHUNK_KEY_PREFIX))),
  }
}
