/** The storage behind the stand-in key-value store and file system: a Map in tests, IndexedDB in the preview. */
export interface Table<Value> {
  getValue: (key: string) => Promise<Value | undefined>
  setValue: (key: string, value: Value) => Promise<unknown>
  deleteValue: (key: string) => Promise<unknown>
  listKeys: () => Promise<string[]>
}

export function createMemoryTable<Value>(): Table<Value> {
  const values = new Map<string, Value>()
  return {
    getValue: (key) => Promise.resolve(values.get(key)),
    setValue: (key, value) => Promise.resolve(values.set(key, value)),
    deleteValue: (key) => Promise.resolve(values.delete(key)),
    listKeys: () => Promise.resolve([...values.keys()]),
  }
}
