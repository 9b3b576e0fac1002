import { getGridBeats } from '@/domain/edits/snap'
import type { Project } from '@/domain/project'

import type { App } from '../app'
import { useStoreState } from '../appContext'

export function getCurrentGridBeats(app: App, project: Project): number {
  return getGridBeats(app.stores.arranger.getState().snapMode, project.beatsPerBar)
}

export function useGridBeats(beatsPerBar: number): number {
  return useStoreState('arranger', (state) => getGridBeats(state.snapMode, beatsPerBar))
}
