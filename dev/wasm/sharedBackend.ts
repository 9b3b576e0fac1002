// The part of the WebAssembly backend that Jest and the browser preview share.
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { OfflineGraph } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'
import type { FileSystem } from '@/services/fileSystem'

import { createStereoChannels, type StereoChannels } from '../audioBlocks'
import { createWavFileConverter } from '../import/wavFileConverter'
import type { ArrayBuffers } from './arrayBuffers'
import { createBufferedWavWriter } from './bufferedWavWriter'
import { createRendererDriver, type GraphCommands, type LocalOrRemote } from './rendererDriver'
import { createWasmRenderer, type WasmRenderer } from './wasmRenderer'
import { createWasmTasks, type WasmTasks } from './wasmTasks'

export interface WorkerApi extends WasmRenderer, WasmTasks {
  renderChunk: (contextFrame: number, frameCount: number) => StereoChannels
}

export interface EngineWorker {
  api: GraphCommands & LocalOrRemote<Omit<WorkerApi, keyof WasmRenderer>>
  terminate: () => void
}

export function createWorkerApi(module: WebAssembly.Module): WorkerApi {
  const renderer = createWasmRenderer(module, { isOffline: true })
  return {
    ...renderer,
    ...createWasmTasks(module),
    renderChunk: (contextFrame, frameCount) => {
      const channels = createStereoChannels(frameCount)
      renderer.renderFrames(contextFrame, channels)
      return channels
    },
  }
}

/** Terminates `worker` when `runTask` settles or `signal` aborts. */
async function runAndTerminate<Result>(
  worker: EngineWorker,
  signal: AbortSignal,
  runTask: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    signal.throwIfAborted()
    const abortRejection = new Promise<never>((_, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason as Error)),
    )
    return await Promise.race([runTask(), abortRejection])
  } finally {
    worker.terminate()
  }
}

function createOfflineGraph(worker: EngineWorker, buffers: ArrayBuffers, fileSystem: FileSystem): OfflineGraph {
  const driver = createRendererDriver(worker.api, buffers, fileSystem)
  let requestedFrameCount = 0
  let currentFrame = 0

  return {
    ...createNodeFactory(driver),
    getCurrentFrame: () => currentFrame,
    renderFrames: async (frameCount) => {
      const startFrame = requestedFrameCount
      requestedFrameCount += frameCount
      const channels = await worker.api.renderChunk(startFrame, frameCount)
      currentFrame += frameCount
      return buffers.adoptChannels(channels)
    },
    dispose: () => {
      driver.detachBuffers()
      worker.terminate()
    },
  }
}

export function createSharedBackend(
  fileSystem: FileSystem,
  buffers: ArrayBuffers,
  startWorker: () => Promise<EngineWorker>,
): Omit<AudioBackend, 'createLiveGraph'> {
  // Short tasks share one worker. A task that can be canceled gets its own.
  let sharedWorker: Promise<EngineWorker> | undefined
  const getSharedWorker = (): Promise<EngineWorker> => (sharedWorker ??= startWorker())

  return {
    ...createWavFileConverter(fileSystem),
    createBuffer: (channels) => buffers.adoptChannels(channels.map((channel) => channel.slice())),
    createOfflineGraph: async () => createOfflineGraph(await startWorker(), buffers, fileSystem),
    decodeFile: async (file, range) => {
      const { api } = await getSharedWorker()
      return buffers.adoptChannels(await api.decodeWav(await fileSystem.readBytes(file), range))
    },
    stretchBuffer: async (buffer, request, signal) => {
      const { channels } = buffers.getSamples(buffer)
      const worker = await startWorker()
      return buffers.adoptChannels(
        await runAndTerminate(worker, signal, () => worker.api.stretchChannels(channels, request)),
      )
    },
    measurePeaks: async (buffer, framesPerPeak) => {
      const { channels } = buffers.getSamples(buffer)
      return (await getSharedWorker()).api.measurePeaks(channels, framesPerPeak)
    },
    createWavWriter: (file) =>
      createBufferedWavWriter(getSharedWorker, buffers, (bytes) => fileSystem.writeBytes(file, bytes)),
    computeCrc32: async (bytes) => (await getSharedWorker()).api.computeCrc32(bytes),
  }
}
