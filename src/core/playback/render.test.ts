import { RENDER_CHUNK_FRAMES } from '@/audio/graphWriter'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { buildProject, buildSample } from '../../../tests/support/factories'
import {
  addSignalSample,
  addToneTrack,
  buildClipTrack,
  createRenderOptions,
  renderProject,
  startAudioApp,
} from '../../../tests/support/playback'
import { generateImpulse, generateSine } from '../../../tests/support/signal/generate'
import { measureMaxDifference, measurePeak } from '../../../tests/support/signal/measure'
import { putSamples } from '../library/samples'
import { renderStems } from './render'

test('refuses an empty project', async () => {
  await expect(renderProject(await startAudioApp(), {})).rejects.toThrow(RangeError)
})

test('refuses a project longer than 15 minutes', async () => {
  const app = await startAudioApp()
  const track = buildClipTrack(await addSignalSample(app, generateImpulse()), [{ startBeat: 900 }])

  await expect(renderProject(app, { bpm: 60, tracks: [track] })).rejects.toThrow(RangeError)
})

test('rejects when it is canceled', async () => {
  const app = await startAudioApp()
  const controller = new AbortController()
  const render = renderProject(app, { tracks: [await addToneTrack(app, 400)] }, { signal: controller.signal })

  controller.abort()

  await expect(render).rejects.toThrow('aborted')
})

test('stops rendering when it is canceled after its first chunk', async () => {
  const app = await startAudioApp()
  const controller = new AbortController()
  const graph = await app.audio.backend.createOfflineGraph()
  const renderFrames = jest.fn((frameCount) => graph.renderFrames(frameCount).finally(() => controller.abort()))
  jest.spyOn(app.audio.backend, 'createOfflineGraph').mockResolvedValue({ ...graph, renderFrames })
  const track = buildClipTrack(await addSignalSample(app, generateImpulse()), [{ startBeat: 400 }])

  await expect(renderProject(app, { tracks: [track] }, { signal: controller.signal })).rejects.toThrow('aborted')

  expect(renderFrames.mock.calls.length).toBeLessThanOrEqual(2)
})

test('writes the samples on both sides of a chunk boundary unchanged', async () => {
  const app = await startAudioApp()
  const signal = generateSine({ frequencyHz: 333, frameCount: RENDER_CHUNK_FRAMES + 4000 })
  const sliceBoundary = (samples) => samples.subarray(RENDER_CHUNK_FRAMES - 1000, RENDER_CHUNK_FRAMES + 1000)

  const { left } = await renderProject(app, { tracks: [buildClipTrack(await addSignalSample(app, signal))] })

  expect(measureMaxDifference(sliceBoundary(left), sliceBoundary(signal))).toBeLessThan(2 ** -14)
})

test('rejects when a stretch fails', async () => {
  const app = await startAudioApp()
  const loop = await addSignalSample(app, generateImpulse(), { originalBpm: 100 })
  jest.spyOn(app.services.audioBackend, 'stretchBuffer').mockRejectedValue(new Error('Out of memory'))

  await expect(renderProject(app, { tracks: [buildClipTrack(loop)] })).rejects.toThrow('Stretching sample')
})

test('renders the other tracks when a sample file is missing', async () => {
  const app = await startAudioApp()
  const missingSample = buildSample({ id: 'missing' })
  putSamples(app, [missingSample])
  const impulse = await addSignalSample(app, generateImpulse({ amplitude: 0.5 }))

  const { left } = await renderProject(app, { tracks: [buildClipTrack(missingSample), buildClipTrack(impulse)] })

  expect(measurePeak(left)).toBeCloseTo(0.5, 3)
})

test('reports progress that rises to 1 across all stems', async () => {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  const project = buildProject({ tracks: [buildClipTrack(impulse), buildClipTrack(impulse)] })
  const stems = project.tracks.map((track) => ({ trackId: track.id, file: createTemporaryLocation('.wav') }))
  const progress = []
  const options = createRenderOptions({ onProgress: (fraction) => progress.push(fraction) })

  await renderStems(app, project, { mixFile: createTemporaryLocation('.wav'), stems }, options)

  expect(progress).toEqual(progress.toSorted((left, right) => left - right))
  expect(progress.at(-1)).toBe(1)
})
