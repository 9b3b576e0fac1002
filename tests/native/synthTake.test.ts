import { setImmediate } from 'node:timers/promises'

import { SAMPLE_RATE } from '@/config/limits'
import { getOpenProject } from '@/core/editor/editor'
import { getSample } from '@/core/library/samples'
import { getContextFrame, seekToBeat } from '@/core/playback/transport'
import { setTouchedKeys } from '@/core/synth/playing'
import { cancelTake, recordTake, setTakeOptions } from '@/core/synth/recordTake'
import { saveTake } from '@/core/synth/reviewTake'
import { addSampleClip } from '@/domain/edits/addSampleClip'
import { convertMsToBeats } from '@/domain/time'
import { getTransportBeat } from '@/domain/transport'

import { getBundledSample } from '../support/bundledSamples'
import { buildProject } from '../support/factories'
import { findOnsetFrames, measureMaxStep, measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'
import { startSynthApp } from '../support/synth'

const BPM = 143
const BEAT_FRAMES = (SAMPLE_RATE * 60) / BPM
const SHORT_SOUND = { ampEnv: { a: 0.001, d: 0.02, s: 0, r: 0.02 } }
const TEMPORARY_DIRECTORY = { root: 'documents', path: 'temporary' }

/** Starts a take and returns during its count-in. */
async function startTake({
  sound,
  options,
  barCount = 1,
  project = buildProject({ bpm: BPM }),
  playheadBeat = 0,
} = {}) {
  const { app, playKeys, renderSeconds } = await startSynthApp(sound, project)
  const { fileSystem } = app.services
  const startRecorder = jest.spyOn(app.audio.synth, 'recordTake')
  seekToBeat(app, playheadBeat)
  setTakeOptions(app, { barCount, ...options })
  const completion = recordTake(app)
  while ((await fileSystem.listDirectory(TEMPORARY_DIRECTORY)).length === 0) await setImmediate()

  const downbeatFrame = startRecorder.mock.calls[0][0].grid.originFrame
  const getSecondsUntil = (beat) => (downbeatFrame + beat * BEAT_FRAMES - getContextFrame(app)) / SAMPLE_RATE
  const holdKeysUntilBeat = (pitches, beat) => playKeys(pitches, getSecondsUntil(beat))

  async function finishTake() {
    renderSeconds(getSecondsUntil(4 * barCount + 1))
    await completion
    return parseWav(await fileSystem.readBytes(app.stores.synth.getState().take.recording.file)).channels[0]
  }
  return { app, completion, holdKeysUntilBeat, finishTake }
}

const listOnsetBeats = (take) => findOnsetFrames(take, { threshold: 0.002 }).map((frame) => frame / BEAT_FRAMES)
const createBeatMatchers = (...beats) => beats.map((beat) => expect.closeTo(beat, 3))

test.each([
  { barCount: 1, expectedFrameCount: 74_014 },
  { barCount: 16, expectedFrameCount: 1_184_224 },
])(
  'a $barCount-bar take at 143 BPM has exactly $expectedFrameCount frames',
  async ({ barCount, expectedFrameCount }) => {
    const { finishTake } = await startTake({ barCount })

    expect((await finishTake()).length).toBe(expectedFrameCount)
  },
)

test('a key that is held through the count-in starts on the downbeat', async () => {
  const { holdKeysUntilBeat, finishTake } = await startTake({ sound: SHORT_SOUND })

  holdKeysUntilBeat([84], 1)

  expect(listOnsetBeats(await finishTake())).toEqual(createBeatMatchers(0))
})

test('a key that is released during the count-in is not recorded', async () => {
  const { holdKeysUntilBeat, finishTake } = await startTake()

  holdKeysUntilBeat([60], -1)
  holdKeysUntilBeat([], 0)

  expect(measurePeak(await finishTake())).toBe(0)
})

test('a take holds neither the click nor the song that it is played over', async () => {
  const project = addSampleClip(buildProject({ bpm: BPM }), getBundledSample('Kick Punch'), {
    trackId: null,
    startBeat: 0.5,
  })
  const { holdKeysUntilBeat, finishTake } = await startTake({ project })
  const countIn = holdKeysUntilBeat([], 0.4)
  const kick = holdKeysUntilBeat([], 0.9)

  const take = await finishTake()

  expect([countIn, kick, take].map((signal) => measurePeak(signal) > 0)).toEqual([true, true, false])
})

test('early and late notes snap to the nearest sixteenth', async () => {
  const { holdKeysUntilBeat, finishTake } = await startTake({ sound: SHORT_SOUND })

  holdKeysUntilBeat([], 0.1)
  holdKeysUntilBeat([84], 1.15)
  holdKeysUntilBeat([83], 2)

  expect(listOnsetBeats(await finishTake())).toEqual(createBeatMatchers(0, 1.25))
})

test('a note keeps its onset when JavaScript stalls for 150 ms after reading the clock', async () => {
  const { app, holdKeysUntilBeat, finishTake } = await startTake({ sound: SHORT_SOUND })
  const { graph } = app.audio.output.getOutputGraph()
  holdKeysUntilBeat([], 1.1)
  const pressFrame = graph.getCurrentFrame()
  holdKeysUntilBeat([], 1.1 + convertMsToBeats(150, BPM))

  jest.spyOn(graph, 'getCurrentFrame').mockReturnValueOnce(pressFrame)
  setTouchedKeys(app, [84])

  expect(listOnsetBeats(await finishTake())).toEqual(createBeatMatchers(1))
})

test('without snapping, a note stays where it was played', async () => {
  const { holdKeysUntilBeat, finishTake } = await startTake({ sound: SHORT_SOUND, options: { snapsToGrid: false } })

  holdKeysUntilBeat([], 1.1)
  holdKeysUntilBeat([84], 2)

  expect(listOnsetBeats(await finishTake())).toEqual([expect.closeTo(1.1, 1)])
})

test("an arpeggio is recorded at the project's tempo, not the metronome's", async () => {
  const project = buildProject({ bpm: BPM })
  const { holdKeysUntilBeat, finishTake } = await startTake({
    sound: { ...SHORT_SOUND, arp: { mode: 'up', octaves: 2, rate: '1/4' } },
    project: { ...project, metronome: { ...project.metronome, bpmOverride: 90 } },
  })

  holdKeysUntilBeat([84], 4)

  expect(listOnsetBeats(await finishTake())).toEqual(createBeatMatchers(0, 1, 2, 3))
})

test('a note that is held past the end does not click when the take loops', async () => {
  const { holdKeysUntilBeat, finishTake } = await startTake()
  holdKeysUntilBeat([33], 4)

  const take = await finishTake()

  expect(measureMaxStep(Float32Array.of(...take.subarray(-2000), ...take.subarray(0, 2000)))).toBeLessThan(0.01)
})

test('the beat display counts through the count-in and the take', async () => {
  const { app, holdKeysUntilBeat } = await startTake()

  holdKeysUntilBeat([], 2)

  expect(getTransportBeat(app.stores.playback.getState().metronomeTransport, getContextFrame(app))).toBeCloseTo(
    4 + 2,
    1,
  )
})

test('a take starts with the loop region if the playhead is beyond it', async () => {
  const project = buildProject({ bpm: BPM, loopEnabled: true, loopRegion: { startBar: 1, endBar: 2 } })
  const { app, finishTake } = await startTake({ project, playheadBeat: 13 })

  await finishTake()

  expect(app.stores.synth.getState().take.recording.startBeat).toBe(4)
})

test('a canceled take leaves no file', async () => {
  const { app, completion, holdKeysUntilBeat } = await startTake()
  holdKeysUntilBeat([60], 2)

  cancelTake(app)
  await completion

  expect(await app.services.fileSystem.listDirectory(TEMPORARY_DIRECTORY)).toEqual([])
})

test('a phone call keeps the partial take', async () => {
  const { app, completion, holdKeysUntilBeat } = await startTake()
  holdKeysUntilBeat([60], 2)

  app.services.controls.interruptions.emit()
  await completion

  expect(app.stores.synth.getState().take.status).toBe('review')
})

describe('saving a take', () => {
  const SAVE_OPTIONS = { name: 'Cold lead', category: 'synth', addsToSong: true }

  async function recordForReview() {
    const { app, finishTake } = await startTake()
    await finishTake()
    return app
  }

  test('adds a sample with the tempo of the project', async () => {
    const app = await recordForReview()

    await saveTake(app, { ...SAVE_OPTIONS, addsToSong: false })

    const samples = Object.values(app.stores.library.getState().samples)
    expect(samples).toContainEqual(expect.objectContaining({ name: 'Cold lead', source: 'synth', originalBpm: BPM }))
  })

  test('gives the sample the key of the project, so that it follows a key change', async () => {
    const app = await recordForReview()

    await saveTake(app, SAVE_OPTIONS)

    const { key, tracks } = getOpenProject(app)
    expect(getSample(app, tracks[0].sampleId).key).toEqual(key)
  })

  test('gives a drum sample no key', async () => {
    const app = await recordForReview()

    await saveTake(app, { ...SAVE_OPTIONS, category: 'drums' })

    expect(getSample(app, getOpenProject(app).tracks[0].sampleId).key).toBeNull()
  })

  test('gives the track the selected category', async () => {
    const app = await recordForReview()

    await saveTake(app, { ...SAVE_OPTIONS, category: 'bass' })

    expect(getOpenProject(app).tracks).toMatchObject([{ kind: 'synth', category: 'bass' }])
  })

  test('adds its clip to a new synth track', async () => {
    const app = await recordForReview()

    await saveTake(app, SAVE_OPTIONS)

    expect(getOpenProject(app).tracks).toMatchObject([{ kind: 'synth', name: 'Cold lead', clips: [{ startBeat: 0 }] }])
  })

  test('succeeds on a retry after storage was full', async () => {
    const app = await recordForReview()
    app.services.controls.faults.setState({ isStorageFull: true })
    await saveTake(app, SAVE_OPTIONS)

    app.services.controls.faults.setState({ isStorageFull: false })
    await saveTake(app, SAVE_OPTIONS)

    expect(getOpenProject(app).tracks).toHaveLength(1)
  })
})
