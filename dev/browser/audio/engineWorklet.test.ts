const BLOCK_FRAME_COUNT = 128
const mockRenderFrames = jest.fn()

jest.mock('comlink', () => ({ expose: jest.fn() }))
jest.mock('../../wasm/wasmRenderer', () => ({ createWasmRenderer: () => ({ renderFrames: mockRenderFrames }) }))

async function createProcessor() {
  const registerProcessor = jest.fn()
  Object.assign(globalThis, { AudioWorkletProcessor: Object, registerProcessor })
  await import('./engineWorklet')
  const [, EngineProcessor] = registerProcessor.mock.lastCall
  return new EngineProcessor({ processorOptions: {} })
}

test('renders consecutive blocks when currentFrame is stale for one of them', async () => {
  const processor = await createProcessor()

  for (const currentFrame of [0, 128, 128, 384]) {
    globalThis.currentFrame = currentFrame
    processor.process([], [[new Float32Array(BLOCK_FRAME_COUNT)]])
  }

  expect(mockRenderFrames.mock.calls.map(([frame]) => frame)).toEqual([0, 128, 256, 384])
})
