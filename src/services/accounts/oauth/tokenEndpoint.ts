import { z } from 'zod'

import { AccountError } from '../accountError'
import { HTTP_STATUS, type HttpResponse, isSuccess, parseBody, parseSuccessBody } from '../http/httpResponse'
import { sendRequest } from '../http/sendRequest'
import type { Tokens } from './credentialStore'

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.number(),
  refresh_token: z.string().nullish(),
})

/** SoundCloud puts the OAuth error code in either field. */
const errorResponseSchema = z.object({ error: z.string().nullish(), message: z.string().nullish() })

function assertGrantAccepted(url: string, response: HttpResponse): void {
  if (isSuccess(response)) return
  const body = parseBody(response, errorResponseSchema)
  const errorCodes = [body?.error, body?.message]
  if (errorCodes.includes('invalid_grant')) throw new AccountError('reconnectRequired', `${url} returned invalid_grant`)
  // The app's server answers 404 if it has no client secret.
  if (errorCodes.includes('invalid_client') || response.status === HTTP_STATUS.notFound) {
    throw new AccountError('misconfigured', `${url} rejected the client with status ${response.status}`)
  }
}

/** Never retried, because an authorization code is single-use and a refresh token can be too. */
export async function postTokenRequest(url: string, params: Record<string, string>): Promise<Tokens> {
  const response = await sendRequest({
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded', Accept: 'application/json' },
    body: new URLSearchParams(params).toString(),
  })
  assertGrantAccepted(url, response)
  const body = parseSuccessBody(url, response, tokenResponseSchema)
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token ?? null,
    expiresAtMs: Date.now() + body.expires_in * 1000,
  }
}
