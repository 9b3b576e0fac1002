import { NETWORK_TIMEOUT_MS } from '@/config/limits'

import type { TransferOptions } from '../account'
import { AccountError } from '../accountError'

/**
 * Runs `request`, and aborts it when `options.signal` aborts or it reports no progress for `NETWORK_TIMEOUT_MS`.
 * It then rejects without waiting for `request`, because a stopped download never settles on iOS.
 */
export function runWithIdleTimeout<Result>(
  { signal, onProgress }: TransferOptions,
  request: (options: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    let timer = setTimeout(handleTimeout, NETWORK_TIMEOUT_MS)
    let isSettled = false

    function stopMonitoring(): void {
      isSettled = true
      clearTimeout(timer)
      signal?.removeEventListener('abort', handleCancel)
    }

    function abortRequest(error: AccountError): void {
      stopMonitoring()
      reject(error)
      controller.abort()
    }

    function handleTimeout(): void {
      abortRequest(new AccountError('timeout', `The request made no progress for ${NETWORK_TIMEOUT_MS} ms`))
    }

    function handleCancel(): void {
      abortRequest(new AccountError('canceled', 'The request was aborted'))
    }

    function handleProgress(progress: number): void {
      if (isSettled) return
      clearTimeout(timer)
      timer = setTimeout(handleTimeout, NETWORK_TIMEOUT_MS)
      onProgress?.(progress)
    }

    if (signal?.aborted) {
      handleCancel()
      return
    }
    signal?.addEventListener('abort', handleCancel)
    request({ signal: controller.signal, onProgress: handleProgress }).finally(stopMonitoring).then(resolve, reject)
  })
}
