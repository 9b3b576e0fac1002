import { z } from 'zod'

import type { FileLocation } from '../../fileSystem'
import type { TransferOptions } from '../account'
import { AccountError } from '../accountError'
import { downloadToTemporaryFile } from '../http/fileTransport'
import { assertSuccess, HTTP_STATUS, type HttpResponse, parseSuccessBody } from '../http/httpResponse'
import { runWithIdleTimeout } from '../http/idleTimeout'
import { fetchResponse, formatRangeHeader, readTextResponse, sendWithRetries } from '../http/sendRequest'
import { assertPathFound, getAuthorizationHeader, getRouteErrorTag } from './dropboxApi'
import { callDropbox, type DropboxClient } from './dropboxClient'

const LINK_ROUTE = 'files/get_temporary_link'
const DOWNLOAD_ROUTE = 'files/download'
const CHUNK_SIZE_BYTES = 512 * 1024

const linkSchema = z.object({ link: z.string() })

interface Download extends TransferOptions {
  fileId: string
  file: FileLocation
}

interface ChunkResponse extends HttpResponse {
  chunk?: { bytes: Uint8Array; totalBytes: number }
}

/** Returns null if the account is not permitted to create links. */
async function fetchTemporaryLink(client: DropboxClient, { fileId, signal }: Download): Promise<string | null> {
  const response = await callDropbox(client, { route: LINK_ROUTE, argument: { path: fileId }, signal })
  const errorTag = getRouteErrorTag(response)
  if (errorTag === 'email_not_verified' || errorTag === 'not_allowed') return null
  return parseSuccessBody(LINK_ROUTE, response, linkSchema).link
}

async function downloadLink({ transport }: DropboxClient, link: string, download: Download): Promise<void> {
  const response = await sendWithRetries(
    () => runWithIdleTimeout(download, (options) => transport.downloadFile(link, download.file, options)),
    download.signal,
  )
  // The message omits the link, which grants access to the file.
  assertSuccess('The temporary link', response)
}

/** An HTTP header must be ASCII. */
function encodeHeaderJson(value: object): string {
  const escapeCodeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
  return JSON.stringify(value).replace(/[\u007f-\uffff]/g, escapeCodeUnit)
}

async function readChunkResponse(response: Response): Promise<ChunkResponse> {
  if (!response.ok) return readTextResponse(response)
  const bytes = new Uint8Array(await response.arrayBuffer())
  const isPartial = response.status === HTTP_STATUS.partialContent
  const totalBytes = isPartial ? Number(response.headers.get('Content-Range')?.split('/')[1]) : bytes.length
  return { status: response.status, chunk: { bytes, totalBytes } }
}

function fetchChunk(client: DropboxClient, { fileId, signal }: Download, offset: number): Promise<ChunkResponse> {
  const url = `${client.config.contentOrigin}/2/${DOWNLOAD_ROUTE}`
  return client.session.sendAuthorized((accessToken) => {
    const headers = {
      ...getAuthorizationHeader(accessToken),
      // iOS labels an untyped POST request as a form, which Dropbox rejects.
      'Content-Type': 'application/octet-stream',
      'Dropbox-API-Arg': encodeHeaderJson({ path: fileId }),
      Range: formatRangeHeader({ offset, length: CHUNK_SIZE_BYTES }),
    }
    return sendWithRetries(() => fetchResponse({ method: 'POST', url, headers, signal }, readChunkResponse), signal)
  })
}

/** The transport cannot send this POST request, and `fetch` holds a whole body in memory, so it fetches ranges. */
async function downloadChunks(client: DropboxClient, download: Download): Promise<void> {
  for (let offset = 0; ;) {
    const response = await fetchChunk(client, download, offset)
    assertPathFound(DOWNLOAD_ROUTE, response)
    assertSuccess(DOWNLOAD_ROUTE, response)
    const { chunk } = response
    if (!chunk?.bytes.length) throw new AccountError('serviceFailure', `${DOWNLOAD_ROUTE} ended at offset ${offset}`)
    await client.fileSystem.appendBytes(download.file, chunk.bytes)
    offset += chunk.bytes.length
    download.onProgress?.(offset / chunk.totalBytes)
    if (offset >= chunk.totalBytes) return
  }
}

export function downloadDropboxFile(
  client: DropboxClient,
  fileId: string,
  options?: TransferOptions,
): Promise<FileLocation> {
  return downloadToTemporaryFile(client.fileSystem, async (file) => {
    const download = { ...options, fileId, file }
    const link = await fetchTemporaryLink(client, download)
    await (link === null ? downloadChunks(client, download) : downloadLink(client, link, download))
  })
}
