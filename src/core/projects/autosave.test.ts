import { buildProject, buildTrack } from '../../../tests/support/factories'
import { startTestApp } from '../../../tests/support/testApp'
import { putProject } from './projects'

const project = buildProject()
let app

async function readStoredProject() {
  return JSON.parse(await app.services.keyValueStore.getItem(`project/${project.id}`))
}

/** Makes the next write take `durationMs`. */
function delayNextWrite(durationMs) {
  const { setItem } = app.services.keyValueStore
  jest.spyOn(app.services.keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, durationMs))
    await setItem(key, value)
  })
}

beforeEach(async () => {
  app = await startTestApp()
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

test('does not save before 2 s have passed', async () => {
  putProject(app, project)
  await jest.advanceTimersByTimeAsync(1999)

  expect(await readStoredProject()).toBeNull()
})

test('saves 2 s after the first edit, despite later edits', async () => {
  putProject(app, project)
  await jest.advanceTimersByTimeAsync(1500)
  putProject(app, { ...project, bpm: 150 })
  await jest.advanceTimersByTimeAsync(500)

  expect(await readStoredProject()).toMatchObject({ bpm: 150 })
})

test('saves when the app enters the background', async () => {
  putProject(app, project)
  app.services.controls.backgrounding.emit()
  await jest.advanceTimersByTimeAsync(0)

  expect(await readStoredProject()).toMatchObject({ name: 'Beat 1' })
})

test('saves an edit that was made during a write', async () => {
  delayNextWrite(5000)
  putProject(app, project)
  await jest.advanceTimersByTimeAsync(2100)
  putProject(app, { ...project, bpm: 150 })
  await jest.advanceTimersByTimeAsync(10_000)

  expect(await readStoredProject()).toMatchObject({ bpm: 150 })
})

test('does not restore a project that was deleted during its write', async () => {
  delayNextWrite(5000)
  putProject(app, project)
  await jest.advanceTimersByTimeAsync(2100)
  void app.autosave.deleteProject(project.id)
  await jest.advanceTimersByTimeAsync(10_000)

  expect(await readStoredProject()).toBeNull()
})

test('keeps the previous save when the project is invalid', async () => {
  putProject(app, project)
  await app.autosave.flushProjects()
  putProject(app, { ...project, tracks: [buildTrack({ volume: NaN })] })
  await app.autosave.flushProjects()

  expect(await readStoredProject()).toMatchObject({ tracks: [] })
})

describe('after a failed write', () => {
  beforeEach(async () => {
    app.services.controls.faults.setState({ isStorageFull: true })
    putProject(app, project)
    await jest.advanceTimersByTimeAsync(10_000)
    app.services.controls.faults.setState({ isStorageFull: false })
  })

  test('reports the failure', () => {
    expect(app.stores.projects.getState().hasSaveFailed).toBe(true)
  })

  test('retries without another edit', async () => {
    await jest.advanceTimersByTimeAsync(2000)

    expect(await readStoredProject()).toMatchObject({ name: 'Beat 1' })
  })

  test('clears the failure when a retry succeeds', async () => {
    await jest.advanceTimersByTimeAsync(2000)

    expect(app.stores.projects.getState().hasSaveFailed).toBe(false)
  })
})
