import { MONITOR_GAIN } from '@/audio/liveOutput'
import { writeWholeBuffer } from '@/services/audio/wavWriter'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { buildProject } from '../../../tests/support/factories'
import {
  addSignalSample,
  addToneTrack,
  listAudibleTones,
  openNewProject,
  playNewProject,
  renderSpeaker,
  startAudioApp,
  waitForPlaybackState,
} from '../../../tests/support/playback'
import { generateImpulse, generateSine } from '../../../tests/support/signal/generate'
import { findOnsetFrames, measureMaxDifference } from '../../../tests/support/signal/measure'
import { auditionFile, auditionProject, auditionSample, stopAudition } from './audition'
import { getContextFrame } from './transport'

const LIMITER_LATENCY_FRAMES = 128

function addTone(app, frequencyHz) {
  return addSignalSample(app, generateSine({ frequencyHz, frameCount: 20_000 }), { id: String(frequencyHz) })
}

test('starts a sample in the next block', async () => {
  const app = await startAudioApp()

  await auditionSample(app, await addSignalSample(app, generateImpulse()))

  expect(findOnsetFrames(renderSpeaker(app, 4096))).toEqual([LIMITER_LATENCY_FRAMES])
})

test('sets the audition id while the sample plays', async () => {
  const app = await startAudioApp()

  await auditionSample(app, await addTone(app, 400))

  expect(app.stores.playback.getState().auditionId).toBe('400')
})

test('clears the audition id when the sample ends', async () => {
  const app = await startAudioApp()
  await auditionSample(app, await addTone(app, 400))

  renderSpeaker(app, 21_000)
  await waitForPlaybackState(app, (state) => state.auditionId !== '400')

  expect(app.stores.playback.getState().auditionId).toBeNull()
})

test('plays only the last of two samples that are tapped at once', async () => {
  const app = await startAudioApp()
  const samples = [await addTone(app, 400), await addTone(app, 1000)]

  await Promise.all(samples.map((sample) => auditionSample(app, sample)))

  expect(listAudibleTones(app, [400, 1000])).toEqual([1000])
})

test('plays a loop at the tempo of the open project', async () => {
  const app = await startAudioApp()
  openNewProject(app, { bpm: 60 })
  const loop = await addSignalSample(app, generateSine({ frequencyHz: 1000, frameCount: 22_050 }), { originalBpm: 120 })

  await auditionSample(app, loop)

  // One beat at 60 BPM is 44,100 frames.
  const endFrame = renderSpeaker(app, 50_000).findLastIndex((value) => Math.abs(value) > 0.01)
  expect(endFrame - LIMITER_LATENCY_FRAMES).toBeCloseTo(44_100, -2)
})

test('aligns a loop with the bar lines of the playing song', async () => {
  const app = await startAudioApp()
  await playNewProject(app, { bpm: 120, tracks: [await addToneTrack(app, 400, { muted: true })] })
  const secondBarFrame = app.stores.playback.getState().transport.contextFrame + 88_200 + LIMITER_LATENCY_FRAMES
  renderSpeaker(app, 30_000)
  const expectedFrame = secondBarFrame - getContextFrame(app)

  await auditionSample(
    app,
    await addSignalSample(app, generateImpulse({ frameCount: 88_200 }).fill(0.5, 0, 64), { originalBpm: 120 }),
  )

  // The first frame of a loop is the silent start of its fade-in.
  expect(findOnsetFrames(renderSpeaker(app, 80_000), { threshold: 0.001 })).toEqual([expectedFrame + 1])
})

describe('an unsaved project', () => {
  async function auditionBeyondEnd() {
    const app = await startAudioApp()
    await auditionProject(app, buildProject({ bpm: 120, tracks: [await addToneTrack(app, 400)] }))
    renderSpeaker(app, 9 * 44_100)
    return app
  }

  test('loops', async () => {
    expect(listAudibleTones(await auditionBeyondEnd(), [400])).toEqual([400])
  })

  test('is silent after its audition is stopped', async () => {
    const app = await auditionBeyondEnd()

    stopAudition(app)

    expect(listAudibleTones(app, [400])).toEqual([])
  })
})

test('plays a file of several chunks without a discontinuity', async () => {
  const app = await startAudioApp()
  const { audioBackend } = app.services
  const signal = generateSine({ frequencyHz: 333.3, frameCount: 21 * 44_100 })
  const file = createTemporaryLocation('.wav')
  await writeWholeBuffer(audioBackend.createWavWriter(file), audioBackend.createBuffer([signal]))
  const output = new Float32Array(25 * 51_200)
  jest.useFakeTimers()

  void auditionFile(app, { id: 'export', file, durationMs: 21_000 })
  for (let frame = 0; frame < output.length; frame += 51_200) {
    await jest.advanceTimersByTimeAsync(1000)
    output.set(renderSpeaker(app, 51_200), frame)
  }
  jest.useRealTimers()

  const startFrame = findOnsetFrames(output)[0] - 1
  const playedSignal = output.subarray(startFrame, startFrame + signal.length).map((value) => value / MONITOR_GAIN)
  expect(measureMaxDifference(playedSignal, signal)).toBeLessThan(0.0001)
})
