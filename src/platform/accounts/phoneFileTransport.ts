import * as nativeFiles from 'react-native-fs'

import { NETWORK_TIMEOUT_MS } from '@/config/limits'
import { callOnAbort } from '@/services/abortSignal'
import type { TransferOptions } from '@/services/accounts/account'
import { AccountError } from '@/services/accounts/accountError'
import type { FileTransport, FormUpload } from '@/services/accounts/http/fileTransport'
import type { HttpResponse } from '@/services/accounts/http/httpResponse'
import type { DiskFileSystem } from '@/services/fileSystem'

const PROGRESS_INTERVAL_MS = 200
/** Replaces the library's shorter defaults, so that the caller's timeout comes first. */
const NATIVE_TIMEOUT_MS = 2 * NETWORK_TIMEOUT_MS
/** The library has one error code for network and disk failures. This is the text of ENOSPC on both platforms. */
const DISK_FULL_PATTERN = /no space left/i

async function downloadToPath(
  url: string,
  path: string,
  { signal, onProgress }: Required<TransferOptions>,
): Promise<HttpResponse> {
  const { jobId, promise } = nativeFiles.downloadFile({
    fromUrl: url,
    toFile: path,
    cacheable: false,
    connectionTimeout: NATIVE_TIMEOUT_MS,
    readTimeout: NATIVE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    // iOS sends no progress events without a `begin` callback.
    begin: () => onProgress(0),
    progress: ({ bytesWritten, contentLength }) => onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
  })
  callOnAbort(signal, () => nativeFiles.stopDownload(jobId))
  try {
    return { status: (await promise).statusCode }
  } catch (error) {
    if (DISK_FULL_PATTERN.test(String(error))) throw error
    // The native message is omitted, because it can quote the URL, which grants access to the file.
    throw new AccountError('unreachable', 'The download was interrupted')
  }
}

function createFormData({ fields, fileFieldName, file }: FormUpload, path: string): FormData {
  const form = new FormData()
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  form.append(fileFieldName, { uri: `file://${encodeURI(path)}`, name: file.fileName, type: file.mimeType })
  return form
}

/** `fetch` reports no upload progress, and react-native-fs cannot cancel an upload and corrupts non-ASCII fields. */
function uploadFromPath(
  upload: FormUpload,
  path: string,
  { signal, onProgress }: Required<TransferOptions>,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    const handleFailure = (): void => reject(new AccountError('unreachable', `POST ${upload.url} was interrupted`))
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0)
    request.onload = () => resolve({ status: request.status, text: request.responseText })
    request.onerror = handleFailure
    request.ontimeout = handleFailure
    request.onabort = handleFailure
    request.open('POST', upload.url)
    for (const [name, value] of Object.entries(upload.headers)) request.setRequestHeader(name, value)
    request.send(createFormData(upload, path))
    callOnAbort(signal, () => request.abort())
  })
}

export function createPhoneFileTransport(fileSystem: DiskFileSystem): FileTransport {
  return {
    downloadFile: async (url, file, options) => downloadToPath(url, await fileSystem.getWritablePath(file), options),
    uploadForm: async (upload, options) =>
      uploadFromPath(upload, await fileSystem.getReadablePath(upload.file.location), options),
  }
}
