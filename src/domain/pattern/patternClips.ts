import { LOOP_COUNT_RANGE, PATTERN_BAR_COUNT_RANGE } from '@/config/limits'

import { type AudioClip, type Clip, createPatternClip, type PatternClip } from '../clip'
import type { Project } from '../project'
import { type ClipAddress, updateClip } from '../projectTree'
import { clampToRange } from '../range'
import type { Sample } from '../sample'
import { getRepeatLengthBeats, roundUpToBars } from '../timeline'
import type { BeatRange } from '../transport'
import { setNotes } from './noteEdits'
import type { Pattern } from './pattern'
import { createStepNote } from './stepEdits'
import type { Voicing } from './voicing'

const STEPS_PER_BEAT = 4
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
  const startBeat = Math.floor(beat / beatsPerBar) * beatsPerBar
  const lengthBeats = clampToRange(barCount, PATTERN_BAR_COUNT_RANGE) * beatsPerBar
  return createPatternClip(sampleId, startBeat, { name, lengthBeats, stepsPerBeat: STEPS_PER_BEAT, notes: [] })
}

/** Returns a pattern clip over the bars in which `clip` is triggered, with a note on the step nearest each repeat. */
export function convertToPatternClip(project: Project, clip: AudioClip, name: string, voicing: Voicing): PatternClip {
  const { id, sampleId, gainDb, reversed } = clip
  const repeatBeats = getRepeatLengthBeats(clip, undefined, project.bpm)
  const stepIndices = Array.from({ length: clip.loopCount }, (_, index) =>
    Math.round(((clip.startBeat % project.beatsPerBar) + index * repeatBeats) * STEPS_PER_BEAT),
  )
  const barCount = roundUpToBars((Math.max(...stepIndices) + 1) / STEPS_PER_BEAT, project)
  const emptyClip = createEmptyPatternClip(project, sampleId, clip.startBeat, name, barCount)
  const notes = [...new Set(stepIndices)]
    .map((stepIndex) => createStepNote(emptyClip.pattern, stepIndex, voicing))
    .filter((note) => note.startBeat < emptyClip.pattern.lengthBeats)
  return { ...emptyClip, id, gainDb, reversed, pattern: setNotes(emptyClip.pattern, notes, voicing) }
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
