import type { BeatRange } from '../beatRange'
import type { Clip } from '../clip'
import type { Sample, SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'
import { cutClip } from './splitClip'
import { getMinRepeatLengthBeats } from './trimClip'

/** A one-shot up to this length belongs to the section in which it starts, so that its decay is not cut off. */
const MAX_UNCUT_ONE_SHOT_BEATS = 8

function isShortOneShot(clip: Clip, sample: Sample | undefined, bpm: number): boolean {
  const isOneShot = clip.kind === 'audio' && clip.loopCount === 1 && sample?.originalBpm === null
  return isOneShot && getClipEndBeat(clip, sample, bpm) - clip.startBeat <= MAX_UNCUT_ONE_SHOT_BEATS
}

/** Cuts `clips` at `beat` and returns those that start before it and the others. */
export function divideClips(clips: readonly Clip[], beat: number, bpm: number, samples: SamplesById): [Clip[], Clip[]] {
  const earlierClips: Clip[] = []
  const laterClips: Clip[] = []
  for (const clip of clips) {
    const sample = samples[clip.sampleId]
    // `cutClip` can move the cut by up to the minimum length.
    const earliestCutBeat = beat - getMinRepeatLengthBeats(clip, sample, bpm)
    for (const piece of isShortOneShot(clip, sample, bpm) ? [clip] : cutClip(clip, beat, sample, bpm)) {
      if (piece.startBeat < earliestCutBeat) earlierClips.push(piece)
      else laterClips.push(piece)
    }
  }
  return [earlierClips, laterClips]
}

/** Returns the parts of `clips` within `range`. */
export function sliceClips(clips: readonly Clip[], range: BeatRange, bpm: number, samples: SamplesById): Clip[] {
  const [, laterClips] = divideClips(clips, range.startBeat, bpm, samples)
  return divideClips(laterClips, range.endBeat, bpm, samples)[0]
}
