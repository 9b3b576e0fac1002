import { setTrackMix } from '@/domain/edits/trackEdits'

import { buildProject } from '../../../tests/support/factories'
import {
  addToneTrack,
  openNewProject,
  readWavFile,
  renderSpeaker,
  startAudioApp,
  waitForPlaybackState,
} from '../../../tests/support/playback'
import { generateSine } from '../../../tests/support/signal/generate'
import { findOnsetFrames, measureMaxDifference, measurePeak } from '../../../tests/support/signal/measure'
import { closeProject, editProject } from '../editor/editor'
import { getTakeElapsedMs, recordMix } from './recording'
import { getContextFrame, seekToBeat, stopPlayback } from './transport'

const BEAT_FRAMES = 22_050
const WAV_BYTES_PER_SECOND = 176_400

/** Starts recording a 400 Hz tone of 16 beats at 120 BPM, and returns before the count-in. */
async function startTake({ startBeat = 0, freeBytes = 2 ** 30, ...overrides } = {}) {
  const app = await startAudioApp()
  jest.spyOn(app.services.fileSystem, 'getFreeBytes').mockResolvedValue(freeBytes)
  openNewProject(app, { bpm: 120, tracks: [await addToneTrack(app, 400)], ...overrides })
  seekToBeat(app, startBeat)
  const completion = recordMix(app)
  do await new Promise(setImmediate)
  while (getTakeElapsedMs(app) === null)
  return { app, completion }
}

function renderCountIn(app) {
  const frameCount = app.stores.playback.getState().transport.contextFrame - getContextFrame(app)
  return renderSpeaker(app, frameCount).subarray(0, frameCount)
}

function listExports(app) {
  return Object.values(app.stores.exports.getState().records)
}

function stopTake({ app, completion }) {
  stopPlayback(app)
  renderSpeaker(app, 4096)
  return completion
}

async function stopAndReadTake({ app, completion }) {
  await stopTake({ app, completion })
  return (await readWavFile(app, { root: 'documents', path: listExports(app)[0].mix.filePath })).left
}

test('counts in one bar of clicks', async () => {
  const countIn = renderCountIn((await startTake()).app)

  const beatsBeforeStart = findOnsetFrames(countIn).map((frame) => (countIn.length - frame + 1) / BEAT_FRAMES)

  expect(beatsBeforeStart).toEqual([4, 3, 2, 1])
})

test('counts in silently when the click is off', async () => {
  const { app } = await startTake({ metronome: { ...buildProject().metronome, onRecord: false } })

  expect(measurePeak(renderCountIn(app))).toBe(0)
})

test('captures the song from its first frame, without the click', async () => {
  const take = await startTake()
  renderCountIn(take.app)
  renderSpeaker(take.app, 45_000)

  const signal = await stopAndReadTake(take)

  expect(measureMaxDifference(generateSine({ frequencyHz: 400, amplitude: 0.25 }), signal)).toBeLessThan(0.0001)
})

test('captures a mute that is made during the take', async () => {
  const take = await startTake()
  renderCountIn(take.app)
  renderSpeaker(take.app, 10_000)

  editProject(take.app, (project) => setTrackMix(project, '400', { muted: true }))
  renderSpeaker(take.app, 10_000)

  const signal = await stopAndReadTake(take)
  expect(measurePeak(signal.subarray(8000, 10_000))).toBeCloseTo(0.25, 2)
  expect(measurePeak(signal.subarray(12_000))).toBe(0)
})

test.each([
  ['a call interrupts it', 'interruptions'],
  ['the app enters the background', 'backgrounding'],
])('keeps the take when %s', async (_, emitterName) => {
  const { app, completion } = await startTake()
  renderCountIn(app)
  renderSpeaker(app, 44_100)

  app.services.controls[emitterName].emit()
  await completion

  expect(listExports(app)).toMatchObject([{ kind: 'take', durationMs: expect.closeTo(1000, -1) }])
})

test('keeps the take when the project is closed', async () => {
  const { app, completion } = await startTake()
  renderCountIn(app)
  renderSpeaker(app, 44_100)

  closeProject(app)
  renderSpeaker(app, 4096)
  await completion

  expect(listExports(app)).toHaveLength(1)
})

test('saves the take two seconds after the song ends', async () => {
  const { app, completion } = await startTake({ startBeat: 14 })
  renderCountIn(app)
  renderSpeaker(app, 44_100)
  await waitForPlaybackState(app, (state) => !state.isPlaying)

  renderSpeaker(app, 88_200)
  await completion

  expect(listExports(app)[0].durationMs).toBeCloseTo(3000, -2)
})

test('saves nothing when it is stopped during the count-in', async () => {
  const { app, completion } = await startTake()
  renderSpeaker(app, BEAT_FRAMES)

  stopPlayback(app)
  await completion

  expect(listExports(app)).toEqual([])
})

test.each(['getFileSize', 'moveEntry'])('saves the take on Retry after %s failed', async (methodName) => {
  const { app, completion } = await startTake()
  renderCountIn(app)
  renderSpeaker(app, 44_100)
  jest.spyOn(app.services.fileSystem, methodName).mockRejectedValueOnce(new Error('EIO'))
  await stopTake({ app, completion })

  app.stores.toast.getState().message.action.onPress()
  await new Promise(app.stores.toast.subscribe)

  expect(listExports(app)).toMatchObject([{ kind: 'take' }])
})

describe('a take that reaches 15 minutes', () => {
  let app

  beforeAll(async () => {
    const take = await startTake()
    await stopTake(take)
    app = take.app
    // Rendering the whole range would take 159 MB, so this recording reports it as written.
    jest.spyOn(app.audio.output.getOutputGraph().master, 'startRecording').mockImplementation(async (file, range) => {
      await app.services.fileSystem.writeBytes(file, new Uint8Array())
      return { completion: Promise.resolve(range.endFrame - range.startFrame), stop: jest.fn() }
    })
    await recordMix(app)
  })

  test('is saved with that duration', () => {
    expect(listExports(app)).toMatchObject([{ durationMs: 15 * 60_000 }])
  })

  test('reports the limit in a toast', () => {
    expect(app.stores.toast.getState().message.text).toBe('Take saved at the 15-minute limit')
  })
})

describe('a take that has used half of the free space', () => {
  let app

  beforeAll(async () => {
    const take = await startTake({ freeBytes: 2 * WAV_BYTES_PER_SECOND })
    app = take.app
    renderCountIn(app)
    renderSpeaker(app, 60_000)
    await take.completion
  })

  test('is saved at that size', () => {
    expect(listExports(app)).toMatchObject([{ durationMs: 1000 }])
  })

  test('reports low storage in a toast', () => {
    expect(app.stores.toast.getState().message.text).toBe('Take saved early: storage is almost full')
  })
})

test('refuses a take during the count-in when storage is full', async () => {
  const app = await startAudioApp()
  jest.spyOn(app.services.fileSystem, 'getFreeBytes').mockResolvedValue(0)
  openNewProject(app, { tracks: [await addToneTrack(app, 400)] })

  await recordMix(app)

  expect(app.stores.toast.getState().message.text).toBe("Couldn't save the take — storage full?")
})
