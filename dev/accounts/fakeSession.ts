import type { Account, TransferOptions } from '@/services/accounts/account'
import { AccountError } from '@/services/accounts/accountError'
import { HTTP_STATUS } from '@/services/accounts/http/httpResponse'
import { runWithIdleTimeout } from '@/services/accounts/http/idleTimeout'
import { waitForDelay } from '@/services/accounts/http/sendRequest'
import { type AuthorizationConfig, REDIRECT_URI_PREFIX } from '@/services/accounts/oauth/authorization'
import type { Tokens } from '@/services/accounts/oauth/credentialStore'
import { createOAuthSession } from '@/services/accounts/oauth/oauthSession'
import type { DeviceServices } from '@/services/services'

import type { FaultStore } from '../faults'

const LATENCY_MS = 15
const TRANSFER_STEP_COUNT = 5
const TOKEN_LIFETIME_MS = 3_600_000

export type SignInPage = Pick<AuthorizationConfig, 'authorizationEndpoint' | 'authorizationParams'>

export interface FakeEnvironment {
  device: DeviceServices
  faults: FaultStore
  signInPage: SignInPage
}

interface FakeSession {
  account: Account
  /** Fails as a real request would while the device is offline or the token is expired. */
  simulateRequest: () => Promise<void>
  /** A stalled transfer stops after its first step, until it times out or is canceled. */
  simulateTransfer: (options: TransferOptions, isStalled: boolean) => Promise<void>
}

async function simulateLatency(faults: FaultStore, signal?: AbortSignal): Promise<void> {
  await waitForDelay(LATENCY_MS, signal)
  if (faults.getState().isOffline) throw new AccountError('unreachable', 'The isOffline fault is set')
}

/** Signing in again clears the `isTokenExpired` fault. */
async function issueTokens(faults: FaultStore, params: Record<string, string>): Promise<Tokens> {
  await simulateLatency(faults)
  if (params.grant_type === 'authorization_code') faults.setState({ isTokenExpired: false })
  if (faults.getState().isTokenExpired) throw new AccountError('reconnectRequired', 'The isTokenExpired fault is set')
  return {
    accessToken: 'fake-access-token',
    refreshToken: 'fake-refresh-token',
    expiresAtMs: Date.now() + TOKEN_LIFETIME_MS,
  }
}

/** The app's own OAuth session, sign-in screen and credential store, on a provider that sends no request. */
export function createFakeSession(
  { device, faults, signInPage }: FakeEnvironment,
  serviceName: string,
  accountLabel: string,
): FakeSession {
  const storageKey = `fake-${serviceName.toLowerCase()}`
  const { account, sendAuthorized } = createOAuthSession(
    {
      ...signInPage,
      serviceName,
      storageKey,
      clientId: 'fake-client',
      redirectUri: REDIRECT_URI_PREFIX + storageKey,
      requestTokens: (params) => issueTokens(faults, params),
      fetchAccountLabel: () => Promise.resolve(accountLabel),
      revokeAccess: () => Promise.resolve(),
    },
    device,
  )

  async function simulateRequest(): Promise<void> {
    await sendAuthorized(async () => {
      await simulateLatency(faults)
      return { status: faults.getState().isTokenExpired ? HTTP_STATUS.unauthorized : HTTP_STATUS.ok }
    })
  }

  function simulateTransfer(options: TransferOptions, isStalled: boolean): Promise<void> {
    return runWithIdleTimeout(options, async ({ signal, onProgress }) => {
      await simulateRequest()
      for (let step = 1; step <= TRANSFER_STEP_COUNT; step++) {
        await simulateLatency(faults, signal)
        onProgress(step / TRANSFER_STEP_COUNT)
        if (isStalled) await new Promise((resolve) => signal.addEventListener('abort', resolve))
      }
    })
  }

  return { account, simulateRequest, simulateTransfer }
}
