import type { Navigator } from '../../navigator'
import { AccountError } from '../accountError'
import { computeCodeChallenge, createRandomToken } from './pkce'

/** Its scheme is registered in AndroidManifest.xml and Info.plist. */
export const REDIRECT_URI_PREFIX = 'app.trunkline.studio://oauth/'

export interface AuthorizationConfig {
  serviceName: string
  clientId: string
  authorizationEndpoint: string
  /** Query parameters that the provider needs in addition to the standard ones. */
  authorizationParams?: Record<string, string>
  redirectUri: string
}

export function isRedirectUrl(url: string, redirectUri: string): boolean {
  return url.replace(/\/?[?#].*/, '') === redirectUri
}

/** Returns the authorization code, or null if the user denied access. */
function parseRedirect(redirectUrl: string, expectedState: string): string | null {
  // React Native's `URL` does not parse custom schemes.
  const query = new URLSearchParams(/\?([^#]*)/.exec(redirectUrl)?.[1] ?? '')
  const error = query.get('error')
  if (error === 'access_denied') return null
  if (query.get('state') !== expectedState) throw new Error("The redirect's state does not match the request's")
  const code = query.get('code')
  if (code === null) throw new AccountError('refused', `The authorization failed with error=${String(error)}`)
  return code
}

/** Shows the sign-in screen. Returns the parameters of the token request, or null if the user declined. */
export async function requestAuthorization(
  { serviceName, clientId, authorizationEndpoint, authorizationParams, redirectUri }: AuthorizationConfig,
  navigator: Navigator,
): Promise<Record<string, string> | null> {
  const codeVerifier = createRandomToken()
  const state = createRandomToken()
  const query = new URLSearchParams({
    ...authorizationParams,
    client_id: clientId,
    response_type: 'code',
    redirect_uri: redirectUri,
    state,
    code_challenge: computeCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  })
  const authorizationUrl = `${authorizationEndpoint}?${query.toString()}`
  const redirectUrl = await new Promise<string | null>((onFinish) =>
    navigator.pushScreen('signIn', { serviceName, authorizationUrl, redirectUri, onFinish }),
  )
  const code = redirectUrl === null ? null : parseRedirect(redirectUrl, state)
  if (code === null) return null
  return { grant_type: 'authorization_code', code, code_verifier: codeVerifier, redirect_uri: redirectUri }
}
