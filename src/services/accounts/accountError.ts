export type AccountErrorReason =
  /** The request did not reach the service. */
  | 'unreachable'
  /** No progress for `NETWORK_TIMEOUT_MS`. */
  | 'timeout'
  | 'canceled'
  /** There is no token, or it expired and could not be refreshed. */
  | 'reconnectRequired'
  | 'rateLimited'
  | 'notFound'
  /** The account lacks permission. */
  | 'forbidden'
  | 'emailUnconfirmed'
  /** The service rejected the request's content. */
  | 'refused'
  /** A 5xx status, or a response in an unexpected format. */
  | 'serviceFailure'
  /** The service does not accept this build's client id or secret. */
  | 'misconfigured'

/** `message` never contains a token or a response body, so it is safe to log. */
export class AccountError extends Error {
  readonly reason: AccountErrorReason

  constructor(reason: AccountErrorReason, message: string) {
    super(message)
    this.name = 'AccountError'
    this.reason = reason
  }
}

export function isAccountError(error: unknown, reason: AccountErrorReason): boolean {
  return error instanceof AccountError && error.reason === reason
}
