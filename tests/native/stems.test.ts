import { getHeapStatistics } from 'node:v8'

import { renderStems } from '@/core/playback/render'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { buildProject } from '../support/factories'
import {
  addSignalSample,
  buildClipTrack,
  createRenderOptions,
  readWavFile,
  renderProject,
  startAudioApp,
} from '../support/playback'
import { generateSine } from '../support/signal/generate'
import { convertToDb, measurePeak, measureRms } from '../support/signal/measure'
import { buildTrapBeat } from '../support/trapBeat'

/** The resident size of Node itself varies by this much, as it compiles and allocates. */
const NODE_NOISE_BYTES = 1_000_000

/** The 808 alone exceeds full scale, dips under the kick, and the clap has a tail. */
function buildLoudSong() {
  const [kick, clap, hats, bass] = buildTrapBeat().tracks
  const ducking = { sourceTrackId: kick.id, depth: 0.6, releaseMs: 120 }
  const loudBass = { ...bass, volume: 1, ducking, clips: [{ ...bass.clips[0], gainDb: 9 }] }
  const wetClap = { ...clap, pan: 0.4, effects: [createEffectSlot('reverb', { decayMs: 3000, mix: 0.4 })] }
  return buildTrapBeat({ tracks: [kick, wetClap, hats, loudBass] })
}

async function renderLoudStems(app, options = {}) {
  const project = buildLoudSong()
  const stems = project.tracks.map((track) => ({ trackId: track.id, file: createTemporaryLocation('.wav') }))
  const mixFile = createTemporaryLocation('.wav')
  await renderStems(app, project, { mixFile, stems }, createRenderOptions(options))
  return {
    mix: await readWavFile(app, mixFile),
    stems: await Promise.all(stems.map(({ file }) => readWavFile(app, file))),
  }
}

/** Exports sixteen stems, and returns the resident size after each, without V8's heap and its uncollected garbage. */
async function measureStemMemory(durationSeconds) {
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateSine({ frequencyHz: 220, frameCount: 4 * 44_100 }))
  const tracks = Array.from({ length: 16 }, () => buildClipTrack(sample, [{ loopCount: durationSeconds / 4 }]))
  const { createWavWriter } = app.audio.backend
  const residentSizes = []
  jest.spyOn(app.audio.backend, 'createWavWriter').mockImplementation((file) => {
    const writer = createWavWriter(file)
    const recordSize = () => residentSizes.push(process.memoryUsage.rss() - getHeapStatistics().total_physical_size)
    return { ...writer, closeFile: () => writer.closeFile().finally(recordSize) }
  })
  const file = createTemporaryLocation('.wav')
  const stems = tracks.map((track) => ({ trackId: track.id, file }))
  await renderStems(app, buildProject({ tracks }), { mixFile: file, stems }, createRenderOptions())
  const [, ...stemSizes] = residentSizes
  return stemSizes
}

test.each([12, 100])('holds no more memory for sixteen stems of %d seconds than for two', async (durationSeconds) => {
  const residentSizes = await measureStemMemory(durationSeconds)

  expect(residentSizes).toHaveLength(16)
  expect(Math.max(...residentSizes) - Math.max(...residentSizes.slice(0, 2))).toBeLessThan(NODE_NOISE_BYTES)
})

test('rejects when it is canceled during a stem', async () => {
  const app = await startAudioApp()
  const controller = new AbortController()
  const onProgress = (progress) => progress > 0.5 && controller.abort()

  await expect(renderLoudStems(app, { signal: controller.signal, onProgress })).rejects.toThrow('aborted')
})

test('writes every stem at the length of the mix, tail included', async () => {
  const { mix, stems } = await renderLoudStems(await startAudioApp())

  expect(mix.frameCount).toBeGreaterThan((8 * 60 * 44_100) / 142)
  expect(stems.map((stem) => stem.frameCount)).toEqual(new Array(4).fill(mix.frameCount))
})

test('lowers the stems until the loudest peaks at -0.3 dBFS', async () => {
  const { stems } = await renderLoudStems(await startAudioApp())

  expect(convertToDb(Math.max(...stems.map((stem) => measurePeak(stem.left))))).toBeCloseTo(-0.3, 2)
})

test('sums to the mix before the limiter, up to one gain, within -60 dB', async () => {
  const app = await startAudioApp()
  const { stems } = await renderLoudStems(app)
  const quietTracks = buildLoudSong().tracks.map((track) => ({ ...track, volume: track.volume / 4 }))
  const { left: unlimitedMix } = await renderProject(app, { ...buildLoudSong(), tracks: quietTracks })

  const sum = unlimitedMix.map((_, frame) => stems.reduce((total, stem) => total + stem.left[frame], 0))

  const gain = measureRms(unlimitedMix) / measureRms(sum)
  const residual = sum.map((value, frame) => value * gain - unlimitedMix[frame])
  expect(convertToDb(measureRms(residual) / measureRms(unlimitedMix))).toBeLessThan(-60)
})
