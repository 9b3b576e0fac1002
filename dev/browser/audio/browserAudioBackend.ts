// The audio backend of the preview: the WebAssembly engine in an AudioWorklet and in Workers.
import { type Remote, wrap } from 'comlink'

import { SAMPLE_RATE } from '@/config/limits'
import type { FrameRange } from '@/domain/time'
import type { AudioBackend } from '@/services/audio/audioBackend'
import type { LiveGraph } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'
import { createStockNodeFactory } from '@/services/audio/stockNodes'
import type { FileSystem } from '@/services/fileSystem'

import engineUrl from '../../../build/wasm/engine.wasm?url'
import { type ArrayBuffers, createArrayBuffers } from '../../wasm/arrayBuffers'
import { createRendererDriver } from '../../wasm/rendererDriver'
import { createSharedBackend, type EngineWorker, type WorkerApi } from '../../wasm/sharedBackend'
import type { WorkletApi } from './engineWorklet'
import workletUrl from './engineWorklet?worker&url'

/** Each running or fading synthesizer instrument takes one. */
const WORKLET_INPUT_COUNT = 8

/** How the end-to-end tests hear the preview. They can request the capture before the live graph exists. */
interface OutputCapture {
  isRequested: boolean
  worklet?: Remote<WorkletApi>
}

declare global {
  interface Window {
    previewOutputCapture: OutputCapture
  }
}

async function decodeWithBrowser(bytes: Uint8Array, range?: FrameRange): Promise<Float32Array[]> {
  const decoded = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes.slice().buffer)
  return Array.from({ length: decoded.numberOfChannels }, (_, index) =>
    decoded.getChannelData(index).slice(range?.startFrame, range?.endFrame),
  )
}

function startWorker(module: WebAssembly.Module): EngineWorker {
  const worker = new Worker(new URL('./engineWorker.ts', import.meta.url), { type: 'module' })
  worker.postMessage(module)
  return { api: wrap<WorkerApi>(worker), terminate: () => worker.terminate() }
}

async function createLiveGraph(
  module: WebAssembly.Module,
  buffers: ArrayBuffers,
  fileSystem: FileSystem,
  capture: OutputCapture,
): Promise<LiveGraph> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  // The phone's context starts suspended.
  await Promise.all([context.suspend(), context.audioWorklet.addModule(workletUrl)])
  const worklet = new AudioWorkletNode(context, 'engine', {
    numberOfInputs: WORKLET_INPUT_COUNT,
    channelCount: 2,
    channelCountMode: 'explicit',
    outputChannelCount: [2],
    processorOptions: { module },
  })
  worklet.connect(context.destination)
  const renderer = wrap<WorkletApi>(worklet.port)
  capture.worklet = renderer
  if (capture.isRequested) void renderer.startCapture()

  const nodeFactory = createNodeFactory(createRendererDriver(renderer, buffers, fileSystem))
  const inputBusIds = new Array<number | null>(WORKLET_INPUT_COUNT).fill(null)

  function routeInput(inputIndex: number, busId: number | null): void {
    inputBusIds[inputIndex] = busId
    void renderer.setInputBuses(inputBusIds)
  }

  return {
    ...nodeFactory,
    stockNodes: createStockNodeFactory<BaseAudioContext>(window, context),
    connectStockNode: (node, bus) => {
      if (!(node instanceof AudioNode)) throw new TypeError('node must be an AudioNode')
      const inputIndex = inputBusIds.indexOf(null)
      node.connect(worklet, 0, inputIndex)
      routeInput(inputIndex, nodeFactory.getBusHandle(bus))
      return () => {
        node.disconnect()
        routeInput(inputIndex, null)
      }
    },
    getCurrentFrame: () => Math.round(context.currentTime * SAMPLE_RATE),
    resumeOutput: () => context.resume(),
    suspendOutput: () => context.suspend(),
  }
}

export function createBrowserAudioBackend(fileSystem: FileSystem): AudioBackend {
  const compilation = WebAssembly.compileStreaming(fetch(engineUrl))
  const buffers = createArrayBuffers()
  const capture: OutputCapture = { isRequested: false }
  window.previewOutputCapture = capture
  const sharedBackend = createSharedBackend(fileSystem, buffers, () => compilation.then(startWorker))
  return {
    ...sharedBackend,
    decodeFile: async (file, range) => {
      if (!file.path.endsWith('.m4a')) return sharedBackend.decodeFile(file, range)
      return buffers.adoptChannels(await decodeWithBrowser(await fileSystem.readBytes(file), range))
    },
    createLiveGraph: async () => createLiveGraph(await compilation, buffers, fileSystem, capture),
  }
}
