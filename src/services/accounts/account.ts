export interface Connection {
  /** The account's email address or user name. */
  accountLabel: string
  /** ISO 8601. */
  connectedAt: string
}

/** The user's account with an outside service. A request that fails rejects with an `AccountError`. */
export interface Account {
  /** The provider's name, as the user knows it. */
  serviceName: string
  /** Returns the stored connection without a request. */
  getConnection: () => Promise<Connection | null>
  /**
   * Opens the sign-in screen, and calls `onAuthorized` when the user has granted access there.
   * Resolves with null if the user leaves the screen or denies access.
   */
  connect: (onAuthorized?: () => void) => Promise<Connection | null>
  /** Deletes the stored tokens, and revokes them if the service is reachable. */
  disconnect: () => Promise<void>
}

export interface TransferOptions {
  /** Receives the transferred fraction, in [0, 1]. */
  onProgress?: (progress: number) => void
  /** Aborting rejects the transfer with the reason `canceled`. */
  signal?: AbortSignal
}
