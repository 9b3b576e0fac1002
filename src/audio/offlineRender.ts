import type { MixTrack } from '@/domain/events/mix'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { PcmBuffer } from '@/services/audio/audioGraph'

import type { BufferCache, BufferLease } from './bufferCache'
import { createMixPlayer, type MixPlayer } from './mixPlayer'

const PROGRESS_INTERVAL_MS = 100
/** An upper bound of the limiter's latency, which is known only after the graph's length is fixed. */
const MAX_LATENCY_FRAMES = 1024

export interface RenderContext {
  backend: AudioBackend
  buffers: BufferCache
  signal: AbortSignal
  /** Receives a fraction in [0, 1]. */
  onProgress: (progress: number) => void
}

export interface RenderRequest {
  tracks: readonly MixTrack[]
  bpm: number
  frameCount: number
  isLimited: boolean
}

export interface RenderedAudio {
  buffer: PcmBuffer
  /** The position of the song's first frame in `buffer`. */
  startFrame: number
}

/** An unreadable sample stays silent, as it does live. A failed stretch would be out of tune, so it rejects. */
async function waitUntilLoaded(leases: readonly BufferLease[], signal: AbortSignal): Promise<void> {
  await new Promise<void>((resolve) => {
    const finish = (): void => {
      signal.removeEventListener('abort', finish)
      resolve()
    }
    signal.addEventListener('abort', finish)
    if (signal.aborted) finish()
    void Promise.all(leases.map((lease) => lease.loading)).then(finish)
  })
  if (signal.aborted) throw new Error('The render was aborted')
  const failedLease = leases.find((lease) => lease.getStatus() === 'stretchFailed')
  if (failedLease !== undefined) throw new Error(`Stretching sample ${failedLease.source.sample.id} failed`)
}

async function renderGraph(player: MixPlayer, request: RenderRequest, context: RenderContext): Promise<RenderedAudio> {
  const frameCount = request.frameCount + MAX_LATENCY_FRAMES
  const graph = await context.backend.createOfflineGraph(frameCount)
  const bus = request.isLimited ? graph.createBusNode() : null
  const timer = setInterval(
    () => context.onProgress(Math.min(1, graph.getCurrentFrame() / frameCount)),
    PROGRESS_INTERVAL_MS,
  )
  try {
    bus?.connectTo('destination')
    player.syncNodes({ graph, master: bus ?? 'destination' }, request.bpm, {
      contextFrame: 0,
      songFrame: 0,
      loop: null,
    })
    return { buffer: await graph.renderBuffer(context.signal), startFrame: bus?.latencyFrames ?? 0 }
  } finally {
    clearInterval(timer)
    player.setTracks([])
    bus?.dispose()
  }
}

/** Renders `request`, passes the audio to `consume` and then frees it, without waiting for garbage collection. */
export async function withRenderedAudio<Result>(
  request: RenderRequest,
  context: RenderContext,
  consume: (audio: RenderedAudio) => Promise<Result>,
): Promise<Result> {
  const player = createMixPlayer(context.buffers)
  let audio: RenderedAudio | undefined
  try {
    player.setTracks(request.tracks)
    await waitUntilLoaded(player.listUnreadyLeases(), context.signal)
    audio = await renderGraph(player, request, context)
    context.onProgress(1)
    return await consume(audio)
  } finally {
    player.setTracks([])
    audio?.buffer.release()
  }
}
