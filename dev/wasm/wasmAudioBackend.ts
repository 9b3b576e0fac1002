// The audio backend of the Jest tests: the WebAssembly engine on the test's thread, with a manual clock.
import { readFileSync } from 'node:fs'
import { setImmediate } from 'node:timers/promises'

import type { LiveGraph } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'
import type { FileSystem } from '@/services/fileSystem'

import { createWholeBlocks } from '../audioBlocks'
import type { ManualAudioBackend } from '../manualAudioBackend'
import { createArrayBuffers } from './arrayBuffers'
import { createRendererDriver } from './rendererDriver'
import { createSharedBackend, createWorkerApi, type EngineWorker } from './sharedBackend'
import { createWasmRenderer, type WasmRenderer } from './wasmRenderer'

function loadEngineModule(): WebAssembly.Module {
  return new WebAssembly.Module(readFileSync('build/wasm/engine.wasm'))
}

function throwNoStockNodes(): never {
  throw new Error('Node has no Web Audio nodes; the synthesizer is tested in tests/native/ and tests/flows/')
}

function startLocalWorker(): Promise<EngineWorker> {
  const api = createWorkerApi(loadEngineModule())
  return Promise.resolve({
    api: {
      ...api,
      // Yields to the event loop, so that progress timers run during a render.
      renderChunk: (contextFrame, frameCount) => setImmediate(api.renderChunk(contextFrame, frameCount)),
    },
    terminate: () => undefined,
  })
}

export function createWasmAudioBackend(fileSystem: FileSystem): ManualAudioBackend {
  const buffers = createArrayBuffers()
  let latestOutput: { renderer: WasmRenderer; currentFrame: number; isRunning: boolean } | undefined

  function createLiveGraph(): Promise<LiveGraph> {
    const output = { renderer: createWasmRenderer(loadEngineModule()), currentFrame: 0, isRunning: false }
    latestOutput = output

    function setRunning(isRunning: boolean): Promise<void> {
      output.isRunning = isRunning
      return Promise.resolve()
    }

    return Promise.resolve({
      ...createNodeFactory(createRendererDriver(output.renderer, buffers, fileSystem)),
      stockNodes: {
        createGain: throwNoStockNodes,
        createOscillator: throwNoStockNodes,
        createFilter: throwNoStockNodes,
        createNoise: throwNoStockNodes,
      },
      connectStockNode: throwNoStockNodes,
      getCurrentFrame: () => output.currentFrame,
      resumeOutput: () => setRunning(true),
      suspendOutput: () => setRunning(false),
    })
  }

  return {
    ...createSharedBackend(fileSystem, buffers, startLocalWorker),
    createLiveGraph,
    readChannels: (buffer) => [...buffers.getSamples(buffer).channels],
    renderLiveFrames: (minFrameCount) => {
      const channels = createWholeBlocks(minFrameCount)
      if (!latestOutput?.isRunning) return channels
      latestOutput.renderer.renderFrames(latestOutput.currentFrame, channels)
      latestOutput.currentFrame += channels[0].length
      return channels
    },
  }
}
