import type { FileLocation, FileSystem } from '../../fileSystem'
import type { SharedFile } from '../../systemShare'
import { createTemporaryLocation } from '../../temporaryFiles'
import type { TransferOptions } from '../account'
import type { HttpResponse } from './httpResponse'

export interface FormUpload {
  url: string
  headers: Record<string, string>
  fields: Record<string, string>
  fileFieldName: string
  file: SharedFile
}

/**
 * Moves files between the disk and the network without passing them through JavaScript. It applies no timeout.
 * A network failure rejects with the reason `unreachable`.
 */
export interface FileTransport {
  downloadFile: (url: string, file: FileLocation, options: Required<TransferOptions>) => Promise<HttpResponse>
  /** Sends a multipart POST request. */
  uploadForm: (upload: FormUpload, options: Required<TransferOptions>) => Promise<HttpResponse>
}

/** Runs `download` on a new temporary location, and deletes the partial file if it fails. */
export async function downloadToTemporaryFile(
  fileSystem: FileSystem,
  download: (file: FileLocation) => Promise<void>,
): Promise<FileLocation> {
  const file = createTemporaryLocation()
  try {
    await download(file)
    return file
  } catch (error) {
    await fileSystem.deleteEntry(file)
    throw error
  }
}
