import { MONITOR_GAIN } from '@/audio/liveOutput'
import { editProject, getOpenProject } from '@/core/editor/editor'
import { pausePlayback, seekToBeat } from '@/core/playback/transport'
import { setBpm } from '@/domain/edits/timingEdits'
import { createEffectSlot } from '@/domain/effects/effectPresets'

import { getBundledSample } from '../support/bundledSamples'
import { buildNote } from '../support/factories'
import {
  addSignalSample,
  buildClipTrack,
  buildNoteTrack,
  playNewProject,
  renderFromTransportStart,
  renderProject,
  renderSpeaker,
  startAudioApp,
} from '../support/playback'
import { generateImpulse, generateSine } from '../support/signal/generate'
import { findOnsetFrames, measureMaxDifference, measureMaxStep, measurePeak } from '../support/signal/measure'
import { buildTrapBeat } from '../support/trapBeat'

const FIRST_BAR_LOOP = { loopRegion: { startBar: 0, endBar: 1 }, loopEnabled: true }

function buildFullSong() {
  const effects = [createEffectSlot('echo'), createEffectSlot('reverb')]
  const ducking = { sourceTrackId: 'Kick Punch', depth: 0.5, releaseMs: 150 }
  const bells = buildClipTrack(getBundledSample('Glass Bells'), [{ trimStartMs: 123.4, trimEndMs: 2345.6 }], {
    effects,
    ducking,
  })
  return buildTrapBeat({ bpm: 140, swing: 0.3, tracks: [...buildTrapBeat().tracks, bells] })
}

/** Plays at 140 BPM and changes to 70 BPM before a hit on beat 1 that has a quarter-note echo. */
async function playEchoAfterTempoChange() {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  await playNewProject(app, {
    tracks: [buildClipTrack(impulse, [{ startBeat: 1 }], { effects: [createEffectSlot('echo')] })],
  })
  renderSpeaker(app, 4096)
  editProject(app, (project) => setBpm(project, 70))
  return app
}

function measureEchoFrames(signal) {
  const [hitFrame, echoFrame] = findOnsetFrames(signal, { threshold: 0.002, minGapFrames: 5000 })
  return echoFrame - hitFrame
}

describe('100 passes of a loop', () => {
  let output

  beforeAll(async () => {
    const app = await startAudioApp()
    const impulse = await addSignalSample(app, generateImpulse({ amplitude: 0.5 }))
    const notes = [buildNote({ startBeat: 0, velocity: 0.5 }), buildNote({ startBeat: 4 })]
    await playNewProject(app, {
      bpm: 110,
      ...FIRST_BAR_LOOP,
      tracks: [buildNoteTrack(impulse, { lengthBeats: 8, notes })],
    })
    output = renderFromTransportStart(app, 100 * 96_218)
  })

  test('each play the event at the loop start', () => {
    expect(findOnsetFrames(output)).toEqual(Array.from({ length: 100 }, (_, pass) => pass * 96_218))
  })

  test('never play the louder event at the loop end', () => {
    expect(measurePeak(output)).toBeCloseTo(0.25, 3)
  })
})

test('lets a hit ring across the loop wrap', async () => {
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateSine({ frequencyHz: 440, amplitude: 0.5, frameCount: 30_000 }))
  await playNewProject(app, { ...FIRST_BAR_LOOP, tracks: [buildClipTrack(sample, [{ startBeat: 3.5 }])] })

  const output = renderFromTransportStart(app, 90_000)

  expect(measurePeak(output.subarray(80_000))).toBeCloseTo(0.5, 2)
})

test.each([
  ['stopped', pausePlayback],
  ['moved', (app) => seekToBeat(app, 1.13)],
])('has no step above 0.01 when a 55 Hz sine is %s at its peak', async (_, changeTransport) => {
  const app = await startAudioApp()
  const sample = await addSignalSample(app, generateSine({ frequencyHz: 55, amplitude: 0.5 }))
  await playNewProject(app, { tracks: [buildClipTrack(sample)] })
  // Song frame 4,224 is a block boundary 14 frames after a peak.
  const outputBeforeChange = renderSpeaker(app, app.stores.playback.getState().transport.contextFrame + 4224)

  changeTransport(app)

  expect(
    measureMaxStep(Float32Array.of(...outputBeforeChange, ...renderSpeaker(app, 8192))) / MONITOR_GAIN,
  ).toBeLessThan(0.01)
})

describe('after tempo changes from 140 to 60, 200 and 140 BPM', () => {
  let initialProject, initialRender, finalProject, finalRender

  beforeAll(async () => {
    const app = await startAudioApp()
    initialProject = await playNewProject(app, buildFullSong())
    initialRender = await renderProject(app, initialProject)
    for (const bpm of [60, 200, 140]) {
      editProject(app, (project) => setBpm(project, bpm))
      renderSpeaker(app, 4096)
    }
    finalProject = getOpenProject(app)
    finalRender = await renderProject(app, finalProject)
  })

  test('the trims are unchanged', () => {
    expect(finalProject.tracks).toEqual(initialProject.tracks)
  })

  test('the render is unchanged', () => {
    expect(measureMaxDifference(finalRender.left, initialRender.left)).toBeLessThanOrEqual(2 ** -15)
  })
})

test('plays a quarter-note echo 37,800 frames late after a change from 140 to 70 BPM', async () => {
  const app = await playEchoAfterTempoChange()

  expect(measureEchoFrames(renderSpeaker(app, 90_000))).toBe(37_800)
})

test('exports a quarter-note echo 37,800 frames late after a change from 140 to 70 BPM', async () => {
  const app = await playEchoAfterTempoChange()

  expect(measureEchoFrames((await renderProject(app, getOpenProject(app))).left)).toBe(37_800)
})

test('plays the same samples live as it exports', async () => {
  const app = await startAudioApp()
  const project = await playNewProject(app, { ...buildFullSong(), bpm: 143 })
  const exported = await renderProject(app, project)

  const live = renderFromTransportStart(app, exported.frameCount)

  expect(measurePeak(live)).toBeGreaterThan(0.5)
  expect(measureMaxDifference(live, exported.left)).toBeLessThan(0.001)
})
