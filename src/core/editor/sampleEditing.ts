import { createAudioClip } from '@/domain/clip'
import { addClip } from '@/domain/edits/clipEdits'
import { replaceTrackSample } from '@/domain/edits/replaceTrackSample'
import { snapBeat } from '@/domain/edits/snap'
import { addTrack } from '@/domain/edits/trackEdits'
import type { Sample } from '@/domain/sample'
import { createTrack } from '@/domain/track'

import type { App } from '../app'
import { editProject } from './editor'
import { getCurrentGridBeats } from './snapping'

interface SampleTarget {
  /** Null creates a track. The default is the selected track, or a new one if none is selected. */
  trackId?: string | null
  /** The default is the playhead. Either is snapped to the grid. */
  startBeat?: number
}

export function addSampleToProject(app: App, sample: Sample, target: SampleTarget = {}): void {
  const { trackId = app.stores.editor.getState().selection?.trackId ?? null, startBeat = 0 } = target
  editProject(app, (project) => {
    const clip = createAudioClip(sample, Math.max(0, snapBeat(startBeat, getCurrentGridBeats(app, project))))
    return trackId === null
      ? addTrack(project, { ...createTrack(sample), clips: [clip] })
      : addClip(project, trackId, clip)
  })
}

export function swapTrackSample(app: App, trackId: string, sample: Sample): void {
  editProject(app, (project) => replaceTrackSample(project, trackId, sample, app.stores.library.getState().samples))
}
