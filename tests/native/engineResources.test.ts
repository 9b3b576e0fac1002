import { readdirSync } from 'node:fs'
import { setTimeout } from 'node:timers/promises'

import { SAMPLE_RATE } from '@/config/limits'
import { renderMix } from '@/core/playback/render'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { startLiveTrack } from '../support/engine'
import { buildProject } from '../support/factories'
import { addSignalSample, buildClipTrack, createRenderOptions, startAudioApp } from '../support/playback'
import { generateNoise } from '../support/signal/generate'

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE = { root: 'documents', path: '/dev/full' }
const ONE_SECOND = { startFrame: 0, endFrame: SAMPLE_RATE }
const BYTES_PER_MB = 2 ** 20

/** Returns a function that exports `durationSeconds` of noise. */
async function createNoiseExporter(file = createTemporaryLocation('.wav')) {
  const app = await startAudioApp()
  const noise = await addSignalSample(app, generateNoise({ frameCount: SAMPLE_RATE }))
  return (durationSeconds) => {
    const project = buildProject({ tracks: [buildClipTrack(noise, [{ loopCount: durationSeconds }])] })
    return renderMix(app, project, file, createRenderOptions())
  }
}

test('a recording rejects when storage is full', async () => {
  const { bus, renderLeft } = await startLiveTrack({ signal: generateNoise(), hasBus: true })
  const recording = await bus.startRecording(FULL_DEVICE, ONE_SECOND)

  renderLeft(SAMPLE_RATE / 2)

  await expect(recording.completion).rejects.toThrow('No space left on device')
})

test('an export rejects when storage is full', async () => {
  const exportNoise = await createNoiseExporter(FULL_DEVICE)

  await expect(exportNoise(30)).rejects.toThrow('No space left on device')
})

test('an export of 14 minutes grows memory by less than 40 MB', async () => {
  const exportNoise = await createNoiseExporter()
  const residentSizes = [process.memoryUsage.rss()]
  const timer = setInterval(() => residentSizes.push(process.memoryUsage.rss()), 5)

  await exportNoise(14 * 60).finally(() => clearInterval(timer))

  expect((Math.max(...residentSizes) - residentSizes[0]) / BYTES_PER_MB).toBeLessThan(40)
})

test('an export leaves no thread', async () => {
  const exportNoise = await createNoiseExporter()
  const initialThreadIds = readdirSync('/proc/self/task')
  const listNewThreadIds = () => readdirSync('/proc/self/task').filter((id) => !initialThreadIds.includes(id))

  await exportNoise(1)
  // A detached thread exits shortly after its work ends.
  for (let attempt = 0; attempt < 1000 && listNewThreadIds().length > 0; attempt++) await setTimeout(10)

  expect(listNewThreadIds()).toEqual([])
})
