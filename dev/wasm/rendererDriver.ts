import type { PcmBuffer } from '@/services/audio/audioGraph'
import type { NodeDriver } from '@/services/audio/graphNodes'
import { encodeRange } from '@/services/audio/nodeProtocol'
import type { FileSystem } from '@/services/fileSystem'

import type { ArrayBuffers, ArraySamples } from './arrayBuffers'
import { DESTINATION_ID, type WasmRenderer } from './wasmRenderer'

/** `Api` on this thread, or a proxy of it on another thread, whose calls run in order. */
export type LocalOrRemote<Api> = {
  [Name in keyof Api]: Api[Name] extends (...parameters: infer Parameters) => infer Result
    ? (...parameters: Parameters) => Result | Promise<Awaited<Result>>
    : never
}

export type GraphCommands = LocalOrRemote<Omit<WasmRenderer, 'renderFrames' | 'setInputBlock'>>

interface RendererDriver extends NodeDriver<number> {
  /** Stops forwarding buffer releases, so that a finished renderer can be collected. */
  detachBuffers: () => void
}

export function createRendererDriver(
  renderer: GraphCommands,
  buffers: ArrayBuffers,
  fileSystem: FileSystem,
): RendererDriver {
  const uploads = new Map<ArraySamples, { bufferId: number; removeBuffer: () => void }>()
  const remoteReadings = new Map<string, number>()
  let lastId = DESTINATION_ID

  function uploadBuffer(buffer: PcmBuffer): number {
    const samples = buffers.getSamples(buffer)
    const upload = uploads.get(samples)
    if (upload !== undefined) return upload.bufferId

    const bufferId = ++lastId
    const removeBuffer = (): void => {
      uploads.delete(samples)
      void renderer.removeBuffer(bufferId)
    }
    void renderer.addBuffer(bufferId, samples.channels)
    uploads.set(samples, { bufferId, removeBuffer })
    samples.releaseListeners.add(removeBuffer)
    return bufferId
  }

  return {
    createNode: (kind) => {
      void renderer.addNode(++lastId, kind)
      return lastId
    },
    connectNode: (nodeId, target) =>
      void renderer.connectNode(nodeId, target === 'destination' ? DESTINATION_ID : target),
    removeNode: (nodeId) => void renderer.removeNode(nodeId),
    applyCommand: (nodeId, values, commandBuffers = []) =>
      void renderer.applyCommand(nodeId, values, commandBuffers.map(uploadBuffer)),
    takeReading: (nodeId, values) => {
      const reading = renderer.takeReading(nodeId, values)
      if (typeof reading === 'number') return reading
      // A remote renderer answers later, so each call returns the answer to the previous one.
      const key = [nodeId, ...values].join()
      void reading.then((value) => remoteReadings.set(key, value))
      return remoteReadings.get(key) ?? 0
    },
    startRecording: async (nodeId, file, range) => {
      await fileSystem.writeBytes(file, new Uint8Array())
      const recordingId = ++lastId
      const completion = renderer.recordBus(recordingId, nodeId, encodeRange(range)).then(async (wav) => {
        await fileSystem.writeBytes(file, wav.bytes)
        return wav.frameCount
      })
      return { completion, stop: () => void renderer.stopRecording(recordingId) }
    },
    detachBuffers: () => {
      for (const [samples, { removeBuffer }] of uploads) samples.releaseListeners.delete(removeBuffer)
    },
  }
}
