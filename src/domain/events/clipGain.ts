import type { Clip } from '../clip'
import { convertDbToGain } from '../decibels'
import { clampToRange, UNIT_RANGE } from '../range'
import type { Sample } from '../sample'
import { convertBeatToFrame } from '../time'
import { getClipEndBeat } from '../timeline'
import { type SampleEvent, splitEvent } from './sampleEvent'

function getFadeGain(distanceFrames: number, fadeFrames: number): number {
  return fadeFrames === 0 ? 1 : clampToRange(distanceFrames / fadeFrames, UNIT_RANGE)
}

function scaleEvent(event: SampleEvent, getGain: (frame: number) => number): SampleEvent {
  return {
    ...event,
    startGain: event.startGain * getGain(event.startFrame),
    endGain: event.endGain * getGain(event.startFrame + event.lengthFrames),
  }
}

/** Applies the gain and fades of `clip` to one of its events, which is split wherever a fade starts or ends. */
export function applyClipGain(event: SampleEvent, clip: Clip, sample: Sample, bpm: number): SampleEvent[] {
  const gain = convertDbToGain(clip.gainDb)
  const fadeBeats = clip.fadeInBeats + clip.fadeOutBeats
  if (fadeBeats === 0) return [gain === 1 ? event : scaleEvent(event, () => gain)]

  const endBeat = getClipEndBeat(clip, sample, bpm)
  // Fades that are together longer than the clip shrink in proportion.
  const fadeScale = Math.min(1, (endBeat - clip.startBeat) / fadeBeats)
  const fadeInFrames = convertBeatToFrame(clip.fadeInBeats * fadeScale, bpm)
  const fadeOutFrames = convertBeatToFrame(clip.fadeOutBeats * fadeScale, bpm)
  const startFrame = convertBeatToFrame(clip.startBeat, bpm)
  const endFrame = convertBeatToFrame(endBeat, bpm)
  const getGain = (frame: number): number =>
    gain * getFadeGain(frame - startFrame, fadeInFrames) * getFadeGain(endFrame - frame, fadeOutFrames)

  let parts = [event]
  for (const frame of [startFrame + fadeInFrames, endFrame - fadeOutFrames, endFrame]) {
    parts = parts.flatMap((part) => splitEvent(part, frame))
  }
  return parts.map((part) => scaleEvent(part, getGain))
}
