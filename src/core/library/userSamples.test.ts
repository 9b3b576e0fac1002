import { createTemporaryLocation } from '@/services/temporaryFiles'

import { listDocumentFiles } from '../../../tests/support/documentFiles'
import { buildAudioClip, buildNote, buildPatternClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { encodeWav } from '../../../tests/support/signal/wav'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { editProject, openProject } from '../editor/editor'
import { addProject, getProject } from '../projects/projects'
import { loadPeaks } from './peaks'
import { getSample, listProjectNamesUsingSamples } from './samples'
import { addUserSample, deleteUnreadableSample, deleteUserSample, updateUserSample } from './userSamples'

const KICK_ID = 'essentials/kick-punch'
const DETAILS = { name: 'Lead', source: 'synth', category: 'synth', originalBpm: 140, rootNote: null }

async function writeTemporaryWav(app, signal = new Float32Array(4410)) {
  const file = createTemporaryLocation('.wav')
  await app.services.fileSystem.writeBytes(file, encodeWav([signal]))
  return file
}

async function startAppWithSample(signal) {
  const app = await startTestApp()
  return { app, sample: await addUserSample(app, await writeTemporaryWav(app, signal), DETAILS) }
}

function addSong(app, name, clips) {
  addProject(app, buildProject({ id: name, name, tracks: [buildTrack({ sampleId: clips[0].sampleId, clips })] }))
}

describe('adding a sample', () => {
  test('stores its details and measured duration', async () => {
    const { app, sample } = await startAppWithSample(new Float32Array(4410))

    expect(getSample(await startTestApp(app.services), sample.id)).toMatchObject({ ...DETAILS, durationMs: 100 })
  })

  test('stores one peak for each 128 frames', async () => {
    const signal = new Float32Array(3 * 128)
    signal[10] = 0.2
    signal[300] = -0.8

    const { app, sample } = await startAppWithSample(signal)

    expect([...(await loadPeaks(app, sample))]).toEqual([51, 0, 204])
  })

  test('numbers a name that is in use', async () => {
    const { app } = await startAppWithSample()

    expect((await addUserSample(app, await writeTemporaryWav(app), DETAILS)).name).toBe('Lead 2')
  })

  test('leaves only the temporary file when the record cannot be written', async () => {
    const app = await startTestApp()
    const file = await writeTemporaryWav(app)
    jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'))

    await expect(addUserSample(app, file, DETAILS)).rejects.toThrow('ENOSPC')

    expect(await listDocumentFiles(app)).toEqual([file.path])
  })
})

describe('editing a sample', () => {
  test('persists the changes', async () => {
    const { app, sample } = await startAppWithSample()
    const changes = { name: '808 Mine', category: 'bass', originalBpm: null, rootNote: 29 }

    await updateUserSample(app, sample.id, changes)

    expect(getSample(await startTestApp(app.services), sample.id)).toEqual({ ...sample, ...changes })
  })

  test('keeps the sound of existing notes when a root note is first set', async () => {
    const { app, sample } = await startAppWithSample()
    addSong(app, 'A', [buildPatternClip({ sampleId: sample.id, notes: [buildNote({ pitch: 62 })] })])

    await updateUserSample(app, sample.id, { rootNote: 29 })

    expect(getProject(app, 'A').tracks[0].clips[0].pattern.notes).toMatchObject([{ pitch: 31 }])
  })

  test('gives its new category to the tracks that play it', async () => {
    const { app, sample } = await startAppWithSample()
    addSong(app, 'A', [buildPatternClip({ sampleId: sample.id })])

    await updateUserSample(app, sample.id, { category: 'bass' })

    expect(getProject(app, 'A').tracks[0].category).toBe('bass')
  })

  test('reports a full disk', async () => {
    const { app, sample } = await startAppWithSample()
    app.services.controls.faults.setState({ isStorageFull: true })

    await updateUserSample(app, sample.id, { name: 'Other' })

    expect(app.stores.toast.getState().message.text).toBe("Couldn't save — storage full?")
  })

  test('keeps the stored details on a full disk', async () => {
    const { app, sample } = await startAppWithSample()
    app.services.controls.faults.setState({ isStorageFull: true })

    await updateUserSample(app, sample.id, { name: 'Other' })

    expect(getSample(app, sample.id).name).toBe('Lead')
  })
})

describe('deleting a sample', () => {
  test('lists the songs that use it for the confirmation', async () => {
    const { app, sample } = await startAppWithSample()
    addSong(app, 'With', [buildAudioClip({ sampleId: sample.id })])
    addSong(app, 'Without', [buildAudioClip({ sampleId: KICK_ID })])

    expect(listProjectNamesUsingSamples(app, [sample.id])).toEqual(['With'])
  })

  test('removes its record and files', async () => {
    const { app, sample } = await startAppWithSample()

    await deleteUserSample(app, sample.id)

    expect(getSample(await startTestApp(app.services), sample.id)).toBeUndefined()
    expect(await listDocumentFiles(app)).toEqual([])
  })

  test('removes its clips, and no others, from every stored song', async () => {
    const { app, sample } = await startAppWithSample()
    const kickClip = buildAudioClip({ sampleId: KICK_ID })
    addSong(app, 'A', [buildAudioClip({ sampleId: sample.id }), kickClip])
    addSong(app, 'B', [buildPatternClip({ sampleId: sample.id })])

    await deleteUserSample(app, sample.id)

    const restartedApp = await startTestApp(app.services)
    expect(['A', 'B'].map((id) => getProject(restartedApp, id).tracks[0].clips)).toEqual([[kickClip], []])
  })

  test("gives its track the sound of the track's remaining clip", async () => {
    const { app, sample } = await startAppWithSample()
    addSong(app, 'A', [buildAudioClip({ sampleId: sample.id }), buildAudioClip({ sampleId: KICK_ID })])

    await deleteUserSample(app, sample.id)

    expect(getProject(app, 'A').tracks[0].sampleId).toBe(KICK_ID)
  })

  test('clears the undo history', async () => {
    const { app, sample } = await startAppWithSample()
    addSong(app, 'A', [buildAudioClip({ sampleId: sample.id })])
    openProject(app, 'A')
    editProject(app, (project) => ({ ...project, tracks: [] }))

    await deleteUserSample(app, sample.id)

    expect(app.stores.editor.getState().undoStack).toEqual([])
  })

  test('does not apply to a bundled sample', async () => {
    const app = await startTestApp()

    await deleteUserSample(app, KICK_ID)

    expect(getSample(app, KICK_ID)).toBeDefined()
  })
})

describe('a record of a newer version', () => {
  const KEY = 'sample/newer'
  const TEXT = '{"formatVersion":2,"name":"Tape Keys"}'

  async function startAppWithRecord() {
    const services = createTestServices()
    await services.keyValueStore.setItem(KEY, TEXT)
    return startTestApp(services)
  }

  test('is listed as unreadable', async () => {
    const app = await startAppWithRecord()

    expect(app.stores.library.getState().unreadableSamples).toEqual([
      { key: KEY, name: 'Tape Keys', reason: 'newerVersion' },
    ])
  })

  test('is unchanged after another sample is added', async () => {
    const app = await startAppWithRecord()

    await addUserSample(app, await writeTemporaryWav(app), DETAILS)

    expect(await app.services.keyValueStore.getItem(KEY)).toBe(TEXT)
  })

  test('is deleted on request', async () => {
    const app = await startAppWithRecord()

    await deleteUnreadableSample(app, KEY)

    expect(await app.services.keyValueStore.getItem(KEY)).toBeNull()
  })
})
