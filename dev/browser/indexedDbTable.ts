import { openDB } from 'idb'

import type { Table } from '../storage/table'

export function createIndexedDbTable<Value>(databaseName: string): Table<Value> {
  const database = openDB<{ values: { key: string; value: Value } }>(databaseName, 1, {
    upgrade: (connection) => void connection.createObjectStore('values'),
  })
  // IndexedDB copies a whole value on each read, and a pack archive is read in many small ranges.
  let lastRead: { key: string; value: Promise<Value | undefined> } | undefined

  function invalidateRead(key: string): void {
    if (lastRead?.key === key) lastRead = undefined
  }

  return {
    getValue: (key) => {
      if (lastRead?.key !== key) lastRead = { key, value: database.then((connection) => connection.get('values', key)) }
      return lastRead.value
    },
    setValue: async (key, value) => {
      invalidateRead(key)
      return (await database).put('values', value, key)
    },
    deleteValue: async (key) => {
      invalidateRead(key)
      return (await database).delete('values', key)
    },
    listKeys: async () => (await database).getAllKeys('values'),
  }
}
