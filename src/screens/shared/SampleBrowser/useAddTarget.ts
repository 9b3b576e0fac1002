import { useState } from 'react'

import { useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { findTrack } from '@/domain/projectTree'
import type { Track } from '@/domain/track'
import { libraryText } from '@/lang/library'

/** Where "Add" puts a sample in the open project. */
export interface AddTarget {
  tracks: readonly Track[]
  /** Null creates a track. */
  trackId: string | null
  description: string
  setTrackId: (trackId: string | null) => void
}

export function useAddTarget(initialTrackId: string | null): AddTarget {
  const project = useOpenProject()
  const [chosenTrackId, setTrackId] = useState(initialTrackId)
  const pausedBeat = useStoreState('playback', (state) => (state.isPlaying ? null : state.pausedBeat))
  const track = project && chosenTrackId !== null ? findTrack(project, chosenTrackId) : undefined
  const barNumber = project && pausedBeat !== null ? Math.floor(pausedBeat / project.beatsPerBar) + 1 : null
  return {
    tracks: project?.tracks ?? [],
    trackId: track?.id ?? null,
    description: libraryText.getTargetText(track?.name ?? null, barNumber),
    setTrackId,
  }
}
