import { createStretchedSource, createUnstretchedSource } from '@/domain/events/bufferSource'

import { buildSample } from '../../tests/support/factories'
import { createBufferCache } from './bufferCache'

const SAMPLE_BYTES = 44_100 * Float32Array.BYTES_PER_ELEMENT

function createCache(budgetBytes) {
  const createBuffer = (frameCount) => ({ frameCount, channelCount: 1, release: jest.fn() })
  const backend = {
    decodeFile: jest.fn(async () => createBuffer(44_100)),
    stretchBuffer: jest.fn(async (_, request) => createBuffer(request.outputFrameCount)),
  }
  return { backend, cache: createBufferCache(backend, jest.fn(), budgetBytes) }
}

function buildStretch(ratio) {
  return createStretchedSource(buildSample(), { startFrame: 0, endFrame: 44_100 }, ratio)
}

async function loadBuffer(cache, source) {
  const lease = cache.acquireBuffer(source)
  await lease.loading
  return { lease, buffer: cache.findBuffer(source).buffer }
}

function loadSample(cache, id) {
  return loadBuffer(cache, createUnstretchedSource(buildSample({ id })))
}

test('decodes a sample once for two stretches', async () => {
  const { backend, cache } = createCache()

  await Promise.all([loadBuffer(cache, buildStretch(2)), loadBuffer(cache, buildStretch(0.5))])

  expect(backend.decodeFile).toHaveBeenCalledTimes(1)
})

test('frees the least recently used buffer when it exceeds its budget', async () => {
  const { cache } = createCache(2 * SAMPLE_BYTES)
  const kick = await loadSample(cache, 'kick')
  const snare = await loadSample(cache, 'snare')
  snare.lease.release()
  kick.lease.release()

  await loadSample(cache, 'clap')

  expect(snare.buffer.release).toHaveBeenCalledTimes(1)
  expect(kick.buffer.release).not.toHaveBeenCalled()
})

test('keeps a leased buffer above its budget', async () => {
  const { buffer } = await loadSample(createCache(0).cache, 'kick')

  expect(buffer.release).not.toHaveBeenCalled()
})

test('cancels a stretch when its last lease is released', async () => {
  const { backend, cache } = createCache()
  backend.stretchBuffer.mockReturnValue(new Promise(() => {}))
  const lease = cache.acquireBuffer(buildStretch(2))
  await lease.decoding
  const [, , signal] = backend.stretchBuffer.mock.calls[0]

  lease.release()

  expect(signal.aborted).toBe(true)
})

test('substitutes the loaded stretch with the nearest ratio', async () => {
  const { cache } = createCache()
  await loadBuffer(cache, buildStretch(2))
  const { buffer } = await loadBuffer(cache, buildStretch(1.5))

  expect(cache.findBuffer(buildStretch(1.4)).buffer).toBe(buffer)
})
