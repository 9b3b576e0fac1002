import { useState } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { getPlayheadBeat } from '@/core/playback/transport'
import { useFocusedLoop } from '@/core/playback/useFocusedLoop'
import { findSoloLoop } from '@/domain/effects/soloLoop'
import type { Project } from '@/domain/project'
import type { Track } from '@/domain/track'

/** Loops `track` solo while the component is mounted. */
export function useSoloLoop(project: Project, track: Track): void {
  const app = useApp()
  const samples = useStoreState('library', (state) => state.samples)
  const [initialBeat] = useState(() => getPlayheadBeat(app))
  const loop = findSoloLoop(project, track, samples, initialBeat)
  useFocusedLoop(loop && { ...loop, soloTrackId: track.id })
}
