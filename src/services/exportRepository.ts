// Each export is one record in the key-value store and one directory of audio files.
import { type ExportFile, type ExportRecord, exportRecordSchema } from '@/domain/exports/exportRecord'

import { type DocumentList, loadDocuments, saveDocument } from './documents'
import { type FileLocation, getChildLocation } from './fileSystem'
import type { KeyValueStore } from './keyValueStore'
import type { StorageServices } from './services'

const KEY_PREFIX = 'export/'
export const EXPORTS_DIRECTORY: FileLocation = { root: 'documents', path: 'exports' }

export function getExportIdFromKey(key: string): string {
  return key.slice(KEY_PREFIX.length)
}

export function getExportDirectory(exportId: string): FileLocation {
  return getChildLocation(EXPORTS_DIRECTORY, exportId)
}

export function getExportFileLocation(file: ExportFile): FileLocation {
  return { root: EXPORTS_DIRECTORY.root, path: file.filePath }
}

export function loadExports(store: KeyValueStore): Promise<DocumentList<ExportRecord>> {
  return loadDocuments(store, KEY_PREFIX, exportRecordSchema)
}

export function saveExport(store: KeyValueStore, record: ExportRecord): Promise<void> {
  return saveDocument(store, KEY_PREFIX + record.id, record)
}

/** Removes the record first, so that an interruption leaves an orphaned directory and never a record without files. */
export async function removeExport({ keyValueStore, fileSystem }: StorageServices, exportId: string): Promise<void> {
  await keyValueStore.removeItem(KEY_PREFIX + exportId)
  await fileSystem.deleteEntry(getExportDirectory(exportId))
}

/** Deletes the directories that have no record. The files of an unreadable record are kept. */
export async function deleteOrphanedExportFiles({ keyValueStore, fileSystem }: StorageServices): Promise<void> {
  const entries = await fileSystem.listDirectory(EXPORTS_DIRECTORY)
  const keys = new Set(await keyValueStore.getAllKeys())
  for (const { name } of entries) {
    if (!keys.has(KEY_PREFIX + name)) await fileSystem.deleteEntry(getExportDirectory(name))
  }
}
