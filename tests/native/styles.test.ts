import { LIMITER_CEILING_DBFS } from '@/config/limits'
import { renderMix } from '@/core/playback/render'
import { generateArrangement } from '@/domain/arrangement/generateArrangement'
import { STYLE_IDS } from '@/domain/project'
import { createRandom } from '@/domain/random'

import { decodeWav } from '../../samples/builder/decodeWav'
import { createEngine } from '../support/engine'
import { measureLufs } from '../support/signal/loudness'
import { convertToDb, measurePeak } from '../support/signal/measure'
import { buildStyledProject, BUNDLED_SAMPLES, STYLE_SEEDS } from '../support/styledProject'
import { createTestServices, startTestApp } from '../support/testApp'

/** At this gain the mix stays below the limiter's ceiling. */
const UNLIMITED_GAIN = 0.25

async function exportChannels(project, exactLength = false) {
  const { backend, fileSystem } = createEngine()
  const app = await startTestApp(createTestServices({ audioBackend: backend, fileSystem }))
  const file = { root: 'documents', path: 'mix.wav' }
  await renderMix(app, project, file, {
    exactLength,
    signal: new AbortController().signal,
    onProgress: () => {},
  })
  return decodeWav(await fileSystem.readBytes(file))
}

/** The limiter's largest gain reduction is the amount by which the unlimited peak exceeds the ceiling. */
async function measureGainReductionDb(project) {
  const tracks = project.tracks.map((track) => ({ ...track, volume: track.volume * UNLIMITED_GAIN }))
  const channels = await exportChannels({ ...project, tracks }, true)
  return convertToDb(Math.max(...channels.map(measurePeak)) / UNLIMITED_GAIN) - LIMITER_CEILING_DBFS
}

describe.each([
  ...STYLE_IDS.flatMap((styleId) =>
    STYLE_SEEDS.map((seed) => [`${styleId} with seed ${seed}`, buildStyledProject(styleId, seed)]),
  ),
  // A song takes ten times as long to render, so only the style with the highest peaks has one.
  ['a full phonk song', generateArrangement(buildStyledProject('phonk'), BUNDLED_SAMPLES, createRandom(1))],
])('%s', (_, project) => {
  test('exports between −14 and −8 LUFS', async () => {
    const loudnessLufs = measureLufs(await exportChannels(project))

    expect(loudnessLufs).toBeGreaterThanOrEqual(-14)
    expect(loudnessLufs).toBeLessThanOrEqual(-8)
  })

  test('is limited by at most 6 dB', async () => {
    expect(await measureGainReductionDb(project)).toBeLessThanOrEqual(6)
  })
})
