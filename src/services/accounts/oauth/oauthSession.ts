import type { DeviceServices } from '../../services'
import type { Account, Connection } from '../account'
import { AccountError } from '../accountError'
import { HTTP_STATUS, type HttpResponse } from '../http/httpResponse'
import { type AuthorizationConfig, requestAuthorization } from './authorization'
import { createCredentialStore, type Credentials, type Tokens } from './credentialStore'

/** A token is refreshed this long before it expires, so that it outlasts the request. */
const EXPIRY_MARGIN_MS = 60_000

export interface OAuthProvider extends AuthorizationConfig {
  /** The key of the credentials in the secure store. */
  storageKey: string
  requestTokens: (params: Record<string, string>) => Promise<Tokens>
  fetchAccountLabel: (accessToken: string) => Promise<string>
  revokeAccess: (accessToken: string) => Promise<unknown>
}

export interface OAuthSession {
  account: Account
  /** Calls `send` with the access token. After a 401 it refreshes the token and calls `send` once more. */
  sendAuthorized: <Result extends HttpResponse>(send: (accessToken: string) => Promise<Result>) => Promise<Result>
}

function isExpired({ expiresAtMs }: Tokens): boolean {
  return Date.now() + EXPIRY_MARGIN_MS >= expiresAtMs
}

async function redeemRefreshToken(provider: OAuthProvider, { refreshToken }: Tokens): Promise<Tokens> {
  const { serviceName, clientId, requestTokens } = provider
  if (refreshToken === null) throw new AccountError('reconnectRequired', `${serviceName} issued no refresh token`)
  const tokens = await requestTokens({ grant_type: 'refresh_token', client_id: clientId, refresh_token: refreshToken })
  return { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken }
}

async function revokeTokens(provider: OAuthProvider, tokens: Tokens): Promise<void> {
  const { accessToken } = isExpired(tokens) ? await redeemRefreshToken(provider, tokens) : tokens
  await provider.revokeAccess(accessToken)
}

export function createOAuthSession(provider: OAuthProvider, device: DeviceServices): OAuthSession {
  const { serviceName } = provider
  const store = createCredentialStore(device.secureStore, provider.storageKey)
  let pendingRefresh: Promise<Tokens> | null = null

  async function getConnection(): Promise<Connection | null> {
    return (await store.loadCredentials())?.connection ?? null
  }

  async function connect(onAuthorized?: () => void): Promise<Connection | null> {
    const grant = await requestAuthorization(provider, device.navigator)
    if (grant === null) return null
    onAuthorized?.()
    const tokens = await provider.requestTokens({ ...grant, client_id: provider.clientId })
    const accountLabel = await provider.fetchAccountLabel(tokens.accessToken)
    const connection = { accountLabel, connectedAt: new Date().toISOString() }
    await store.saveCredentials({ formatVersion: 1, connection, tokens })
    return connection
  }

  async function disconnect(): Promise<void> {
    const credentials = await store.loadCredentials()
    await store.deleteCredentials()
    // Not awaited, so that disconnecting is immediate on a slow network.
    if (credentials) revokeTokens(provider, credentials.tokens).catch(device.logError)
  }

  async function requireCredentials(): Promise<Credentials> {
    const credentials = await store.loadCredentials()
    if (credentials === null) throw new AccountError('reconnectRequired', `${serviceName} is not connected`)
    return credentials
  }

  async function replaceTokens(staleTokens: Tokens): Promise<Tokens> {
    const { tokens: storedTokens } = await requireCredentials()
    if (storedTokens.accessToken !== staleTokens.accessToken) return storedTokens
    const tokens = await redeemRefreshToken(provider, staleTokens)
    // Loaded again, because the user can disconnect during the request.
    const credentials = await requireCredentials()
    await store.saveCredentials({ ...credentials, tokens }).catch(device.logError)
    return tokens
  }

  /** Concurrent callers share one request, because a refresh token can be single-use. */
  function refreshTokens(staleTokens: Tokens): Promise<Tokens> {
    pendingRefresh ??= replaceTokens(staleTokens).finally(() => (pendingRefresh = null))
    return pendingRefresh
  }

  return {
    account: { serviceName, getConnection, connect, disconnect },
    sendAuthorized: async (send) => {
      const { tokens } = await requireCredentials()
      if (!isExpired(tokens)) {
        const response = await send(tokens.accessToken)
        if (response.status !== HTTP_STATUS.unauthorized) return response
      }
      return send((await refreshTokens(tokens)).accessToken)
    },
  }
}
