import { useEffect, useEffectEvent, useRef } from 'react'

import type { Project } from '@/domain/project'
import { getClipEndBeat } from '@/domain/timeline'

import type { ClipDetails } from '../selection/clipDetails'
import { useViewport } from '../viewport/viewport'
import { revealBeats, revealRow, zoomToBeats } from '../viewport/viewportCommands'

/** Brings into view a new track, a clip that was just selected or moved, and an arrangement that was made or undone. */
export function useRevealChanges(project: Project, lengthBars: number, selectedClip: ClipDetails | null): void {
  const viewport = useViewport()

  const previousProjectRef = useRef(project)
  useEffect(() => {
    const { tracks, sections, beatsPerBar, bpm } = project
    const previous = previousProjectRef.current
    previousProjectRef.current = project
    // Only arranging a song adds or removes several sections in one edit.
    if (Math.abs(sections.length - previous.sections.length) > 1) {
      zoomToBeats(viewport, 0, lengthBars * beatsPerBar, bpm)
    } else if (tracks.length === previous.tracks.length + 1) {
      const addedIndex = tracks.findIndex((track, index) => track !== previous.tracks[index])
      revealRow(viewport, addedIndex)
    }
  }, [viewport, project, lengthBars])

  const revealSelectedClip = useEffectEvent(() => {
    // Scrolling a held clip away from the finger would cancel its long press.
    if (selectedClip === null || viewport.isClipHeld.get()) return
    const { track, clip, sample } = selectedClip
    revealRow(viewport, project.tracks.indexOf(track))
    revealBeats(viewport, clip.startBeat, getClipEndBeat(clip, sample, project.bpm))
  })
  useEffect(() => revealSelectedClip(), [selectedClip?.clip.id, selectedClip?.clip.startBeat, selectedClip?.track.id])
}
