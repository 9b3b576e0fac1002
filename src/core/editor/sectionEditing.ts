import { deleteSection } from '@/domain/edits/sectionContentEdits'
import { addSection, createSectionFromBar } from '@/domain/edits/sectionEdits'
import { setLoopRegion } from '@/domain/edits/timingEdits'
import type { Project, Section } from '@/domain/project'
import { sectionNames, sectionText } from '@/lang/sections'

import type { App } from '../app'
import { getPlayheadBeat, seekToBeat } from '../playback/transport'
import { editProject } from './editor'
import { editWithSamples } from './editWithSamples'
import { showUndoToast } from './undoToast'

/** Adds and returns a section that starts at the first unlabeled bar from `beat`. */
export function addSectionAtBeat(app: App, project: Project, beat = getPlayheadBeat(app)): Section {
  const section = createSectionFromBar(project.sections, Math.floor(beat / project.beatsPerBar))
  editProject(app, (openProject) => addSection(openProject, section))
  return section
}

export function loopSection(app: App, section: Section, beatsPerBar: number): void {
  editProject(app, (project) => setLoopRegion(project, section))
  seekToBeat(app, section.startBar * beatsPerBar)
}

export function deleteSectionWithUndo(app: App, section: Section): void {
  editWithSamples(app, (project, samples) => deleteSection(project, section.id, samples))
  showUndoToast(app, sectionText.getDeletedText(sectionNames[section.kind]))
}
