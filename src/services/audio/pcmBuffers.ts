import type { PcmBuffer } from './audioGraph'

/** Associates each `PcmBuffer` of one backend with that backend's representation of the samples. */
interface BufferRegistry<Samples> {
  registerBuffer: (samples: Samples, frameCount: number, channelCount: number) => PcmBuffer
  getSamples: (buffer: PcmBuffer) => Samples
}

export function createBufferRegistry<Samples>(releaseSamples: (samples: Samples) => void): BufferRegistry<Samples> {
  const samplesByBuffer = new WeakMap<PcmBuffer, Samples>()
  return {
    registerBuffer: (samples, frameCount, channelCount) => {
      const buffer: PcmBuffer = {
        frameCount,
        channelCount,
        release: () => {
          if (samplesByBuffer.delete(buffer)) releaseSamples(samples)
        },
      }
      samplesByBuffer.set(buffer, samples)
      return buffer
    },
    getSamples: (buffer) => {
      const samples = samplesByBuffer.get(buffer)
      if (samples === undefined) throw new Error('buffer is released or belongs to another backend')
      return samples
    },
  }
}
