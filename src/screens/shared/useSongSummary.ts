import { useMemo } from 'react'

import { useStoreState } from '@/core/appContext'
import { type Cover, createCover } from '@/domain/cover'
import type { Project } from '@/domain/project'
import { getProjectDurationMs } from '@/domain/timeline'
import { formatBpm, formatDuration, joinDetails } from '@/lang/format'

interface SongSummary {
  cover: Cover
  /** The tempo and length, such as "140 BPM · 2:08". */
  detailsText: string
}

export function useSongSummary(project: Project): SongSummary {
  const samples = useStoreState('library', (state) => state.samples)
  return useMemo(
    () => ({
      cover: createCover(project, samples),
      detailsText: joinDetails(formatBpm(project.bpm), formatDuration(getProjectDurationMs(project, samples))),
    }),
    [project, samples],
  )
}
