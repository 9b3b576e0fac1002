// The bytes received so far of a pack's archive, and the record of the server file that they belong to.
import { z } from 'zod'

import { loadDocuments, saveDocument } from '../documents'
import type { FileLocation } from '../fileSystem'
import type { StorageServices } from '../services'

const KEY_PREFIX = 'packDownload/'

/** Under the documents root. */
export const DOWNLOADS_DIRECTORY_PATH = 'downloads'

const archiveVersionSchema = z.object({
  formatVersion: z.literal(1),
  packId: z.string(),
  remoteKey: z.string(),
  etag: z.string().nullable(),
  totalBytes: z.number().int().positive(),
})
type ArchiveVersion = Omit<z.infer<typeof archiveVersionSchema>, 'formatVersion'>

export interface PartialArchive extends ArchiveVersion {
  receivedBytes: number
}

export function getArchiveLocation(packId: string): FileLocation {
  return { root: 'documents', path: `${DOWNLOADS_DIRECTORY_PATH}/${packId}.zip.part` }
}

export function getReceivedFraction(archive: PartialArchive | undefined): number {
  return archive === undefined ? 0 : archive.receivedBytes / archive.totalBytes
}

export async function loadPartialArchives({ keyValueStore, fileSystem }: StorageServices): Promise<PartialArchive[]> {
  const { documents } = await loadDocuments(keyValueStore, KEY_PREFIX, archiveVersionSchema)
  return Promise.all(
    documents.map(async (version) => {
      const fileSize = await fileSystem.getFileSize(getArchiveLocation(version.packId))
      return { ...version, receivedBytes: fileSize ?? 0 }
    }),
  )
}

export async function loadPartialArchive(
  storage: StorageServices,
  packId: string,
): Promise<PartialArchive | undefined> {
  return (await loadPartialArchives(storage)).find((archive) => archive.packId === packId)
}

export async function deletePartialArchive(
  { keyValueStore, fileSystem }: StorageServices,
  packId: string,
): Promise<void> {
  await fileSystem.deleteEntry(getArchiveLocation(packId))
  await keyValueStore.removeItem(KEY_PREFIX + packId)
}

/** Replaces any bytes of the pack with an empty archive of `version`. */
export async function createPartialArchive(storage: StorageServices, version: ArchiveVersion): Promise<PartialArchive> {
  await deletePartialArchive(storage, version.packId)
  await saveDocument(storage.keyValueStore, KEY_PREFIX + version.packId, { ...version, formatVersion: 1 })
  return { ...version, receivedBytes: 0 }
}
