// The stored records of the user's own samples and favorites.
import { z } from 'zod'

import { idSchema } from '@/domain/id'
import { type Sample, sampleSchema } from '@/domain/sample'

import { type DocumentList, loadDocument, loadDocuments, saveDocument } from '../documents'
import type { KeyValueStore } from '../keyValueStore'

const SAMPLE_KEY_PREFIX = 'sample/'
const FAVORITES_KEY = 'favorites'

const sampleRecordSchema = sampleSchema.extend({ formatVersion: z.literal(1), createdAt: z.iso.datetime() })
type SampleRecord = z.infer<typeof sampleRecordSchema>

const favoritesSchema = z.object({ formatVersion: z.literal(1), sampleIds: z.array(idSchema) })

export function getSampleIdFromKey(key: string): string {
  return key.slice(SAMPLE_KEY_PREFIX.length)
}

/** Includes the ids of unreadable records. */
export async function listStoredSampleIds(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(SAMPLE_KEY_PREFIX)).map(getSampleIdFromKey)
}

/** Returns the samples from oldest to newest. */
export async function loadUserSamples(store: KeyValueStore): Promise<DocumentList<Sample>> {
  const { documents, unreadableDocuments } = await loadDocuments(store, SAMPLE_KEY_PREFIX, sampleRecordSchema)
  const samples = documents
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
    .map(({ formatVersion: _formatVersion, createdAt: _createdAt, ...sample }) => sample)
  return { documents: samples, unreadableDocuments }
}

/** Inserts or replaces the record. Rejects an invalid `sample`, which could not be loaded again. */
export async function saveUserSample(store: KeyValueStore, sample: Sample): Promise<void> {
  const key = SAMPLE_KEY_PREFIX + sample.id
  const createdAt = (await loadDocument(store, key, sampleRecordSchema))?.createdAt ?? new Date().toISOString()
  const record: SampleRecord = { ...sample, formatVersion: 1, createdAt }
  await saveDocument(store, key, sampleRecordSchema.parse(record))
}

export function removeUserSample(store: KeyValueStore, sampleId: string): Promise<void> {
  return store.removeItem(SAMPLE_KEY_PREFIX + sampleId)
}

export async function loadFavoriteIds(store: KeyValueStore): Promise<Set<string>> {
  return new Set((await loadDocument(store, FAVORITES_KEY, favoritesSchema))?.sampleIds)
}

export function saveFavoriteIds(store: KeyValueStore, sampleIds: ReadonlySet<string>): Promise<void> {
  const favorites: z.infer<typeof favoritesSchema> = { formatVersion: 1, sampleIds: [...sampleIds] }
  return saveDocument(store, FAVORITES_KEY, favorites)
}
