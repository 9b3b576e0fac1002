import type { MixTrack } from '@/domain/events/mix'

/** Takes about 10 ms to compile without a JIT compiler. */
export const BATCH_EVENT_COUNT = 2000

/** Compiles the events of tracks in batches and yields to the event loop between them. Each call cancels the last. */
interface BatchCompiler {
  /** The first batch is synchronous, and so is the call of `onComplete` if that batch is enough. */
  compileTracks: (tracks: readonly MixTrack[], onComplete: () => void) => void
  /** Does no work before it returns. */
  precompileTracks: (tracks: readonly MixTrack[]) => void
  cancelCompilation: () => void
}

/** Returns whether every track is compiled. */
function compileBatch(tracks: readonly MixTrack[]): boolean {
  let eventCount = 0
  for (const { trackEvents } of tracks) {
    if (trackEvents.isComputed()) continue
    if (eventCount >= BATCH_EVENT_COUNT) return false
    eventCount += trackEvents.getValue().events.length
  }
  return true
}

export function createBatchCompiler(): BatchCompiler {
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancelCompilation(): void {
    clearTimeout(timer)
  }

  function compileTracks(tracks: readonly MixTrack[], onComplete?: () => void): void {
    cancelCompilation()
    if (compileBatch(tracks)) onComplete?.()
    else timer = setTimeout(() => compileTracks(tracks, onComplete), 0)
  }

  function precompileTracks(tracks: readonly MixTrack[]): void {
    cancelCompilation()
    timer = setTimeout(() => compileTracks(tracks), 0)
  }

  return { compileTracks, precompileTracks, cancelCompilation }
}
