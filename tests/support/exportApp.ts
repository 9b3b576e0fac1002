import { runExportJob } from '@/core/exports/exportJob'

import { buildThreeTrackProject } from './exports'

export function listExportRecords(app) {
  return Object.values(app.stores.exports.getState().records)
}

/** Runs an export job and returns the newest record. */
export async function exportProject(app, { project = buildThreeTrackProject(), ...options } = {}) {
  await runExportJob(app, project, { kind: 'mix', format: 'wav', exactLength: false, ...options })
  return listExportRecords(app).at(-1)
}

export async function listDocumentNames(app, path) {
  return (await app.services.fileSystem.listDirectory({ root: 'documents', path })).map((entry) => entry.name)
}
