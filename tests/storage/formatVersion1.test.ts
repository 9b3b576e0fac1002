// formatVersion1.json holds every kind of record as format version 1 stores it. It must open in every later release,
// so a change to a schema adds a migration and a new fixture, and never edits this one.
import { getProject } from '@/core/projects/projects'
import { createCredentialStore } from '@/services/accounts/oauth/credentialStore'
import { getExportFileLocation } from '@/services/exportRepository'
import { encodeProject } from '@/services/storedProject'

import { listDocumentFiles } from '../support/documentFiles'
import { exportProject, listExportRecords } from '../support/exportApp'
import { listPacks } from '../support/packHost'
import { measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'
import { createTestServices, startTestApp } from '../support/testApp'
import fixture from './formatVersion1.json'

let app

function listRecords(keyPrefix) {
  return Object.entries(fixture.records)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, record]) => record)
}

beforeEach(async () => {
  // Server packs are listed only when a server is configured. Start-up sends it no request.
  const services = createTestServices({ packServerUrl: 'http://127.0.0.1' })
  for (const [key, record] of Object.entries(fixture.records))
    await services.keyValueStore.setItem(key, JSON.stringify(record))
  for (const [path, base64] of Object.entries(fixture.base64Files)) {
    await services.fileSystem.writeBytes({ root: 'documents', path }, Buffer.from(base64, 'base64'))
  }
  app = await startTestApp(services)
})

test('opens the project', () => {
  expect(encodeProject(getProject(app, 'night-shift'))).toEqual(fixture.records['project/night-shift'])
})

test('exports the project with sound', async () => {
  const record = await exportProject(app, { project: getProject(app, 'night-shift'), exactLength: true })
  const wav = parseWav(await app.services.fileSystem.readBytes(getExportFileLocation(record.mix)))

  expect(wav.frameCount).toBe(Math.round((2 * 3 * 60 * 44_100) / 143))
  expect(measurePeak(wav.channels[0])).toBeGreaterThan(0.1)
})

test.each(listRecords('sample/'))('opens the $source sample', ({ formatVersion, createdAt, ...sample }) => {
  expect(app.stores.library.getState().samples[sample.id]).toEqual(sample)
})

test.each(listRecords('export/'))('opens the $kind export', (record) => {
  expect(listExportRecords(app)).toContainEqual(record)
})

test('opens the favorites', () => {
  expect([...app.stores.library.getState().favoriteIds]).toEqual(fixture.records.favorites.sampleIds)
})

test('opens the installed pack', () => {
  expect(listPacks(app).find((pack) => pack.id === 'test-pack').status).toMatchObject({ state: 'ready' })
})

test('opens the partial download', () => {
  expect(listPacks(app).find((pack) => pack.id === 'partial-pack').status).toMatchObject({ progress: 4 / 16 })
})

test('opens the saved synth patch', () => {
  expect(app.stores.synth.getState().userPatches).toEqual(listRecords('patch/'))
})

test('opens the working synth patch', () => {
  expect(app.stores.synth.getState().workingPatch).toEqual(fixture.records.workingPatch)
})

test('opens the settings', () => {
  expect(app.stores.settings.getState()).toEqual(fixture.records.settings)
})

test('opens the credentials of an account', async () => {
  await app.services.secureStore.setItem('dropbox', JSON.stringify(fixture.credentials))

  expect(await createCredentialStore(app.services.secureStore, 'dropbox').loadCredentials()).toEqual(
    fixture.credentials,
  )
})

test('keeps every file', async () => {
  expect(await listDocumentFiles(app)).toEqual(Object.keys(fixture.base64Files))
})
