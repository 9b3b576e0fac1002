import { SAMPLE_RATE } from '@/config/limits'
import { createSampleEvent } from '@/domain/events/sampleEvent'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { LiveGraph, PcmBuffer, Sequence } from '@/services/audio/audioGraph'
import type { FileLocation } from '@/services/fileSystem'

import { CLOCK_POLL_INTERVAL_MS, type LiveOutput, SCHEDULING_LEAD_FRAMES } from './liveOutput'

const CHUNK_FRAMES = 10 * SAMPLE_RATE

interface AudioFile {
  file: FileLocation
  frameCount: number
}

/** Plays a file of any length, decoding it in chunks. */
export interface FilePlayer {
  /** Replaces the playing file. Resolves with true at the end of the file, and with false if it was stopped. */
  playFile: (audioFile: AudioFile) => Promise<boolean>
  stopFile: () => void
}

interface Chunk {
  startFrame: number
  buffer: PcmBuffer
}

function createChunkSequence(chunks: readonly Chunk[]): Sequence {
  return {
    events: chunks.map(({ startFrame, buffer }, bufferIndex) =>
      createSampleEvent({ startFrame, lengthFrames: buffer.frameCount, bufferIndex }),
    ),
    buffers: chunks.map((chunk) => chunk.buffer),
  }
}

/** Resolves with false if `signal` aborts first. */
async function waitUntilFrame(graph: LiveGraph, contextFrame: number, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted && graph.getCurrentFrame() < contextFrame) {
    await new Promise<void>((resolve) => setTimeout(resolve, CLOCK_POLL_INTERVAL_MS))
  }
  return !signal.aborted
}

async function streamFile(
  { file, frameCount }: AudioFile,
  liveOutput: LiveOutput,
  backend: AudioBackend,
  signal: AbortSignal,
): Promise<void> {
  const { graph, master, release } = await liveOutput.acquireOutput()
  const node = graph.createTrackNode()
  const stopNode = (): void => node.setTransport(null)
  const chunks: Chunk[] = []
  let contextFrame = 0
  node.connectTo(master)
  signal.addEventListener('abort', stopNode)
  try {
    for (let startFrame = 0; startFrame < frameCount; startFrame += CHUNK_FRAMES) {
      const endFrame = Math.min(frameCount, startFrame + CHUNK_FRAMES)
      chunks.push({ startFrame, buffer: await backend.decodeFile(file, { startFrame, endFrame }) })
      if (signal.aborted) return
      if (chunks.length > 2) chunks.shift()?.buffer.release()
      node.setSequence(createChunkSequence(chunks))
      if (startFrame === 0) {
        contextFrame = graph.getCurrentFrame() + SCHEDULING_LEAD_FRAMES
        node.setTransport({ contextFrame, songFrame: 0, loop: null })
      }
      if (!(await waitUntilFrame(graph, contextFrame + startFrame, signal))) return
    }
    await waitUntilFrame(graph, contextFrame + frameCount, signal)
  } finally {
    signal.removeEventListener('abort', stopNode)
    node.dispose()
    for (const chunk of chunks) chunk.buffer.release()
    release()
  }
}

export function createFilePlayer(liveOutput: LiveOutput, backend: AudioBackend): FilePlayer {
  let controller: AbortController | null = null

  async function playFile(audioFile: AudioFile): Promise<boolean> {
    controller?.abort()
    controller = new AbortController()
    const { signal } = controller
    await streamFile(audioFile, liveOutput, backend, signal)
    return !signal.aborted
  }

  return { playFile, stopFile: () => controller?.abort() }
}
