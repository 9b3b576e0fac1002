// Streams the output of an offline graph to a WAV file, so that memory does not grow with the song's length.
import { convertMsToFrames, type FrameRange } from '@/domain/time'
import { throwIfAborted } from '@/services/abortSignal'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { OfflineGraph } from '@/services/audio/audioGraph'
import type { FileLocation } from '@/services/fileSystem'

/** 24 s, or 8 MB, in whole blocks. */
export const RENDER_CHUNK_FRAMES = 2 ** 20
/** -60 dBFS, less one step of a 16-bit file. */
const TAIL_THRESHOLD = 0.001 - 2 ** -15
const TAIL_MARGIN_FRAMES = convertMsToFrames(100)
const TAIL_WINDOW_FRAMES = 128

interface WriteRequest {
  file: FileLocation
  /** Context frames. It starts within the first chunk. */
  range: FrameRange
  /** How far the file may continue after `range` while the output is audible. */
  maxTailFrameCount: number
}

export interface WrittenAudio {
  frameCount: number
  /** Measured before the samples are clipped to 16 bits. */
  peak: number
}

/** Returns how long the audio that has `peaks` stays audible after `endFrame`. */
function measureTailFrames(peaks: Float32Array, endFrame: number): number {
  for (let index = peaks.length - 1; index * TAIL_WINDOW_FRAMES >= endFrame; index--) {
    if ((peaks[index] ?? 0) > TAIL_THRESHOLD) return (index + 1) * TAIL_WINDOW_FRAMES - endFrame + TAIL_MARGIN_FRAMES
  }
  return 0
}

/** Rejects when `signal` aborts. No write is pending after it settles. */
export async function writeGraph(
  graph: OfflineGraph,
  { file, range, maxTailFrameCount }: WriteRequest,
  { backend, signal }: { backend: AudioBackend; signal: AbortSignal },
): Promise<WrittenAudio> {
  const writer = backend.createWavWriter(file)
  const written = { frameCount: 0, peak: 0 }

  async function writeChunk(chunkFrame: number, previousWrite: Promise<void>): Promise<void> {
    const startFrame = Math.max(0, range.startFrame - chunkFrame)
    let endFrame = Math.min(RENDER_CHUNK_FRAMES, range.endFrame - chunkFrame)
    const tailFrameCount = chunkFrame + endFrame === range.endFrame ? maxTailFrameCount : 0
    const buffer = await graph.renderFrames(endFrame + tailFrameCount)
    try {
      if (tailFrameCount > 0) {
        const peaks = await backend.measurePeaks(buffer, TAIL_WINDOW_FRAMES)
        endFrame += Math.min(tailFrameCount, measureTailFrames(peaks, endFrame))
      }
      const [peak = 0] = await backend.measurePeaks(buffer, buffer.frameCount)
      await previousWrite
      await writer.appendFrames(buffer, { startFrame, endFrame })
      written.frameCount += endFrame - startFrame
      written.peak = Math.max(written.peak, peak)
    } finally {
      buffer.release()
    }
  }

  // Each chunk is rendered while the previous one is written.
  let latestWrite = Promise.resolve()
  try {
    for (let chunkFrame = 0; chunkFrame < range.endFrame; chunkFrame += RENDER_CHUNK_FRAMES) {
      throwIfAborted(signal)
      const previousWrite = latestWrite
      latestWrite = writeChunk(chunkFrame, previousWrite)
      await previousWrite
    }
  } finally {
    await latestWrite
  }
  await writer.closeFile()
  return written
}
