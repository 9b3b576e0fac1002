import { startTestApp } from '../../../tests/support/testApp'
import { clearCache, measureStorageUsage } from './storageUsage'

const FILES = [
  { root: 'documents', path: 'exports/first/mix.wav', sizeBytes: 100 },
  { root: 'documents', path: 'exports/second.wav', sizeBytes: 20 },
  { root: 'documents', path: 'samples/take.wav', sizeBytes: 3 },
  { root: 'cache', path: 'share/mix.wav', sizeBytes: 4000 },
]

async function startWithFiles() {
  const app = await startTestApp()
  for (const file of FILES) await app.services.fileSystem.writeBytes(file, new Uint8Array(file.sizeBytes))
  return app
}

test('sums the files of a kind across its subdirectories', async () => {
  const { kinds } = await measureStorageUsage(await startWithFiles())

  expect(kinds).toContainEqual({ kind: 'exports', sizeBytes: 120 })
})

test('clears only the cache', async () => {
  const app = await startWithFiles()
  await clearCache(app)

  expect((await measureStorageUsage(app)).usedBytes).toBe(123)
})
