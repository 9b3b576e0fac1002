import type { TrackStream } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'

import { runNativeTask } from './nativeBindings'
import type { NativeEngine } from './nativeEngine'

export function createTrackStream(
  { bindings, fileSystem, getBufferHandle }: NativeEngine,
  frameCount: number,
): TrackStream {
  const stream = bindings.createTrackStream()
  const { createTrackNode } = createNodeFactory({
    createNode: () => stream,
    connectNode: () => undefined,
    applyCommand: (handle, values, buffers = []) => bindings.applyCommand(handle, values, buffers.map(getBufferHandle)),
    takeReading: bindings.takeReading,
    startRecording: () => Promise.reject(new Error('A track stream has no bus to record')),
    removeNode: bindings.releaseNode,
  })
  return {
    createTrackNode,
    getCurrentFrame: () => bindings.getStreamFrame(stream),
    writeWav: async (file, signal) => {
      const path = await fileSystem.getWritablePath(file)
      return runNativeTask(
        (callback) => bindings.writeStream(stream, Float64Array.of(frameCount), path, callback),
        signal,
      )
    },
  }
}
