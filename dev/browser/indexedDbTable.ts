import { openDB } from 'idb'

import type { Table } from '../storage/table'

export function createIndexedDbTable<Value>(databaseName: string): Table<Value> {
  const database = openDB<{ values: { key: string; value: Value } }>(databaseName, 1, {
    upgrade: (connection) => void connection.createObjectStore('values'),
  })
  return {
    getValue: async (key) => (await database).get('values', key),
    setValue: async (key, value) => (await database).put('values', value, key),
    deleteValue: async (key) => (await database).delete('values', key),
    listKeys: async () => (await database).getAllKeys('values'),
  }
}
