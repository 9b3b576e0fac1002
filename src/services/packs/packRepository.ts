// The manifests of the packs on the device.
import { z } from 'zod'

import type { LocalPack } from '@/domain/library/packSamples'
import { BUNDLED_CATALOG_FILE_NAME, bundledCatalogSchema, packManifestSchema } from '@/domain/packManifest'

import { loadDocuments, saveDocument } from '../documents'
import type { FileSystem } from '../fileSystem'
import type { KeyValueStore } from '../keyValueStore'

const PACK_KEY_PREFIX = 'pack/'

const packRecordSchema = z.object({
  formatVersion: z.literal(1),
  manifest: packManifestSchema,
  installation: z.enum(['installed', 'removed']),
  sizeBytes: z.number().nonnegative(),
})

export async function loadIncludedPacks(fileSystem: FileSystem): Promise<LocalPack[]> {
  const text = await fileSystem.readText({ root: 'bundledSamples', path: BUNDLED_CATALOG_FILE_NAME })
  const manifests = bundledCatalogSchema.parse(JSON.parse(text))
  return manifests.map((manifest) => ({ manifest, installation: 'included', sizeBytes: 0 }))
}

/** Omits a pack whose record is unreadable. The record holds no user data, so a new download restores it. */
export async function loadDownloadedPacks(store: KeyValueStore): Promise<LocalPack[]> {
  return (await loadDocuments(store, PACK_KEY_PREFIX, packRecordSchema)).documents
}

export function saveDownloadedPack(store: KeyValueStore, pack: LocalPack): Promise<void> {
  return saveDocument(store, PACK_KEY_PREFIX + pack.manifest.id, { ...pack, formatVersion: 1 })
}
