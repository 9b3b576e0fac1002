import { createEffectSlot } from '@/domain/effects/effectPresets'
import { createExportPlan } from '@/domain/exports/exportPlan'
import { getExportFileLocation } from '@/services/exportRepository'

import { exportProject, listDocumentNames, listExportRecords } from '../../../tests/support/exportApp'
import { BAR_FRAME_COUNT, buildThreeTrackProject } from '../../../tests/support/exports'
import { buildAudioClip, buildProject, buildSample, buildTrack } from '../../../tests/support/factories'
import { buildSampleTrack } from '../../../tests/support/sampleTrack'
import { findOnsetFrames } from '../../../tests/support/signal/measure'
import { parseWav } from '../../../tests/support/signal/wav'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { putSamples } from '../library/samples'
import { cancelExportJob, listExportWarnings, watchExportOutcome } from './exportJob'

async function readWav(app, file) {
  return parseWav(await app.services.fileSystem.readBytes(getExportFileLocation(file)))
}

function listWarnings(app, project) {
  const plan = createExportPlan(project, app.stores.library.getState().samples, { kind: 'mix', format: 'wav' })
  return listExportWarnings(app, plan)
}

async function listWarningTitles(app, project) {
  return (await listWarnings(app, project)).map((warning) => warning.title)
}

async function listStoredItems(app) {
  return [
    ...listExportRecords(app),
    ...(await listDocumentNames(app, 'exports')),
    ...(await listDocumentNames(app, 'temporary')),
  ]
}

function buildReverbProject() {
  const track = buildSampleTrack('Snare Brick', [{ startBeat: 3.5, trimEndMs: 100 }])
  return buildProject({ tracks: [{ ...track, effects: [createEffectSlot('reverb')] }] })
}

test("writes a WAV file of the project's length", async () => {
  const app = await startTestApp()

  const record = await exportProject(app)

  expect(await readWav(app, record.mix)).toMatchObject({
    sampleRate: 44_100,
    bitsPerSample: 16,
    frameCount: BAR_FRAME_COUNT,
  })
})

test('keeps a reverb tail after the last bar', async () => {
  const app = await startTestApp()

  const record = await exportProject(app, { project: buildReverbProject() })

  expect((await readWav(app, record.mix)).frameCount).toBeGreaterThan(BAR_FRAME_COUNT)
})

test('cuts a reverb tail at the last bar with exactLength', async () => {
  const app = await startTestApp()

  const record = await exportProject(app, { project: buildReverbProject(), exactLength: true })

  expect((await readWav(app, record.mix)).frameCount).toBe(BAR_FRAME_COUNT)
})

test('stores the audio of each track under the name of that track', async () => {
  const app = await startTestApp()

  const { stems } = await exportProject(app, { kind: 'stems' })

  const getOnsetBeat = async (stem) =>
    Math.round((4 * findOnsetFrames((await readWav(app, stem)).channels[0])[0]) / BAR_FRAME_COUNT)
  expect(await Promise.all(stems.map(async (stem) => [stem.name, await getOnsetBeat(stem)]))).toEqual([
    ['Beat 1 140 BPM F minor - 01 Kick Punch', 0],
    ['Beat 1 140 BPM F minor - 02 Snare Brick', 1],
    ['Beat 1 140 BPM F minor - 03 Clap Dry', 2],
  ])
})

test('deletes the intermediate WAV file of an M4A export', async () => {
  const app = await startTestApp()

  const record = await exportProject(app, { format: 'm4a' })

  expect(await listDocumentNames(app, `exports/${record.id}`)).toEqual(['0.m4a'])
  expect(await listDocumentNames(app, 'temporary')).toEqual([])
})

test('ignores a second start while a job runs', async () => {
  const app = await startTestApp()

  await Promise.all([exportProject(app), exportProject(app)])

  expect(listExportRecords(app)).toHaveLength(1)
})

test('leaves no file or record when stems are canceled halfway', async () => {
  const app = await startTestApp()
  app.stores.exports.subscribe(({ job }) => job?.phase === 'rendering' && job.progress > 0.5 && cancelExportJob(app))

  await exportProject(app, { kind: 'stems' })

  expect(await listStoredItems(app)).toEqual([])
})

test('leaves no file or record when canceled during encoding', async () => {
  const app = await startTestApp()
  app.stores.exports.subscribe(({ job }) => job?.phase === 'encoding' && cancelExportJob(app))

  await exportProject(app, { format: 'm4a' })

  expect(await listStoredItems(app)).toEqual([])
})

