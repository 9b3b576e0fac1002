// The samples that the user recorded or imported.
import { SAMPLE_RATE } from '@/config/limits'
import { createId } from '@/domain/id'
import { applySampleDetails } from '@/domain/library/applySampleDetails'
import { removeSampleClips } from '@/domain/library/sampleUsage'
import { createUniqueName } from '@/domain/name'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { libraryText } from '@/lang/library'
import type { FileLocation } from '@/services/fileSystem'
import {
  analyzeWav,
  deleteSampleFiles,
  getPeaksLocation,
  getSampleLocation,
  getUserSampleFile,
} from '@/services/library/sampleFiles'
import { getSampleIdFromKey, removeUserSample, saveUserSample } from '@/services/library/sampleRepository'
import { writeAtomically } from '@/services/temporaryFiles'

import type { App } from '../app'
import { clearUndoHistory, setSelection } from '../editor/editor'
import { stopAudition } from '../playback/audition'
import { putProject } from '../projects/projects'
import { reportFailure } from '../toast'
import { getSample, putSamples } from './samples'

export type SampleDetails = Pick<Sample, 'name' | 'category' | 'originalBpm' | 'rootNote'>

export interface NewUserSample extends SampleDetails, Partial<Pick<Sample, 'role' | 'key'>> {
  source: 'synth' | 'imported'
}

export function listUserSampleNames(app: App): string[] {
  const samples = Object.values(app.stores.library.getState().samples)
  return samples.filter((sample) => sample.source !== 'bundled').map((sample) => sample.name)
}

function findUserSample(app: App, sampleId: string): Sample | undefined {
  const sample = getSample(app, sampleId)
  return sample?.source === 'bundled' ? undefined : sample
}

async function storeSample(app: App, sample: Sample, wavFile: FileLocation, peaks: Uint8Array): Promise<void> {
  const { fileSystem, keyValueStore } = app.services
  const sampleFile = getSampleLocation(sample)
  await fileSystem.moveEntry(wavFile, sampleFile)
  try {
    await writeAtomically(fileSystem, getPeaksLocation(sample), (file) => fileSystem.writeBytes(file, peaks))
    await saveUserSample(keyValueStore, sample)
  } catch (error) {
    await fileSystem.moveEntry(sampleFile, wavFile)
    await deleteSampleFiles(fileSystem, sample)
    throw error
  }
}

/**
 * Moves `wavFile`, a finished 44,100 Hz WAV file, into the library. A name that is in use gets a number.
 * On rejection `wavFile` is still at its location, so the caller can retry.
 */
export async function addUserSample(app: App, wavFile: FileLocation, details: NewUserSample): Promise<Sample> {
  const { durationMs, peaks } = await analyzeWav(app.services.audioBackend, wavFile)
  const id = createId()
  const sample: Sample = {
    role: 'other',
    key: null,
    ...details,
    ...getUserSampleFile(id),
    id,
    name: createUniqueName(details.name, listUserSampleNames(app)),
    packId: null,
    sampleRate: SAMPLE_RATE,
    durationMs,
    downloaded: true,
  }
  await storeSample(app, sample, wavFile, peaks)
  putSamples(app, [sample])
  return sample
}

function applyDetailsToAllProjects(app: App, oldSample: Sample, newSample: Sample): Promise<void> {
  for (const project of Object.values(app.stores.projects.getState().projects)) {
    const editedProject = applySampleDetails(project, oldSample, newSample)
    if (editedProject === project) continue
    putProject(app, editedProject)
    // Its entries hold notes for the old root note.
    if (project.id === app.stores.editor.getState().projectId) clearUndoHistory(app)
  }
  return app.autosave.flushProjects()
}

/** Returns whether the changes were saved. A failure is reported to the user. */
export async function updateUserSample(app: App, sampleId: string, changes: Partial<SampleDetails>): Promise<boolean> {
  const sample = findUserSample(app, sampleId)
  if (sample === undefined) return false
  const updatedSample = { ...sample, ...changes }
  try {
    await saveUserSample(app.services.keyValueStore, updatedSample)
  } catch (error) {
    reportFailure(app, error, commonText.saveFailed)
    return false
  }
  putSamples(app, [updatedSample])
  await applyDetailsToAllProjects(app, sample, updatedSample)
  return true
}

function removeClipsFromAllProjects(app: App, sampleId: string): Promise<void> {
  for (const project of Object.values(app.stores.projects.getState().projects)) {
    const editedProject = removeSampleClips(project, sampleId)
    if (editedProject !== project) putProject(app, editedProject)
  }
  // Both can refer to the removed clips.
  clearUndoHistory(app)
  setSelection(app, null)
  return app.autosave.flushProjects()
}

/** Also removes the sample's clips from every project. Ignores a pack's sample, which cannot be deleted. */
export async function deleteUserSample(app: App, sampleId: string): Promise<void> {
  const sample = findUserSample(app, sampleId)
  if (sample === undefined) return
  try {
    await removeUserSample(app.services.keyValueStore, sampleId)
  } catch (error) {
    reportFailure(app, error, libraryText.deleteFailed)
    return
  }
  app.stores.library.setState((state) => {
    const { [sampleId]: _deletedSample, ...samples } = state.samples
    return { samples }
  })
  stopAudition(app)
  await removeClipsFromAllProjects(app, sampleId)
  await deleteSampleFiles(app.services.fileSystem, sample).catch(app.services.logError)
}

export async function deleteUnreadableSample(app: App, key: string): Promise<void> {
  const sampleId = getSampleIdFromKey(key)
  try {
    await deleteSampleFiles(app.services.fileSystem, getUserSampleFile(sampleId))
    await removeUserSample(app.services.keyValueStore, sampleId)
    app.stores.library.setState((state) => ({
      unreadableSamples: state.unreadableSamples.filter((document) => document.key !== key),
    }))
  } catch (error) {
    reportFailure(app, error, libraryText.deleteFailed)
  }
}
