import { readdirSync } from 'node:fs'
import { setTimeout } from 'node:timers/promises'

import { SAMPLE_RATE } from '@/config/limits'

import { addSignalTrack, createEngine, startLiveTrack } from '../support/engine'
import { generateNoise } from '../support/signal/generate'

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE = { root: 'documents', path: '/dev/full' }
const ONE_SECOND = { startFrame: 0, endFrame: SAMPLE_RATE }
const BYTES_PER_MINUTE = 60 * SAMPLE_RATE * 2 * 4

test('a recording rejects when storage is full', async () => {
  const { bus, renderLeft } = await startLiveTrack({ signal: generateNoise(), hasBus: true })
  const recording = await bus.startRecording(FULL_DEVICE, ONE_SECOND)

  renderLeft(SAMPLE_RATE / 2)

  await expect(recording.completion).rejects.toThrow('No space left on device')
})

test('writeWav rejects when storage is full', async () => {
  const { backend } = createEngine()

  const write = backend.writeWav(backend.createBuffer([generateNoise()]), ONE_SECOND, 1, FULL_DEVICE)

  await expect(write).rejects.toThrow('No space left on device')
})

test('16 released renders of two minutes hold less memory than two of them', async () => {
  const { backend } = createEngine()
  const signal = generateNoise()
  const initialBytes = process.memoryUsage.rss()
  const graphs = []

  while (graphs.length < 16) {
    graphs.push(await backend.createOfflineGraph(120 * SAMPLE_RATE))
    addSignalTrack(backend, graphs.at(-1), { signal })
    const buffer = await graphs.at(-1).renderBuffer(new AbortController().signal)
    buffer.release()
  }

  expect(process.memoryUsage.rss() - initialBytes).toBeLessThan(4 * BYTES_PER_MINUTE)
})

test.each([
  ['finished', new AbortController().signal],
  ['canceled', AbortSignal.abort()],
])('a %s render leaves no thread, although its graph is still referenced', async (_, signal) => {
  const { backend } = createEngine()
  const initialThreadIds = readdirSync('/proc/self/task')
  const listNewThreadIds = () => readdirSync('/proc/self/task').filter((id) => !initialThreadIds.includes(id))
  const graph = await backend.createOfflineGraph(SAMPLE_RATE)
  addSignalTrack(backend, graph, { signal: generateNoise() })

  await Promise.allSettled([graph.renderBuffer(signal)])
  // A detached thread exits shortly after its work ends.
  for (let attempt = 0; attempt < 1000 && listNewThreadIds().length > 0; attempt++) await setTimeout(10)

  expect(listNewThreadIds()).toEqual([])
  expect(graph.getCurrentFrame()).toBe(SAMPLE_RATE)
})
