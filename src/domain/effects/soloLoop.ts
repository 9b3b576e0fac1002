import type { BarRange, Project } from '../project'
import type { SamplesById } from '../sample'
import { getClipEndBeat, roundUpToBars } from '../timeline'
import type { Track } from '../track'
import type { BeatRange } from '../transport'

/** A longer run of empty bars ends a passage, so that the loop is never silent for long. */
const MAX_GAP_BAR_COUNT = 1

/** Returns the runs of bars in which `track` has clips, in order. */
function listPassages(project: Project, track: Track, samples: SamplesById): BarRange[] {
  const passages: BarRange[] = []
  for (const clip of [...track.clips].sort((left, right) => left.startBeat - right.startBeat)) {
    const startBar = Math.floor(clip.startBeat / project.beatsPerBar)
    const endBar = Math.max(
      startBar + 1,
      roundUpToBars(getClipEndBeat(clip, samples[clip.sampleId], project.bpm), project),
    )
    const passage = passages.at(-1)
    if (passage && startBar - passage.endBar <= MAX_GAP_BAR_COUNT) passage.endBar = Math.max(passage.endBar, endBar)
    else passages.push({ startBar, endBar })
  }
  return passages
}

/** Returns the passage of `track` at or after `beat`, else its last one, or null for a track without clips. */
export function findSoloLoop(project: Project, track: Track, samples: SamplesById, beat: number): BeatRange | null {
  const passages = listPassages(project, track, samples).map(({ startBar, endBar }) => ({
    startBeat: startBar * project.beatsPerBar,
    endBeat: endBar * project.beatsPerBar,
  }))
  return passages.find(({ endBeat }) => endBeat > beat) ?? passages.at(-1) ?? null
}
