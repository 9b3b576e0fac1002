import { LOOP_COUNT_RANGE } from '@/config/limits'

import type { BeatRange } from '../beatRange'
import type { Clip } from '../clip'
import { sliceClips } from '../edits/divideClips'
import { BEAT_TOLERANCE } from '../pattern/pattern'
import type { SamplesById } from '../sample'
import { getClipEndBeat } from '../timeline'

export interface LoopSource extends BeatRange {
  bpm: number
  samples: SamplesById
}

export interface TargetRange extends BeatRange {
  /** A song beat at which the loop is at its start. */
  originBeat: number
}

function getTrims(clip: Clip): string {
  return clip.kind === 'audio' ? `${clip.trimStartMs}-${clip.trimEndMs}` : `${clip.trimStartBeat}-${clip.trimEndBeat}`
}

function canMergeClips(previous: Clip, clip: Clip, { bpm, samples }: LoopSource): boolean {
  return (
    previous.id === clip.id &&
    getTrims(previous) === getTrims(clip) &&
    previous.fadeOutBeats + clip.fadeInBeats === 0 &&
    previous.loopCount + clip.loopCount <= LOOP_COUNT_RANGE.max &&
    Math.abs(getClipEndBeat(previous, samples[clip.sampleId], bpm) - clip.startBeat) < BEAT_TOLERANCE
  )
}

/** Fills `target` with copies of `clips`, which keep their ids. Back-to-back copies of a clip become its repeats. */
export function repeatLoop(clips: readonly Clip[], loop: LoopSource, target: TargetRange): Clip[] {
  if (target.endBeat <= target.startBeat) return []
  const loopBeats = loop.endBeat - loop.startBeat
  const firstPassBeat = target.startBeat - ((target.startBeat - target.originBeat) % loopBeats)
  const copies: Clip[] = []
  for (let passBeat = firstPassBeat; passBeat < target.endBeat; passBeat += loopBeats) {
    const offsetBeats = passBeat - loop.startBeat
    const range = {
      startBeat: Math.max(loop.startBeat, target.startBeat - offsetBeats),
      endBeat: Math.min(loop.endBeat, target.endBeat - offsetBeats),
    }
    for (const slice of sliceClips(clips, range, loop.bpm, loop.samples)) {
      const clip = { ...slice, startBeat: Math.max(0, slice.startBeat + offsetBeats) }
      const previous = copies.at(-1)
      if (previous && canMergeClips(previous, clip, loop)) previous.loopCount += clip.loopCount
      else copies.push(clip)
    }
  }
  return copies
}
