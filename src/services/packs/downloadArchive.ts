import type { PackIndexEntry } from '@/domain/packManifest'

import type { StorageServices } from '../services'
import { type ArchiveChunk, fetchArchiveChunk, getArchiveUrl } from './packClient'
import { PackError } from './packError'
import {
  createPartialArchive,
  deletePartialArchive,
  getArchiveLocation,
  getReceivedFraction,
  loadPartialArchive,
  type PartialArchive,
} from './partialArchive'

const CHUNK_SIZE_BYTES = 512 * 1024

interface ArchiveDownload {
  serverUrl: string
  pack: PackIndexEntry
  signal: AbortSignal
  onProgress: (receivedFraction: number) => void
}

/** The archive and its extracted files exist side by side during installation. */
async function assertFreeSpace(
  storage: StorageServices,
  archiveSizeBytes: number,
  receivedBytes: number,
): Promise<void> {
  const requiredBytes = 2 * archiveSizeBytes - receivedBytes
  const freeBytes = await storage.fileSystem.getFreeBytes()
  if (freeBytes < requiredBytes) {
    throw new PackError('storage', `The pack requires ${requiredBytes} bytes, but ${freeBytes} are free`)
  }
}

function isNextChunk(archive: PartialArchive, { etag, totalBytes, offset }: ArchiveChunk): boolean {
  return etag === archive.etag && totalBytes === archive.totalBytes && offset === archive.receivedBytes
}

/** Returns false if the server's file is no longer the one that the received bytes came from. */
async function downloadRemainingBytes(storage: StorageServices, download: ArchiveDownload): Promise<boolean> {
  const { id: packId, remoteKey, sizeBytes } = download.pack
  const url = getArchiveUrl(download.serverUrl, remoteKey)
  const storedArchive = await loadPartialArchive(storage, packId)
  let archive = storedArchive?.remoteKey === remoteKey ? storedArchive : undefined
  await assertFreeSpace(storage, sizeBytes, storedArchive?.receivedBytes ?? 0)

  while (archive === undefined || archive.receivedBytes < archive.totalBytes) {
    const range = { offset: archive?.receivedBytes ?? 0, length: CHUNK_SIZE_BYTES }
    const chunk = await fetchArchiveChunk(url, range, download.signal)
    if (chunk === null) return false
    const { bytes, etag, totalBytes } = chunk
    if (chunk.offset === 0) archive = await createPartialArchive(storage, { packId, remoteKey, etag, totalBytes })
    if (archive === undefined || !isNextChunk(archive, chunk)) return false
    await storage.fileSystem.appendBytes(getArchiveLocation(packId), bytes)
    archive.receivedBytes += bytes.length
    download.onProgress(getReceivedFraction(archive))
  }
  return true
}

/** Completes the file at `getArchiveLocation(pack.id)`. A rejection keeps the received bytes for the next call. */
export async function downloadArchive(storage: StorageServices, download: ArchiveDownload): Promise<void> {
  if (await downloadRemainingBytes(storage, download)) return
  await deletePartialArchive(storage, download.pack.id)
  if (await downloadRemainingBytes(storage, download)) return
  throw new PackError('server', `The ETag or size of ${download.pack.remoteKey} changed twice during the download`)
}
