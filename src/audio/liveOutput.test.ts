import { createLiveOutput, IDLE_TIMEOUT_MS } from './liveOutput'

jest.useFakeTimers()

function createOutput() {
  const graph = {
    createBusNode: () => ({ setGain: jest.fn(), connectTo: jest.fn() }),
    resumeOutput: jest.fn(),
    suspendOutput: jest.fn(),
  }
  return { graph, output: createLiveOutput({ createLiveGraph: async () => graph }, jest.fn()) }
}

test('suspends the output after it has been idle', async () => {
  const { graph, output } = createOutput()
  const lease = await output.acquireOutput()

  lease.release()
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)

  expect(graph.suspendOutput).toHaveBeenCalledTimes(1)
})

test('keeps the output running while another lease is held', async () => {
  const { graph, output } = createOutput()
  const [lease] = await Promise.all([output.acquireOutput(), output.acquireOutput()])

  lease.release()
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)

  expect(graph.suspendOutput).not.toHaveBeenCalled()
})

test('starts the output after an earlier start failed', async () => {
  const { graph, output } = createOutput()
  graph.resumeOutput.mockRejectedValueOnce(new Error('The audio session is busy'))
  await expect(output.acquireOutput()).rejects.toThrow()

  await expect(output.acquireOutput()).resolves.toMatchObject({ graph })
})
