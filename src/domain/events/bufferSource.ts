import { SAMPLE_RATE } from '@/config/limits'

import type { Sample } from '../sample'
import { convertMsToFrames, type FrameRange } from '../time'
import type { SampleEvent } from './sampleEvent'

/** Stretched ranges are rounded outwards to this size, so that most trims reuse the buffer. */
const STRETCH_BLOCK_FRAMES = 20 * SAMPLE_RATE
const ROUNDING_TOLERANCE_FRAMES = 1e-6

/** Describes a buffer: `range` of `sample`, stretched to `frameCount` frames. */
export interface BufferSource {
  sample: Sample
  range: FrameRange
  frameCount: number
}

export function createUnstretchedSource(sample: Sample): BufferSource {
  const frameCount = convertMsToFrames(sample.durationMs)
  return { sample, range: { startFrame: 0, endFrame: frameCount }, frameCount }
}

/** Returns a source that contains `usedRange` of `sample`, made `ratio` times as long. */
export function createStretchedSource(sample: Sample, usedRange: FrameRange, ratio: number): BufferSource {
  const unstretchedSource = createUnstretchedSource(sample)
  const startFrame = Math.floor(usedRange.startFrame / STRETCH_BLOCK_FRAMES) * STRETCH_BLOCK_FRAMES
  const blockEndFrame = Math.ceil(usedRange.endFrame / STRETCH_BLOCK_FRAMES) * STRETCH_BLOCK_FRAMES
  const endFrame = Math.min(blockEndFrame, unstretchedSource.frameCount)
  // Rounded up, because a repeat whose length rounds up would otherwise end with a silent frame.
  const frameCount = Math.ceil((endFrame - startFrame) * ratio - ROUNDING_TOLERANCE_FRAMES)
  const source = { sample, range: { startFrame, endFrame }, frameCount }
  return isStretched(source) ? source : unstretchedSource
}

export function getSourceRatio({ range, frameCount }: BufferSource): number {
  return frameCount / (range.endFrame - range.startFrame)
}

export function isStretched(source: BufferSource): boolean {
  return source.frameCount !== source.range.endFrame - source.range.startFrame
}

export function getSourceKey({ sample, range, frameCount }: BufferSource): string {
  return `${sample.id}:${range.startFrame}:${range.endFrame}:${frameCount}`
}

export function canSubstituteSource(source: BufferSource, substitute: BufferSource): boolean {
  return (
    substitute.sample.id === source.sample.id &&
    substitute.range.startFrame <= source.range.startFrame &&
    substitute.range.endFrame >= source.range.endFrame
  )
}

/** Converts an event on `source` to one that resamples `substitute`: the timing is kept and the pitch is not. */
export function retargetEvent(event: SampleEvent, source: BufferSource, substitute: BufferSource): SampleEvent {
  const scale = getSourceRatio(substitute) / getSourceRatio(source)
  const rangeOffsetFrames = (source.range.startFrame - substitute.range.startFrame) * getSourceRatio(substitute)
  return {
    ...event,
    offsetFrames: rangeOffsetFrames + event.offsetFrames * scale,
    rate: event.rate * scale,
    glideStartRate: event.glideStartRate * scale,
  }
}
