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

describe('a push that follows a pop', () => {
  async function enqueuePushAfterPop() {
    const enqueueTransition = createTransitionQueue(jest.fn())
    const runPush = jest.fn(async () => {})
    let finishPop
    enqueueTransition('pop', () => new Promise((resolve) => (finishPop = resolve)))
    enqueueTransition('push', runPush)
    await flushPromises()
    return { runPush, finishPop }
  }

  test('does not run while the pop is pending', async () => {
    const { runPush } = await enqueuePushAfterPop()

    expect(runPush).not.toHaveBeenCalled()
  })

  test('runs when the pop has finished', async () => {
    const { runPush, finishPop } = await enqueuePushAfterPop()

    finishPop()
    await flushPromises()

    expect(runPush).toHaveBeenCalled()
  })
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
