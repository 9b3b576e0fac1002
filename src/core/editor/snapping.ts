import { getGridBeats } from '@/domain/edits/snap'
import type { Project } from '@/domain/project'

import type { App } from '../app'

export function getCurrentGridBeats(app: App, project: Project): number {
  return getGridBeats(app.stores.arranger.getState().snapMode, project.beatsPerBar)
}
