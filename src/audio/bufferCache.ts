import {
  type BufferSource,
  canSubstituteSource,
  createUnstretchedSource,
  getSourceKey,
  getSourceRatio,
  isStretched,
} from '@/domain/events/bufferSource'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { PcmBuffer } from '@/services/audio/audioGraph'
import type { ErrorLogger } from '@/services/device'
import { getSampleLocation } from '@/services/library/sampleFiles'

const DEFAULT_BUDGET_BYTES = 160 * 1024 * 1024

export interface BufferLease {
  source: BufferSource
  getStatus: () => 'loading' | 'ready' | 'decodeFailed' | 'stretchFailed'
  /** Resolves when the sample is decoded, so that at least a substitute exists. Neither promise rejects. */
  decoding: Promise<void>
  /** Resolves when the status is no longer `loading`. */
  loading: Promise<void>
  /** Releasing the last lease of a buffer that is being stretched cancels the stretch. */
  release: () => void
}

interface LoadedBuffer {
  source: BufferSource
  buffer: PcmBuffer
}

/** Decoded and stretched audio. Above the budget, buffers without a lease are freed, least recently used first. */
export interface BufferCache {
  acquireBuffer: (source: BufferSource) => BufferLease
  /** Returns the buffer of `source`, or else the loaded substitute whose stretch ratio is nearest. */
  findBuffer: (source: BufferSource) => LoadedBuffer | undefined
}

interface Entry extends Pick<BufferLease, 'source' | 'decoding' | 'loading'> {
  status: ReturnType<BufferLease['getStatus']>
  buffer: PcmBuffer | null
  leaseCount: number
  controller: AbortController
}

function getSizeBytes(buffer: PcmBuffer): number {
  return buffer.frameCount * buffer.channelCount * Float32Array.BYTES_PER_ELEMENT
}

function isLoaded(entry: Entry | undefined): entry is Entry & LoadedBuffer {
  return entry !== undefined && entry.buffer !== null
}

export function createBufferCache(
  backend: AudioBackend,
  logError: ErrorLogger,
  budgetBytes = DEFAULT_BUDGET_BYTES,
): BufferCache {
  // In the order of their last release.
  const entries = new Map<string, Entry>()
  let totalBytes = 0

  function evictBuffers(): void {
    for (const [key, { buffer, leaseCount }] of entries) {
      if (totalBytes <= budgetBytes) return
      if (buffer === null || leaseCount > 0) continue
      totalBytes -= getSizeBytes(buffer)
      entries.delete(key)
      buffer.release()
    }
  }

  async function storeBuffer(entry: Entry, request: Promise<PcmBuffer>, failureStatus: Entry['status']): Promise<void> {
    const { signal } = entry.controller
    try {
      const buffer = await request
      if (signal.aborted) {
        buffer.release()
        return
      }
      entry.buffer = buffer
      entry.status = 'ready'
      totalBytes += getSizeBytes(buffer)
      evictBuffers()
    } catch (error) {
      entry.status = failureStatus
      if (!signal.aborted) logError(error)
    }
  }

  async function stretchEntry(entry: Entry, input: BufferLease): Promise<void> {
    await input.loading
    const { sample, range, frameCount } = entry.source
    const { signal } = entry.controller
    const inputBuffer = entries.get(getSourceKey(input.source))?.buffer ?? null
    if (inputBuffer === null) {
      entry.status = 'decodeFailed'
    } else if (!signal.aborted) {
      const isLoop = sample.originalBpm !== null && range.endFrame - range.startFrame === input.source.frameCount
      const request = backend.stretchBuffer(inputBuffer, { range, outputFrameCount: frameCount, isLoop }, signal)
      await storeBuffer(entry, request, 'stretchFailed')
    }
    input.release()
  }

  function createEntry(source: BufferSource): Entry {
    const entry: Entry = {
      source,
      status: 'loading',
      buffer: null,
      leaseCount: 0,
      controller: new AbortController(),
      decoding: Promise.resolve(),
      loading: Promise.resolve(),
    }
    if (isStretched(source)) {
      const input = acquireBuffer(createUnstretchedSource(source.sample))
      entry.decoding = input.loading
      entry.loading = stretchEntry(entry, input)
    } else {
      entry.decoding = storeBuffer(entry, backend.decodeFile(getSampleLocation(source.sample)), 'decodeFailed')
      entry.loading = entry.decoding
    }
    return entry
  }

  function releaseEntry(key: string, entry: Entry): void {
    entry.leaseCount--
    if (entry.leaseCount > 0) return
    entries.delete(key)
    if (entry.buffer === null) entry.controller.abort()
    else entries.set(key, entry)
    evictBuffers()
  }

  function acquireBuffer(source: BufferSource): BufferLease {
    const key = getSourceKey(source)
    const entry = entries.get(key) ?? createEntry(source)
    entry.leaseCount++
    entries.set(key, entry)
    const { decoding, loading } = entry
    return { source, decoding, loading, getStatus: () => entry.status, release: () => releaseEntry(key, entry) }
  }

  function findBuffer(source: BufferSource): LoadedBuffer | undefined {
    const exactEntry = entries.get(getSourceKey(source))
    if (isLoaded(exactEntry)) return { source, buffer: exactEntry.buffer }
    const getDistance = (entry: Entry): number => Math.abs(getSourceRatio(entry.source) - getSourceRatio(source))
    return [...entries.values()]
      .filter(isLoaded)
      .filter((entry) => canSubstituteSource(source, entry.source))
      .sort((left, right) => getDistance(left) - getDistance(right))[0]
  }

  return { acquireBuffer, findBuffer }
}
