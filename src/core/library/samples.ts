import { indexSamplesById } from '@/domain/library/packSamples'
import { findProjectsUsingSamples } from '@/domain/library/sampleUsage'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { saveFavoriteIds } from '@/services/library/sampleRepository'

import type { App } from '../app'
import { reportFailure } from '../toast'

export function getSample(app: App, sampleId: string): Sample | undefined {
  return app.stores.library.getState().samples[sampleId]
}

/** Inserts or replaces `samples` in the store. The caller has stored their records. */
export function putSamples(app: App, samples: readonly Sample[]): void {
  app.stores.library.setState((state) => ({ samples: { ...state.samples, ...indexSamplesById(samples) } }))
}

export function listProjectNamesUsingSamples(app: App, sampleIds: readonly string[]): string[] {
  const projects = Object.values(app.stores.projects.getState().projects)
  return findProjectsUsingSamples(projects, new Set(sampleIds)).map((project) => project.name)
}

export async function toggleFavorite(app: App, sampleId: string): Promise<void> {
  const favoriteIds = new Set(app.stores.library.getState().favoriteIds)
  if (favoriteIds.has(sampleId)) favoriteIds.delete(sampleId)
  else favoriteIds.add(sampleId)
  app.stores.library.setState({ favoriteIds })
  try {
    await saveFavoriteIds(app.services.keyValueStore, favoriteIds)
  } catch (error) {
    reportFailure(app, error, commonText.saveFailed)
  }
}