describe('while the encoder runs', () => {
  /** Resolves when an M4A export has reached its encoder, which runs until `finishEncoding` is called. */
  async function startEncoding() {
    const app = await startTestApp()
    return new Promise((resolve) => {
      app.services.m4aEncoder.encodeWav = (_wavFile, m4aFile, onProgress) =>
        new Promise((finishEncoding) => resolve({ app, completion, m4aFile, onProgress, finishEncoding }))
      const completion = exportProject(app, { format: 'm4a' })
    })
  }

  test("reports its progress as the second half of the job's", async () => {
    const { app, onProgress } = await startEncoding()

    onProgress(0.5)

    expect(app.stores.exports.getState().job).toMatchObject({ phase: 'encoding', progress: 0.75 })
  })

  test('ends a canceled job without waiting for the encoder', async () => {
    const { app, completion } = await startEncoding()

    cancelExportJob(app)
    await completion

    expect(app.stores.exports.getState().job).toBeNull()
  })

  test('deletes a file that the encoder writes after the job was canceled', async () => {
    const { app, completion, m4aFile, finishEncoding } = await startEncoding()
    cancelExportJob(app)
    await completion

    await app.services.fileSystem.writeBytes(m4aFile, new Uint8Array(1))
    finishEncoding()
    await new Promise(setImmediate)

    expect(await listStoredItems(app)).toEqual([])
  })
})

test('leaves no file or record when the encoder fails', async () => {
  const app = await startTestApp(
    createTestServices({ m4aEncoder: { encodeWav: () => Promise.reject(new Error('E_ENCODE')) } }),
  )

  await exportProject(app, { format: 'm4a' })

  expect(await listStoredItems(app)).toEqual([])
})

test('shows no message for a canceled job', async () => {
  const app = await startTestApp()

  const completion = exportProject(app)
  cancelExportJob(app)
  await completion

  expect(app.stores.toast.getState().message).toBeNull()
})

test('names full storage as the cause of a failed write', async () => {
  const app = await startTestApp()
  const project = buildThreeTrackProject()
  watchExportOutcome(app, project.id)
  app.services.controls.faults.setState({ isStorageFull: true })

  await exportProject(app, { project })

  expect(app.stores.exports.getState().outcome).toEqual({ status: 'failed', message: "Couldn't save — storage full?" })
})

test('offers sharing in a toast when the job finishes after the user left', async () => {
  const app = await startTestApp()
  const project = buildThreeTrackProject()
  const leaveScreen = watchExportOutcome(app, project.id)

  const completion = exportProject(app, { project })
  leaveScreen()
  await completion

  expect(app.stores.toast.getState().message).toMatchObject({ text: 'Beat 1.wav is ready', action: { label: 'Share' } })
})

test.each([
  { freeBytes: 2 * 4 * BAR_FRAME_COUNT, expected: [] },
  { freeBytes: 2 * 4 * BAR_FRAME_COUNT - 1, expected: ['Storage is almost full'] },
])('gives the warnings $expected for one bar with $freeBytes bytes free', async ({ freeBytes, expected }) => {
  const app = await startTestApp()
  app.services.fileSystem.getFreeBytes = async () => freeBytes

  expect(await listWarningTitles(app, buildThreeTrackProject())).toEqual(expected)
})

test('warns about a sample whose file is missing', async () => {
  const app = await startTestApp()
  putSamples(app, [buildSample({ id: 'chop', fileRoot: 'documents', filePath: 'samples/absent.wav' })])
  const tracks = [buildTrack({ clips: [buildAudioClip({ sampleId: 'chop' })] })]

  expect(await listWarningTitles(app, buildProject({ tracks }))).toEqual(['Some sounds are missing'])
})

test('names a sample whose file cannot be decoded in a warning', async () => {
  const app = await startTestApp()
  await app.services.fileSystem.writeBytes({ root: 'documents', path: 'corrupt.wav' }, new Uint8Array(1000))
  putSamples(app, [buildSample({ id: 'chop', name: 'Vocal Chop', fileRoot: 'documents', filePath: 'corrupt.wav' })])
  const tracks = [buildTrack({ clips: [buildAudioClip({ sampleId: 'chop' })] })]

  expect(await listWarnings(app, buildProject({ tracks }))).toEqual([
    { title: 'Some sounds are missing', message: expect.stringContaining('Vocal Chop') },
  ])
})

test('warns about a clip whose sample is missing', async () => {
  const app = await startTestApp()
  const tracks = [buildSampleTrack('Kick Punch'), buildTrack({ clips: [buildAudioClip({ sampleId: 'absent' })] })]

  expect(await listWarningTitles(app, buildProject({ tracks }))).toEqual(['Some sounds are missing'])
})
