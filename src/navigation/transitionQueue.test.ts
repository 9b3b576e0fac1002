import { setImmediate as flushPromises } from 'node:timers/promises'

import { createTransitionQueue } from './transitionQueue'

test('ignores a push while another is pending', async () => {
  const enqueueTransition = createTransitionQueue(jest.fn())
  const runPush = jest.fn(async () => {})

  enqueueTransition('push', runPush)
  enqueueTransition('push', runPush)
  await flushPromises()

  expect(runPush).toHaveBeenCalledTimes(1)
})

test('delays a push until a pending pop has finished', async () => {
  const enqueueTransition = createTransitionQueue(jest.fn())
  const runPush = jest.fn(async () => {})
  let finishPop
  enqueueTransition('pop', () => new Promise((resolve) => (finishPop = resolve)))
  enqueueTransition('push', runPush)
  await flushPromises()
  expect(runPush).not.toHaveBeenCalled()

  finishPop()
  await flushPromises()

  expect(runPush).toHaveBeenCalled()
})

test('accepts a push after a failed one', async () => {
  const enqueueTransition = createTransitionQueue(jest.fn())
  const runPush = jest.fn(async () => {})
  enqueueTransition('push', () => Promise.reject(new Error('push failed')))
  await flushPromises()

  enqueueTransition('push', runPush)
  await flushPromises()

  expect(runPush).toHaveBeenCalled()
})
