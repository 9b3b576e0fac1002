// Runs the app on an engine with a manual clock: WebAssembly, or under `npm run test:native` the phone's own.
import { MONITOR_GAIN } from '@/audio/liveOutput'
import { openProject } from '@/core/editor/editor'
import { putSamples } from '@/core/library/samples'
import { renderMix } from '@/core/playback/render'
import { getContextFrame, playProject } from '@/core/playback/transport'
import { putProject } from '@/core/projects/projects'
import { createAudioClip } from '@/domain/clip'
import { convertFramesToMs } from '@/domain/time'
import { getSampleLocation } from '@/services/library/sampleFiles'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { createEngine } from './engine'
import { buildPatternClip, buildProject, buildSample, buildTrack } from './factories'
import { generateSine } from './signal/generate'
import { measureAmplitudeAt } from './signal/measure'
import { encodeWav, parseWav } from './signal/wav'
import { createTestServices, startTestApp } from './testApp'

const startedApps = []

afterEach(() => {
  for (const app of startedApps.splice(0)) app.services.controls.backgrounding.emit()
})

export async function startAudioApp() {
  const { fileSystem, backend } = createEngine()
  const app = await startTestApp(createTestServices({ fileSystem, audioBackend: backend }))
  startedApps.push(app)
  return app
}

/** Adds the mono `signal` to the library and returns its sample. */
export async function addSignalSample(app, signal, overrides = {}) {
  const sample = buildSample({ durationMs: convertFramesToMs(signal.length), ...overrides })
  await app.services.fileSystem.writeBytes(getSampleLocation(sample), encodeWav([signal]))
  putSamples(app, [sample])
  return sample
}

/** Returns a track at full volume with one audio clip of `sample` for each of `clips`. */
export function buildClipTrack(sample, clips = [{}], overrides = {}) {
  return buildTrack({
    volume: 1,
    clips: clips.map((clip) => ({ ...createAudioClip(sample, 0), ...clip })),
    ...overrides,
  })
}

/** Returns a track at full volume with one pattern clip of `sample`. */
export function buildNoteTrack(sample, clip, overrides = {}) {
  return buildTrack({ volume: 1, clips: [buildPatternClip({ sampleId: sample.id, ...clip })], ...overrides })
}

export function openNewProject(app, overrides) {
  const project = buildProject(overrides)
  putProject(app, project)
  openProject(app, project.id)
  return project
}

export function waitForPlaybackState(app, isExpected) {
  return new Promise((resolve) => {
    const checkState = (state) => isExpected(state) && resolve()
    app.stores.playback.subscribe(checkState)
    checkState(app.stores.playback.getState())
  })
}

/** Opens a new project and starts it once its audio is prepared. The clock stands still until output is rendered. */
export async function playNewProject(app, overrides) {
  const project = openNewProject(app, overrides)
  await waitForPlaybackState(app, (state) => state.preparingClipIds.size === 0)
  await playProject(app, project.id)
  return project
}

/** Advances the clock and returns the left channel of the speaker. */
export function renderSpeaker(app, frameCount) {
  return app.services.audioBackend.renderLiveFrames(frameCount)[0]
}

/** Returns the left channel of the mix from the start of the pending transport, at the level of an export. */
export function renderFromTransportStart(app, frameCount) {
  const { latencyFrames } = app.audio.output.getOutputGraph().master
  const startFrame = app.stores.playback.getState().transport.contextFrame + latencyFrames - getContextFrame(app)
  return renderSpeaker(app, startFrame + frameCount)
    .subarray(startFrame, startFrame + frameCount)
    .map((value) => value / MONITOR_GAIN)
}

export function createRenderOptions(overrides = {}) {
  return { exactLength: false, signal: new AbortController().signal, onProgress: () => {}, ...overrides }
}

export async function readWavFile(app, file) {
  const { channels, ...format } = parseWav(await app.services.fileSystem.readBytes(file))
  return { ...format, left: channels[0], right: channels[1] }
}

export async function renderProject(app, overrides, options) {
  const file = createTemporaryLocation('.wav')
  await renderMix(app, buildProject(overrides), file, createRenderOptions(options))
  return readWavFile(app, file)
}

/** Returns a track whose id is `frequencyHz` and which holds that tone, at amplitude 0.25, for 8 seconds. */
export async function addToneTrack(app, frequencyHz, overrides = {}) {
  const id = String(frequencyHz)
  const sample = await addSignalSample(app, generateSine({ frequencyHz, amplitude: 0.25, frameCount: 11_025 }), { id })
  return buildClipTrack(sample, [{ loopCount: 32 }], { id, ...overrides })
}

/** Returns those of `frequenciesHz` that the speaker plays once pending changes have taken effect. */
export function listAudibleTones(app, frequenciesHz) {
  const output = renderSpeaker(app, 8192).subarray(4096)
  return frequenciesHz.filter((frequencyHz) => measureAmplitudeAt(output, frequencyHz) > 0.01)
}
