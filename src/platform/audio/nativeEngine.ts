import type * as AudioApi from 'react-native-audio-api'

import { createAbortError } from '@/services/abortSignal'
import type { PcmBuffer } from '@/services/audio/audioGraph'
import { createBufferRegistry } from '@/services/audio/pcmBuffers'
import type { DiskFileSystem } from '@/services/fileSystem'

import type { BufferHandle, NativeBindings, NativeBuffer } from './nativeBindings'

/** The phone imports the library; the Linux host loads it without React Native. */
export interface NativeModules {
  audioApi: typeof AudioApi
  bindings: NativeBindings
}

export interface NativeEngine extends NativeModules {
  fileSystem: DiskFileSystem
  getBufferHandle: (buffer: PcmBuffer) => BufferHandle
  /** If `signal` has aborted, frees `nativeBuffer` and throws. */
  adoptBuffer: (nativeBuffer: NativeBuffer, signal?: AbortSignal) => PcmBuffer
}

export function createNativeEngine(modules: NativeModules, fileSystem: DiskFileSystem): NativeEngine {
  const buffers = createBufferRegistry(modules.bindings.releaseBuffer)
  return {
    ...modules,
    fileSystem,
    getBufferHandle: buffers.getSamples,
    adoptBuffer: ({ handle, frameCount, channelCount }, signal) => {
      if (!signal?.aborted) return buffers.registerBuffer(handle, frameCount, channelCount)
      modules.bindings.releaseBuffer(handle)
      throw createAbortError()
    },
  }
}
