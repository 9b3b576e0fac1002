import type { PcmBuffer } from '@/services/audio/audioGraph'
import { createBufferRegistry, getChannelFrameCount } from '@/services/audio/pcmBuffers'

/** The samples stay in JavaScript, and each renderer that plays them holds its own copy. */
export interface ArraySamples {
  channels: readonly Float32Array[]
  releaseListeners: Set<() => void>
}

export interface ArrayBuffers {
  /** Takes ownership of `channels`. */
  adoptChannels: (channels: readonly Float32Array[]) => PcmBuffer
  getSamples: (buffer: PcmBuffer) => ArraySamples
}

export function createArrayBuffers(): ArrayBuffers {
  const { registerBuffer, getSamples } = createBufferRegistry<ArraySamples>((samples) => {
    samples.channels = []
    for (const listener of samples.releaseListeners) listener()
  })
  return {
    getSamples,
    adoptChannels: (channels) =>
      registerBuffer({ channels, releaseListeners: new Set() }, getChannelFrameCount(channels), channels.length),
  }
}
