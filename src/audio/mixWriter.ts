import { MAX_RENDER_DURATION_MS } from '@/config/limits'
import { getMixEndBeat, type Mix } from '@/domain/events/mix'
import { convertBeatToFrame, convertMsToFrames } from '@/domain/time'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { FileLocation } from '@/services/fileSystem'

import { type RenderContext, type RenderedAudio, renderTracks } from './offlineRender'

const MAX_TAIL_FRAMES = convertMsToFrames(10_000)
/** -60 dBFS, less one step of a 16-bit file. */
const TAIL_THRESHOLD = 0.001 - 2 ** -15
const TAIL_MARGIN_FRAMES = convertMsToFrames(100)
const TAIL_RESOLUTION_FRAMES = 128

function getSongFrameCount(mix: Mix): number {
  const frameCount = convertBeatToFrame(getMixEndBeat(mix), mix.project.bpm)
  const maxFrameCount = convertMsToFrames(MAX_RENDER_DURATION_MS)
  if (frameCount === 0 || frameCount > maxFrameCount) {
    throw new RangeError(`The project's length must be in [1, ${maxFrameCount}] frames, received ${frameCount}`)
  }
  return frameCount
}

/** Returns how long `audio` stays audible after `songFrameCount`. */
async function measureTailFrames(audio: RenderedAudio, songFrameCount: number, backend: AudioBackend): Promise<number> {
  const peaks = await backend.measurePeaks(audio.buffer, TAIL_RESOLUTION_FRAMES)
  const songEndFrame = audio.startFrame + songFrameCount
  for (let index = peaks.length - 1; index * TAIL_RESOLUTION_FRAMES >= songEndFrame; index--) {
    if ((peaks[index] ?? 0) <= TAIL_THRESHOLD) continue
    return Math.min(MAX_TAIL_FRAMES, (index + 1) * TAIL_RESOLUTION_FRAMES - songEndFrame + TAIL_MARGIN_FRAMES)
  }
  return 0
}

/** Writes the limited mix as WAV and returns its frame count. Without `exactLength`, it includes an audible tail. */
export async function writeMix(
  mix: Mix,
  file: FileLocation,
  exactLength: boolean,
  context: RenderContext,
): Promise<number> {
  const { backend } = context
  const songFrameCount = getSongFrameCount(mix)
  const request = {
    tracks: mix.tracks.filter((track) => track.gain > 0),
    bpm: mix.project.bpm,
    frameCount: songFrameCount + (exactLength ? 0 : MAX_TAIL_FRAMES),
  }
  const audio = await renderTracks(request, context)
  const { buffer, startFrame } = audio
  try {
    const frameCount = songFrameCount + (exactLength ? 0 : await measureTailFrames(audio, songFrameCount, backend))
    await backend.writeWav(buffer, { startFrame, endFrame: startFrame + frameCount }, 1, file)
    return frameCount
  } finally {
    buffer.release()
  }
}
