import type { Project } from '@/domain/project'
import type { SamplesById } from '@/domain/sample'

import type { App } from '../app'
import { editProject } from './editor'

/** Like `editProject`, for an edit that depends on the lengths of clips. */
export function editWithSamples(app: App, edit: (project: Project, samples: SamplesById) => Project): void {
  editProject(app, (project) => edit(project, app.stores.library.getState().samples))
}
