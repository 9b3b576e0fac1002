import { PATTERN_BAR_COUNT_RANGE } from '@/config/limits'

import type { AudioClip, Clip, PatternClip, SampleRegion } from '../clip'
import { cutClip } from '../edits/splitClip'
import type { Project } from '../project'
import type { Sample } from '../sample'
import { convertBeatsToMs, SIXTEENTHS_PER_BEAT } from '../time'
import { getRepeatLengthBeats, roundUpToBars } from '../timeline'
import { setNotes } from './noteEdits'
import { createEmptyPatternClip } from './patternClips'
import { createStepNote } from './stepEdits'
import type { Voicing } from './voicing'

/** Removes the click at a trimmed edge. */
const CUT_FADE_MS = 3

interface Conversion {
  project: Project
  sample: Sample
  voicing: Voicing
  patternName: string
}

/** Returns the step nearest to each repeat of `clip`, counted from the bar in which it starts. */
function listRepeatSteps(clip: AudioClip, { project, sample }: Conversion): number[] {
  const repeatBeats = getRepeatLengthBeats(clip, sample, project.bpm)
  return Array.from({ length: clip.loopCount }, (_, index) =>
    Math.round(((clip.startBeat % project.beatsPerBar) + index * repeatBeats) * SIXTEENTHS_PER_BEAT),
  )
}

/** Returns the trims of `clip`, with its fades if it is a single hit. */
function getSampleRegion(clip: AudioClip, { project, sample }: Conversion): SampleRegion | null {
  const getFadeMs = (fadeBeats: number, isTrimmed: boolean): number =>
    Math.max(clip.loopCount === 1 ? convertBeatsToMs(fadeBeats, project.bpm) : 0, isTrimmed ? CUT_FADE_MS : 0)
  const startFadeMs = getFadeMs(clip.reversed ? clip.fadeOutBeats : clip.fadeInBeats, clip.trimStartMs > 0)
  const endFadeMs = getFadeMs(clip.reversed ? clip.fadeInBeats : clip.fadeOutBeats, clip.trimEndMs < sample.durationMs)
  if (startFadeMs === 0 && endFadeMs === 0) return null
  return { startMs: clip.trimStartMs, endMs: clip.trimEndMs, startFadeMs, endFadeMs }
}

function createPatternOfRepeats(clip: AudioClip, conversion: Conversion): PatternClip {
  const { project, sample, voicing, patternName } = conversion
  const { id, gainDb, reversed, fadeInBeats, fadeOutBeats } = clip
  const stepIndices = listRepeatSteps(clip, conversion)
  const barCount = roundUpToBars((Math.max(...stepIndices) + 1) / SIXTEENTHS_PER_BEAT, project)
  const emptyClip = createEmptyPatternClip(project, sample.id, clip.startBeat, patternName, barCount)
  const holdBeats = Math.min(voicing.holdBeats, getRepeatLengthBeats(clip, sample, project.bpm))
  const notes = [...new Set(stepIndices)].map((stepIndex) =>
    createStepNote(emptyClip.pattern, stepIndex, { ...voicing, holdBeats }),
  )
  return {
    ...emptyClip,
    ...(clip.loopCount > 1 && { fadeInBeats, fadeOutBeats }),
    id,
    gainDb,
    reversed,
    sampleRegion: getSampleRegion(clip, conversion),
    pattern: setNotes(emptyClip.pattern, notes, voicing),
  }
}

/**
 * Returns a pattern clip with the id of `clip` and a note for each of its repeats.
 * Repeats beyond the maximum length of a pattern follow it as an audio clip.
 */
export function convertToPattern(clip: AudioClip, conversion: Conversion): Clip[] {
  const { project, sample } = conversion
  const maxStepCount = PATTERN_BAR_COUNT_RANGE.max * project.beatsPerBar * SIXTEENTHS_PER_BEAT
  const noteCount = listRepeatSteps(clip, conversion).filter((stepIndex) => stepIndex < maxStepCount).length
  const cutBeat = clip.startBeat + noteCount * getRepeatLengthBeats(clip, sample, project.bpm)
  return cutClip(clip, cutBeat, sample, project.bpm).map((piece) =>
    piece.id === clip.id && piece.kind === 'audio' ? createPatternOfRepeats(piece, conversion) : piece,
  )
}
