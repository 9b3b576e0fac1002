import { runWithIdleTimeout } from './idleTimeout'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function startStalledRequest(options = {}) {
  const request = jest.fn(() => new Promise(() => {}))
  const failure = runWithIdleTimeout(options, request).catch((error) => error)
  return { request, failure, ...request.mock.lastCall?.[0] }
}

test('rejects after 30 s without progress', async () => {
  const { failure } = startStalledRequest()

  jest.advanceTimersByTime(30_000)

  expect(await failure).toMatchObject({ reason: 'timeout' })
})

test('aborts the request that timed out', () => {
  const { signal } = startStalledRequest()

  jest.advanceTimersByTime(30_000)

  expect(signal.aborted).toBe(true)
})

test('lets a request run longer than 30 s while it makes progress', () => {
  const { signal, onProgress } = startStalledRequest()

  jest.advanceTimersByTime(29_000)
  onProgress(0.5)
  jest.advanceTimersByTime(29_000)

  expect(signal.aborted).toBe(false)
})

test('rejects when the caller aborts, although the request never settles', async () => {
  const controller = new AbortController()
  const { failure } = startStalledRequest({ signal: controller.signal })

  controller.abort()

  expect(await failure).toMatchObject({ reason: 'canceled' })
})

test('does not start a request that is already aborted', () => {
  const { request } = startStalledRequest({ signal: AbortSignal.abort() })

  expect(request).not.toHaveBeenCalled()
})

test('drops progress that arrives after the timeout', () => {
  const progressListener = jest.fn()
  const { onProgress } = startStalledRequest({ onProgress: progressListener })

  jest.advanceTimersByTime(30_000)
  onProgress(0.5)

  expect(progressListener).not.toHaveBeenCalled()
})
