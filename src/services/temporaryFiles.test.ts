import { createTestServices, startTestApp } from '../../tests/support/testApp'
import { createTemporaryLocation, writeAtomically } from './temporaryFiles'

const DESTINATION = { root: 'documents', path: 'exports/mix.wav' }
const BYTES = Uint8Array.of(1, 2, 3)

test('moves a completed write to its destination', async () => {
  const { fileSystem } = createTestServices()
  await writeAtomically(fileSystem, DESTINATION, (file) => fileSystem.writeBytes(file, BYTES))

  expect(await fileSystem.readBytes(DESTINATION)).toEqual(BYTES)
})

test('leaves no file after a partial write', async () => {
  const { fileSystem } = createTestServices()
  async function writePartially(file) {
    await fileSystem.writeBytes(file, BYTES)
    throw new Error('ENOSPC')
  }

  await expect(writeAtomically(fileSystem, DESTINATION, writePartially)).rejects.toThrow('ENOSPC')
  expect(await fileSystem.listDirectory({ root: 'documents', path: '' })).toEqual([])
})

test('deletes an orphaned temporary file at start-up', async () => {
  const services = createTestServices()
  const file = createTemporaryLocation('.wav')
  await services.fileSystem.writeBytes(file, BYTES)
  await startTestApp(services)

  expect(await services.fileSystem.getFileSize(file)).toBeNull()
})
