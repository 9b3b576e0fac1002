import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { restoreLibrary } from './initializeLibrary'
import { loadPeaks } from './peaks'
import { getSample, toggleFavorite } from './samples'

const KICK_ID = 'essentials/kick-punch'

test('lists the bundled samples without reading or decoding their files', async () => {
  const services = createTestServices()
  const decodeFile = jest.spyOn(services.audioBackend, 'decodeFile')
  const readBytes = jest.spyOn(services.fileSystem, 'readBytes')

  const app = await startTestApp(services)

  expect(getSample(app, KICK_ID).name).toBe('Kick Punch')
  expect(decodeFile).not.toHaveBeenCalled()
  expect(readBytes).not.toHaveBeenCalled()
})

describe('a catalog read that fails', () => {
  function startWithFailedRead() {
    const services = createTestServices()
    jest.spyOn(services.fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'))
    return startTestApp(services)
  }

  test('sets the status to failed', async () => {
    const app = await startWithFailedRead()

    expect(app.stores.library.getState().status).toBe('failed')
  })

  test('succeeds on retry', async () => {
    const app = await startWithFailedRead()

    await restoreLibrary(app)

    expect(app.stores.library.getState().status).toBe('ready')
  })
})

test('restores the favorites', async () => {
  const app = await startTestApp()
  for (const sampleId of ['removed', KICK_ID, 'removed']) await toggleFavorite(app, sampleId)

  const restartedApp = await startTestApp(app.services)

  expect([...restartedApp.stores.library.getState().favoriteIds]).toEqual([KICK_ID])
})

test('reads a peaks file once for concurrent and later requests', async () => {
  const app = await startTestApp()
  const readBytes = jest.spyOn(app.services.fileSystem, 'readBytes')
  const sample = getSample(app, KICK_ID)

  await Promise.all([loadPeaks(app, sample), loadPeaks(app, sample)])
  await loadPeaks(app, sample)

  expect(readBytes).toHaveBeenCalledTimes(1)
})
