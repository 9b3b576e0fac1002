import { createChunkedKeyValueStore } from './chunkedKeyValueStore'

const ROW_LIMIT_BYTES = 2 * 1024 * 1024
const LARGE_VALUE = '€'.repeat(1_200_000)

/** Stores UTF-8 and, like Android, rejects an oversized row when it is read. */
function createStores() {
  const rows = new Map()
  const database = {
    getItem: async (key) => {
      if (rows.get(key)?.length > ROW_LIMIT_BYTES) throw new Error('Row too big to fit into CursorWindow')
      return rows.get(key)?.toString() ?? null
    },
    setItem: async (key, value) => void rows.set(key, Buffer.from(value)),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
  }
  return { rows, database, store: createChunkedKeyValueStore(database) }
}

function failWritesAfter(database, writeCount) {
  const { setItem } = database
  let remainingCount = writeCount
  database.setItem = (key, value) => (remainingCount-- > 0 ? setItem(key, value) : Promise.reject(new Error('ENOSPC')))
}

test.each([
  ['a small value', 'text'],
  ['a value above the row limit', LARGE_VALUE],
  ['a surrogate pair at a chunk boundary', `a${'🔥'.repeat(300_000)}`],
  ['a value that looks like an index', 'chunks:["absent"]'],
])('reads back %s', async (_description, value) => {
  const { store } = createStores()

  await store.setItem('key', value)

  expect((await store.getItem('key')) === value).toBe(true)
})

test('does not list the keys of chunks', async () => {
  const { store } = createStores()

  await store.setItem('key', LARGE_VALUE)

  expect(await store.getAllKeys()).toEqual(['key'])
})

test.each([0, 1, 2, 3])('keeps the previous value when a save fails after %i of its 4 writes', async (writeCount) => {
  const { store, database } = createStores()
  const previousValue = 'a'.repeat(600_000)
  await store.setItem('key', previousValue)
  failWritesAfter(database, writeCount)

  await expect(store.setItem('key', LARGE_VALUE)).rejects.toThrow('ENOSPC')

  expect((await store.getItem('key')) === previousValue).toBe(true)
})

test('leaves no row of a removed value', async () => {
  const { store, rows } = createStores()
  await store.setItem('key', LARGE_VALUE)

  await store.removeItem('key')

  expect(rows.size).toBe(0)
})

test('leaves only the later of two concurrent writes', async () => {
  const { store, rows } = createStores()

  await Promise.all([store.setItem('key', LARGE_VALUE), store.setItem('key', 'later')])

  expect([...rows.values()].map(String)).toEqual(['later'])
})

test('rejects the read of a value that lost a chunk', async () => {
  const { store, rows } = createStores()
  await store.setItem('key', LARGE_VALUE)
  rows.delete([...rows.keys()][0])

  await expect(store.getItem('key')).rejects.toThrow('Chunk 0 of key "key" is missing')
})
