import { encodeProject } from '@/services/storedProject'

import { buildAudioClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { addProject, deleteProject, duplicateProject, getProject, listProjectNames, restoreProjects } from './projects'

const project = buildProject({ id: 'valid', tracks: [buildTrack({ clips: [buildAudioClip()] })] })

async function startWithRecords(textsById) {
  const services = createTestServices()
  for (const [id, text] of Object.entries({ valid: JSON.stringify(encodeProject(project)), ...textsById })) {
    await services.keyValueStore.setItem(`project/${id}`, text)
  }
  return startTestApp(services)
}

test('restores a stored project unchanged', async () => {
  expect(getProject(await startWithRecords({}), 'valid')).toEqual(project)
})

describe.each([
  ['truncated JSON', '{"formatVersion":1,"na', { reason: 'corrupt', name: null }],
  [
    'an out-of-range value',
    JSON.stringify(encodeProject(buildProject({ name: 'Fast', bpm: 999 }))),
    { reason: 'corrupt', name: 'Fast' },
  ],
  [
    'a newer formatVersion',
    JSON.stringify(encodeProject(buildProject({ name: 'Next', formatVersion: 2 }))),
    { reason: 'newerVersion', name: 'Next' },
  ],
])('a record with %s', (_description, text, expected) => {
  test('is listed as unreadable', async () => {
    const app = await startWithRecords({ other: text })

    expect(app.stores.projects.getState().unreadableProjects).toEqual([{ key: 'project/other', ...expected }])
  })

  test('does not prevent other projects from loading', async () => {
    expect(listProjectNames(await startWithRecords({ other: text }))).toEqual(['Beat 1'])
  })

  test('is not overwritten by a save', async () => {
    const app = await startWithRecords({ other: text })
    addProject(app, buildProject())
    await app.autosave.flushProjects()

    expect(await app.services.keyValueStore.getItem('project/other')).toBe(text)
  })
})

test('reports a storage failure instead of an empty list', async () => {
  const app = await startTestApp()
  jest.spyOn(app.services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('EIO'))
  await restoreProjects(app)

  expect(app.stores.projects.getState().status).toBe('failed')
})

test('gives each duplicate its own name', async () => {
  const app = await startWithRecords({})
  duplicateProject(app, project)
  duplicateProject(app, project)

  expect(listProjectNames(app)).toEqual(['Beat 1', 'Beat 1 copy', 'Beat 1 copy 2'])
})

test('does not restore a deleted project', async () => {
  const app = await startWithRecords({})
  await deleteProject(app, 'valid')

  expect(listProjectNames(await startTestApp(app.services))).toEqual([])
})

test('keeps a project whose deletion failed', async () => {
  const app = await startWithRecords({})
  jest.spyOn(app.services.keyValueStore, 'removeItem').mockRejectedValue(new Error('EIO'))
  await deleteProject(app, 'valid')

  expect(listProjectNames(app)).toEqual(['Beat 1'])
})
