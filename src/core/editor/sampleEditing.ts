import { addSampleClip, type SampleTarget } from '@/domain/edits/addSampleClip'
import { replaceTrackSample } from '@/domain/edits/replaceTrackSample'
import { snapBeat } from '@/domain/edits/snap'
import type { Sample } from '@/domain/sample'

import type { App } from '../app'
import { getPlayheadBeat } from '../playback/transport'
import { editProject } from './editor'
import { editWithSamples } from './editWithSamples'
import { getCurrentGridBeats } from './snapping'

/** `target` defaults to a new track and to the playhead. The position is snapped to the grid. */
export function addSampleToProject(app: App, sample: Sample, target: Partial<SampleTarget> = {}): void {
  const { trackId = null, startBeat = getPlayheadBeat(app) } = target
  editProject(app, (project) =>
    addSampleClip(project, sample, { trackId, startBeat: snapBeat(startBeat, getCurrentGridBeats(app, project)) }),
  )
}

export function swapTrackSample(app: App, trackId: string, sample: Sample): void {
  editWithSamples(app, (project, samples) => replaceTrackSample(project, trackId, sample, samples))
}
