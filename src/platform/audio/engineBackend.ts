import type { AudioBackend } from '@/services/audio/audioBackend'
import { encodeRange, encodeStretchRequest } from '@/services/audio/nodeProtocol'
import type { WavWriter } from '@/services/audio/wavWriter'
import type { FileLocation } from '@/services/fileSystem'

import { CONVERSION_STATUSES, type NativeBuffer, type NativeConversion, runNativeTask } from './nativeBindings'
import type { NativeEngine } from './nativeEngine'
import { createLiveGraph } from './nativeLiveGraph'
import { createOfflineGraph } from './nativeOfflineGraph'

function createWavWriter({ bindings, fileSystem, getBufferHandle }: NativeEngine, file: FileLocation): WavWriter {
  let path: string | undefined
  let fileFrame = 0
  return {
    appendFrames: async (buffer, range) => {
      const filePath = (path ??= await fileSystem.getWritablePath(file))
      await runNativeTask((callback) =>
        bindings.writeWav(getBufferHandle(buffer), encodeRange(range, fileFrame), filePath, callback),
      )
      fileFrame += range.endFrame - range.startFrame
    },
    // Each append leaves a complete, closed file.
    closeFile: () => Promise.resolve(),
  }
}

export function createEngineBackend(engine: NativeEngine): AudioBackend {
  const { bindings, fileSystem, adoptBuffer, getBufferHandle } = engine
  return {
    createLiveGraph: () => new Promise((resolve) => resolve(createLiveGraph(engine))),
    createOfflineGraph: () => Promise.resolve(createOfflineGraph(engine)),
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
    createWavWriter: (file) => createWavWriter(engine, file),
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
