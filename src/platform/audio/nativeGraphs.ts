import type { BaseAudioContext } from 'react-native-audio-api'

import { SAMPLE_RATE } from '@/config/limits'
import type { LiveGraph, OfflineGraph } from '@/services/audio/audioGraph'
import { createNodeFactory } from '@/services/audio/graphNodes'
import { createStockNodeFactory, type StockNodeFactory } from '@/services/audio/stockNodes'

import type { NativeEngine } from './nativeEngine'
import { createNativeNodeDriver } from './nativeNodeDriver'

const MAX_OFFLINE_FRAMES = 3600 * SAMPLE_RATE
const MEAN_STOCK_NODE_BYTES = 44 * 1024

function getCurrentFrame(context: BaseAudioContext): number {
  return Math.round(context.currentTime * SAMPLE_RATE)
}

/** The library does not report a stock node's size, so Hermes would let the nodes of finished notes accumulate. */
function createStockNodes({ audioApi, bindings }: NativeEngine, context: BaseAudioContext): StockNodeFactory {
  const factory = createStockNodeFactory(audioApi, context)

  function reportSize<Node extends object>(node: Node): Node {
    bindings.setMemoryPressure(node, Float64Array.of(MEAN_STOCK_NODE_BYTES))
    return node
  }

  return {
    ...factory,
    createGain: (gain) => reportSize(factory.createGain(gain)),
    createOscillator: (type, frequencyHz) => reportSize(factory.createOscillator(type, frequencyHz)),
    createFilter: (type, frequencyHz, q) => reportSize(factory.createFilter(type, frequencyHz, q)),
  }
}

export function createLiveGraph(engine: NativeEngine): LiveGraph {
  const context = new engine.audioApi.AudioContext({ sampleRate: SAMPLE_RATE })
  const nodeFactory = createNodeFactory(createNativeNodeDriver(engine, context))
  return {
    ...nodeFactory,
    stockNodes: createStockNodes(engine, context),
    connectStockNode: (node, bus) => {
      node.connect(nodeFactory.getBusHandle(bus).audioNode)
      return () => node.disconnect()
    },
    getCurrentFrame: () => getCurrentFrame(context),
    resumeOutput: () => context.resume(),
    suspendOutput: () => context.suspend(),
  }
}

export function createOfflineGraph(engine: NativeEngine, frameCount: number): OfflineGraph {
  if (!Number.isInteger(frameCount) || frameCount < 1 || frameCount > MAX_OFFLINE_FRAMES) {
    throw new RangeError(`frameCount must be an integer in [1, ${MAX_OFFLINE_FRAMES}], received ${frameCount}`)
  }
  const context = new engine.audioApi.OfflineAudioContext(2, frameCount, SAMPLE_RATE)
  const driver = createNativeNodeDriver(engine, context)
  let state: 'idle' | 'rendering' | 'released' = 'idle'
  return {
    ...createNodeFactory(driver),
    getCurrentFrame: () => (state === 'released' ? frameCount : getCurrentFrame(context)),
    renderBuffer: async (signal) => {
      if (state !== 'idle') throw new Error('An offline graph can be rendered only once')
      state = 'rendering'
      // The library cannot cancel a render, but without nodes it reaches the end almost immediately.
      if (signal.aborted) driver.releaseAllNodes()
      signal.addEventListener('abort', driver.releaseAllNodes)
      try {
        const rendered = await context.startRendering()
        return engine.adoptBuffer(engine.bindings.takeRenderedBuffer(rendered.buffer), signal)
      } finally {
        signal.removeEventListener('abort', driver.releaseAllNodes)
        driver.releaseAllNodes()
        state = 'released'
        engine.bindings.releaseOfflineContext(context.context)
      }
    },
  }
}
