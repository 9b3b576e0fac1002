import type { AudioBackend } from '@/services/audio/audioBackend'
import { encodeRange, encodeStretchRequest } from '@/services/audio/nodeProtocol'

import { CONVERSION_STATUSES, type NativeBuffer, type NativeConversion, runNativeTask } from './nativeBindings'
import type { NativeEngine } from './nativeEngine'
import { createLiveGraph, createOfflineGraph } from './nativeGraphs'
import { createTrackStream } from './nativeTrackStream'

export function createEngineBackend(engine: NativeEngine): AudioBackend {
  const { bindings, fileSystem, adoptBuffer, getBufferHandle } = engine
  return {
    createLiveGraph: () => new Promise((resolve) => resolve(createLiveGraph(engine))),
    createOfflineGraph: (frameCount) => new Promise((resolve) => resolve(createOfflineGraph(engine, frameCount))),
    createTrackStream: (frameCount) => Promise.resolve(createTrackStream(engine, frameCount)),
    createBuffer: (channels) => adoptBuffer(bindings.createBuffer(...channels)),
    decodeFile: async (file, range) => {
      const path = await fileSystem.getReadablePath(file)
      const values = range ? encodeRange(range) : new Float64Array()
      return adoptBuffer(await runNativeTask((callback) => bindings.decodeFile(path, values, callback)))
    },
    stretchBuffer: async (buffer, request, signal) => {
      const stretched = await runNativeTask<NativeBuffer>(
        (callback) => bindings.stretchBuffer(getBufferHandle(buffer), encodeStretchRequest(request), callback),
        signal,
      )
      return adoptBuffer(stretched, signal)
    },
    measurePeaks: async (buffer, framesPerPeak) => {
      const peaks = await runNativeTask<ArrayBuffer>((callback) =>
        bindings.measurePeaks(getBufferHandle(buffer), Float64Array.of(framesPerPeak), callback),
      )
      return new Float32Array(peaks)
    },
    writeWav: async (buffer, range, gain, file) => {
      const path = await fileSystem.getWritablePath(file)
      await runNativeTask((callback) =>
        bindings.writeWav(getBufferHandle(buffer), encodeRange(range, gain), path, callback),
      )
    },
    convertToWav: async (sourceFile, wavFile, maxFrameCount) => {
      const sourcePath = await fileSystem.getReadablePath(sourceFile)
      const wavPath = await fileSystem.getWritablePath(wavFile)
      const [statusIndex, frameCount] = await runNativeTask<NativeConversion>((callback) =>
        bindings.convertToWav(sourcePath, wavPath, Float64Array.of(maxFrameCount), callback),
      )
      return { status: CONVERSION_STATUSES[statusIndex], frameCount }
    },
    computeCrc32: (bytes) => runNativeTask((callback) => bindings.computeCrc32(bytes, callback)),
  }
}
