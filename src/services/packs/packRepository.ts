// The manifests of the packs on the device, and the last known index of the server's packs.
import { z } from 'zod'

import { type LocalPack, PACKS_DIRECTORY_PATH } from '@/domain/library/packSamples'
import {
  BUNDLED_CATALOG_FILE_NAME,
  BUNDLED_PACK_INDEX_FILE_NAME,
  bundledCatalogSchema,
  PACK_MANIFEST_FILE_NAME,
  type PackIndexEntry,
  packIndexSchema,
  packManifestSchema,
} from '@/domain/packManifest'

import { loadDocument, loadDocuments, saveDocument } from '../documents'
import { type FileLocation, type FileSystem, getChildLocation } from '../fileSystem'
import type { KeyValueStore } from '../keyValueStore'
import type { StorageServices } from '../services'

const PACK_KEY_PREFIX = 'pack/'
const INDEX_KEY = 'packIndex'

/** Outlives the pack's files, so that its clips keep their names and lengths. */
const packRecordSchema = z.object({
  formatVersion: z.literal(1),
  manifest: packManifestSchema,
  sizeBytes: z.number().nonnegative(),
})

const indexRecordSchema = z.object({ formatVersion: z.literal(1), entries: packIndexSchema })

export function getPackDirectory(packId: string): FileLocation {
  return { root: 'documents', path: `${PACKS_DIRECTORY_PATH}/${packId}` }
}

/** The existence of this file marks a pack as installed, so that removal needs no write and works on a full disk. */
function getManifestLocation(packId: string): FileLocation {
  return getChildLocation(getPackDirectory(packId), PACK_MANIFEST_FILE_NAME)
}

export async function deletePackFiles(fileSystem: FileSystem, packId: string): Promise<void> {
  await fileSystem.deleteEntry(getManifestLocation(packId))
  await fileSystem.deleteEntry(getPackDirectory(packId))
}

async function readBundledJson(fileSystem: FileSystem, path: string): Promise<unknown> {
  return JSON.parse(await fileSystem.readText({ root: 'bundledSamples', path }))
}

export async function loadIncludedPacks(fileSystem: FileSystem): Promise<LocalPack[]> {
  const manifests = bundledCatalogSchema.parse(await readBundledJson(fileSystem, BUNDLED_CATALOG_FILE_NAME))
  return manifests.map((manifest) => ({ manifest, installation: 'included', sizeBytes: 0 }))
}

/** Omits a pack whose record is unreadable. The record holds no user data, so a new download restores it. */
export async function loadDownloadedPacks({ fileSystem, keyValueStore }: StorageServices): Promise<LocalPack[]> {
  const { documents } = await loadDocuments(keyValueStore, PACK_KEY_PREFIX, packRecordSchema)
  return Promise.all(
    documents.map(async ({ manifest, sizeBytes }) => {
      const isInstalled = (await fileSystem.getFileSize(getManifestLocation(manifest.id))) !== null
      return { manifest, sizeBytes, installation: isInstalled ? 'installed' : 'removed' }
    }),
  )
}

export function saveDownloadedPack(store: KeyValueStore, { manifest, sizeBytes }: LocalPack): Promise<void> {
  const record: z.infer<typeof packRecordSchema> = { formatVersion: 1, manifest, sizeBytes }
  return saveDocument(store, PACK_KEY_PREFIX + manifest.id, record)
}

/** Returns the index last received from the server or, before the first connection, the copy inside the app. */
export async function loadPackIndex({ fileSystem, keyValueStore }: StorageServices): Promise<PackIndexEntry[]> {
  const record = await loadDocument(keyValueStore, INDEX_KEY, indexRecordSchema)
  return record?.entries ?? packIndexSchema.parse(await readBundledJson(fileSystem, BUNDLED_PACK_INDEX_FILE_NAME))
}

export function savePackIndex(store: KeyValueStore, entries: PackIndexEntry[]): Promise<void> {
  const record: z.infer<typeof indexRecordSchema> = { formatVersion: 1, entries }
  return saveDocument(store, INDEX_KEY, record)
}
