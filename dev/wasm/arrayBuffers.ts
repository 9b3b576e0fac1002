import type { PcmBuffer } from '@/services/audio/audioGraph'
import { createBufferRegistry } from '@/services/audio/pcmBuffers'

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

/** Returns the common length of one or two channels. */
function getChannelFrameCount(channels: readonly Float32Array[]): number {
  const lengths = channels.map((channel) => channel.length)
  const [frameCount] = lengths
  if (frameCount === undefined || lengths.length > 2 || lengths.some((length) => length !== frameCount)) {
    throw new RangeError(`channels must be 1 or 2 arrays of equal length, received lengths [${lengths.join(', ')}]`)
  }
  return frameCount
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
