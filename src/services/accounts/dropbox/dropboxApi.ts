// Dropbox's HTTP conventions and its OAuth provider.
import { z } from 'zod'

import { AccountError } from '../accountError'
import { HTTP_STATUS, type HttpResponse, parseBody, parseSuccessBody } from '../http/httpResponse'
import { sendRequest, sendWithRetries } from '../http/sendRequest'
import { REDIRECT_URI_PREFIX } from '../oauth/authorization'
import type { OAuthProvider } from '../oauth/oauthSession'
import { postTokenRequest } from '../oauth/tokenEndpoint'

export interface DropboxConfig {
  clientId: string
  apiOrigin: string
  contentOrigin: string
}

export const DROPBOX_ORIGINS = {
  apiOrigin: 'https://api.dropboxapi.com',
  contentOrigin: 'https://content.dropboxapi.com',
}

export interface DropboxCall {
  route: string
  argument?: object
  signal?: AbortSignal
}

const tagSchema = z.object({ '.tag': z.string() })
const routeErrorSchema = z.object({ error: tagSchema.extend({ path: tagSchema.optional() }) })
const accountSchema = z.object({ email: z.string() })

export function getAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` }
}

export function postDropboxCall(
  { apiOrigin }: DropboxConfig,
  accessToken: string,
  { route, argument, signal }: DropboxCall,
): Promise<HttpResponse> {
  const headers = { ...getAuthorizationHeader(accessToken), 'Content-Type': 'application/json' }
  // A call without an argument is JSON too: iOS labels an untyped POST request as a form, which Dropbox rejects.
  const body = JSON.stringify(argument ?? null)
  const url = `${apiOrigin}/2/${route}`
  return sendWithRetries(() => sendRequest({ method: 'POST', url, headers, body, signal }), signal)
}

/** Returns the most specific tag of a route's own error, such as `not_found`, or null for any other response. */
export function getRouteErrorTag(response: HttpResponse): string | null {
  if (response.status !== HTTP_STATUS.conflict) return null
  const error = parseBody(response, routeErrorSchema)?.error
  return (error?.path ?? error)?.['.tag'] ?? null
}

export function assertPathFound(route: string, response: HttpResponse): void {
  if (getRouteErrorTag(response) === 'not_found') throw new AccountError('notFound', `${route} returned not_found`)
}

export function createDropboxProvider(config: DropboxConfig): OAuthProvider {
  return {
    serviceName: 'Dropbox',
    storageKey: 'dropbox',
    clientId: config.clientId,
    authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize',
    authorizationParams: {
      token_access_type: 'offline',
      scope: 'account_info.read files.metadata.read files.content.read',
    },
    redirectUri: `${REDIRECT_URI_PREFIX}dropbox`,
    requestTokens: (params) => postTokenRequest(`${config.apiOrigin}/oauth2/token`, params),
    fetchAccountLabel: async (accessToken) => {
      const route = 'users/get_current_account'
      return parseSuccessBody(route, await postDropboxCall(config, accessToken, { route }), accountSchema).email
    },
    revokeAccess: (accessToken) => postDropboxCall(config, accessToken, { route: 'auth/token/revoke' }),
  }
}
