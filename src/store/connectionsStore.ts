import { createStore, type StoreApi } from 'zustand'

import type { AccountKind } from '@/services/accounts/accountServices'

export type ConnectionState =
  /** `unavailable`: the build has no client id for the service. `connecting`: sign-in is being completed. */
  | { status: 'loading' | 'unavailable' | 'disconnected' | 'connecting' }
  | { status: 'connected' | 'expired'; accountLabel: string }

export type ConnectionsState = Record<AccountKind, ConnectionState>

export function createConnectionsStore(): StoreApi<ConnectionsState> {
  return createStore<ConnectionsState>(() => ({ cloudFiles: { status: 'loading' }, audioShare: { status: 'loading' } }))
}
