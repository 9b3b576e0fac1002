import { useState } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { getPlayheadBeat } from '@/core/playback/transport'
import { useFocusedLoop } from '@/core/playback/useFocusedLoop'
import { convertBarsToBeats } from '@/domain/beatRange'
import { findPassageIndex, listPassages } from '@/domain/effects/soloLoop'
import type { BarRange, Project } from '@/domain/project'
import type { Track } from '@/domain/track'

interface SoloLoop {
  /** Undefined for a track without clips. */
  passage: BarRange | undefined
  /** Null unless the track has several passages. */
  loopNextPassage: (() => void) | null
}

/** Loops a passage of `track` solo while the component is mounted, starting with the one at the playhead. */
export function useSoloLoop(project: Project, track: Track): SoloLoop {
  const app = useApp()
  const samples = useStoreState('library', (state) => state.samples)
  const { beatsPerBar } = project
  const passages = listPassages(project, track, samples)
  const [index, setIndex] = useState(() => findPassageIndex(passages, getPlayheadBeat(app) / beatsPerBar))
  const passage = passages[index] ?? passages.at(-1)
  useFocusedLoop(passage ? { ...convertBarsToBeats(passage, beatsPerBar), soloTrackId: track.id } : null)
  return { passage, loopNextPassage: passages.length > 1 ? () => setIndex((index + 1) % passages.length) : null }
}
