import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import { getMixEndBeat, type Mix } from '@/domain/events/mix'
import { convertBeatToFrame, convertMsToFrames } from '@/domain/time'
import type { FileLocation } from '@/services/fileSystem'

import { type RenderContext, writeTracks } from './offlineRender'

const MAX_TAIL_FRAMES = convertMsToFrames(10_000)

function getSongFrameCount(mix: Mix): number {
  const frameCount = convertBeatToFrame(getMixEndBeat(mix), mix.project.bpm)
  const maxFrameCount = convertMsToFrames(MAX_RENDER_DURATION_MS)
  if (frameCount === 0 || frameCount > maxFrameCount) {
    throw new RangeError(`The project's length must be in [1, ${maxFrameCount}] frames, received ${frameCount}`)
  }
  return frameCount
}

/** Writes the limited mix as WAV and returns its frame count. Without `exactLength`, it includes an audible tail. */
export async function writeMix(
  mix: Mix,
  file: FileLocation,
  exactLength: boolean,
  context: RenderContext,
): Promise<number> {
  const request = {
    tracks: mix.tracks.filter((track) => track.gain > 0),
    bpm: mix.project.bpm,
    frameCount: getSongFrameCount(mix),
    maxTailFrameCount: exactLength ? 0 : MAX_TAIL_FRAMES,
    hasLimiter: true,
    file,
  }
  return (await writeTracks(request, context)).frameCount
}
