import { useEffect, useEffectEvent, useRef } from 'react'

import { getClipEndBeat } from '@/domain/timeline'
import type { Track } from '@/domain/track'

import type { ClipDetails } from '../selection/clipDetails'
import { useViewport } from '../viewport/viewport'
import { revealBeats, revealRow } from '../viewport/viewportCommands'

/** Scrolls to a track that was just added, and to a clip that was just selected or moved. */
export function useRevealChanges(tracks: readonly Track[], selectedClip: ClipDetails | null): void {
  const viewport = useViewport()

  const previousTracksRef = useRef(tracks)
  useEffect(() => {
    const previousTracks = previousTracksRef.current
    previousTracksRef.current = tracks
    if (tracks.length !== previousTracks.length + 1) return
    const addedIndex = tracks.findIndex((track, index) => track !== previousTracks[index])
    revealRow(viewport, addedIndex)
  }, [viewport, tracks])

  const revealSelectedClip = useEffectEvent(() => {
    if (selectedClip === null) return
    const { project, track, clip, sample } = selectedClip
    revealRow(viewport, tracks.indexOf(track))
    revealBeats(viewport, clip.startBeat, getClipEndBeat(clip, sample, project.bpm))
  })
  useEffect(() => revealSelectedClip(), [selectedClip?.clip.id, selectedClip?.clip.startBeat, selectedClip?.track.id])
}
