import { addSignalTrack, createEngine } from '../support/engine'
import { generateNoise } from '../support/signal/generate'
import { measureMaxDifference, measurePeak } from '../support/signal/measure'
import { encodeWav, parseWav } from '../support/signal/wav'

const FILE = { root: 'documents', path: 'audio/file.wav' }

async function writeAndParse(channels, ...ranges) {
  const { backend, fileSystem } = createEngine()
  const writer = backend.createWavWriter(FILE)
  for (const range of ranges) await writer.appendFrames(backend.createBuffer(channels), range)
  await writer.closeFile()
  return parseWav(await fileSystem.readBytes(FILE)).channels.map((channel) => [...channel])
}

async function decodeBytes(bytes, range) {
  const { backend, fileSystem } = createEngine()
  await fileSystem.writeBytes(FILE, bytes)
  return backend.readChannels(await backend.decodeFile(FILE, range)).map((channel) => [...channel])
}

describe('a WAV writer', () => {
  test('appends each range of both channels', async () => {
    const channels = [Float32Array.of(1, 0.5, 1, -0.5), Float32Array.of(1, 0.25, 1, -1)]

    expect(await writeAndParse(channels, { startFrame: 1, endFrame: 2 }, { startFrame: 3, endFrame: 4 })).toEqual([
      [0.5, -0.5],
      [0.25, -1],
    ])
  })

  test('saturates samples beyond full scale', async () => {
    expect(await writeAndParse([Float32Array.of(3, -3)], { startFrame: 0, endFrame: 2 })).toEqual([
      [32_767 / 32_768, -1],
    ])
  })

  test('rejects a range beyond the buffer', async () => {
    await expect(writeAndParse([new Float32Array(4)], { startFrame: 0, endFrame: 5 })).rejects.toThrow('range.endFrame')
  })
})

describe('decodeFile', () => {
  const STEREO_WAV = encodeWav([Float32Array.of(0.5, 0.25, -0.5), Float32Array.of(0, -1, 0.125)])

  test('returns each channel', async () => {
    expect(await decodeBytes(STEREO_WAV)).toEqual([
      [0.5, 0.25, -0.5],
      [0, -1, 0.125],
    ])
  })

  test('cuts a range at the end of the file', async () => {
    expect(await decodeBytes(STEREO_WAV, { startFrame: 2, endFrame: 10 })).toEqual([[-0.5], [0.125]])
  })

  test('rejects a file that is not audio', async () => {
    await expect(decodeBytes(Buffer.from('This is not an audio file.'))).rejects.toThrow()
  })
})

test('measurePeaks takes the maximum across channels, including a partial last run', async () => {
  const { backend } = createEngine()
  const buffer = backend.createBuffer([Float32Array.of(0.25, 0, 0, 0, 0.125), Float32Array.of(0, -0.5, 0, 0.75, 0)])

  expect([...(await backend.measurePeaks(buffer, 2))]).toEqual([0.5, 0.75, 0.125])
})

test('computeCrc32 returns the standard check value for a view into a larger array', async () => {
  const bytes = new TextEncoder().encode('__123456789__').subarray(2, 11)

  expect(await createEngine().backend.computeCrc32(bytes)).toBe(0xcbf43926)
})

test('createBuffer refuses channels of different lengths', () => {
  expect(() => createEngine().backend.createBuffer([new Float32Array(1), new Float32Array(2)])).toThrow('equal length')
})

test('a released buffer is refused', async () => {
  const { backend } = createEngine()
  const buffer = backend.createBuffer([new Float32Array(8)])

  buffer.release()

  await expect(backend.measurePeaks(buffer, 2)).rejects.toThrow('released')
})

describe('stretchBuffer', () => {
  function startStretch(signal) {
    const { backend } = createEngine()
    const request = { range: { startFrame: 100, endFrame: 8000 }, outputFrameCount: 12_345, isLoop: false }
    return backend.stretchBuffer(backend.createBuffer([generateNoise()]), request, signal)
  }

  test('returns the requested length', async () => {
    expect(await startStretch(new AbortController().signal)).toMatchObject({ frameCount: 12_345, channelCount: 1 })
  })

  test('rejects when it is aborted', async () => {
    const controller = new AbortController()
    const stretch = startStretch(controller.signal)

    controller.abort()

    await expect(stretch).rejects.toMatchObject({ name: 'AbortError' })
  })
})

describe('an offline graph', () => {
  async function createLeftRenderer(signal) {
    const { backend } = createEngine()
    const graph = await backend.createOfflineGraph()
    addSignalTrack(backend, graph, { signal })
    return async (frameCount) => backend.readChannels(await graph.renderFrames(frameCount))[0]
  }

  test('renders an exact length, which need not be whole blocks', async () => {
    const renderLeft = await createLeftRenderer(generateNoise())

    expect(await renderLeft(100_001)).toHaveLength(100_001)
  })

  test('continues where the previous chunk ended', async () => {
    const signal = generateNoise({ frameCount: 4096 })
    const renderLeft = await createLeftRenderer(signal)

    const [, secondChunk] = await Promise.all([renderLeft(1024), renderLeft(3072)])

    expect(measureMaxDifference(secondChunk, signal.subarray(1024))).toBe(0)
  })

  test('keeps samples beyond full scale', async () => {
    const renderLeft = await createLeftRenderer(new Float32Array(1024).fill(3))

    expect(measurePeak(await renderLeft(1024))).toBe(3)
  })
})
