// The two requests of the pack server.
import { type PackIndexEntry, packIndexSchema } from '@/domain/packManifest'

import { HTTP_STATUS } from '../accounts/http/httpResponse'
import { runWithIdleTimeout } from '../accounts/http/idleTimeout'
import { formatRangeHeader } from '../accounts/http/sendRequest'
import type { ByteRange } from '../fileSystem'
import { PackError } from './packError'

export interface ArchiveChunk {
  bytes: Uint8Array
  offset: number
  /** Size of the whole archive. */
  totalBytes: number
  etag: string | null
}

interface GetRequest {
  url: string
  headers?: Record<string, string>
  signal?: AbortSignal
}

/** The timeout covers `readResponse`, so a body that stalls fails too. */
async function sendGetRequest<Result>(
  { url, headers, signal }: GetRequest,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithIdleTimeout({ signal }, async (request) =>
      readResponse(await fetch(url, { headers, signal: request.signal })),
    )
  } catch (error) {
    throw error instanceof PackError ? error : new PackError('connection', `GET ${url} failed: ${String(error)}`)
  }
}

function assertStatus(response: Response, expectedStatus: number): void {
  if (response.status === expectedStatus) return
  throw new PackError('server', `GET ${response.url} returned status ${response.status}, expected ${expectedStatus}`)
}

export function fetchPackIndex(serverUrl: string): Promise<PackIndexEntry[]> {
  return sendGetRequest({ url: `${serverUrl}/packs` }, async (response) => {
    assertStatus(response, HTTP_STATUS.ok)
    return packIndexSchema.parse(await response.json())
  })
}

async function readChunk(response: Response, offset: number): Promise<ArchiveChunk> {
  const etag = response.headers.get('ETag')
  const bytes = new Uint8Array(await response.arrayBuffer())
  // A host without Range support sends the whole archive.
  if (response.status === HTTP_STATUS.ok) return { bytes, offset: 0, totalBytes: bytes.length, etag }

  assertStatus(response, HTTP_STATUS.partialContent)
  const [receivedRange, totalText] = (response.headers.get('Content-Range') ?? '').split('/')
  const expectedRange = `bytes ${offset}-${offset + bytes.length - 1}`
  const totalBytes = Number(totalText)
  if (receivedRange !== expectedRange || bytes.length === 0 || !Number.isInteger(totalBytes)) {
    throw new PackError('server', `Content-Range of ${response.url} must be "${expectedRange}/<total>"`)
  }
  return { bytes, offset, totalBytes, etag }
}

export function getArchiveUrl(serverUrl: string, remoteKey: string): string {
  return `${serverUrl}/packs/${encodeURIComponent(remoteKey)}`
}

/**
 * Returns null if `range` starts beyond the archive. It sends no If-Range and the caller compares ETags instead:
 * a mismatch would return the whole archive, which React Native's `fetch` receives in full before it resolves.
 */
export function fetchArchiveChunk(url: string, range: ByteRange, signal: AbortSignal): Promise<ArchiveChunk | null> {
  const headers = { Range: formatRangeHeader(range) }
  return sendGetRequest({ url, headers, signal }, async (response) =>
    response.status === HTTP_STATUS.rangeNotSatisfiable ? null : readChunk(response, range.offset),
  )
}
