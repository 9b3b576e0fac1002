import { z } from 'zod'

import type { DeviceServices } from '../../services'
import { AccountError } from '../accountError'
import type { AudioShare } from '../audioShare'
import type { FileTransport } from '../http/fileTransport'
import { HTTP_STATUS, type HttpResponse, isSuccess, parseSuccessBody } from '../http/httpResponse'
import { runWithIdleTimeout } from '../http/idleTimeout'
import { sendRequest, sendWithRetries } from '../http/sendRequest'
import { REDIRECT_URI_PREFIX } from '../oauth/authorization'
import { createOAuthSession, type OAuthProvider } from '../oauth/oauthSession'
import { postTokenRequest } from '../oauth/tokenEndpoint'

export const SOUNDCLOUD_API_ORIGIN = 'https://api.soundcloud.com'

interface SoundCloudConfig {
  clientId: string
  apiOrigin: string
  /** The app's server, which adds the client secret to token requests. */
  serverUrl: string
}

const userSchema = z.object({ username: z.string() })
const trackSchema = z.object({ permalink_url: z.string().startsWith('http'), secret_uri: z.string().nullish() })

function getHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `OAuth ${accessToken}`, Accept: 'application/json' }
}

function fetchUser({ apiOrigin }: SoundCloudConfig, accessToken: string): Promise<HttpResponse> {
  return sendWithRetries(() => sendRequest({ method: 'GET', url: `${apiOrigin}/me`, headers: getHeaders(accessToken) }))
}

function createProvider(config: SoundCloudConfig): OAuthProvider {
  const { clientId, apiOrigin, serverUrl } = config
  const redirectUri = `${REDIRECT_URI_PREFIX}soundcloud`
  return {
    serviceName: 'SoundCloud',
    storageKey: 'soundcloud',
    clientId,
    authorizationEndpoint: 'https://secure.soundcloud.com/authorize',
    redirectUri,
    // SoundCloud's schema lists `redirect_uri` for a refresh too.
    requestTokens: (params) =>
      postTokenRequest(`${serverUrl}/soundcloud/token`, { ...params, redirect_uri: redirectUri }),
    fetchAccountLabel: async (accessToken) =>
      parseSuccessBody('GET /me', await fetchUser(config, accessToken), userSchema).username,
    revokeAccess: (accessToken) =>
      sendRequest({ method: 'POST', url: `${apiOrigin}/disconnect`, headers: getHeaders(accessToken) }),
  }
}

/** SoundCloud makes a track public and downloadable unless these fields say otherwise. */
function getTrackFields(title: string, isPublic: boolean): Record<string, string> {
  return { 'track[title]': title, 'track[sharing]': isPublic ? 'public' : 'private', 'track[downloadable]': 'false' }
}

/** Other people can open a private track only if the URL's path ends with its secret token. */
function getPrivateUrl({ permalink_url, secret_uri }: z.infer<typeof trackSchema>): string {
  const pageUrl = permalink_url.replace(/\?.*/, '')
  const secretToken = /[?&]secret_token=([\w-]+)/.exec(secret_uri ?? '')?.[1]
  return secretToken === undefined || pageUrl.endsWith(`/${secretToken}`) ? pageUrl : `${pageUrl}/${secretToken}`
}

/** An account with an unconfirmed email address gets a 401 for an upload although its token is valid. */
async function assertEmailConfirmed(
  config: SoundCloudConfig,
  accessToken: string,
  uploadResponse: HttpResponse,
): Promise<void> {
  if (uploadResponse.status === HTTP_STATUS.unauthorized && isSuccess(await fetchUser(config, accessToken))) {
    throw new AccountError('emailUnconfirmed', 'POST /tracks returned status 401 for a token that GET /me accepts')
  }
}

export function createSoundCloudShare(
  config: SoundCloudConfig,
  device: DeviceServices,
  transport: FileTransport,
): AudioShare {
  const session = createOAuthSession(createProvider(config), device)
  return {
    ...session.account,
    // Not retried after a timeout or a server error, because a repeated upload can create a second track.
    upload: async (file, title, isPublic, options = {}) => {
      const fields = getTrackFields(title, isPublic)
      const form = { url: `${config.apiOrigin}/tracks`, fields, fileFieldName: 'track[asset_data]', file }
      const response = await session.sendAuthorized(async (accessToken) => {
        const attempt = await runWithIdleTimeout(options, (transfer) =>
          transport.uploadForm({ ...form, headers: getHeaders(accessToken) }, transfer),
        )
        await assertEmailConfirmed(config, accessToken, attempt)
        return attempt
      })
      const track = parseSuccessBody('POST /tracks', response, trackSchema)
      return isPublic ? track.permalink_url : getPrivateUrl(track)
    },
  }
}
