import type { AudioNode, BaseAudioContext } from 'react-native-audio-api'

import type { FrameRange } from '@/domain/time'
import type { Recording } from '@/services/audio/audioGraph'
import type { NodeDriver } from '@/services/audio/graphNodes'
import { encodeNodeKind, encodeRange } from '@/services/audio/nodeProtocol'

import type { NativeBindings, NodeHandle, TaskCallback } from './nativeBindings'
import type { NativeEngine } from './nativeEngine'

/** Longer than a gain ramp plus the largest output buffer. */
const REMOVAL_DELAY_MS = 200

interface NativeNode {
  handle: NodeHandle
  audioNode: AudioNode
}

function startRecording(bindings: NativeBindings, bus: NodeHandle, range: FrameRange, path: string): Recording {
  let settle: TaskCallback<number> | undefined
  const stop = bindings.startRecording(bus, encodeRange(range), path, (...outcome) => settle?.(...outcome))
  const completion = new Promise<number>((resolve, reject) => {
    settle = (errorMessage, frameCount) =>
      errorMessage === null ? resolve(frameCount) : reject(new Error(errorMessage))
  })
  return { completion, stop }
}

export function createNativeNodeDriver(engine: NativeEngine, context: BaseAudioContext): NodeDriver<NativeNode> {
  const { audioApi, bindings, fileSystem } = engine

  function releaseNode(node: NativeNode): void {
    node.audioNode.disconnect()
    bindings.releaseNode(node.handle)
  }

  return {
    createNode: (kind) => {
      const handle = bindings.createNode(context.context, encodeNodeKind(kind))
      return { handle, audioNode: new audioApi.AudioNode(context, handle) }
    },
    connectNode: ({ audioNode }, target) => {
      audioNode.disconnect()
      audioNode.connect(target === 'destination' ? context.destination : target.audioNode)
    },
    applyCommand: ({ handle }, values, buffers = []) =>
      bindings.applyCommand(handle, values, buffers.map(engine.getBufferHandle)),
    takeReading: ({ handle }, values) => bindings.takeReading(handle, values),
    startRecording: async ({ handle }, file, range) =>
      startRecording(bindings, handle, range, await fileSystem.getWritablePath(file)),
    removeNode: (node) => void setTimeout(() => releaseNode(node), REMOVAL_DELAY_MS),
  }
}
