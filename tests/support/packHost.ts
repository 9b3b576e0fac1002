import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { refreshPackIndex } from '@/core/packs/packIndex'
import { listSamplePacks } from '@/domain/library/samplePack'

import { injectArchiveFaults } from '../../dev/server/archiveFaults'
import { createPackServer } from '../../server/packServer'
import { buildPackFiles, buildPackManifest, TEST_PACK_ID, zipFiles } from './packArchive'
import { createTestServices, startTestApp } from './testApp'

/** Runs the pack server with one pack on a loopback port, anew for each test of the calling file. */
export function setUpPackHost() {
  let server
  let publicationCount = 0
  const host = { url: '', directory: '', fault: undefined, requestedOffsets: [], publishArchive, startApp }

  /** Each call gives the archive a new modification time, and thus a new ETag. */
  async function publishArchive(archive, remoteKey = 'test-pack.zip') {
    const { samples, formatVersion: _formatVersion, ...summary } = buildPackManifest()
    const entry = { ...summary, sampleCount: samples.length, sizeBytes: archive.length, remoteKey }
    const archivePath = path.join(host.directory, remoteKey)
    publicationCount++
    await writeFile(archivePath, archive)
    await utimes(archivePath, publicationCount, publicationCount)
    await writeFile(path.join(host.directory, 'index.json'), JSON.stringify([entry]))
  }

  async function startApp(packServerUrl = host.url) {
    const app = await startTestApp(createTestServices({ packServerUrl }))
    await refreshPackIndex(app)
    return app
  }

  beforeEach(async () => {
    Object.assign(host, {
      directory: await mkdtemp(path.join(tmpdir(), 'packs-')),
      fault: undefined,
      requestedOffsets: [],
    })
    await publishArchive(zipFiles(buildPackFiles()))
    server = createPackServer({ packsDirectory: host.directory, logLevel: 'silent' })
    server.addHook('onRequest', async ({ headers }) => {
      if (headers.range !== undefined) host.requestedOffsets.push(Number(/\d+/.exec(headers.range)[0]))
    })
    injectArchiveFaults(server, () => host.fault)
    host.url = await server.listen({ host: '127.0.0.1', port: 0 })
  })

  afterEach(async () => {
    await server.close()
    await rm(host.directory, { recursive: true })
  })

  return host
}

export function listPacks(app) {
  const { localPacks, index, downloads } = app.stores.packs.getState()
  return listSamplePacks(localPacks, index, downloads)
}

export function getPackStatus(app) {
  return listPacks(app).find((pack) => pack.id === TEST_PACK_ID).status
}
