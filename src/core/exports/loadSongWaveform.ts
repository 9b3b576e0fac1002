import { compileMix } from '@/domain/events/mix'
import { createSongWaveform } from '@/domain/exports/songWaveform'
import type { Project } from '@/domain/project'

import type { App } from '../app'
import { loadPeaks } from '../library/peaks'

export async function loadSongWaveform(app: App, project: Project): Promise<Uint8Array> {
  const mix = compileMix({ project, samples: app.stores.library.getState().samples, soloTrackId: null })
  const samples = new Set(mix.tracks.flatMap(({ sources }) => sources.map(({ sample }) => sample)))
  const entries = await Promise.all(
    [...samples].map(async (sample) => [sample.id, await loadPeaks(app, sample)] as const),
  )
  return createSongWaveform(mix, new Map(entries))
}
