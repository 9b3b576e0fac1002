import { connectTestAccount, finishSignIn } from '../../../tests/support/accounts'
import { startTestApp } from '../../../tests/support/testApp'
import { cancelImports, importFiles, retryFailedImports, setImportScreenOpen } from './importQueue'

const SNARE = buildCloudFile('Drum Kit/Snare.wav')
const DAMAGED = buildCloudFile('Problem Files/Damaged.mp3')

let app, faults

beforeEach(async () => {
  app = await startTestApp()
  faults = app.services.controls.faults
  await connectTestAccount(app, 'cloudFiles')
  setImportScreenOpen(app, true)
})

function buildCloudFile(path) {
  return { kind: 'file', id: path, name: path.split('/').at(-1), sizeBytes: 1000 }
}

function getPhases() {
  return app.stores.imports.getState().tasks.map((task) => task.phase)
}

function listImportedSamples({ stores } = app) {
  return Object.values(stores.library.getState().samples).filter((sample) => sample.source === 'imported')
}

test('adds a sample that persists across a restart', async () => {
  await importFiles(app, [SNARE])

  expect(listImportedSamples(await startTestApp(app.services))).toMatchObject([{ name: 'Snare', originalBpm: null }])
})

test('detects the tempo of a loop', async () => {
  await importFiles(app, [buildCloudFile('Midnight Keys.wav')])

  expect(listImportedSamples()[0].originalBpm).toBeCloseTo(140)
})

test('refuses a file over 50 MB without downloading it', async () => {
  const download = jest.spyOn(app.services.cloudFiles, 'download')

  await importFiles(app, [{ ...SNARE, sizeBytes: 51 * 1024 * 1024 }])

  expect(getPhases()).toEqual([{ status: 'refused', message: expect.stringContaining('50 MB') }])
  expect(download).not.toHaveBeenCalled()
})

test.each([
  ['Long Jam.wav', '5 minutes'],
  ['Click.wav', 'too short'],
  ['Damaged.mp3', 'Unsupported file'],
  ['Deleted.wav', 'moved or deleted'],
])('explains the failure of %s with "%s"', async (fileName, expectedText) => {
  await importFiles(app, [buildCloudFile(`Problem Files/${fileName}`)])

  expect(getPhases()[0].message).toContain(expectedText)
})

test('continues after a refused file', async () => {
  await importFiles(app, [DAMAGED, SNARE])

  expect(getPhases()).toMatchObject([{ status: 'refused' }, { status: 'imported' }])
})

test('leaves no temporary file', async () => {
  await importFiles(app, [DAMAGED, buildCloudFile('Problem Files/Click.wav'), SNARE])

  expect(await app.services.fileSystem.listDirectory({ root: 'documents', path: 'temporary' })).toEqual([])
})

test('reports full storage', async () => {
  faults.setState({ isStorageFull: true })

  await importFiles(app, [SNARE])

  expect(getPhases()).toEqual([{ status: 'failed', message: "Couldn't save — storage full?" }])
})

test('imports a file once after a double tap', async () => {
  await Promise.all([importFiles(app, [SNARE]), importFiles(app, [SNARE])])

  expect(listImportedSamples()).toHaveLength(1)
})

test('cancels the running download and the queued ones', async () => {
  const importing = importFiles(app, [buildCloudFile('Problem Files/Stalled.wav'), SNARE])

  cancelImports(app)
  await importing

  expect(getPhases()).toMatchObject([{ message: 'Canceled' }, { message: 'Canceled' }])
})

test('retries a file that failed while offline', async () => {
  faults.setState({ isOffline: true })
  await importFiles(app, [SNARE])
  faults.setState({ isOffline: false })

  await retryFailedImports(app)

  expect(getPhases()).toMatchObject([{ status: 'imported' }])
})

test('signs in again before retrying with an expired token', async () => {
  faults.setState({ isTokenExpired: true })
  await importFiles(app, [SNARE])

  const retrying = retryFailedImports(app)
  finishSignIn(app.services)
  await retrying

  expect(getPhases()).toMatchObject([{ status: 'imported' }])
})

test('announces the result after the user has left the screen', async () => {
  const importing = importFiles(app, [DAMAGED, SNARE])

  setImportScreenOpen(app, false)
  await importing

  expect(app.stores.toast.getState().message.text).toBe('1 of 2 sounds imported')
})
