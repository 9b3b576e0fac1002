/** `bundledSamples` and `help` are read-only assets of the app. */
export type FileRoot = 'bundledSamples' | 'help' | 'documents' | 'cache'

/** Records store relative paths, because the absolute path of a root changes across iOS updates. */
export interface FileLocation {
  root: FileRoot
  path: string
}

export function getChildLocation({ root, path }: FileLocation, name: string): FileLocation {
  return { root, path: path === '' ? name : `${path}/${name}` }
}

export interface DirectoryEntry {
  name: string
  isDirectory: boolean
  /** 0 for a directory. */
  sizeBytes: number
}

export interface ByteRange {
  offset: number
  length: number
}

/** Every method that creates a file also creates its parent directories. */
export interface FileSystem {
  readText: (file: FileLocation) => Promise<string>
  /** `range` is supported in `documents` and `cache`. */
  readBytes: (file: FileLocation, range?: ByteRange) => Promise<Uint8Array>
  writeBytes: (file: FileLocation, bytes: Uint8Array) => Promise<void>
  appendBytes: (file: FileLocation, bytes: Uint8Array) => Promise<void>
  copyFile: (source: FileLocation, destination: FileLocation) => Promise<void>
  /** Renames a file or directory. Rejects if `destination` exists. */
  moveEntry: (source: FileLocation, destination: FileLocation) => Promise<void>
  /** Deletes a file, or a directory recursively. Resolves if `location` does not exist. */
  deleteEntry: (location: FileLocation) => Promise<void>
  /** Returns null if `file` does not exist. Supported in `documents` and `cache`. */
  getFileSize: (file: FileLocation) => Promise<number | null>
  /** Returns an empty list if `directory` does not exist. Supported in `documents` and `cache`. */
  listDirectory: (directory: FileLocation) => Promise<DirectoryEntry[]>
  getFreeBytes: () => Promise<number>
}

/** A file system whose files native code can open by path. */
export interface DiskFileSystem extends FileSystem {
  /** Returns the absolute path of `file`. An Android asset, which has none, is first copied to the cache. */
  getReadablePath: (file: FileLocation) => Promise<string>
  /** Creates the parent directories of `file` and returns its absolute path. */
  getWritablePath: (file: FileLocation) => Promise<string>
}
