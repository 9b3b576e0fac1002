// The functions that native/jsi/JsiBindings.cpp installs. Each Float64Array comes from services/audio/nodeProtocol.ts.
import type { AudioNode, BaseAudioContext } from 'react-native-audio-api'

import { createAbortError, throwIfAborted } from '@/services/abortSignal'

export type NodeHandle = ConstructorParameters<typeof AudioNode>[1]

/** Opaque C++ objects. */
export type BufferHandle = object
export type OfflineNodeHandle = object

export interface NativeBuffer {
  handle: BufferHandle
  frameCount: number
  channelCount: number
}

/** In the order of `ConversionStatus` in native/import/WavConversion.h. */
export const CONVERSION_STATUSES = ['converted', 'unsupported', 'tooLong'] as const
export type NativeConversion = [statusIndex: 0 | 1 | 2, frameCount: number]

export type TaskCallback<Result> = (errorMessage: string | null, result: Result) => void
type CancelTask = () => void

export interface NativeBindings {
  createNode: (context: BaseAudioContext['context'], kind: Float64Array) => NodeHandle
  releaseNode: (node: NodeHandle | OfflineNodeHandle) => void
  applyCommand: (node: NodeHandle | OfflineNodeHandle, values: Float64Array, buffers: BufferHandle[]) => void
  takeReading: (node: NodeHandle | OfflineNodeHandle, values: Float64Array) => number
  /** Tells the garbage collector how much native memory `owner` keeps alive. */
  setMemoryPressure: (owner: object, byteCount: Float64Array) => void
  /** Returns a function that ends the recording early. */
  startRecording: (bus: NodeHandle, range: Float64Array, path: string, callback: TaskCallback<number>) => () => void

  createOfflineNode: (kind: Float64Array) => OfflineNodeHandle
  /** The target of each node is a later index of `nodes`, or its length for the destination. */
  renderNodes: (
    nodes: OfflineNodeHandle[],
    targetIndices: Float64Array,
    range: Float64Array,
    callback: TaskCallback<NativeBuffer>,
  ) => CancelTask

  createBuffer: (...channels: Float32Array[]) => NativeBuffer
  releaseBuffer: (buffer: BufferHandle) => void
  /** An empty `range` decodes the whole file. */
  decodeFile: (path: string, range: Float64Array, callback: TaskCallback<NativeBuffer>) => CancelTask
  stretchBuffer: (buffer: BufferHandle, request: Float64Array, callback: TaskCallback<NativeBuffer>) => CancelTask
  measurePeaks: (buffer: BufferHandle, framesPerPeak: Float64Array, callback: TaskCallback<ArrayBuffer>) => CancelTask
  /** File frame 0 creates the file, and a later frame continues it. */
  writeWav: (
    buffer: BufferHandle,
    rangeAndFileFrame: Float64Array,
    path: string,
    callback: TaskCallback<undefined>,
  ) => CancelTask
  convertToWav: (
    sourcePath: string,
    wavPath: string,
    maxFrameCount: Float64Array,
    callback: TaskCallback<NativeConversion>,
  ) => CancelTask
  computeCrc32: (bytes: Uint8Array, callback: TaskCallback<number>) => CancelTask
}

/** Runs a native task as a promise. When `signal` aborts, a task that checks for cancellation rejects. */
export function runNativeTask<Result>(
  startTask: (callback: TaskCallback<Result>) => CancelTask,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal)
    const cancelTask = startTask((errorMessage, result) => {
      signal?.removeEventListener('abort', cancelTask)
      if (errorMessage === null) resolve(result)
      else reject(signal?.aborted ? createAbortError() : new Error(errorMessage))
    })
    signal?.addEventListener('abort', cancelTask)
  })
}
