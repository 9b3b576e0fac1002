import { strFromU8 as decodeUtf8 } from 'fflate'
import { Platform } from 'react-native'
import * as nativeFiles from 'react-native-fs'
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'react-native-quick-base64'

import { createId } from '@/domain/id'
import type { ByteRange, DirectoryEntry, DiskFileSystem, FileLocation } from '@/services/fileSystem'

/** The directory names that android/app/build.gradle and the Xcode project give the assets. */
const ASSET_DIRECTORY_NAMES = { bundledSamples: 'bundled', help: 'help' } as const

function isAndroidAsset({ root }: FileLocation): boolean {
  return Platform.OS === 'android' && root in ASSET_DIRECTORY_NAMES
}

function getRootPath({ root }: FileLocation): string {
  if (root === 'documents') return nativeFiles.DocumentDirectoryPath
  // A subdirectory, because the web view and the HTTP client keep open files in the system's cache directory.
  if (root === 'cache') return `${nativeFiles.CachesDirectoryPath}/trunkline`
  const directoryName = ASSET_DIRECTORY_NAMES[root]
  return Platform.OS === 'android' ? directoryName : `${nativeFiles.MainBundlePath}/${directoryName}`
}

/** Returns an absolute path, or for an Android asset its path in the APK's assets. */
function getPath(location: FileLocation): string {
  return location.path === '' ? getRootPath(location) : `${getRootPath(location)}/${location.path}`
}

async function getWritablePath(file: FileLocation): Promise<string> {
  const path = getPath(file)
  await nativeFiles.mkdir(path.slice(0, path.lastIndexOf('/')))
  return path
}

async function readRangeAsBase64(path: string, { offset, length }: ByteRange): Promise<string> {
  const availableLength = Math.min(length, (await nativeFiles.stat(path)).size - offset)
  // Given an empty range, iOS reads the rest of the file and Android rejects.
  return availableLength > 0 ? nativeFiles.read(path, availableLength, offset, 'base64') : ''
}

function readAsBase64(file: FileLocation, range?: ByteRange): Promise<string> {
  const path = getPath(file)
  if (range !== undefined) return readRangeAsBase64(path, range)
  return isAndroidAsset(file) ? nativeFiles.readFileAssets(path, 'base64') : nativeFiles.readFile(path, 'base64')
}

async function readBytes(file: FileLocation, range?: ByteRange): Promise<Uint8Array> {
  return decodeBase64(await readAsBase64(file, range))
}

async function deleteEntry(location: FileLocation): Promise<void> {
  const path = getPath(location)
  if (await nativeFiles.exists(path)) await nativeFiles.unlink(path)
}

async function copyFile(source: FileLocation, destination: FileLocation): Promise<void> {
  // iOS rejects an existing destination.
  await deleteEntry(destination)
  const destinationPath = await getWritablePath(destination)
  if (isAndroidAsset(source)) await nativeFiles.copyFileAssets(getPath(source), destinationPath)
  else await nativeFiles.copyFile(getPath(source), destinationPath)
}

async function moveEntry(source: FileLocation, destination: FileLocation): Promise<void> {
  const destinationPath = await getWritablePath(destination)
  // Android overwrites an existing destination.
  if (await nativeFiles.exists(destinationPath)) throw new Error(`EEXIST: ${destinationPath} already exists`)
  await nativeFiles.moveFile(getPath(source), destinationPath)
}

async function getFileSize(file: FileLocation): Promise<number | null> {
  const path = getPath(file)
  return (await nativeFiles.exists(path)) ? (await nativeFiles.stat(path)).size : null
}

async function listDirectory(directory: FileLocation): Promise<DirectoryEntry[]> {
  const path = getPath(directory)
  if (!(await nativeFiles.exists(path))) return []
  return (await nativeFiles.readDir(path)).map((entry) => {
    const isDirectory = entry.isDirectory()
    return { name: entry.name, isDirectory, sizeBytes: isDirectory ? 0 : entry.size }
  })
}

/** The rename is atomic and overwrites, so concurrent calls for one asset never expose a partial copy. */
async function extractAndroidAsset(asset: FileLocation): Promise<string> {
  const cachedFile: FileLocation = { root: 'cache', path: `assets/${getPath(asset)}` }
  if (!(await nativeFiles.exists(getPath(cachedFile)))) {
    const partialFile = { ...cachedFile, path: `${cachedFile.path}.${createId()}` }
    await copyFile(asset, partialFile)
    await nativeFiles.moveFile(getPath(partialFile), getPath(cachedFile))
  }
  return getPath(cachedFile)
}

export const phoneFileSystem: DiskFileSystem = {
  readText: async (file) => decodeUtf8(await readBytes(file)),
  readBytes,
  writeBytes: async (file, bytes) => nativeFiles.writeFile(await getWritablePath(file), encodeBase64(bytes), 'base64'),
  appendBytes: async (file, bytes) =>
    nativeFiles.appendFile(await getWritablePath(file), encodeBase64(bytes), 'base64'),
  copyFile,
  moveEntry,
  deleteEntry,
  getFileSize,
  listDirectory,
  getFreeBytes: async () => (await nativeFiles.getFSInfo()).freeSpace,
  getReadablePath: async (file) => (isAndroidAsset(file) ? extractAndroidAsset(file) : getPath(file)),
  getWritablePath,
}
