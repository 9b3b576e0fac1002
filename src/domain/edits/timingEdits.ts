import { BEATS_PER_BAR_RANGE, BPM_RANGE } from '@/config/limits'

import type { BarRange, Project } from '../project'
import { clampToRange } from '../range'
import type { SamplesById } from '../sample'
import { getProjectLengthBars } from '../timeline'
import { applyChanges } from './applyChanges'

const EMPTY_PROJECT_LOOP_BAR_COUNT = 4

/** Clips keep their `startBeat` and trims; their lengths are derived from the tempo. */
export function setBpm(project: Project, bpm: number): Project {
  return applyChanges(project, { bpm: clampToRange(Math.round(bpm), BPM_RANGE) })
}

/** The metronome follows unless the user gave it another value. */
export function setBeatsPerBar(project: Project, requestedBeatsPerBar: number): Project {
  const beatsPerBar = clampToRange(Math.round(requestedBeatsPerBar), BEATS_PER_BAR_RANGE)
  const isMetronomeLinked = project.metronome.beatsPerBar === project.beatsPerBar
  const metronome = isMetronomeLinked ? applyChanges(project.metronome, { beatsPerBar }) : project.metronome
  return applyChanges(project, { beatsPerBar, metronome })
}

/** Sets the loop region to at least one bar and enables it. */
export function setLoopRegion(project: Project, range: BarRange): Project {
  const startBar = Math.max(0, Math.round(range.startBar))
  const region = { startBar, endBar: Math.max(startBar + 1, Math.round(range.endBar)) }
  return applyChanges(project, { loopRegion: applyChanges(project.loopRegion ?? region, region), loopEnabled: true })
}

/** A project without a loop region gets one over its whole length. */
export function toggleLoop(project: Project, samples: SamplesById): Project {
  if (project.loopEnabled) return { ...project, loopEnabled: false }
  const lengthBars = getProjectLengthBars(project, samples)
  const endBar = lengthBars === 0 ? EMPTY_PROJECT_LOOP_BAR_COUNT : lengthBars
  return setLoopRegion(project, project.loopRegion ?? { startBar: 0, endBar })
}
