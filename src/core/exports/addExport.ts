import type { AudioFormat } from '@/domain/exports/audioFormat'
import type { ExportFile, ExportRecord } from '@/domain/exports/exportRecord'
import { createId } from '@/domain/id'
import type { Project } from '@/domain/project'
import { createExportName, formatStemMixName, formatStemName } from '@/lang/exportNames'
import { getExportDirectory } from '@/services/exportRepository'
import { type FileLocation, type FileSystem, getChildLocation } from '@/services/fileSystem'

import type { App } from '../app'
import { putExport } from './exportRecords'

interface NewExport {
  project: Project
  kind: ExportRecord['kind']
  format: AudioFormat
  durationMs: number
  /** A complete temporary file. */
  mixFile: FileLocation
  stems?: readonly { trackName: string; file: FileLocation }[]
}

async function moveExportFiles(
  fileSystem: FileSystem,
  { project, kind, format, mixFile, stems = [] }: NewExport,
  exportName: string,
  directory: FileLocation,
): Promise<Pick<ExportRecord, 'mix' | 'stems'>> {
  async function moveFile(source: FileLocation, fileNumber: number, name: string): Promise<ExportFile> {
    const destination = getChildLocation(directory, `${fileNumber}.${format}`)
    // Read before the move, so that a failure leaves the source for another attempt.
    const sizeBytes = (await fileSystem.getFileSize(source)) ?? 0
    await fileSystem.moveEntry(source, destination)
    return { filePath: destination.path, name, sizeBytes }
  }

  try {
    const mix = await moveFile(mixFile, 0, kind === 'stems' ? formatStemMixName(project) : exportName)
    const movedStems: ExportFile[] = []
    for (const [index, { trackName, file }] of stems.entries()) {
      movedStems.push(await moveFile(file, index + 1, formatStemName(project, index + 1, trackName)))
    }
    return { mix, stems: movedStems }
  } catch (error) {
    await fileSystem.deleteEntry(directory)
    throw error
  }
}

/** Moves the files of `newExport` into the exports directory and then stores their record. */
export async function addExport(app: App, newExport: NewExport): Promise<ExportRecord> {
  const { project, kind, format, durationMs } = newExport
  const id = createId()
  const existingNames = Object.values(app.stores.exports.getState().records)
    .filter((record) => record.format === format)
    .map((record) => record.name)
  const name = createExportName(kind, project.name, existingNames)
  const files = await moveExportFiles(app.services.fileSystem, newExport, name, getExportDirectory(id))
  const record: ExportRecord = {
    formatVersion: 1,
    id,
    projectId: project.id,
    name,
    kind,
    format,
    ...files,
    durationMs,
    createdAt: new Date().toISOString(),
    shareState: 'none',
    upload: null,
    remoteUrl: null,
  }
  await putExport(app, record)
  return record
}
