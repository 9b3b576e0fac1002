import type { BarRange, Project } from '../project'
import type { SamplesById } from '../sample'
import { getClipEndBeat, roundUpToBars } from '../timeline'
import type { Track } from '../track'

/** A longer run of empty bars ends a passage, so that the loop is never silent for long. */
const MAX_GAP_BAR_COUNT = 1

/** Returns the runs of bars in which `track` has clips, in order. */
export function listPassages(project: Project, track: Track, samples: SamplesById): BarRange[] {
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

/** Returns the index of the passage at or after `bar`, else of the last one. */
export function findPassageIndex(passages: readonly BarRange[], bar: number): number {
  const index = passages.findIndex(({ endBar }) => endBar > bar)
  return index >= 0 ? index : passages.length - 1
}
