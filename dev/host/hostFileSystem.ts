import * as fs from 'node:fs/promises'
import path from 'node:path'

import type { ByteRange, DirectoryEntry, DiskFileSystem, FileLocation, FileRoot } from '@/services/fileSystem'

import { ASSET_DIRECTORIES } from '../assetDirectories'

async function ignoreMissingEntry<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

async function readRange(filePath: string, { offset, length }: ByteRange): Promise<Uint8Array> {
  const file = await fs.open(filePath)
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset)
    return buffer.subarray(0, bytesRead)
  } finally {
    await file.close()
  }
}

async function listDirectory(directoryPath: string): Promise<DirectoryEntry[]> {
  const names = (await ignoreMissingEntry(fs.readdir(directoryPath))) ?? []
  return Promise.all(
    names.map(async (name) => {
      const stats = await fs.stat(path.join(directoryPath, name))
      return { name, isDirectory: stats.isDirectory(), sizeBytes: stats.isDirectory() ? 0 : stats.size }
    }),
  )
}

/** Keeps the `documents` and `cache` roots in `dataDirectory`. */
export function createHostFileSystem(dataDirectory: string): DiskFileSystem {
  const rootDirectories: Record<FileRoot, string> = {
    ...ASSET_DIRECTORIES,
    documents: path.join(dataDirectory, 'documents'),
    cache: path.join(dataDirectory, 'cache'),
  }
  const getPath = (location: FileLocation): string => path.resolve(rootDirectories[location.root], location.path)

  async function getWritablePath(file: FileLocation): Promise<string> {
    await fs.mkdir(path.dirname(getPath(file)), { recursive: true })
    return getPath(file)
  }

  return {
    getWritablePath,
    getReadablePath: (file) => Promise.resolve(getPath(file)),
    readText: (file) => fs.readFile(getPath(file), 'utf8'),
    readBytes: async (file, range) =>
      range ? readRange(getPath(file), range) : new Uint8Array(await fs.readFile(getPath(file))),
    writeBytes: async (file, bytes) => fs.writeFile(await getWritablePath(file), bytes),
    appendBytes: async (file, bytes) => fs.appendFile(await getWritablePath(file), bytes),
    copyFile: async (source, destination) => fs.copyFile(getPath(source), await getWritablePath(destination)),
    moveEntry: async (source, destination) => {
      const destinationPath = await getWritablePath(destination)
      if (await ignoreMissingEntry(fs.stat(destinationPath)))
        throw new Error(`EEXIST: ${destinationPath} already exists`)
      await fs.rename(getPath(source), destinationPath)
    },
    deleteEntry: (location) => fs.rm(getPath(location), { recursive: true, force: true }),
    getFileSize: async (file) => (await ignoreMissingEntry(fs.stat(getPath(file))))?.size ?? null,
    listDirectory: (directory) => listDirectory(getPath(directory)),
    getFreeBytes: async () => {
      const { bavail: freeBlockCount, bsize: blockSize } = await fs.statfs(dataDirectory)
      return freeBlockCount * blockSize
    },
  }
}
