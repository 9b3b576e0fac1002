import { createHash } from 'node:crypto'

import { NETWORK_TIMEOUT_MS } from '@/config/limits'

import { listDocumentFiles } from '../../../tests/support/documentFiles'
import {
  buildPackFiles,
  buildPackManifest,
  generateBytes,
  TEST_PACK_ID,
  zipFiles,
} from '../../../tests/support/packArchive'
import { getPackStatus, listPacks, setUpPackHost } from '../../../tests/support/packHost'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { cancelPackDownload, downloadPack, pausePackDownload } from './packDownloads'

const CHUNK_SIZE_BYTES = 512 * 1024
const host = setUpPackHost()

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex')
}

async function expectInstalledFiles(app, files) {
  for (const [name, expectedBytes] of Object.entries(files)) {
    const bytes = await app.services.fileSystem.readBytes({ root: 'documents', path: `packs/test-pack/${name}` })
    expect(hashBytes(bytes)).toBe(hashBytes(expectedBytes))
  }
}

function getKeptByteCount(app) {
  return app.services.fileSystem.getFileSize({ root: 'documents', path: 'downloads/test-pack.zip.part' })
}

async function failDownloadAt(app, dropPosition) {
  host.fault = { dropPosition }
  await downloadPack(app, TEST_PACK_ID)
  host.fault = undefined
  host.requestedOffsets = []
}

/** Starts a download whose server stops responding after the first chunk, and resolves once that chunk is stored. */
function startStalledDownload(app) {
  return new Promise((resolve) => {
    const completion = downloadPack(app, TEST_PACK_ID)
    const unsubscribe = app.stores.packs.subscribe(() => {
      if (getPackStatus(app).progress === 0) return
      unsubscribe()
      host.fault = { responseDelayMs: 10 * NETWORK_TIMEOUT_MS }
      resolve({ completion })
    })
  })
}

test('reports rising progress, then installs', async () => {
  const app = await host.startApp()
  const { sizeBytes } = app.stores.packs.getState().index[0]
  const statuses = new Set()
  app.stores.packs.subscribe(() => statuses.add(getPackStatus(app)))

  await downloadPack(app, TEST_PACK_ID)

  expect([...statuses]).toEqual([
    { state: 'downloading', progress: 0 },
    { state: 'downloading', progress: CHUNK_SIZE_BYTES / sizeBytes },
    { state: 'downloading', progress: (2 * CHUNK_SIZE_BYTES) / sizeBytes },
    { state: 'downloading', progress: 1 },
    { state: 'installing' },
    { state: 'ready' },
  ])
})

test('fetches each range once when started twice', async () => {
  const app = await host.startApp()

  await Promise.all([downloadPack(app, TEST_PACK_ID), downloadPack(app, TEST_PACK_ID)])

  expect(host.requestedOffsets).toEqual([0, CHUNK_SIZE_BYTES, 2 * CHUNK_SIZE_BYTES])
})

describe.each([10, 50, 99])('a download cut at %d%%', (percent) => {
  const files = buildPackFiles(buildPackManifest(10))
  const archive = zipFiles(files)
  const expectedKeptBytes = Math.floor((archive.length * percent) / 100 / CHUNK_SIZE_BYTES) * CHUNK_SIZE_BYTES

  test('resumes after a restart from the kept bytes and ends byte-identical', async () => {
    await host.publishArchive(archive)
    const app = await host.startApp()
    await failDownloadAt(app, percent / 100)

    const restartedApp = await startTestApp(app.services)
    await downloadPack(restartedApp, TEST_PACK_ID)

    expect(Math.min(...host.requestedOffsets)).toBe(expectedKeptBytes)
    await expectInstalledFiles(restartedApp, files)
  })
})

