import { LOOP_COUNT_RANGE, PATTERN_BAR_COUNT_RANGE } from '@/config/limits'

import { type BeatRange, getBarStartBeat } from '../beatRange'
import { type Clip, createPatternClip, type PatternClip } from '../clip'
import type { Project } from '../project'
import { type ClipAddress, updateClip } from '../projectTree'
import { clampToRange } from '../range'
import type { Sample } from '../sample'
import { SIXTEENTHS_PER_BEAT } from '../time'
import { BEAT_TOLERANCE, type Pattern } from './pattern'

/** A longer sample without a tempo is a recording, such as a vocal, and not a one-shot. */
const MAX_ONE_SHOT_DURATION_MS = 15_000

export function canEditAsPattern(clip: Clip, sample: Sample | undefined): boolean {
  return clip.kind === 'pattern' || (sample?.originalBpm === null && sample.durationMs <= MAX_ONE_SHOT_DURATION_MS)
}

/** Returns a pattern clip that starts with the bar containing `beat`. */
export function createEmptyPatternClip(
  { beatsPerBar }: Project,
  sampleId: string,
  beat: number,
  name: string,
  barCount = 1,
): PatternClip {
  const startBeat = getBarStartBeat(beat, beatsPerBar)
  const lengthBeats = clampToRange(barCount, PATTERN_BAR_COUNT_RANGE) * beatsPerBar
  return createPatternClip(sampleId, startBeat, { name, lengthBeats, stepsPerBeat: SIXTEENTHS_PER_BEAT, notes: [] })
}

/** A pattern of a new length plays untrimmed, and a looped clip keeps about the same length in the song. */
function setClipPattern(clip: PatternClip, pattern: Pattern): PatternClip {
  if (pattern === clip.pattern) return clip
  if (pattern.lengthBeats === clip.pattern.lengthBeats) return { ...clip, pattern }
  const clipBeats = (clip.trimEndBeat - clip.trimStartBeat) * clip.loopCount
  const loopCount =
    clip.loopCount === 1 ? 1 : clampToRange(Math.round(clipBeats / pattern.lengthBeats), LOOP_COUNT_RANGE)
  return { ...clip, pattern, trimStartBeat: 0, trimEndBeat: pattern.lengthBeats, loopCount }
}

export function updatePattern(project: Project, address: ClipAddress, edit: (pattern: Pattern) => Pattern): Project {
  return updateClip(project, address, (clip) =>
    clip.kind === 'pattern' ? setClipPattern(clip, edit(clip.pattern)) : clip,
  )
}

/** Returns `clip` from the repeat that is nearest to `beat` of the song. */
export function skipRepeatsBefore(clip: PatternClip, beat: number): PatternClip {
  const repeatBeats = clip.trimEndBeat - clip.trimStartBeat
  const repeatIndex = Math.min(clip.loopCount - 1, Math.floor((beat - clip.startBeat + BEAT_TOLERANCE) / repeatBeats))
  if (repeatIndex <= 0) return clip
  return { ...clip, startBeat: clip.startBeat + repeatIndex * repeatBeats, loopCount: clip.loopCount - repeatIndex }
}

/** Returns the song beat at which beat 0 of the pattern would play in the clip's first repeat. */
export function getPatternOriginBeat(clip: PatternClip): number {
  return clip.startBeat - clip.trimStartBeat
}

export function getFirstRepeatRange(clip: PatternClip): BeatRange {
  return { startBeat: clip.startBeat, endBeat: getPatternOriginBeat(clip) + clip.trimEndBeat }
}

export function getTrimRange({ trimStartBeat, trimEndBeat }: PatternClip): BeatRange {
  return { startBeat: trimStartBeat, endBeat: trimEndBeat }
}
