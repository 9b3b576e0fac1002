import { concatBytes } from '@noble/hashes/utils.js'

import type { WavWriter } from '@/services/audio/wavWriter'

import type { ArrayBuffers } from './arrayBuffers'
import type { LocalOrRemote } from './rendererDriver'
import type { WasmTasks } from './wasmTasks'

/** Collects the encoded samples in memory, because `FileSystem` cannot rewrite the header of a file in place. */
export function createBufferedWavWriter(
  getWorker: () => Promise<{ api: LocalOrRemote<WasmTasks> }>,
  buffers: ArrayBuffers,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
): WavWriter {
  const chunks: Uint8Array[] = []
  let frameCount = 0
  let channelCount = 1
  return {
    appendFrames: async (buffer, range) => {
      const { api } = await getWorker()
      chunks.push(await api.encodeWavSamples(buffers.getSamples(buffer).channels, range))
      frameCount += range.endFrame - range.startFrame
      channelCount = buffer.channelCount
    },
    closeFile: async () => {
      const { api } = await getWorker()
      await writeBytes(concatBytes(await api.encodeWavHeader(frameCount, channelCount), ...chunks))
    },
  }
}
