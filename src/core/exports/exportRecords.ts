import type { ExportRecord } from '@/domain/exports/exportRecord'
import { commonText } from '@/lang/common'
import { loadExports, saveExport } from '@/services/exportRepository'

import type { App } from '../app'
import { reportFailure } from '../toast'

/** An upload does not survive a restart. */
function failInterruptedUpload(record: ExportRecord): ExportRecord {
  return record.shareState === 'uploading' ? { ...record, shareState: 'failed' } : record
}

export async function restoreExports(app: App): Promise<void> {
  app.stores.exports.setState({ status: 'loading' })
  try {
    const { documents, unreadableDocuments } = await loadExports(app.services.keyValueStore)
    const storedRecords = Object.fromEntries(documents.map((record) => [record.id, failInterruptedUpload(record)]))
    app.stores.exports.setState((state) => ({
      status: 'ready',
      records: { ...storedRecords, ...state.records },
      unreadableExports: unreadableDocuments,
    }))
  } catch (error) {
    app.services.logError(error)
    app.stores.exports.setState({ status: 'failed' })
  }
}

export function getExport(app: App, exportId: string): ExportRecord | undefined {
  return app.stores.exports.getState().records[exportId]
}

/** Inserts or replaces `record`. Never rejects: after a failed write the record stays in memory, marked as unsaved. */
export async function putExport(app: App, record: ExportRecord): Promise<void> {
  app.stores.exports.setState(({ records, unsavedExportIds }) => ({
    records: { ...records, [record.id]: record },
    unsavedExportIds: unsavedExportIds.filter((id) => id !== record.id),
  }))
  try {
    await saveExport(app.services.keyValueStore, record)
  } catch (error) {
    app.stores.exports.setState((state) => ({ unsavedExportIds: [...state.unsavedExportIds, record.id] }))
    reportFailure(app, error, commonText.saveFailed)
  }
}

export async function saveUnsavedExports(app: App): Promise<void> {
  for (const exportId of app.stores.exports.getState().unsavedExportIds) {
    const record = getExport(app, exportId)
    if (record !== undefined) await putExport(app, record)
  }
}