describe('a failure', () => {
  test('of the connection sets the pack to failed', async () => {
    const app = await host.startApp()

    await failDownloadAt(app, 0.5)

    expect(getPackStatus(app)).toMatchObject({ state: 'failed', reason: 'connection' })
  })

  test('keeps its progress across a restart', async () => {
    const app = await host.startApp()
    const { sizeBytes } = app.stores.packs.getState().index[0]
    await failDownloadAt(app, 0.5)

    const restartedApp = await startTestApp(app.services)

    expect(getPackStatus(restartedApp)).toMatchObject({ state: 'failed', progress: CHUNK_SIZE_BYTES / sizeBytes })
  })

  test('follows 30 seconds without a response', async () => {
    const app = await host.startApp()
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    const { completion } = await startStalledDownload(app)

    jest.advanceTimersByTime(30_000)
    jest.useRealTimers()
    await completion

    expect(getPackStatus(app)).toMatchObject({ state: 'failed', reason: 'connection' })
  })
})

describe('an archive that changed on the server', () => {
  test('is fetched from the start when its ETag differs', async () => {
    const app = await host.startApp()
    await failDownloadAt(app, 0.5)
    const changedFiles = { ...buildPackFiles(), 'sound-0.wav': generateBytes('changed', 600_000) }
    await host.publishArchive(zipFiles(changedFiles))

    await downloadPack(app, TEST_PACK_ID)

    await expectInstalledFiles(app, changedFiles)
  })

  test('is fetched from the start when it is shorter than the kept bytes', async () => {
    const app = await host.startApp()
    await failDownloadAt(app, 0.5)
    const shorterFiles = buildPackFiles(buildPackManifest(), 1000)
    await host.publishArchive(zipFiles(shorterFiles))

    await downloadPack(app, TEST_PACK_ID)

    await expectInstalledFiles(app, shorterFiles)
  })

  test('is found under its new remoteKey on retry', async () => {
    const app = await host.startApp()
    app.stores.packs.setState(({ index }) => ({ index: [{ ...index[0], remoteKey: 'withdrawn.zip' }] }))
    await downloadPack(app, TEST_PACK_ID)

    await downloadPack(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toEqual({ state: 'ready' })
  })
})

describe('a full disk', () => {
  test('is reported before any byte is fetched', async () => {
    const app = await host.startApp()
    app.services.controls.faults.setState({ isStorageLow: true })

    await downloadPack(app, TEST_PACK_ID)

    expect(app.stores.toast.getState().message.text).toBe('Not enough space for this pack. Free some and retry.')
    expect(host.requestedOffsets).toEqual([])
  })

  test('during the download keeps the received bytes', async () => {
    const app = await host.startApp()
    app.stores.packs.subscribe(() =>
      app.services.controls.faults.setState({ isStorageFull: getPackStatus(app).progress > 0 }),
    )

    await downloadPack(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toMatchObject({ state: 'failed', reason: 'storage' })
    expect(await getKeptByteCount(app)).toBe(CHUNK_SIZE_BYTES)
  })
})

describe('stopping', () => {
  test('by pause keeps the received bytes', async () => {
    const app = await host.startApp()
    await startStalledDownload(app)

    await pausePackDownload(app, TEST_PACK_ID)

    expect(await getKeptByteCount(app)).toBe(CHUNK_SIZE_BYTES)
  })

  test('by cancel returns the pack to its state before the download', async () => {
    const app = await host.startApp()
    await startStalledDownload(app)

    await cancelPackDownload(app, TEST_PACK_ID)

    expect(getPackStatus(app)).toEqual({ state: 'remote' })
    expect(await listDocumentFiles(app)).toEqual([])
  })
})

describe('offline', () => {
  test('a download is refused without a request', async () => {
    const app = await host.startApp()
    app.services.controls.faults.setState({ isOffline: true })

    await downloadPack(app, TEST_PACK_ID)

    expect(app.stores.toast.getState().message.text).toBe('Download needs a connection')
    expect(host.requestedOffsets).toEqual([])
  })

  test('a running download is interrupted', async () => {
    const app = await host.startApp()
    const { completion } = await startStalledDownload(app)

    app.services.controls.faults.setState({ isOffline: true })
    await completion

    expect(getPackStatus(app)).toMatchObject({ state: 'failed', reason: 'interrupted' })
  })

  test("a first launch lists the server's packs", async () => {
    const services = createTestServices({ packServerUrl: host.url })
    services.controls.faults.setState({ isOffline: true })

    const app = await startTestApp(services)

    expect(listPacks(app).filter((pack) => pack.status.state === 'remote').length).toBeGreaterThanOrEqual(3)
  })
})
