import { deleteExport } from '@/core/exports/deleteExport'
import { addUserSample, deleteUserSample } from '@/core/library/userSamples'
import { removePack } from '@/core/packs/localPacks'
import { downloadPack } from '@/core/packs/packDownloads'
import { getProject, putProject } from '@/core/projects/projects'
import { listExportFiles } from '@/domain/exports/exportRecord'
import { getPeaksPath } from '@/domain/sample'
import { createTemporaryLocation } from '@/services/temporaryFiles'

import { listDocumentFiles } from '../support/documentFiles'
import { exportProject, listExportRecords } from '../support/exportApp'
import { buildAudioClip, buildProject, buildTrack } from '../support/factories'
import { buildPackFiles, buildPackManifest, TEST_PACK_ID, zipFiles } from '../support/packArchive'
import { setUpPackHost } from '../support/packHost'
import { generateSine } from '../support/signal/generate'
import { encodeWav } from '../support/signal/wav'
import { startTestApp } from '../support/testApp'
import { injectWriteFaults } from './writeFaults'

const WAV_BYTES = encodeWav([generateSine({ frequencyHz: 440, frameCount: 4410 })])
const host = setUpPackHost()

async function addSample(app) {
  const file = createTemporaryLocation('.wav')
  await app.services.fileSystem.writeBytes(file, WAV_BYTES)
  return addUserSample(app, file, {
    name: 'Sine',
    source: 'synth',
    category: 'synth',
    originalBpm: null,
    rootNote: null,
  })
}

function saveSong(app, project) {
  putProject(app, project)
  return app.autosave.flushProjects()
}

async function startWithSong() {
  await host.publishArchive(zipFiles(buildPackFiles(buildPackManifest(1), 1000)))
  const app = await host.startApp()
  const { id: sampleId } = await addSample(app)
  const project = buildProject({
    id: 'song',
    tracks: [buildTrack({ clips: [buildAudioClip({ sampleId, trimEndMs: 100 })] })],
  })
  await saveSong(app, project)
  return { app, project, sampleId }
}

const exportStems = ({ app, project }) => exportProject(app, { project, kind: 'stems', exactLength: true })
const installPack = ({ app }) => downloadPack(app, TEST_PACK_ID)

const OPERATIONS = [
  { name: 'saving an edit', run: ({ app, project }) => saveSong(app, { ...project, bpm: 150 }) },
  { name: 'adding a sample', run: ({ app }) => addSample(app) },
  { name: 'deleting a sample in use', run: ({ app, sampleId }) => deleteUserSample(app, sampleId) },
  { name: 'exporting stems', run: exportStems },
  {
    name: 'deleting an export',
    prepare: exportStems,
    run: ({ app }) => deleteExport(app, listExportRecords(app)[0].id),
  },
  { name: 'installing a pack', run: installPack },
  { name: 'removing a pack', prepare: installPack, run: ({ app }) => removePack(app, TEST_PACK_ID) },
]

const FAULTS = [
  { name: 'a failure', isFailing: (writeIndex, faultIndex) => writeIndex === faultIndex },
  { name: 'a crash', isFailing: (writeIndex, faultIndex) => writeIndex >= faultIndex },
]

function listReferencedPaths(app) {
  const samplePaths = Object.values(app.stores.library.getState().samples)
    .filter((sample) => sample.fileRoot === 'documents' && sample.downloaded)
    .flatMap(({ filePath }) => [filePath, getPeaksPath(filePath)])
  const exportPaths = listExportRecords(app)
    .flatMap(listExportFiles)
    .map((file) => file.filePath)
  return [...samplePaths, ...exportPaths].sort()
}

/** The song is one of `acceptableSongs`, and the audio files are exactly those that the records refer to. */
async function expectConsistentStorage(app, acceptableSongs) {
  const audioPaths = (await listDocumentFiles(app)).filter((path) => path.includes('.wav'))
  expect(acceptableSongs).toContainEqual(getProject(app, 'song'))
  expect(audioPaths).toEqual(listReferencedPaths(app))
}

describe.each(OPERATIONS)('$name', (operation) => {
  test.each(FAULTS)('restarts with consistent storage after $name at each write in turn', async ({ isFailing }) => {
    expect.hasAssertions()
    for (let faultIndex = 0; ; faultIndex++) {
      const context = await startWithSong()
      const { app } = context
      await operation.prepare?.(context)
      const previousSong = getProject(app, 'song')

      const endInjection = injectWriteFaults(app.services, (writeIndex) => isFailing(writeIndex, faultIndex))
      await Promise.allSettled([operation.run(context)])
      const writeCount = endInjection()
      if (faultIndex >= writeCount) break

      await expectConsistentStorage(await startTestApp(app.services), [previousSong, getProject(app, 'song')])
    }
  })
})

test('keeps the files of a sample whose record is corrupt', async () => {
  const { app, sampleId } = await startWithSong()
  await app.services.keyValueStore.setItem(`sample/${sampleId}`, '{')

  expect(await listDocumentFiles(await startTestApp(app.services))).toContain(`samples/${sampleId}.wav`)
})
