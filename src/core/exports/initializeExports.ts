import { deleteOrphanedExportFiles } from '@/services/exportRepository'

import type { App } from '../app'
import { restoreExports, saveUnsavedExports } from './exportRecords'

export async function initializeExports(app: App): Promise<void> {
  app.services.lifecycle.subscribeToBackground(() => void saveUnsavedExports(app))
  await Promise.all([restoreExports(app), deleteOrphanedExportFiles(app.services)])
}
