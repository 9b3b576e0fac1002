import { accountsText } from '@/lang/accounts'
import type { Connection } from '@/services/accounts/account'
import { AccountError, isAccountError } from '@/services/accounts/accountError'
import type { AccountKind } from '@/services/accounts/accountServices'
import type { ConnectionState } from '@/store/connectionsStore'

import type { App } from '../app'
import { reportFailure } from '../toast'

function setConnectionState(app: App, kind: AccountKind, state: ConnectionState): void {
  app.stores.connections.setState({ [kind]: state })
}

function convertToState(connection: Connection | null): ConnectionState {
  return connection ? { status: 'connected', accountLabel: connection.accountLabel } : { status: 'disconnected' }
}

/** Returns the user's message for an `AccountError`, and null for any other error. */
export function describeAccountError(error: unknown, serviceName: string): string | null {
  return error instanceof AccountError ? accountsText.failures[error.reason](serviceName) : null
}

export async function restoreConnection(app: App, kind: AccountKind): Promise<void> {
  const account = app.services[kind]
  try {
    setConnectionState(app, kind, account ? convertToState(await account.getConnection()) : { status: 'unavailable' })
  } catch (error) {
    setConnectionState(app, kind, { status: 'disconnected' })
    app.services.logError(error)
  }
}

/** Opens the sign-in screen, and resolves with whether the account was connected. A failure is shown as a toast. */
export async function connectAccount(app: App, kind: AccountKind): Promise<boolean> {
  const account = app.services[kind]
  const previousState = app.stores.connections.getState()[kind]
  if (!account || previousState.status === 'connecting') return false
  try {
    const connection = await account.connect(() => setConnectionState(app, kind, { status: 'connecting' }))
    if (connection) setConnectionState(app, kind, convertToState(connection))
    return connection !== null
  } catch (error) {
    setConnectionState(app, kind, previousState)
    const { serviceName } = account
    reportFailure(app, error, describeAccountError(error, serviceName) ?? accountsText.getConnectFailed(serviceName))
    return false
  }
}

/** Resolves with whether the account is connected. */
export async function connectAccountIfNeeded(app: App, kind: AccountKind): Promise<boolean> {
  return app.stores.connections.getState()[kind].status === 'connected' || connectAccount(app, kind)
}

export async function disconnectAccount(app: App, kind: AccountKind): Promise<void> {
  const account = app.services[kind]
  if (!account) return
  try {
    await account.disconnect()
    setConnectionState(app, kind, { status: 'disconnected' })
  } catch (error) {
    reportFailure(app, error, accountsText.getDisconnectFailed(account.serviceName))
  }
}

/** Runs `request`, and marks the connection as expired if it fails because the user must sign in again. */
export async function runAccountRequest<Result>(
  app: App,
  kind: AccountKind,
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await request()
  } catch (error) {
    const state = app.stores.connections.getState()[kind]
    if (isAccountError(error, 'reconnectRequired') && state.status === 'connected') {
      setConnectionState(app, kind, { ...state, status: 'expired' })
    }
    throw error
  }
}
