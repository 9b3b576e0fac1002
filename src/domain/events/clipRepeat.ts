import { SAMPLE_RATE } from '@/config/limits'

import type { BeatRange } from '../beatRange'
import type { Clip } from '../clip'
import type { Sample } from '../sample'
import { convertBeatToFrame } from '../time'
import { getRepeatLengthBeats } from '../timeline'

/** A longer event is faded out at a loop wrap, because it would otherwise pile up with each pass. */
export const MAX_RINGING_FRAMES = 4 * SAMPLE_RATE

/** One pass through the trimmed range of `clip`. */
export interface ClipRepeat<Kind extends Clip> extends BeatRange {
  clip: Kind
}

/** Returns the repeats of `clips`, all of which play `sample`, in song order. */
export function listClipRepeats<Kind extends Clip>(
  clips: readonly Kind[],
  sample: Sample | undefined,
  bpm: number,
): ClipRepeat<Kind>[] {
  const repeats = clips.flatMap((clip) => {
    const lengthBeats = getRepeatLengthBeats(clip, sample, bpm)
    return Array.from({ length: clip.loopCount }, (_, index) => ({
      clip,
      startBeat: clip.startBeat + index * lengthBeats,
      endBeat: clip.startBeat + (index + 1) * lengthBeats,
    }))
  })
  return repeats.sort((left, right) => left.startBeat - right.startBeat)
}

/** Whether audio can pass from `previous` into `next` without a change of level or direction. */
export function canJoinClips(previous: Clip, next: Clip): boolean {
  if (previous === next) return true
  return (
    previous.sampleId === next.sampleId &&
    previous.gainDb === next.gainDb &&
    previous.reversed === next.reversed &&
    previous.fadeOutBeats === 0 &&
    next.fadeInBeats === 0
  )
}

/** Whether `next` starts where `previous` ends, to within a frame, and their clips can be joined. */
export function areRepeatsAdjacent(previous: ClipRepeat<Clip>, next: ClipRepeat<Clip>, bpm: number): boolean {
  const gapFrames = convertBeatToFrame(next.startBeat - previous.endBeat, bpm)
  return Math.abs(gapFrames) <= 1 && canJoinClips(previous.clip, next.clip)
}
