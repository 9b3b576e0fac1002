import type { MixTrack } from '@/domain/events/mix'
import { callOnAbort, throwIfAborted } from '@/services/abortSignal'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { FileLocation } from '@/services/fileSystem'

import type { BufferCache, BufferLease } from './bufferCache'
import { writeGraph, type WrittenAudio } from './graphWriter'
import { createMixPlayer, type MixPlayer } from './mixPlayer'

const PROGRESS_INTERVAL_MS = 100
const FROM_SONG_START = { contextFrame: 0, songFrame: 0, loop: null }

export interface RenderContext {
  backend: AudioBackend
  buffers: BufferCache
  signal: AbortSignal
  /** Receives a fraction in [0, 1]. */
  onProgress: (progress: number) => void
}

interface RenderRequest {
  tracks: readonly MixTrack[]
  bpm: number
  frameCount: number
  /** How far the file may continue after `frameCount` while a tail is audible. */
  maxTailFrameCount: number
  hasLimiter: boolean
  file: FileLocation
}

/** An unreadable sample stays silent, as it does live. A failed stretch would be out of tune, so it rejects. */
async function waitUntilLoaded(leases: readonly BufferLease[], signal: AbortSignal): Promise<void> {
  await new Promise<void>((resolve) => {
    const stopWaiting = (): void => {
      signal.removeEventListener('abort', stopWaiting)
      resolve()
    }
    callOnAbort(signal, stopWaiting)
    void Promise.all(leases.map((lease) => lease.loading)).then(stopWaiting)
  })
  throwIfAborted(signal)
  const failedLease = leases.find((lease) => lease.getStatus() === 'stretchFailed')
  if (failedLease !== undefined) throw new Error(`Stretching sample ${failedLease.source.sample.id} failed`)
}

async function writeLoadedTracks(
  player: MixPlayer,
  { bpm, frameCount, maxTailFrameCount, hasLimiter, file }: RenderRequest,
  context: RenderContext,
): Promise<WrittenAudio> {
  const graph = await context.backend.createOfflineGraph()
  const reportProgress = (): void => context.onProgress(Math.min(1, graph.getCurrentFrame() / frameCount))
  const progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS)
  try {
    const bus = hasLimiter ? graph.createBusNode() : null
    bus?.connectTo('destination')
    player.syncNodes({ graph, master: bus ?? 'destination' }, bpm, FROM_SONG_START)
    const startFrame = bus?.latencyFrames ?? 0
    const range = { startFrame, endFrame: startFrame + frameCount }
    const written = await writeGraph(graph, { file, range, maxTailFrameCount }, context)
    reportProgress()
    return written
  } finally {
    clearInterval(progressTimer)
    graph.dispose()
  }
}

/** Renders the sum of the request's tracks to a 16-bit stereo WAV file. */
export async function writeTracks(request: RenderRequest, context: RenderContext): Promise<WrittenAudio> {
  const player = createMixPlayer(context.buffers)
  try {
    player.setTracks(request.tracks)
    await waitUntilLoaded(player.listUnreadyLeases(), context.signal)
    return await writeLoadedTracks(player, request, context)
  } finally {
    player.setTracks([])
  }
}
