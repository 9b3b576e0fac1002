// Adds a sample to a song while no project is open.
import { addSampleClip } from '@/domain/edits/addSampleClip'
import { createUniqueName } from '@/domain/name'
import { createBlankProject, type Project } from '@/domain/project'
import type { Sample } from '@/domain/sample'
import { libraryText } from '@/lang/library'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { addProject, listProjectNames } from '../projects/projects'
import { showToast } from '../toast'

function saveWithSample(app: App, project: Project, sample: Sample): void {
  addProject(app, addSampleClip(project, sample, { trackId: null, startBeat: 0 }))
}

function openArranger(app: App, project: Project): void {
  // The toast can outlast the library, and the user may have opened a song meanwhile.
  if (getOpenProject(app) !== undefined) return
  app.services.navigator.pushScreen('arranger', { projectId: project.id })
}

export function addSampleToSong(app: App, sample: Sample, project: Project): void {
  saveWithSample(app, project, sample)
  const openAction = { label: libraryText.openSong, onPress: (): void => openArranger(app, project) }
  showToast(app, libraryText.getAddedMessage(sample.name, project.name), openAction)
}

export function createSongFromSample(app: App, sample: Sample): void {
  const project = createBlankProject(createUniqueName(sample.name, listProjectNames(app)), new Date().toISOString())
  saveWithSample(app, project, sample)
  openArranger(app, project)
}
