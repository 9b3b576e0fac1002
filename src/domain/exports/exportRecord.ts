import { z } from 'zod'

import { idSchema } from '../id'
import { AUDIO_FORMATS } from './audioFormat'

/** The attachment limit of Gmail. Those of Outlook and iCloud Mail are a little lower. */
export const MAX_EMAIL_SIZE_BYTES = 25 * 1024 * 1024

const exportFileSchema = z.object({
  /** Relative to the documents directory. Contains none of the user's text. */
  filePath: z.string().min(1),
  /** The name that a recipient sees, without an extension. */
  name: z.string().min(1),
  sizeBytes: z.number().int().nonnegative(),
})
export type ExportFile = z.infer<typeof exportFileSchema>

const uploadDetailsSchema = z.object({ title: z.string().min(1), isPublic: z.boolean() })
export type UploadDetails = z.infer<typeof uploadDetailsSchema>

export const exportRecordSchema = z.object({
  formatVersion: z.literal(1),
  id: idSchema,
  /** An export outlives its project, so this id may match none. */
  projectId: idSchema,
  name: z.string().min(1),
  /** A `take` is a record-to-mix capture. */
  kind: z.enum(['mix', 'take', 'stems']),
  format: z.enum(AUDIO_FORMATS),
  mix: exportFileSchema,
  /** One file per audible track if `kind` is `stems`; otherwise empty. */
  stems: z.array(exportFileSchema),
  durationMs: z.number().nonnegative(),
  createdAt: z.iso.datetime(),
  shareState: z.enum(['none', 'uploading', 'uploaded', 'failed']),
  /** The details of the latest upload, which a retry sends again. */
  upload: uploadDetailsSchema.nullable(),
  remoteUrl: z.string().nullable(),
})
export type ExportRecord = z.infer<typeof exportRecordSchema>

export function listExportFiles(record: ExportRecord): ExportFile[] {
  return [record.mix, ...record.stems]
}

export function getExportSizeBytes(record: ExportRecord): number {
  return listExportFiles(record).reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0)
}

/** Returns the exports of `projectId`, or of all projects if it is undefined, newest first. */
export function selectExports(records: readonly ExportRecord[], projectId?: string): ExportRecord[] {
  return records
    .filter((record) => projectId === undefined || record.projectId === projectId)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
}
