import path from 'node:path'

import type { BaseAudioContext } from 'react-native-audio-api'

import { createEngineBackend } from '@/platform/audio/engineBackend'
import type { BufferHandle } from '@/platform/audio/nativeBindings'
import { createNativeEngine, type NativeModules } from '@/platform/audio/nativeEngine'
import type { DiskFileSystem } from '@/services/fileSystem'

import { createWholeBlocks } from '../audioBlocks'
import type { ManualAudioBackend } from '../manualAudioBackend'

interface HostModules extends NativeModules {
  /** The functions that dev/host/addon/Addon.cpp adds. */
  host: {
    renderLiveFrames: (left: Float32Array, right: Float32Array) => void
    readChannels: (buffer: BufferHandle) => ArrayBuffer[]
    countConnectedNodes: (context: BaseAudioContext['context']) => number
  }
}

/** The addon can be loaded only once in a process, so this uses Node's own loader even under Jest or in a bundle. */
export function loadHostModules(): HostModules {
  const loaderPath = path.resolve('dev/host/loadEngine.cjs')
  return process.getBuiltinModule('node:module').createRequire(loaderPath)(loaderPath) as HostModules
}

/** The phone's audio backend on Linux. It requires `npm run build:host`. */
export function createHostAudioBackend(fileSystem: DiskFileSystem): ManualAudioBackend {
  const { host, ...modules } = loadHostModules()
  const engine = createNativeEngine(modules, fileSystem)
  return {
    ...createEngineBackend(engine),
    readChannels: (buffer) => host.readChannels(engine.getBufferHandle(buffer)).map((bytes) => new Float32Array(bytes)),
    renderLiveFrames: (minFrameCount) => {
      const channels = createWholeBlocks(minFrameCount)
      host.renderLiveFrames(...channels)
      return channels
    },
  }
}
