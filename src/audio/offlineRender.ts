import type { MixTrack } from '@/domain/events/mix'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { PcmBuffer } from '@/services/audio/audioGraph'
import type { FileLocation } from '@/services/fileSystem'

import type { BufferCache, BufferLease } from './bufferCache'
import { createMixPlayer, type MixPlayer } from './mixPlayer'

const PROGRESS_INTERVAL_MS = 100
/** An upper bound of the limiter's latency, which is known only after the graph's length is fixed. */
const MAX_LATENCY_FRAMES = 1024
const FROM_SONG_START = { contextFrame: 0, songFrame: 0, loop: null }

export interface RenderContext {
  backend: AudioBackend
  buffers: BufferCache
  signal: AbortSignal
  /** Receives a fraction in [0, 1]. */
  onProgress: (progress: number) => void
}

interface RenderTiming {
  bpm: number
  frameCount: number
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

/** Loads the samples of `tracks`, and frees their nodes and samples after `render`. */
async function withLoadedPlayer<Result>(
  tracks: readonly MixTrack[],
  context: RenderContext,
  render: (player: MixPlayer) => Promise<Result>,
): Promise<Result> {
  const player = createMixPlayer(context.buffers)
  try {
    player.setTracks(tracks)
    await waitUntilLoaded(player.listUnreadyLeases(), context.signal)
    return await render(player)
  } finally {
    player.setTracks([])
  }
}

/** Polls `getProgress` until `rendering` settles. */
async function reportProgress<Result>(
  rendering: Promise<Result>,
  getProgress: () => number,
  { onProgress }: RenderContext,
): Promise<Result> {
  const timer = setInterval(() => onProgress(Math.min(1, getProgress())), PROGRESS_INTERVAL_MS)
  const result = await rendering.finally(() => clearInterval(timer))
  onProgress(1)
  return result
}

/** Renders `tracks` through the limiter. The caller releases the buffer. */
export function renderTracks(
  { tracks, bpm, frameCount }: RenderTiming & { tracks: readonly MixTrack[] },
  context: RenderContext,
): Promise<RenderedAudio> {
  return withLoadedPlayer(tracks, context, async (player) => {
    const graph = await context.backend.createOfflineGraph(frameCount + MAX_LATENCY_FRAMES)
    const bus = graph.createBusNode()
    try {
      bus.connectTo('destination')
      player.syncNodes({ graph, master: bus }, bpm, FROM_SONG_START)
      const rendering = graph.renderBuffer(context.signal)
      const buffer = await reportProgress(rendering, () => graph.getCurrentFrame() / frameCount, context)
      return { buffer, startFrame: bus.latencyFrames }
    } finally {
      bus.dispose()
    }
  })
}

/** Streams `track` to a WAV file without the limiter, and returns its peak before clipping. */
export function writeTrack(
  { track, bpm, frameCount }: RenderTiming & { track: MixTrack },
  file: FileLocation,
  context: RenderContext,
): Promise<number> {
  return withLoadedPlayer([track], context, async (player) => {
    const stream = await context.backend.createTrackStream(frameCount)
    player.syncNodes({ graph: stream, master: 'destination' }, bpm, FROM_SONG_START)
    return reportProgress(stream.writeWav(file, context.signal), () => stream.getCurrentFrame() / frameCount, context)
  })
}
