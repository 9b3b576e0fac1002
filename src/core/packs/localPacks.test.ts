import { strToU8, zipSync } from 'fflate'

import { getProjectLengthBars } from '@/domain/timeline'

import { listDocumentFiles } from '../../../tests/support/documentFiles'
import { buildAudioClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { buildPackFiles, buildPackManifest, TEST_PACK_ID, zipFiles } from '../../../tests/support/packArchive'
import { getPackStatus, setUpPackHost } from '../../../tests/support/packHost'
import { startTestApp } from '../../../tests/support/testApp'
import { getSample } from '../library/samples'
import { removePack } from './localPacks'
import { downloadPack } from './packDownloads'

const SAMPLE_ID = 'test-pack/sound-0'
const host = setUpPackHost()

async function startAppWithPack() {
  const app = await host.startApp()
  await downloadPack(app, TEST_PACK_ID)
  return app
}

describe('installation', () => {
  test("leaves only the pack's files", async () => {
    const app = await startAppWithPack()

    expect(await listDocumentFiles(app)).toEqual([
      'packs/test-pack/pack.json',
      'packs/test-pack/sound-0.wav',
      'packs/test-pack/sound-0.wav.peaks',
      'packs/test-pack/sound-1.wav',
      'packs/test-pack/sound-1.wav.peaks',
    ])
  })

  test('adds samples that persist across a restart', async () => {
    const app = await startAppWithPack()

    const restartedApp = await startTestApp(app.services)

    expect(getSample(restartedApp, SAMPLE_ID)).toMatchObject({
      filePath: 'packs/test-pack/sound-0.wav',
      downloaded: true,
    })
  })

  test('reads at most one entry of the archive at a time', async () => {
    const app = await host.startApp()
    const readBytes = jest.spyOn(app.services.fileSystem, 'readBytes')

    await downloadPack(app, TEST_PACK_ID)

    expect(Math.max(...readBytes.mock.calls.map(([, range]) => range.length))).toBe(600_000)
  })

  test('on a full disk keeps the archive for a retry and nothing else', async () => {
    const app = await host.startApp()
    app.stores.packs.subscribe(() =>
      app.services.controls.faults.setState({ isStorageFull: getPackStatus(app).state === 'installing' }),
    )

    await downloadPack(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toEqual({ state: 'failed', reason: 'storage', progress: 1 })
    expect(await listDocumentFiles(app)).toEqual(['downloads/test-pack.zip.part'])
  })

  test('that failed is retried without a request', async () => {
    const app = await host.startApp()
    jest.spyOn(app.services.fileSystem, 'moveEntry').mockRejectedValueOnce(new Error('EIO'))
    await downloadPack(app, TEST_PACK_ID)
    host.requestedOffsets = []

    await downloadPack(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toEqual({ state: 'ready' })
    expect(host.requestedOffsets).toEqual([])
  })
})

describe('an archive is refused as corrupt without a stored file or sample', () => {
  const manifest = buildPackManifest(1)
  const files = buildPackFiles(manifest, 1000)
  const { 'sound-0.wav': _audioFile, ...filesWithoutAudio } = files
  const { 'pack.json': _manifestFile, ...filesWithoutManifest } = files
  const collidingManifest = { ...manifest, samples: [{ ...manifest.samples[0], id: 'essentials/kick-punch' }] }

  async function expectRefusal() {
    const app = await host.startApp()
    const { samples } = app.stores.library.getState()

    await downloadPack(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toEqual({ state: 'failed', reason: 'corrupt', progress: 0 })
    expect(await listDocumentFiles(app)).toEqual([])
    expect(app.stores.library.getState().samples).toBe(samples)
  }

  test('if one byte changed in transit', async () => {
    host.fault = { corruptPosition: 0.75 }
    await expectRefusal()
  })

  test.each(['../x', '/x', 'a/../../x', '..\\x', '..'])('if an entry is named %s', async (name) => {
    await host.publishArchive(zipFiles({ ...files, [name]: strToU8('x') }))
    await expectRefusal()
  })

  test.each([
    ['it is a web page', strToU8('<html>Sign in to use this network</html>')],
    ['it is truncated', zipFiles(files).slice(0, -30)],
    ['its entries are compressed', zipSync(files, { level: 6 })],
    ['it lacks a listed audio file', zipFiles(filesWithoutAudio)],
    ['it lacks a manifest', zipFiles(filesWithoutManifest)],
    ['its manifest is not JSON', zipFiles({ ...files, 'pack.json': strToU8('{') })],
    ['it holds another pack', zipFiles(buildPackFiles({ ...manifest, id: 'essentials' }, 1000))],
    ["it reuses the id of another pack's sample", zipFiles(buildPackFiles(collidingManifest, 1000))],
  ])('if %s', async (_description, archive) => {
    await host.publishArchive(archive)
    await expectRefusal()
  })
})

describe('removal', () => {
  test("deletes the pack's files", async () => {
    const app = await startAppWithPack()

    await removePack(app, TEST_PACK_ID)

    expect(await listDocumentFiles(app)).toEqual([])
  })

  test('on a full disk marks the samples as missing, also after a restart', async () => {
    const app = await startAppWithPack()
    app.services.controls.faults.setState({ isStorageFull: true })

    await removePack(app, TEST_PACK_ID)

    expect(getSample(app, SAMPLE_ID).downloaded).toBe(false)
    expect(getSample(await startTestApp(app.services), SAMPLE_ID).downloaded).toBe(false)
  })

  test("keeps the length of the pack's clips", async () => {
    const app = await startAppWithPack()
    // 16 repeats of one second at the sample's 120 BPM are 8 bars.
    const project = buildProject({
      tracks: [buildTrack({ clips: [buildAudioClip({ sampleId: SAMPLE_ID, loopCount: 16 })] })],
    })

    await removePack(app, TEST_PACK_ID)

    expect(getProjectLengthBars(project, app.stores.library.getState().samples)).toBe(8)
  })

  test('is reversed by a new download', async () => {
    const app = await startAppWithPack()
    await removePack(app, TEST_PACK_ID)

    await downloadPack(app, TEST_PACK_ID)

    expect(getSample(app, SAMPLE_ID).downloaded).toBe(true)
  })

  test('does not apply to a pack inside the app', async () => {
    const app = await host.startApp()

    await removePack(app, 'essentials')

    expect(getSample(app, 'essentials/kick-punch').downloaded).toBe(true)
  })
})
