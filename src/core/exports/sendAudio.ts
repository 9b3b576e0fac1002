// Hands audio files to the share sheet, the mail composer or the phone's own storage.
import { type AudioFormat, MIME_TYPES } from '@/domain/exports/audioFormat'
import { type ExportRecord, listExportFiles } from '@/domain/exports/exportRecord'
import { createFileName } from '@/domain/exports/fileName'
import { sharingText } from '@/lang/sharing'
import { writeWholeBuffer } from '@/services/audio/wavWriter'
import { getExportFileLocation } from '@/services/exportRepository'
import { type FileLocation, getChildLocation } from '@/services/fileSystem'
import type { Services } from '@/services/services'
import type { SharedFile } from '@/services/systemShare'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import type { App } from '../app'
import { reportFailure, showErrorToast, showToast } from '../toast'

export type SendTarget = 'shareSheet' | 'email' | 'device'

/** Files of one format that are sent together. */
export interface AudioSet {
  name: string
  format: AudioFormat
  /** Each `name` is the user's text, without an extension. */
  files: readonly { name: string; location: FileLocation }[]
}

export function getExportAudio(record: ExportRecord): AudioSet {
  const files = listExportFiles(record).map((file) => ({ name: file.name, location: getExportFileLocation(file) }))
  return { name: record.name, format: record.format, files }
}

export function createSharedFile(name: string, location: FileLocation, format: AudioFormat): SharedFile {
  return { location, fileName: createFileName(name, format), mimeType: MIME_TYPES[format] }
}

async function decodeToWav({ audioBackend }: Services, source: FileLocation, wavFile: FileLocation): Promise<void> {
  const buffer = await audioBackend.decodeFile(source)
  try {
    await writeWholeBuffer(audioBackend.createWavWriter(wavFile), buffer)
  } finally {
    buffer.release()
  }
}

async function hasMissingFile({ fileSystem }: Services, audio: AudioSet): Promise<boolean> {
  const storedFiles = audio.files.filter(({ location }) => location.root === 'documents')
  const sizes = await Promise.all(storedFiles.map(({ location }) => fileSystem.getFileSize(location)))
  return sizes.includes(null)
}

/** Returns the files of `audio` in `format`. Those that need converting are written to `outputDirectory`. */
async function convertFiles(
  services: Services,
  audio: AudioSet,
  format: AudioFormat,
  outputDirectory: FileLocation,
): Promise<SharedFile[]> {
  if (format === audio.format) return audio.files.map(({ name, location }) => createSharedFile(name, location, format))
  const convertedFiles: SharedFile[] = []
  for (const [index, { name, location }] of audio.files.entries()) {
    const outputFile = getChildLocation(outputDirectory, `${index}.${format}`)
    if (format === 'm4a') await services.m4aEncoder.encodeWav(location, outputFile)
    else await decodeToWav(services, location, outputFile)
    convertedFiles.push(createSharedFile(name, outputFile, format))
  }
  return convertedFiles
}

async function deliverFiles(app: App, audio: AudioSet, files: SharedFile[], target: SendTarget): Promise<boolean> {
  const { systemShare } = app.services
  switch (target) {
    case 'shareSheet':
      return (await systemShare.shareFiles(files)) === 'completed'
    case 'device': {
      const result = await systemShare.saveFiles(files)
      if (result === 'completed') showToast(app, sharingText.saved)
      return result === 'completed'
    }
    case 'email': {
      const result = await systemShare.composeEmail(audio.name, files)
      const shareAction = { label: sharingText.share, onPress: () => void sendAudio(app, audio, 'shareSheet') }
      if (result === 'noMailAccount') showErrorToast(app, sharingText.noMailAccount, shareAction)
      return result === 'completed'
    }
  }
}

/** Resolves with whether `audio` was sent. Never rejects: a failure is shown as a toast. */
export async function sendAudio(
  app: App,
  audio: AudioSet,
  target: SendTarget,
  format: AudioFormat = audio.format,
): Promise<boolean> {
  const temporaryDirectory = createTemporaryLocation()
  try {
    if (await hasMissingFile(app.services, audio)) {
      showErrorToast(app, sharingText.fileMissing)
      return false
    }
    return await deliverFiles(app, audio, await convertFiles(app.services, audio, format, temporaryDirectory), target)
  } catch (error) {
    reportFailure(app, error, sharingText.sendFailed)
    return false
  } finally {
    await app.services.fileSystem.deleteEntry(temporaryDirectory).catch(app.services.logError)
  }
}
