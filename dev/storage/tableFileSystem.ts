import { concatBytes } from '@noble/hashes/utils.js'

import type { DirectoryEntry, FileLocation, FileSystem } from '@/services/fileSystem'

import { assertStorageAvailable, type FaultStore, limitFreeBytes } from '../faults'
import type { Table } from './table'

const FREE_BYTES = 20 * 1024 ** 3

type AssetReader = (file: FileLocation) => Promise<Uint8Array>

function getKey({ root, path }: FileLocation): string {
  return path === '' ? root : `${root}/${path}`
}

/** Keeps each file in `table` under its path. Directories are implicit. */
export function createTableFileSystem(
  table: Table<Uint8Array>,
  readAsset: AssetReader,
  faults: FaultStore,
): FileSystem {
  /** Returns the key of the file at `location`, or the keys of all files below the directory there. */
  async function listKeysAt(location: FileLocation): Promise<string[]> {
    const locationKey = getKey(location)
    return (await table.listKeys()).filter((key) => key === locationKey || key.startsWith(`${locationKey}/`))
  }

  async function readFile(file: FileLocation): Promise<Uint8Array> {
    if (file.root === 'bundledSamples' || file.root === 'help') return readAsset(file)
    const bytes = await table.getValue(getKey(file))
    if (bytes === undefined) throw new Error(`ENOENT: no such file: ${getKey(file)}`)
    return bytes
  }

  async function writeBytes(file: FileLocation, bytes: Uint8Array): Promise<void> {
    assertStorageAvailable(faults)
    await table.setValue(getKey(file), new Uint8Array(bytes))
  }

  async function getFileSize(file: FileLocation): Promise<number | null> {
    return (await table.getValue(getKey(file)))?.length ?? null
  }

  async function moveEntry(source: FileLocation, destination: FileLocation): Promise<void> {
    const sourceKeys = await listKeysAt(source)
    if (sourceKeys.length === 0) throw new Error(`ENOENT: no such file or directory: ${getKey(source)}`)
    if ((await listKeysAt(destination)).length > 0) throw new Error(`EEXIST: ${getKey(destination)} already exists`)
    for (const key of sourceKeys) {
      const bytes = await table.getValue(key)
      if (bytes !== undefined) await table.setValue(getKey(destination) + key.slice(getKey(source).length), bytes)
      await table.deleteValue(key)
    }
  }

  async function listDirectory(directory: FileLocation): Promise<DirectoryEntry[]> {
    const prefix = `${getKey(directory)}/`
    const names = new Set((await listKeysAt(directory)).map((key) => key.slice(prefix.length).replace(/\/.*/, '')))
    return Promise.all(
      [...names].map(async (name) => {
        const bytes = await table.getValue(prefix + name)
        return { name, isDirectory: bytes === undefined, sizeBytes: bytes?.length ?? 0 }
      }),
    )
  }

  return {
    readText: async (file) => new TextDecoder().decode(await readFile(file)),
    readBytes: async (file, range) => (await readFile(file)).slice(range?.offset, range && range.offset + range.length),
    writeBytes,
    appendBytes: async (file, bytes) =>
      writeBytes(file, concatBytes((await table.getValue(getKey(file))) ?? new Uint8Array(), bytes)),
    copyFile: async (source, destination) => writeBytes(destination, await readFile(source)),
    moveEntry,
    deleteEntry: async (location) => {
      await Promise.all((await listKeysAt(location)).map(table.deleteValue))
    },
    getFileSize,
    listDirectory,
    getFreeBytes: () => Promise.resolve(limitFreeBytes(faults, FREE_BYTES)),
  }
}
