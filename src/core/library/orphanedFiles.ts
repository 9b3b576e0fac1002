import { PACKS_DIRECTORY_PATH } from '@/domain/library/packSamples'
import { type FileLocation, type FileSystem, getChildLocation } from '@/services/fileSystem'
import { USER_SAMPLES_DIRECTORY_PATH } from '@/services/library/sampleFiles'
import { listStoredSampleIds } from '@/services/library/sampleRepository'

import type { App } from '../app'
import { isPackInstalled } from '../packs/localPacks'

async function deleteUnusedEntries(
  fileSystem: FileSystem,
  directoryPath: string,
  isUsed: (name: string) => boolean,
): Promise<void> {
  const directory: FileLocation = { root: 'documents', path: directoryPath }
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!isUsed(name)) await fileSystem.deleteEntry(getChildLocation(directory, name))
  }
}

/** Deletes the files that an interrupted addition or removal left behind. The files of an unreadable sample are kept. */
export async function deleteOrphanedLibraryFiles(app: App): Promise<void> {
  if (app.stores.library.getState().status !== 'ready') return
  const { fileSystem, keyValueStore } = app.services
  const sampleIds = new Set(await listStoredSampleIds(keyValueStore))
  await deleteUnusedEntries(fileSystem, USER_SAMPLES_DIRECTORY_PATH, (fileName) =>
    sampleIds.has(fileName.replace(/\.wav.*/, '')),
  )
  await deleteUnusedEntries(fileSystem, PACKS_DIRECTORY_PATH, (packId) => isPackInstalled(app, packId))
}
