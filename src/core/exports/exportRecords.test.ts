import { exportProject, listDocumentNames, listExportRecords } from '../../../tests/support/exportApp'
import { buildThreeTrackProject } from '../../../tests/support/exports'
import { startTestApp } from '../../../tests/support/testApp'
import { addProject, deleteProject } from '../projects/projects'
import { deleteExport } from './deleteExport'
import { saveUnsavedExports } from './exportRecords'

async function startWithUnreadableExport() {
  const app = await startTestApp()
  const { id } = await exportProject(app)
  await app.services.keyValueStore.setItem(`export/${id}`, '{"formatVersion":2,"name":"Newer"}')
  return { id, app: await startTestApp(app.services) }
}

test('lists an export after its project was deleted and the app restarted', async () => {
  const app = await startTestApp()
  const project = buildThreeTrackProject()
  addProject(app, project)
  const record = await exportProject(app, { project })

  await deleteProject(app, project.id)

  expect(listExportRecords(await startTestApp(app.services))).toEqual([record])
})

test('stores a record on a later attempt after its first write failed', async () => {
  const app = await startTestApp()
  jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'))
  const record = await exportProject(app)

  await saveUnsavedExports(app)

  expect(listExportRecords(await startTestApp(app.services))).toEqual([record])
})

test('deletes the files of an export without a record at start-up', async () => {
  const app = await startTestApp()
  const { id } = await exportProject(app)
  await app.services.keyValueStore.removeItem(`export/${id}`)

  await startTestApp(app.services)

  expect(await listDocumentNames(app, 'exports')).toEqual([])
})

test('lists a record of a newer version as unreadable', async () => {
  const { app } = await startWithUnreadableExport()

  expect(app.stores.exports.getState().unreadableExports).toMatchObject([{ name: 'Newer', reason: 'newerVersion' }])
})

test('keeps the files of an unreadable record', async () => {
  const { app, id } = await startWithUnreadableExport()

  expect(await listDocumentNames(app, 'exports')).toEqual([id])
})

test('deletes an unreadable export', async () => {
  const { app, id } = await startWithUnreadableExport()

  await deleteExport(app, id)

  expect(await app.services.keyValueStore.getItem(`export/${id}`)).toBeNull()
})

test('deletes every file of a stem set', async () => {
  const app = await startTestApp()
  const { id } = await exportProject(app, { kind: 'stems' })

  await deleteExport(app, id)

  expect(await listDocumentNames(app, 'exports')).toEqual([])
})

test('still lists an export whose deletion failed', async () => {
  const app = await startTestApp()
  const record = await exportProject(app)
  jest.spyOn(app.services.keyValueStore, 'removeItem').mockRejectedValueOnce(new Error('EIO'))

  await deleteExport(app, record.id)

  expect(listExportRecords(app)).toEqual([record])
})
