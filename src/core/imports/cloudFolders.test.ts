import { startTestApp } from '../../../tests/support/testApp'
import { listCloudFolder } from './cloudFolders'

async function listNames(names) {
  const entries = names.map((name) => ({ kind: name.includes('.') ? 'file' : 'folder', id: name, name }))
  const listing = await listCloudFolder(await startTestApp(), { listFolder: async () => entries }, null)
  return listing.map((entry) => entry.name)
}

test('omits files that are not audio', async () => {
  expect(await listNames(['Cover.png', 'Kick.wav'])).toEqual(['Kick.wav'])
})

test('lists folders before files', async () => {
  expect(await listNames(['Air.wav', 'Vocals'])).toEqual(['Vocals', 'Air.wav'])
})

test('sorts the numbers in names by value', async () => {
  expect(await listNames(['Kick 10.wav', 'kick 2.wav'])).toEqual(['kick 2.wav', 'Kick 10.wav'])
})
