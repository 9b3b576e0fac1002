import { setBpm } from '@/domain/edits/timingEdits'
import { addTrack, deleteTrack, setTrackMix } from '@/domain/edits/trackEdits'

import { buildProject, buildSample } from '../../../tests/support/factories'
import {
  addSignalSample,
  addToneTrack,
  buildClipTrack,
  listAudibleTones,
  playNewProject,
  renderFromTransportStart,
  renderSpeaker,
  startAudioApp,
  waitForPlaybackState,
} from '../../../tests/support/playback'
import { generateImpulse, generateSine } from '../../../tests/support/signal/generate'
import { findOnsetFrames } from '../../../tests/support/signal/measure'
import { closeProject, editProject } from '../editor/editor'
import { putSamples } from '../library/samples'
import { deleteProject, putProject } from '../projects/projects'
import { cancelPreviewEdit, previewEdit } from './loadedProject'
import { readMasterMeter } from './meters'
import { getPlayheadBeat, pausePlayback, playProject, seekToBeat, stopPlayback } from './transport'

const TONES_HZ = [400, 1000]

/** Plays four bars at 120 BPM with one track for each tone. */
async function playTones(overrides) {
  const app = await startAudioApp()
  const tracks = await Promise.all(TONES_HZ.map((frequencyHz) => addToneTrack(app, frequencyHz)))
  return { app, project: await playNewProject(app, { bpm: 120, tracks, ...overrides }) }
}

/** Plays a 400 Hz loop at its own tempo and then halves the tempo. */
async function slowDownLoop() {
  const app = await startAudioApp()
  const loop = await addSignalSample(app, generateSine({ frequencyHz: 400, frameCount: 22_050 }), { originalBpm: 120 })
  await playNewProject(app, { bpm: 120, tracks: [buildClipTrack(loop, [{ id: 'clip' }])] })
  editProject(app, (project) => setBpm(project, 60))
  return app
}

test('keeps the position on pause', async () => {
  const { app } = await playTones()
  renderFromTransportStart(app, 44_100)

  pausePlayback(app)
  renderSpeaker(app, 44_100)

  expect(getPlayheadBeat(app)).toBeCloseTo(2, 1)
})

test.each([
  [false, 0],
  [true, 4],
])('with loopEnabled %s, returns to beat %i on stop', async (loopEnabled, expectedBeat) => {
  const { app } = await playTones({ loopEnabled, loopRegion: { startBar: 1, endBar: 3 } })
  seekToBeat(app, 6)

  stopPlayback(app)

  expect(getPlayheadBeat(app)).toBe(expectedBeat)
})

test('stops and rewinds at the end of the song', async () => {
  const { app } = await playTones()
  seekToBeat(app, 15)

  renderSpeaker(app, 44_100)
  await waitForPlaybackState(app, (state) => !state.isPlaying)

  expect(getPlayheadBeat(app)).toBe(0)
})

test('stays silent when a pause follows play before the audio starts', async () => {
  const { app, project } = await playTones()
  pausePlayback(app)

  const start = playProject(app, project.id)
  pausePlayback(app)
  await start

  expect(listAudibleTones(app, TONES_HZ)).toEqual([])
})

test('plays a project that is not open', async () => {
  const app = await startAudioApp()
  const project = buildProject({ tracks: [await addToneTrack(app, 400)] })
  putProject(app, project)

  await playProject(app, project.id)

  expect(listAudibleTones(app, TONES_HZ)).toEqual([400])
})

test.each([
  ['the project is closed', (app) => closeProject(app)],
  ['the project is deleted', (app, project) => deleteProject(app, project.id)],
  ['the audio is interrupted', (app) => app.services.controls.interruptions.emit()],
  ['the app enters the background', (app) => app.services.controls.backgrounding.emit()],
])('stops playing when %s', async (_, causeStop) => {
  const { app, project } = await playTones()

  await causeStop(app, project)

  expect(app.stores.playback.getState().isPlaying).toBe(false)
  expect(listAudibleTones(app, TONES_HZ)).toEqual([])
})

test('asks for a sound instead of playing an empty project', async () => {
  const app = await startAudioApp()

  await playNewProject(app, {})

  expect(app.stores.toast.getState().message.text).toBe('Add a sound first.')
})

test('names a sample whose file is missing', async () => {
  const app = await startAudioApp()
  const sample = buildSample({ name: 'Lost Kick' })
  putSamples(app, [sample])

  await playNewProject(app, { tracks: [buildClipTrack(sample)] })

  expect(app.stores.toast.getState().message.text).toContain('Lost Kick')
})

test('plays a track that is added during playback from the middle of its clip', async () => {
  const { app } = await playTones()
  const track = await addToneTrack(app, 2000)
  renderSpeaker(app, 4096)

  editProject(app, (project) => addTrack(project, track))
  await waitForPlaybackState(app, (state) => state.preparingClipIds.size === 0)

  expect(listAudibleTones(app, [2000])).toEqual([2000])
})

test('silences a track that is deleted during playback', async () => {
  const { app } = await playTones()

  editProject(app, (project) => deleteTrack(project, '400'))

  expect(listAudibleTones(app, TONES_HZ)).toEqual([1000])
})

test('plays a previewed edit', async () => {
  const { app } = await playTones()

  previewEdit(app, (project) => setTrackMix(project, '400', { volume: 0 }))

  expect(listAudibleTones(app, TONES_HZ)).toEqual([1000])
})

test('restores the mix when a previewed edit is canceled', async () => {
  const { app } = await playTones()
  previewEdit(app, (project) => setTrackMix(project, '400', { volume: 0 }))
  renderSpeaker(app, 8192)

  cancelPreviewEdit(app)

  expect(listAudibleTones(app, TONES_HZ)).toEqual(TONES_HZ)
})

test('keeps the beat position through a tempo change', async () => {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  await playNewProject(app, { bpm: 120, tracks: [buildClipTrack(impulse, [{ startBeat: 1 }])] })
  renderSpeaker(app, 12_800)

  editProject(app, (project) => setBpm(project, 60))

  expect(findOnsetFrames(renderFromTransportStart(app, 30_000))).toEqual([2 * (22_050 - 12_800)])
})

test('marks a clip as preparing while it is stretched', async () => {
  const app = await slowDownLoop()

  expect([...app.stores.playback.getState().preparingClipIds]).toEqual(['clip'])
})

test('resamples a loop while its stretch is pending', async () => {
  const app = await slowDownLoop()

  expect(listAudibleTones(app, [200, 400])).toEqual([200])
})

test('restores the pitch of a loop when its stretch is ready', async () => {
  const app = await slowDownLoop()
  renderSpeaker(app, 8192)

  await waitForPlaybackState(app, (state) => state.preparingClipIds.size === 0)

  expect(listAudibleTones(app, [200, 400])).toEqual([400])
})

test('names a loop whose stretch fails', async () => {
  const app = await startAudioApp()
  jest.spyOn(app.services.audioBackend, 'stretchBuffer').mockRejectedValue(new Error('std::bad_alloc'))
  const loop = await addSignalSample(app, generateImpulse(), { name: 'Dark Keys', originalBpm: 120 })

  await playNewProject(app, { bpm: 60, tracks: [buildClipTrack(loop)] })

  expect(app.stores.toast.getState().message.text).toMatch(/^Couldn't stretch “Dark Keys”/)
})

test('meters the master at the level of an export', async () => {
  const app = await startAudioApp()
  await playNewProject(app, { tracks: [await addToneTrack(app, 400)] })

  renderSpeaker(app, 8192)

  expect(readMasterMeter(app).leftPeak).toBeCloseTo(0.25, 2)
})
