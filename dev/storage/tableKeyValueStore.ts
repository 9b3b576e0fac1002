import type { KeyValueStore } from '@/services/keyValueStore'

import { assertStorageAvailable, type FaultStore } from '../faults'
import type { Table } from './table'

export function createTableKeyValueStore(table: Table<string>, faults: FaultStore): KeyValueStore {
  return {
    getItem: async (key) => (await table.getValue(key)) ?? null,
    setItem: async (key, value) => {
      assertStorageAvailable(faults)
      await table.setValue(key, value)
    },
    removeItem: async (key) => {
      await table.deleteValue(key)
    },
    getAllKeys: table.listKeys,
  }
}
