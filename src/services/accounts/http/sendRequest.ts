import { NETWORK_TIMEOUT_MS } from '@/config/limits'

import type { ByteRange } from '../../fileSystem'
import { AccountError } from '../accountError'
import { HTTP_STATUS, type HttpResponse, isServerError } from './httpResponse'
import { runWithIdleTimeout } from './idleTimeout'

const BACKOFF_DELAYS_MS = [500, 1500]

interface HttpRequest {
  method: 'GET' | 'POST'
  url: string
  headers: Record<string, string>
  body?: string
  signal?: AbortSignal
}

export function formatRangeHeader({ offset, length }: ByteRange): string {
  return `bytes=${offset}-${offset + length - 1}`
}

export async function readTextResponse(response: Response): Promise<HttpResponse> {
  return { status: response.status, retryAfter: response.headers.get('Retry-After'), text: await response.text() }
}

/** The timeout includes `readResponse`. */
export function fetchResponse<Result>(
  { url, signal, ...init }: HttpRequest,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  return runWithIdleTimeout({ signal }, async (options) => {
    try {
      return await readResponse(await fetch(url, { ...init, signal: options.signal }))
    } catch {
      // The cause is omitted, because it can quote the Authorization header.
      throw new AccountError('unreachable', `${init.method} ${url} received no complete response`)
    }
  })
}

export function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  return fetchResponse(request, readTextResponse)
}

/** Rejects with the reason `canceled` when `signal` aborts. `delayMs` must be below `NETWORK_TIMEOUT_MS`. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return runWithIdleTimeout({ signal }, () => new Promise<void>((resolve) => setTimeout(resolve, delayMs)))
}

/** Returns null if `response` is final, or asks for a longer wait than the user should watch. */
function getRetryDelayMs(response: HttpResponse, backoffMs: number): number | null {
  if (response.status !== HTTP_STATUS.tooManyRequests && !isServerError(response)) return null
  const requestedDelayMs = 1000 * Number.parseInt(response.retryAfter ?? '', 10)
  if (Number.isNaN(requestedDelayMs)) return backoffMs
  return requestedDelayMs < NETWORK_TIMEOUT_MS ? requestedDelayMs : null
}

/** Repeats an idempotent request after a rate limit or a server error. */
export async function sendWithRetries<Result extends HttpResponse>(
  send: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (const backoffMs of BACKOFF_DELAYS_MS) {
    const response = await send()
    const delayMs = getRetryDelayMs(response, backoffMs)
    if (delayMs === null) return response
    await waitForDelay(delayMs, signal)
  }
  return send()
}
