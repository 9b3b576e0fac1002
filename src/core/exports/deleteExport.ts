import { exportsText } from '@/lang/exports'
import { getExportIdFromKey, removeExport } from '@/services/exportRepository'

import type { App } from '../app'
import { stopAudition } from '../playback/audition'
import { reportFailure } from '../toast'
import { restoreExports } from './exportRecords'
import { cancelUpload } from './uploadExport'

/** Deletes a readable or an unreadable export, with its files. */
export async function deleteExport(app: App, exportId: string): Promise<void> {
  // The record leaves the store first, so that its aborted upload does not write it again.
  app.stores.exports.setState((state) => {
    const { [exportId]: _deletedRecord, ...records } = state.records
    const unreadableExports = state.unreadableExports.filter(({ key }) => getExportIdFromKey(key) !== exportId)
    return { records, unreadableExports, outcome: null }
  })
  cancelUpload(app, exportId)
  if (app.stores.playback.getState().auditionId === exportId) stopAudition(app)
  try {
    await removeExport(app.services, exportId)
  } catch (error) {
    reportFailure(app, error, exportsText.deleteFailed)
    await restoreExports(app)
  }
}
