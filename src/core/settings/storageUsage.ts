import { PACKS_DIRECTORY_PATH } from '@/domain/library/packSamples'
import { settingsText } from '@/lang/settings'
import { EXPORTS_DIRECTORY } from '@/services/exportRepository'
import { type FileLocation, type FileSystem, getChildLocation } from '@/services/fileSystem'
import { USER_SAMPLES_DIRECTORY_PATH } from '@/services/library/sampleFiles'
import { DOWNLOADS_DIRECTORY_PATH } from '@/services/packs/partialArchive'

import type { App } from '../app'
import { reportFailure, showToast } from '../toast'

export const STORAGE_KINDS = ['exports', 'packs', 'samples', 'cache'] as const
export type StorageKind = (typeof STORAGE_KINDS)[number]

const CACHE_DIRECTORY: FileLocation = { root: 'cache', path: '' }

const DIRECTORIES_BY_KIND: Record<StorageKind, FileLocation[]> = {
  exports: [EXPORTS_DIRECTORY],
  packs: [
    { root: 'documents', path: PACKS_DIRECTORY_PATH },
    { root: 'documents', path: DOWNLOADS_DIRECTORY_PATH },
  ],
  samples: [{ root: 'documents', path: USER_SAMPLES_DIRECTORY_PATH }],
  cache: [CACHE_DIRECTORY],
}

export interface StorageUsage {
  kinds: { kind: StorageKind; sizeBytes: number }[]
  usedBytes: number
  freeBytes: number
}

async function measureDirectories(fileSystem: FileSystem, directories: readonly FileLocation[]): Promise<number> {
  let sizeBytes = 0
  for (const directory of directories) {
    for (const entry of await fileSystem.listDirectory(directory)) {
      sizeBytes += entry.isDirectory
        ? await measureDirectories(fileSystem, [getChildLocation(directory, entry.name)])
        : entry.sizeBytes
    }
  }
  return sizeBytes
}

export async function measureStorageUsage(app: App): Promise<StorageUsage> {
  const { fileSystem } = app.services
  const kinds = await Promise.all(
    STORAGE_KINDS.map(async (kind) => ({
      kind,
      sizeBytes: await measureDirectories(fileSystem, DIRECTORIES_BY_KIND[kind]),
    })),
  )
  const usedBytes = kinds.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  return { kinds, usedBytes, freeBytes: await fileSystem.getFreeBytes() }
}

export async function clearCache(app: App): Promise<void> {
  const { fileSystem } = app.services
  try {
    for (const { name } of await fileSystem.listDirectory(CACHE_DIRECTORY))
      await fileSystem.deleteEntry(getChildLocation(CACHE_DIRECTORY, name))
    showToast(app, settingsText.cacheCleared)
  } catch (error) {
    reportFailure(app, error, settingsText.clearCacheFailed)
  }
}
