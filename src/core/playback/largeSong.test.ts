import { BATCH_EVENT_COUNT } from '@/audio/batchCompiler'
import { setBpm } from '@/domain/edits/timingEdits'

import { buildNote, buildPatternClip, buildTrack } from '../../../tests/support/factories'
import { addSignalSample, playNewProject, startAudioApp, waitForPlaybackState } from '../../../tests/support/playback'
import { generateImpulse } from '../../../tests/support/signal/generate'
import { editProject } from '../editor/editor'
import { pausePlayback, resumePlayback } from './transport'

/** Plays two tracks at 120 BPM, each with a whole batch of events, and changes the tempo to 60 BPM. */
async function slowDownLargeSong() {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  const clipFields = { sampleId: impulse.id, notes: [buildNote()], lengthBeats: 1, loopCount: BATCH_EVENT_COUNT / 10 }
  const buildClips = () => Array.from({ length: 10 }, () => buildPatternClip(clipFields))
  const tracks = [buildTrack({ clips: buildClips() }), buildTrack({ clips: buildClips() })]
  await playNewProject(app, { bpm: 120, tracks })
  editProject(app, (project) => setBpm(project, 60))
  return app
}

function getPlayingBpm(app) {
  return app.stores.playback.getState().transport.bpm
}

test('continues at the previous tempo while the events are compiled', async () => {
  expect(getPlayingBpm(await slowDownLargeSong())).toBe(120)
})

test('switches to the new tempo when the events are compiled', async () => {
  const app = await slowDownLargeSong()

  await waitForPlaybackState(app, (state) => state.transport?.bpm !== 120)

  expect(getPlayingBpm(app)).toBe(60)
})

test('skips a tempo that is replaced before its events are compiled', async () => {
  const app = await slowDownLargeSong()

  editProject(app, (project) => setBpm(project, 90))
  await waitForPlaybackState(app, (state) => state.transport?.bpm !== 120)

  expect(getPlayingBpm(app)).toBe(90)
})

test('resumes at the new tempo after a pause during the compilation', async () => {
  const app = await slowDownLargeSong()

  pausePlayback(app)
  await resumePlayback(app)

  expect(getPlayingBpm(app)).toBe(60)
})
