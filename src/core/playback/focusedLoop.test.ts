import {
  addToneTrack,
  listAudibleTones,
  openNewProject,
  renderFromTransportStart,
  startAudioApp,
} from '../../../tests/support/playback'
import { startFocusedLoop, stopFocusedLoop } from './focusedLoop'
import { getPlayheadBeat, playProject, seekToBeat } from './transport'

const TONES_HZ = [400, 1000]

/** Focuses beats 4 to 6 of the muted 400 Hz track, from a playhead at beat 9. */
async function focusMutedTrack({ isPlaying }) {
  const app = await startAudioApp()
  const tracks = [await addToneTrack(app, 400, { muted: true }), await addToneTrack(app, 1000)]
  const project = openNewProject(app, { bpm: 120, tracks })
  seekToBeat(app, 9)
  if (isPlaying) await playProject(app, project.id)
  await startFocusedLoop(app, { startBeat: 4, endBeat: 6, soloTrackId: '400' })
  return app
}

test('plays the focused track alone', async () => {
  const app = await focusMutedTrack({ isPlaying: false })

  expect(listAudibleTones(app, TONES_HZ)).toEqual([400])
})

test('wraps at the end of the focused range', async () => {
  const app = await focusMutedTrack({ isPlaying: false })

  renderFromTransportStart(app, 3 * 22_050)

  expect(getPlayheadBeat(app)).toBeCloseTo(5, 1)
})

test('restores a paused transport afterwards', async () => {
  const app = await focusMutedTrack({ isPlaying: false })

  stopFocusedLoop(app)

  expect(app.stores.playback.getState()).toMatchObject({ isPlaying: false, pausedBeat: 9 })
})

test("continues with the project's own mutes if it played before", async () => {
  const app = await focusMutedTrack({ isPlaying: true })

  stopFocusedLoop(app)

  expect(listAudibleTones(app, TONES_HZ)).toEqual([1000])
})

test('stays paused afterwards if a call interrupted the loop', async () => {
  const app = await focusMutedTrack({ isPlaying: true })
  app.services.controls.interruptions.emit()

  stopFocusedLoop(app)

  expect(app.stores.playback.getState().isPlaying).toBe(false)
})
